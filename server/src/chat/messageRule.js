/**
 * A message is written once, in a chat that is not read-only. The creator of a direct chat cannot delete the other member's.
 * @param {Map<string, { kind: string, isDirect: boolean, isReadOnly: boolean }>} collectionsById
 * @returns {import('../sync/entities/index.js').Rule}
 */
export function createMessageRule (userId, collectionsById) {
  return ({ record, storedRecord }) => {
    const { kind, isDirect, isReadOnly } = collectionsById.get(record.collectionId)
    if (kind !== 'chat') return { statusCode: 422, code: 'chat_only', message: `collectionId ${record.collectionId} is not a chat` }
    if (isReadOnly) return { statusCode: 403, code: 'chat_read_only', message: `collectionId ${record.collectionId} is read-only` }
    const isEdit = storedRecord && record.deletedAt === null
    if (isEdit || (isDirect && record.ownerId !== userId)) {
      return { statusCode: 403, code: 'forbidden', message: `userId ${userId} may not change message ${record.id}` }
    }
  }
}
