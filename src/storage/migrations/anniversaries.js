export const anniversaries = {
  name: 'anniversaries',
  sql: `
    CREATE TABLE anniversary (
      source_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      month_day TEXT NOT NULL,
      year INTEGER,
      person_id TEXT,
      partner_id TEXT,
      PRIMARY KEY (source_id, kind)
    ) WITHOUT ROWID;
    CREATE INDEX anniversary_by_day ON anniversary (month_day, kind, year, person_id, partner_id);
    CREATE INDEX occasion_by_day ON anniversary (month_day, kind, year, person_id, partner_id) WHERE kind <> 'memory';

    CREATE INDEX memory_by_creation ON record (owner_id, fields ->> 'createdAt') WHERE entity = 'memory' AND is_visible = 1;
    CREATE INDEX memory_person_by_sort_key ON memory_person (sort_key);
  `
}
