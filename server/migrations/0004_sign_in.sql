-- Up Migration

-- Apple's refresh token as a JWE. It is kept only to be revoked when the account is deleted.
ALTER TABLE users ADD COLUMN encrypted_refresh_token text;

-- A row outlives the identity token that carried the nonce, so that no token is accepted twice.
CREATE TABLE used_nonces (
  nonce_digest text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_expires_at_index ON sessions (expires_at);
