-- Up Migration
CREATE TABLE collection (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES app_user,
  kind text NOT NULL CHECK (kind IN ('tree', 'memories', 'chat')),
  key_version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON collection (owner_id);

CREATE TABLE membership (
  collection_id uuid NOT NULL REFERENCES collection ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
  state text NOT NULL CHECK (state IN ('invited', 'active', 'removed')),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (collection_id, user_id)
);
CREATE INDEX ON membership (user_id);

-- Only these memberships give access.
CREATE VIEW active_membership AS SELECT collection_id, user_id, role FROM membership WHERE state = 'active';

-- One counter for each vault and each collection. A writer holds the row's lock until it commits.
CREATE TABLE scope (
  id uuid PRIMARY KEY GENERATED ALWAYS AS (coalesce(collection_id, user_id)) STORED,
  user_id uuid UNIQUE REFERENCES app_user ON DELETE CASCADE,
  collection_id uuid UNIQUE REFERENCES collection ON DELETE CASCADE,
  version bigint NOT NULL DEFAULT 0,
  CHECK (num_nulls(user_id, collection_id) = 1)
);

-- Each synced entity is one partition. updated_at and deleted_at are the client's milliseconds since 1970.
CREATE TABLE record (
  entity text NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  collection_id uuid,
  scope_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(collection_id, owner_id)) STORED,
  version bigint NOT NULL,
  updated_at bigint NOT NULL,
  deleted_at bigint,
  key_version integer,
  refs jsonb NOT NULL,
  enc_blob bytea,
  PRIMARY KEY (id, entity),
  CHECK ((deleted_at IS NULL) = (enc_blob IS NOT NULL))
) PARTITION BY LIST (entity);
-- Ciphertext does not compress.
ALTER TABLE record ALTER COLUMN enc_blob SET STORAGE EXTERNAL;
CREATE INDEX ON record (scope_id, version);

CREATE TABLE person PARTITION OF record FOR VALUES IN ('person');
CREATE TABLE person_note PARTITION OF record FOR VALUES IN ('personNote');
CREATE TABLE memory PARTITION OF record FOR VALUES IN ('memory');
CREATE TABLE setting PARTITION OF record FOR VALUES IN ('setting');

-- The results of the ops that one POST /sync applied, for answering a repeated opId.
-- One row for each batch, because it is written on every push and read only after a lost response or a conflict.
CREATE TABLE applied_batch (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  op_ids uuid[] NOT NULL,
  results json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
ALTER TABLE applied_batch ALTER COLUMN op_ids SET STORAGE EXTERNAL;
CREATE INDEX ON applied_batch (user_id);

-- Down Migration
DROP VIEW active_membership;
DROP TABLE applied_batch, record, scope, membership, collection;
