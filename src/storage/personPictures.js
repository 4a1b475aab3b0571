import { RECORD_COLUMNS, parseRecord } from './recordQueries.js'

/** Returns a person's own photos, then the photos and videos of their memories, newest first. */
export async function selectPicturesOfPerson (queryable, personId, { limit = -1, offset = 0 } = {}) {
  const sqlRows = await queryable.all(
    `SELECT ${RECORD_COLUMNS}
     FROM (SELECT ? AS id, '~' AS sort_key UNION ALL SELECT memory_id, sort_key FROM memory_person WHERE person_id = ?) AS parent
     JOIN record INDEXED BY record_by_parent ON record.entity = 'media' AND record.parent_id = parent.id AND record.is_visible = 1
     WHERE record.fields ->> 'kind' IN ('photo', 'video')
     ORDER BY parent.sort_key DESC, record.sort_key LIMIT ? OFFSET ?`,
    [personId, personId, limit, offset]
  )
  return sqlRows.map(parseRecord)
}
