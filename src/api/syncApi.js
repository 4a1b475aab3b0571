export function createSyncApi (http) {
  return {
    /**
     * @param {import('./schema.d.ts').SyncOp[]} ops
     * @returns {Promise<import('./schema.d.ts').SyncResponse>}
     */
    pushOps: (ops) => http.post('/sync', { ops }),

    /** @returns {Promise<import('./schema.d.ts').ScopeList>} */
    listScopes: () => http.get('/scopes'),

    /** @returns {Promise<import('./schema.d.ts').ChangePage>} */
    getChanges: ({ collectionId, since, limit }) => http.get('/changes', { params: { collectionId, since, limit } })
  }
}
