import { parseRecord, RECORD_COLUMNS } from './recordQueries.js'

const createLookupSql = (indexName, fieldName) => `
  SELECT ${RECORD_COLUMNS} FROM json_each(?1) AS person CROSS JOIN record INDEXED BY ${indexName}
  WHERE entity = 'relation' AND is_visible = 1 AND fields ->> '${fieldName}' = +person.value`

/** Returns the relations, in any tree, that involve one of `personIds`. */
export async function selectRelationsOfPeople (queryable, personIds) {
  const sqlRows = await queryable.all(
    `${createLookupSql('relation_by_from_person', 'fromPersonId')} UNION ${createLookupSql('relation_by_to_person', 'toPersonId')}`,
    [JSON.stringify(personIds)]
  )
  return sqlRows.map(parseRecord)
}
