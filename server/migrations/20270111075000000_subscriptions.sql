-- Up Migration
-- The last state that a store reported for a purchase. app_user.tier is the highest tier of the user's active rows.
CREATE TABLE subscription (
  store_name text NOT NULL,
  -- Apple's originalTransactionId, or Google's purchase token.
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('memories', 'archive')),
  is_active boolean NOT NULL,
  expires_at timestamptz NOT NULL,
  replaced_purchase_id text,
  checked_at timestamptz NOT NULL,
  PRIMARY KEY (store_name, purchase_id)
);
CREATE INDEX ON subscription (user_id);
CREATE INDEX ON subscription (replaced_purchase_id) WHERE replaced_purchase_id IS NOT NULL;
CREATE INDEX ON subscription (expires_at) WHERE is_active;

-- Down Migration
DROP TABLE subscription;
