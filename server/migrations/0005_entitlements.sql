-- Up Migration

-- One row for each store subscription. The membership columns of users are derived from these rows.
CREATE TABLE entitlements (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's originalTransactionId or Google's purchase token.
  purchase_id text NOT NULL,
  apple_environment text CHECK (apple_environment IN ('Production', 'Sandbox')),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL
    CHECK (state IN ('pending', 'pendingCancelled', 'trial', 'active', 'expired', 'replaced')),
  expires_at timestamptz,
  -- When the store request that produced this state was sent.
  checked_at timestamptz NOT NULL,
  -- NULL once the subscription is no longer polled.
  next_check_at timestamptz,
  PRIMARY KEY (store, purchase_id),
  CHECK ((apple_environment IS NOT NULL) = (store = 'apple'))
);

CREATE INDEX entitlements_user_id_index ON entitlements (user_id);
CREATE INDEX entitlements_next_check_at_index ON entitlements (next_check_at);
