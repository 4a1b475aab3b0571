import { ID_LIST_SQL } from './recordRows.js'

const HAS_TYPE_SQL = `EXISTS (
  SELECT 1 FROM record INDEXED BY record_by_logical_id WHERE entity = 'memory' AND logical_id = memory_id AND is_visible = 1 AND fields ->> 'type' = ?)`

/**
 * Returns `{ id, sortKey }` of the memories with any of `personIds`, newest first and undated last.
 * @param {{ personIds: string[], type?: string, beforeSortKey: string, limit: number, offset?: number }} options
 */
export function selectTimelineMemories (queryable, { personIds, type, beforeSortKey, limit, offset = 0 }) {
  // Either index is already in date order, so a page reads no rows past its own.
  const [sourceSql, personParameter] = personIds.length === 1
    ? ['memory_person_by_person WHERE person_id = ?', personIds[0]]
    : [`memory_person_by_sort_key WHERE +person_id IN ${ID_LIST_SQL}`, JSON.stringify(personIds)]
  return queryable.all(
    `SELECT DISTINCT sort_key AS sortKey, memory_id AS id FROM memory_person INDEXED BY ${sourceSql} AND sort_key < ? ${type ? `AND ${HAS_TYPE_SQL}` : ''}
     ORDER BY sort_key DESC, memory_id DESC LIMIT ? OFFSET ?`,
    [personParameter, beforeSortKey, ...type ? [type] : [], limit, offset]
  )
}

export async function hasCreatedMemorySince (queryable, userId, timestamp) {
  const sqlRow = await queryable.get(
    "SELECT 1 FROM record INDEXED BY memory_by_creation WHERE entity = 'memory' AND is_visible = 1 AND owner_id = ? AND fields ->> 'createdAt' >= ? LIMIT 1",
    [userId, timestamp]
  )
  return sqlRow !== undefined
}
