-- Up Migration
-- A closed account has no sessions or memberships, and waits for the job that deletes its rows and files.
ALTER TABLE app_user ADD COLUMN closed_at timestamptz;
CREATE INDEX ON app_user (closed_at) WHERE closed_at IS NOT NULL;

-- Down Migration
ALTER TABLE app_user DROP COLUMN closed_at;
