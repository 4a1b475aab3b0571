-- Up Migration
CREATE TABLE media PARTITION OF record FOR VALUES IN ('media');
CREATE INDEX ON media USING gin ((refs -> 'fileIds')) WHERE deleted_at IS NULL;

-- A row exists from the moment a Media record first lists the file. Only that record's writer may upload it.
-- An uploaded file counts against its uploader's quota while orphaned_at is null.
CREATE TABLE media_file (
  id uuid PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES app_user,
  storage_key text,
  byte_count bigint,
  orphaned_at timestamptz,
  CHECK (num_nulls(storage_key, byte_count) IN (0, 2))
);
CREATE INDEX ON media_file (uploader_id);
CREATE INDEX ON media_file (orphaned_at) WHERE orphaned_at IS NOT NULL;

-- Stored objects that no media_file refers to: uploads that have not committed, and removed files.
CREATE TABLE unreferenced_object (
  storage_key text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE unreferenced_object, media_file, media;
