export function createSyncApi (http) {
  return {
    /**
     * @param {import('./schema.d.ts').SyncOp[]} ops
     * @returns {Promise<import('./schema.d.ts').SyncResponse>}
     */
    pushOps: (ops, { signal } = {}) => http.post('/sync', { ops }, { signal }),

    /** @returns {Promise<import('./schema.d.ts').ScopeList>} */
    listScopes: ({ signal } = {}) => http.get('/scopes', { signal }),

    /** @returns {Promise<import('./schema.d.ts').ChangePage>} */
    getChanges: ({ collectionId, since, limit }, { signal } = {}) => http.get('/changes', { params: { collectionId, since, limit }, signal })
  }
}
