// The steps that a submission and a recheck share: lock, save, commit, then acknowledge.
import type { PoolClient } from 'pg';
import type { Dependencies } from '../dependencies.js';
import {
  lockPurchases,
  lockUserAndOwners,
  markPurchaseReplaced,
  updateMembership,
  upsertEntitlement,
  type PurchaseCheck,
} from './entitlementQueries.js';
import { calculateNextCheckAt } from './recheckSchedule.js';

export type MembershipDependencies = Pick<
  Dependencies,
  'pool' | 'clock' | 'logger' | 'purchaseVerifier'
>;

/**
 * Locks the purchases of `check`, then every user whose membership it can change, and returns
 * their ids. Account deletion also locks the user before the entitlements, so they cannot deadlock.
 */
export async function lockAffectedUsers(
  client: PoolClient,
  userId: string,
  { reference, status }: PurchaseCheck,
): Promise<string[]> {
  const purchaseIds = [reference.purchaseId, status.replacedPurchaseId].filter((id) => id !== null);
  await lockPurchases(client, purchaseIds);
  return lockUserAndOwners(client, userId, reference.store, purchaseIds);
}

export async function savePurchaseCheck(
  client: PoolClient,
  ownerId: string,
  check: PurchaseCheck,
  affectedUserIds: string[],
): Promise<void> {
  const { reference, status, checkedAt } = check;
  await upsertEntitlement(client, ownerId, check, calculateNextCheckAt(status, checkedAt));
  if (status.replacedPurchaseId) {
    const replacedReference = { ...reference, purchaseId: status.replacedPurchaseId };
    await markPurchaseReplaced(client, ownerId, replacedReference, checkedAt);
  }
  for (const userId of affectedUserIds) {
    await updateMembership(client, userId, checkedAt);
  }
}

/** Call after the commit. A failure is only logged, because the next recheck retries. */
export async function acknowledgeIfNeeded(
  { purchaseVerifier, logger }: MembershipDependencies,
  userId: string,
  { reference, status }: PurchaseCheck,
): Promise<void> {
  if (!status.needsAcknowledgement) {
    return;
  }
  try {
    await purchaseVerifier.acknowledgePurchase(reference.purchaseId);
  } catch (error) {
    logger.error({ err: error, userId }, 'purchase acknowledgement failed');
  }
}
