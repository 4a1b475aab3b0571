export const shareIntents = {
  name: 'shareIntents',
  sql: `
    CREATE TABLE share_intent (
      collection_id TEXT NOT NULL,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      action TEXT NOT NULL CHECK (action IN ('add', 'remove')),
      UNIQUE (entity, id, collection_id)
    );
  `
}
