-- Up Migration
CREATE TABLE social_identity (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  -- Kept only for a provider that requires it to be revoked when the account is deleted.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON social_identity (user_id);

-- A login that has gone to its provider. It is here and not in a cookie, because Apple's cross-site POST carries none.
CREATE TABLE social_login (
  state text PRIMARY KEY,
  provider text NOT NULL,
  nonce text NOT NULL,
  return_url text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- What the app exchanges for a session, so that no token travels in a URL.
CREATE TABLE login_code (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE login_code, social_login, social_identity;
