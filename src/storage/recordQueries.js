import { ID_LIST_SQL } from './recordRows.js'

/**
 * A record as services and screens see it: its fields, under its logical id.
 * @typedef {{ id: string, ownerId: string, collectionId: string | null, updatedAt: number } & Record<string, any>} LibraryRecord
 */

/** The columns that `parseRecord` reads. */
export const RECORD_COLUMNS = 'record.logical_id, record.owner_id, record.collection_id, record.updated_at, record.fields'

/** @returns {LibraryRecord} */
export function createRecord ({ fields, logicalId, ownerId, collectionId, updatedAt }) {
  return { ...fields, id: logicalId, ownerId, collectionId, updatedAt }
}

export function parseRecord (sqlRow) {
  return createRecord({
    fields: JSON.parse(sqlRow.fields),
    logicalId: sqlRow.logical_id,
    ownerId: sqlRow.owner_id,
    collectionId: sqlRow.collection_id,
    updatedAt: sqlRow.updated_at
  })
}

/** Returns the records in the order of `ids`, without those that are missing or deleted. */
export async function selectRecords (queryable, entity, ids) {
  if (ids.length === 0) return []
  const sqlRows = await queryable.all(
    `SELECT ${RECORD_COLUMNS} FROM record INDEXED BY record_by_logical_id WHERE entity = ? AND logical_id IN ${ID_LIST_SQL} AND is_visible = 1`,
    [entity, JSON.stringify(ids)]
  )
  const recordsById = new Map(sqlRows.map((sqlRow) => [sqlRow.logical_id, parseRecord(sqlRow)]))
  return ids.map((id) => recordsById.get(id)).filter(Boolean)
}

/**
 * Returns records in the order of their entity's sort key.
 * @param {{ parentIds?: string[], isDescending?: boolean, limit?: number, offset?: number }} [options]
 */
export async function listRecords (queryable, entity, { parentIds, isDescending = false, limit = -1, offset = 0 } = {}) {
  const sourceSql = parentIds
    ? `record INDEXED BY record_by_parent WHERE parent_id IN ${ID_LIST_SQL} AND parent_id IS NOT NULL AND`
    : 'record WHERE'
  const sqlRows = await queryable.all(
    `SELECT ${RECORD_COLUMNS} FROM ${sourceSql} entity = ? AND is_visible = 1
     ORDER BY sort_key ${isDescending ? 'DESC' : 'ASC'} LIMIT ? OFFSET ?`,
    [...parentIds ? [JSON.stringify(parentIds)] : [], entity, limit, offset]
  )
  return sqlRows.map(parseRecord)
}

export async function countRecords (queryable, entity) {
  return (await queryable.get('SELECT count(*) AS count FROM record WHERE entity = ? AND is_visible = 1', [entity])).count
}

export async function selectLogicalIds (queryable, entity) {
  return (await queryable.all('SELECT logical_id FROM record WHERE entity = ? AND is_visible = 1 ORDER BY sort_key', [entity])).map((row) => row.logical_id)
}
