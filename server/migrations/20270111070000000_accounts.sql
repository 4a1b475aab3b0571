-- Up Migration
CREATE TABLE app_user (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text,
  tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'memories', 'archive')),
  storage_used_bytes bigint NOT NULL DEFAULT 0,
  public_key text,
  encrypted_private_key text,
  encrypted_vault_key text,
  kdf jsonb,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nulls(public_key, encrypted_private_key, encrypted_vault_key, kdf) IN (0, 4))
);

CREATE TABLE session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON session (user_id);

CREATE TABLE email_code (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit (
  name text NOT NULL,
  key text NOT NULL,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (name, key)
);

-- Required by @socket.io/postgres-adapter for events that do not fit in a NOTIFY payload.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- Down Migration
DROP TABLE socket_io_attachments, rate_limit, email_code, session, app_user;
