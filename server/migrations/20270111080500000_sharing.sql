-- Up Migration
-- enc_blob holds the name and settings, under the key of blob_key_version.
ALTER TABLE collection
  ADD COLUMN enc_blob text NOT NULL DEFAULT '',
  ADD COLUMN blob_key_version integer NOT NULL DEFAULT 1,
  ADD COLUMN is_rotation_due boolean NOT NULL DEFAULT false;

-- An invitation has only an address until the owner's device has wrapped the keys for its account.
-- wrapped_keys[n] is the collection key of keyVersion n.
ALTER TABLE membership DROP CONSTRAINT membership_pkey;
ALTER TABLE membership
  ALTER COLUMN user_id DROP NOT NULL,
  ADD COLUMN id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ADD COLUMN email text,
  ADD COLUMN wrapped_keys jsonb NOT NULL DEFAULT '[]',
  ADD UNIQUE (collection_id, user_id),
  ADD UNIQUE (collection_id, email),
  ADD CHECK (num_nonnulls(user_id, email) > 0);
CREATE INDEX ON membership (email) WHERE user_id IS NULL;

-- Tells a collection's members that a record moved out of it.
CREATE TABLE record_removal (
  scope_id uuid NOT NULL REFERENCES scope ON DELETE CASCADE,
  entity text NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (scope_id, entity, id)
);
CREATE INDEX ON record_removal (scope_id, version);

CREATE TABLE post PARTITION OF record FOR VALUES IN ('post');
CREATE TABLE comment PARTITION OF record FOR VALUES IN ('comment');
CREATE TABLE reaction PARTITION OF record FOR VALUES IN ('reaction');

-- Down Migration
DROP TABLE reaction, comment, post, record_removal;
DELETE FROM membership WHERE user_id IS NULL;
ALTER TABLE membership DROP COLUMN id, DROP COLUMN email, DROP COLUMN wrapped_keys, ADD PRIMARY KEY (collection_id, user_id);
ALTER TABLE collection DROP COLUMN enc_blob, DROP COLUMN blob_key_version, DROP COLUMN is_rotation_due;
