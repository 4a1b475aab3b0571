/**
 * Only the author of a chat's Media record can change or delete it.
 * @param {Set<string>} chatIds The collections of the batch that are chats.
 * @returns {import('../sync/entities/index.js').Rule}
 */
export const createChatMediaRule = (userId, chatIds) => ({ record }) => {
  if (chatIds.has(record.collectionId) && record.ownerId !== userId) {
    return { statusCode: 403, code: 'forbidden', message: `userId ${userId} is not the author of media ${record.id}` }
  }
}
