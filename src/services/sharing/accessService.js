import { selectLiveCopyHeaders } from '../../storage/collectionQueries.js'
import { listWritableCopies } from '../../storage/recordEdits.js'
import { selectSharedCollectionIds } from '../../storage/shareIntents.js'

/**
 * @typedef {object} Access
 * @property {boolean} isOwn
 * @property {boolean} canEdit
 * @property {boolean} canDelete
 * @property {{ id: string, name: string }[]} collections Where the record is shared.
 */

const PRIVATE_ACCESS = { isOwn: true, canEdit: true, canDelete: true, collections: [] }

export function createAccessService ({ database, directory, userId }) {
  return {
    /** Returns `records` with their Access. @template T @param {T[]} records @returns {Promise<(T & Access)[]>} */
    async addAccess (entity, records) {
      if (records.length === 0 || directory.getState().collections.length === 0) return records.map((record) => ({ ...record, ...PRIVATE_ACCESS }))
      const ids = records.map((record) => record.id)
      const collectionIdsById = await selectSharedCollectionIds(database, entity, ids)
      const copiesById = new Map(ids.map((id) => [id, []]))
      for (const copy of await selectLiveCopyHeaders(database, entity, ids)) copiesById.get(copy.logicalId).push(copy)

      return records.map((record) => {
        const canWrite = (action) => listWritableCopies(copiesById.get(record.id), action, { userId, getRole: directory.getRole }).length > 0
        const collections = collectionIdsById.get(record.id).flatMap((id) => directory.getCollection(id) ?? [])
        const isOwn = record.ownerId === userId
        // In a chat, not even its creator may delete another member's record.
        const isInChat = directory.getCollection(record.collectionId)?.kind === 'chat'
        return {
          ...record,
          isOwn,
          canEdit: canWrite('edit'),
          canDelete: canWrite('delete') && (isOwn || !isInChat),
          collections: collections.map(({ id, details }) => ({ id, name: details.name }))
        }
      })
    }
  }
}
