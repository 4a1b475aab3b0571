import { RECORD_COLUMNS, parseRecord } from './recordQueries.js'
import { ID_LIST_SQL } from './recordRows.js'

// A face's `parent_id` is its photo, and its `sort_key` is its person.

const createExistsSql = (entity, idColumn) =>
  `EXISTS (SELECT 1 FROM record AS target INDEXED BY record_by_logical_id WHERE target.entity = '${entity}' AND target.logical_id = record.${idColumn} AND target.is_visible = 1)`
const HAS_PHOTO_SQL = createExistsSql('media', 'parent_id')
const HAS_PERSON_SQL = createExistsSql('person', 'sort_key')

export async function selectFacesOfPeople (queryable, personIds) {
  const sqlRows = await queryable.all(
    `SELECT ${RECORD_COLUMNS} FROM record WHERE entity = 'face' AND is_visible = 1 AND sort_key IN ${ID_LIST_SQL}`,
    [JSON.stringify(personIds)]
  )
  return sqlRows.map(parseRecord)
}

/** Returns a page of `{ id, updatedAt, hasPerson }` for the faces whose photo exists, in the order of their ids. */
export function selectFaceVersions (queryable, { afterId, limit }) {
  return queryable.all(
    `SELECT logical_id AS id, updated_at AS updatedAt, ${HAS_PERSON_SQL} AS hasPerson FROM record INDEXED BY record_by_logical_id
     WHERE entity = 'face' AND logical_id > ? AND is_visible = 1 AND ${HAS_PHOTO_SQL} ORDER BY logical_id LIMIT ?`,
    [afterId, limit]
  )
}

/** Returns the ids of the photos that have an unconfirmed face, in the order in which their faces were found. */
export async function selectUnreviewedPhotoIds (queryable) {
  const sqlRows = await queryable.all(
    `SELECT parent_id FROM record WHERE entity = 'face' AND is_visible = 1 AND sort_key = '' AND fields ->> 'status' = 'unnamed' AND ${HAS_PHOTO_SQL}
     GROUP BY parent_id ORDER BY min(updated_at), parent_id`
  )
  return sqlRows.map((sqlRow) => sqlRow.parent_id)
}
