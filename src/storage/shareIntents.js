import { insertRows } from './database.js'
import { ID_LIST_SQL } from './recordRows.js'

/**
 * A record that is waiting to enter or leave a collection. Sync carries these out in order, so sharing resumes after an interruption.
 * @typedef {{ collectionId: string, entity: string, id: string, action: 'add' | 'remove' }} ShareIntent
 */

/** @param {ShareIntent[]} intents */
export function insertShareIntents (queryable, intents) {
  return insertRows(
    queryable,
    'INSERT OR REPLACE INTO share_intent (collection_id, entity, id, action)',
    intents.map(({ collectionId, entity, id, action }) => [collectionId, entity, id, action])
  )
}

/** @returns {Promise<(ShareIntent & { position: number })[]>} */
export function selectShareIntents (queryable, { collectionId, afterPosition, limit }) {
  return queryable.all(
    'SELECT rowid AS position, collection_id AS collectionId, entity, id, action FROM share_intent WHERE collection_id = ? AND rowid > ? ORDER BY rowid LIMIT ?',
    [collectionId, afterPosition, limit]
  )
}

/** An intent that the user has reversed meanwhile stays. */
export function deleteShareIntents (queryable, intents) {
  return queryable.run(
    'DELETE FROM share_intent WHERE (entity, id, collection_id, action) IN (SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?))',
    [JSON.stringify(intents.map(({ entity, id, collectionId, action }) => [entity, id, collectionId, action]))]
  )
}

export function deleteShareIntentsOfCollection (queryable, collectionId) {
  return queryable.run('DELETE FROM share_intent WHERE collection_id = ?', [collectionId])
}

/** @returns {Promise<Record<string, number>>} By `collectionId`. */
export async function countShareIntents (queryable) {
  const rows = await queryable.all('SELECT collection_id, count(*) AS count FROM share_intent GROUP BY collection_id')
  return Object.fromEntries(rows.map((row) => [row.collection_id, row.count]))
}

/**
 * Returns the collections that each record is in or is about to enter. For a record of the user's vault, only the user's own
 * copies count: another member could claim a copy of any id, to draw out what belongs with it.
 * @returns {Promise<Map<string, string[]>>} By logical id.
 */
export async function selectSharedCollectionIds (queryable, entity, ids) {
  const collectionIdsById = new Map(ids.map((id) => [id, []]))
  if (ids.length === 0) return collectionIdsById
  const idsJson = JSON.stringify([...collectionIdsById.keys()])
  const rows = await queryable.all(
    `SELECT logical_id AS id, collection_id FROM record AS copy INDEXED BY record_by_logical_id
     WHERE entity = ? AND logical_id IN ${ID_LIST_SQL} AND collection_id IS NOT NULL AND fields IS NOT NULL AND NOT EXISTS (
       SELECT 1 FROM record WHERE entity = copy.entity AND id = copy.logical_id AND collection_id IS NULL AND owner_id <> copy.owner_id
     )
     UNION SELECT id, collection_id FROM share_intent WHERE entity = ? AND id IN ${ID_LIST_SQL} AND action = 'add'
     EXCEPT SELECT id, collection_id FROM share_intent WHERE entity = ? AND id IN ${ID_LIST_SQL} AND action = 'remove'`,
    [entity, idsJson, entity, idsJson, entity, idsJson]
  )
  for (const row of rows) collectionIdsById.get(row.id).push(row.collection_id)
  return collectionIdsById
}
