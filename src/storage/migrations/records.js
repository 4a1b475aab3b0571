export const records = {
  name: 'records',
  sql: `
    CREATE TABLE record (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      logical_id TEXT NOT NULL,
      owner_id TEXT NOT NULL,
      collection_id TEXT,
      parent_id TEXT,
      sort_key TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      version INTEGER,
      is_pending INTEGER NOT NULL,
      is_visible INTEGER NOT NULL,
      fields TEXT,
      PRIMARY KEY (entity, id)
    );
    CREATE INDEX record_by_logical_id ON record (entity, logical_id);
    CREATE INDEX record_by_sort_key ON record (entity, sort_key) WHERE is_visible = 1;
    CREATE INDEX record_by_parent ON record (entity, parent_id, sort_key) WHERE is_visible = 1 AND parent_id IS NOT NULL;
    CREATE INDEX record_by_collection ON record (collection_id, entity) WHERE collection_id IS NOT NULL;
    CREATE INDEX record_pending ON record (updated_at) WHERE is_pending = 1;

    CREATE TABLE other_version (
      entity TEXT NOT NULL,
      record_id TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      reason TEXT NOT NULL,
      fields TEXT NOT NULL,
      UNIQUE (entity, record_id, updated_at, fields)
    );

    CREATE TABLE quarantined_record (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      server_record TEXT NOT NULL,
      PRIMARY KEY (entity, id)
    );

    CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT NOT NULL);

    CREATE TABLE memory_person (
      memory_id TEXT NOT NULL,
      person_id TEXT NOT NULL,
      sort_key TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      PRIMARY KEY (memory_id, person_id)
    ) WITHOUT ROWID;
    CREATE INDEX memory_person_by_person ON memory_person (person_id, sort_key);
    CREATE INDEX memory_person_by_update ON memory_person (updated_at);
  `
}
