import type { Queryable } from '../db/pool.js';

/** Returns false when the nonce has already been used. */
export async function insertUsedNonce(
  db: Queryable,
  nonceDigest: string,
  expiresAt: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'INSERT INTO used_nonces (nonce_digest, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [nonceDigest, expiresAt],
  );
  return rowCount === 1;
}

export async function deleteExpiredNonces(db: Queryable, now: Date): Promise<void> {
  await db.query('DELETE FROM used_nonces WHERE expires_at <= $1', [now]);
}
