// Text is folded before it reaches FTS5, so the tokenizer only splits at spaces.
const FTS_OPTIONS = "content='', contentless_delete=1, prefix='1 2 3 4', tokenize='ascii'"

export const search = {
  name: 'search',
  sql: `
    CREATE TABLE search_document (
      sort_key INTEGER PRIMARY KEY,
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      terms TEXT NOT NULL,
      UNIQUE (kind, id)
    );

    CREATE VIRTUAL TABLE search_person USING fts5 (heading, alias, detail, facet, ${FTS_OPTIONS});
    CREATE VIRTUAL TABLE search_memory USING fts5 (heading, alias, detail, facet, ${FTS_OPTIONS});
    CREATE VIRTUAL TABLE search_memory_heading USING fts5 (heading, alias, facet, ${FTS_OPTIONS});

    CREATE TABLE search_term (
      term TEXT PRIMARY KEY,
      term_length INTEGER NOT NULL,
      letter_mask INTEGER NOT NULL,
      sound TEXT,
      document_count INTEGER NOT NULL
    ) WITHOUT ROWID;
    CREATE INDEX search_term_by_length ON search_term (term_length, letter_mask);
    CREATE INDEX search_term_by_sound ON search_term (sound) WHERE sound IS NOT NULL;
  `
}
