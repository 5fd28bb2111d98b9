import { pool } from '../support/testServer.js';

export function submitGooglePurchase(user, purchaseToken, fields = {}) {
  return user.api.put('/me/entitlement').send({ store: 'google', purchaseToken, ...fields });
}

/** Reads the database, because a test may move the clock past the expiry of the user's session. */
export async function getMembership(user) {
  const { rows } = await pool.query(
    'SELECT membership_state AS state, member_since AS "memberSince" FROM users WHERE id = $1',
    [user.id],
  );
  return rows[0];
}

export async function getMembershipState(user) {
  return (await getMembership(user)).state;
}
