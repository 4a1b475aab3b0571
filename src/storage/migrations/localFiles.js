export const localFiles = {
  name: 'localFiles',
  sql: `
    CREATE TABLE local_file (
      id TEXT PRIMARY KEY,
      media_id TEXT,
      byte_count INTEGER NOT NULL,
      upload_state TEXT NOT NULL CHECK (upload_state IN ('local', 'uploading', 'done', 'failed')),
      error_code TEXT,
      used_at INTEGER NOT NULL
    ) WITHOUT ROWID;
    CREATE INDEX local_file_by_media ON local_file (media_id);
    CREATE INDEX local_file_queued ON local_file (byte_count) WHERE upload_state <> 'done';
    CREATE INDEX local_file_cached ON local_file (used_at, byte_count) WHERE upload_state = 'done';
  `
}
