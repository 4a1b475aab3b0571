import { createChatMediaRule } from '../../server/src/chat/chatMediaRule.js'
import { canReadFile } from '../../server/src/media/files.js'
import { createListingRule, getFileIds } from '../../server/src/media/rules.js'

/** The in-memory counterpart of server/src/media/files.js. */
export function createMediaFiles ({ state, realtime }) {
  const listLiveRecords = (fileId) => [...state.recordsByKey.values()]
    .filter((record) => record.entity === 'media' && record.deletedAt === null && getFileIds(record).includes(fileId))

  function getRole (userId, { collectionId, ownerId }) {
    if (collectionId === null) return ownerId === userId ? 'owner' : undefined
    return state.memberships.find((membership) => membership.collectionId === collectionId && membership.userId === userId && membership.state === 'active')?.role
  }

  function getFile (userId, fileId) {
    const file = state.filesById.get(fileId)
    return file && { ...file, roles: listLiveRecords(fileId).map((record) => getRole(userId, record)) }
  }

  return {
    getFile,

    /** Call it before the batch `ops` is applied. */
    loadRule (userId, ops) {
      const fileIds = ops.filter(({ entity, op }) => entity === 'media' && op === 'upsert').flatMap(getFileIds)
      for (const id of fileIds) {
        if (!state.filesById.has(id)) state.filesById.set(id, { id, uploaderId: userId, storageKey: null, bytes: null, isCounted: false })
      }
      const readableIds = new Set(fileIds.filter((id) => canReadFile(userId, getFile(userId, id))))
      const chatIds = new Set(ops.map((op) => op.collectionId).filter((id) => state.collectionsById.get(id)?.kind === 'chat'))
      const checkListing = createListingRule((fileId) => readableIds.has(fileId))
      const checkChatAuthor = createChatMediaRule(userId, chatIds)
      return (write) => checkChatAuthor(write) ?? checkListing(write)
    },

    updateFileUsage () {
      const freedUserIds = []
      for (const file of state.filesById.values()) {
        if (!file.bytes || file.isCounted === (listLiveRecords(file.id).length > 0)) continue
        file.isCounted = !file.isCounted
        state.usersById.get(file.uploaderId).storageUsedBytes += file.isCounted ? file.bytes.length : -file.bytes.length
        if (!file.isCounted) freedUserIds.push(file.uploaderId)
      }
      realtime.emitToUsers(freedUserIds, 'account:changed', {})
    }
  }
}
