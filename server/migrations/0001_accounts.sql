-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_provider text NOT NULL CHECK (auth_provider IN ('apple', 'google')),
  provider_subject text NOT NULL,
  email text,
  -- NULL until the profile is saved.
  display_name text,
  units text NOT NULL DEFAULT 'mi' CHECK (units IN ('mi', 'km')),
  time_zone text NOT NULL DEFAULT 'UTC',
  health_linked boolean NOT NULL DEFAULT false,
  health_consent_at timestamptz,
  membership_state text NOT NULL DEFAULT 'none'
    CHECK (membership_state IN ('trial', 'active', 'expired', 'none')),
  -- Start of the current uninterrupted membership. NULL for a user who is not a member.
  member_since timestamptz,
  trial_ends_at timestamptz,
  billing_account_token uuid NOT NULL DEFAULT gen_random_uuid(),
  is_participation_paused boolean NOT NULL DEFAULT false,
  dismissed_recap_week_id date,
  created_at timestamptz NOT NULL,
  UNIQUE (auth_provider, provider_subject),
  CHECK ((member_since IS NOT NULL) = (membership_state IN ('trial', 'active')))
);

CREATE TABLE sessions (
  -- SHA-256 of the bearer token, in hexadecimal. The token itself is never stored.
  token_hash text COLLATE "C" PRIMARY KEY,
  -- NULL after account deletion, so that a phone that still holds the token gets accountDeleted.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);
