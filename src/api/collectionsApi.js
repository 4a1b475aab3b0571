const getPath = (collectionId) => `/collections/${collectionId}`

export function createCollectionsApi (http) {
  return {
    /** @returns {Promise<{ collections: import('./schema.d.ts').Collection[] }>} */
    listCollections: ({ signal } = {}) => http.get('/collections', { signal }),
    createCollection: ({ id, kind, wrappedKey, encBlob, peerEmail }) => http.post('/collections', { id, kind, wrappedKey, encBlob, peerEmail }),
    updateCollection: (collectionId, { keyVersion, encBlob }) => http.patch(getPath(collectionId), { keyVersion, encBlob }),

    /** Rejects with `collection_changed` if the scope is past `version`. */
    deleteCollection: (collectionId, version) => http.delete(getPath(collectionId), { params: { version } }),

    /** @returns {Promise<{ results: { status: 'moved' | 'stale', version?: number }[] }>} */
    moveRecords: (collectionId, { direction, moves }) => http.post(`${getPath(collectionId)}/moves`, { direction, moves }),

    /** Rejects with `already_member` or `member_limit_exceeded`. @returns {Promise<{ isMailSent: boolean }>} */
    inviteMember: (collectionId, { email, role, keyVersion }) => http.post(`${getPath(collectionId)}/memberships`, { email, role, keyVersion }),
    grantKeys: (collectionId, membershipId, { userId, wrappedKeys }) =>
      http.put(`${getPath(collectionId)}/memberships/${membershipId}/keys`, { userId, wrappedKeys }),
    changeRole: (collectionId, membershipId, role) => http.patch(`${getPath(collectionId)}/memberships/${membershipId}`, { role }),
    removeMember: (collectionId, membershipId, rotation) => http.post(`${getPath(collectionId)}/memberships/${membershipId}/removal`, rotation),
    rotateKey: (collectionId, rotation) => http.post(`${getPath(collectionId)}/rotation`, rotation),
    acceptInvitation: (collectionId) => http.put(`${getPath(collectionId)}/membership`, {}),
    leaveCollection: (collectionId) => http.delete(`${getPath(collectionId)}/membership`)
  }
}
