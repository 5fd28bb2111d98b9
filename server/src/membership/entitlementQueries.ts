import type { PoolClient } from 'pg';
import type { Queryable } from '../db/pool.js';
import type { PurchaseReference, PurchaseStatus } from './purchaseVerifier.js';

/** The result of one store request. `checkedAt` is when the request was sent. */
export interface PurchaseCheck {
  reference: PurchaseReference;
  status: PurchaseStatus;
  checkedAt: Date;
}

export type DueEntitlement = PurchaseReference & { userId: string; expiresAt: Date | null };

/** Takes advisory locks, because a purchase has no row to lock before its first submission. */
export async function lockPurchases(client: PoolClient, purchaseIds: string[]): Promise<void> {
  await client.query(
    `SELECT pg_advisory_xact_lock(hashtextextended(purchase_id, 0))
     FROM unnest($1::text[]) AS purchase_id`,
    [purchaseIds.toSorted()],
  );
}

/** Locks `userId` and the owners of `purchaseIds`. Returns the ids of those that still exist. */
export async function lockUserAndOwners(
  client: PoolClient,
  userId: string,
  store: PurchaseReference['store'],
  purchaseIds: string[],
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `SELECT id FROM users
     WHERE id IN (SELECT $1::uuid
                  UNION SELECT user_id FROM entitlements WHERE store = $2 AND purchase_id = ANY($3))
     ORDER BY id FOR NO KEY UPDATE`,
    [userId, store, purchaseIds],
  );
  return rows.map((row) => row.id);
}

export async function findOwnerId(
  db: Queryable,
  { store, purchaseId }: PurchaseReference,
): Promise<string | undefined> {
  const { rows } = await db.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM entitlements WHERE store = $1 AND purchase_id = $2',
    [store, purchaseId],
  );
  return rows[0]?.userId;
}

export async function updateEntitlementOwner(
  db: Queryable,
  { store, purchaseId }: PurchaseReference,
  userId: string,
): Promise<void> {
  await db.query('UPDATE entitlements SET user_id = $3 WHERE store = $1 AND purchase_id = $2', [
    store,
    purchaseId,
    userId,
  ]);
}

/** Leaves a row unchanged when its state is `replaced` or its checked_at is after `checkedAt`. */
export async function upsertEntitlement(
  db: Queryable,
  userId: string,
  { reference, status, checkedAt }: PurchaseCheck,
  nextCheckAt: Date | null,
): Promise<void> {
  await db.query(
    `INSERT INTO entitlements (store, purchase_id, apple_environment, user_id, state, expires_at,
                               checked_at, next_check_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (store, purchase_id) DO UPDATE
     SET state = excluded.state, expires_at = excluded.expires_at,
         checked_at = excluded.checked_at, next_check_at = excluded.next_check_at
     WHERE entitlements.state <> 'replaced' AND entitlements.checked_at <= excluded.checked_at`,
    [
      reference.store,
      reference.purchaseId,
      reference.appleEnvironment,
      userId,
      status.state,
      status.expiresAt,
      checkedAt,
      nextCheckAt,
    ],
  );
}

/** Inserts a row for `userId` if there is none, so that a later submission grants nothing. */
export async function markPurchaseReplaced(
  db: Queryable,
  userId: string,
  { store, purchaseId, appleEnvironment }: PurchaseReference,
  checkedAt: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO entitlements (store, purchase_id, apple_environment, user_id, state, checked_at)
     VALUES ($1, $2, $3, $4, 'replaced', $5)
     ON CONFLICT (store, purchase_id) DO UPDATE SET state = 'replaced', next_check_at = NULL`,
    [store, purchaseId, appleEnvironment, userId, checkedAt],
  );
}

/** Derives the membership from all of the user's entitlements. `active` overrides `trial`. */
export async function updateMembership(db: Queryable, userId: string, now: Date): Promise<void> {
  await db.query(
    `WITH summary AS (
       SELECT bool_or(state = 'active') AS has_active,
              bool_or(state = 'trial') AS has_trial,
              bool_or(state = 'expired') AS has_expired,
              max(expires_at) FILTER (WHERE state = 'trial') AS trial_expires_at
       FROM entitlements WHERE user_id = $1
     )
     UPDATE users
     SET membership_state = CASE WHEN has_active THEN 'active'
                                 WHEN has_trial THEN 'trial'
                                 WHEN has_expired OR membership_state <> 'none' THEN 'expired'
                                 ELSE 'none' END,
         member_since = CASE WHEN has_active OR has_trial THEN coalesce(member_since, $2) END,
         trial_ends_at = CASE WHEN NOT has_active THEN trial_expires_at END
     FROM summary WHERE id = $1`,
    [userId, now],
  );
}

/**
 * Moves next_check_at of up to `limit` due rows to `retryAt` and returns them. Other processes
 * therefore skip these rows, and a check that fails or is interrupted becomes due again.
 */
export async function claimDueEntitlements(
  db: Queryable,
  { now, retryAt, limit }: { now: Date; retryAt: Date; limit: number },
): Promise<DueEntitlement[]> {
  const { rows } = await db.query<DueEntitlement>(
    `WITH due AS (
       SELECT store, purchase_id FROM entitlements WHERE next_check_at <= $1
       ORDER BY next_check_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     UPDATE entitlements SET next_check_at = $2
     WHERE (store, purchase_id) IN (SELECT store, purchase_id FROM due)
     RETURNING store, purchase_id AS "purchaseId", apple_environment AS "appleEnvironment",
               user_id AS "userId", expires_at AS "expiresAt"`,
    [now, retryAt, limit],
  );
  return rows;
}
