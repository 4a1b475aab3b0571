export const relationIndexes = {
  name: 'relationIndexes',
  sql: `
    CREATE INDEX relation_by_from_person ON record (fields ->> 'fromPersonId') WHERE entity = 'relation' AND is_visible = 1;
    CREATE INDEX relation_by_to_person ON record (fields ->> 'toPersonId') WHERE entity = 'relation' AND is_visible = 1;
  `
}
