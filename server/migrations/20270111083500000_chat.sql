-- Up Migration
-- pair_hash identifies the two addresses of a direct chat. closed_by is the user whose leaving made a chat read-only.
ALTER TABLE collection
  ADD COLUMN is_direct boolean NOT NULL DEFAULT false,
  ADD COLUMN pair_hash text UNIQUE,
  ADD COLUMN is_read_only boolean NOT NULL DEFAULT false,
  ADD COLUMN closed_by uuid REFERENCES app_user ON DELETE SET NULL;

CREATE TABLE message PARTITION OF record FOR VALUES IN ('message');

-- The id is that of the message that holds the encrypted rounds.
CREATE TABLE game_session (
  id uuid PRIMARY KEY,
  collection_id uuid NOT NULL REFERENCES collection ON DELETE CASCADE,
  host_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  mode text NOT NULL CHECK (mode IN ('match', 'reconstruct')),
  seed integer NOT NULL
);
CREATE INDEX ON game_session (collection_id);
CREATE INDEX ON game_session (host_id);

CREATE TABLE game_score (
  game_id uuid NOT NULL REFERENCES game_session ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  score integer NOT NULL,
  PRIMARY KEY (game_id, user_id)
);
CREATE INDEX ON game_score (user_id);

-- Down Migration
DROP TABLE game_score, game_session, message;
ALTER TABLE collection DROP COLUMN is_direct, DROP COLUMN pair_hash, DROP COLUMN is_read_only, DROP COLUMN closed_by;
