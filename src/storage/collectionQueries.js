import { ID_LIST_SQL } from './recordRows.js'

/** Returns the logical ids of a collection's records, newest first. Records that are waiting to enter it count, and those waiting to leave do not. */
export async function selectIdsInCollection (queryable, collectionId, entity, { limit = -1, offset = 0 } = {}) {
  const rows = await queryable.all(
    `SELECT logical_id FROM record INDEXED BY record_by_logical_id WHERE entity = ? AND is_visible = 1 AND logical_id IN (
       SELECT logical_id FROM record WHERE collection_id = ? AND entity = ? AND fields IS NOT NULL
       UNION SELECT id FROM share_intent WHERE collection_id = ? AND entity = ? AND action = 'add'
       EXCEPT SELECT id FROM share_intent WHERE collection_id = ? AND entity = ? AND action = 'remove'
     ) ORDER BY sort_key DESC LIMIT ? OFFSET ?`,
    [entity, collectionId, entity, collectionId, entity, collectionId, entity, limit, offset]
  )
  return rows.map((row) => row.logical_id)
}

/** @returns {Promise<{ entity: string, id: string, logicalId: string, ownerId: string, collectionId: string | null }[]>} Every live copy of the records `ids`. */
export function selectLiveCopyHeaders (queryable, entity, ids) {
  return queryable.all(
    `SELECT entity, id, logical_id AS logicalId, owner_id AS ownerId, collection_id AS collectionId FROM record INDEXED BY record_by_logical_id
     WHERE entity = ? AND logical_id IN ${ID_LIST_SQL} AND fields IS NOT NULL`,
    [entity, JSON.stringify(ids)]
  )
}
