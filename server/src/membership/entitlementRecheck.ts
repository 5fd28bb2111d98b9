import pLimit from 'p-limit';
import { runInTransaction } from '../db/transaction.js';
import {
  claimDueEntitlements,
  findOwnerId,
  type DueEntitlement,
  type PurchaseCheck,
} from './entitlementQueries.js';
import {
  acknowledgeIfNeeded,
  lockAffectedUsers,
  savePurchaseCheck,
  type MembershipDependencies,
} from './entitlementWrites.js';
import { getRetryAt } from './recheckSchedule.js';

export const MAX_CONCURRENT_RECHECKS = 8;
const BATCH_SIZE = 24;

async function checkPurchase(
  { purchaseVerifier, clock }: MembershipDependencies,
  entitlement: DueEntitlement,
): Promise<PurchaseCheck> {
  const checkedAt = clock.getNow();
  const purchase = await purchaseVerifier.fetchPurchase(entitlement);
  if (purchase) {
    return { reference: entitlement, status: purchase.status, checkedAt };
  }
  // A store deletes only expired purchases, so a missing purchase before expiresAt is an error.
  const { expiresAt } = entitlement;
  if (expiresAt && expiresAt > checkedAt) {
    throw new Error(
      `The store has no purchase for an entitlement with expiresAt ${expiresAt.toISOString()}`,
    );
  }
  return {
    reference: entitlement,
    status: {
      state: expiresAt ? 'expired' : 'pendingCancelled',
      expiresAt,
      replacedPurchaseId: null,
      needsAcknowledgement: false,
    },
    checkedAt,
  };
}

async function recheckEntitlement(
  dependencies: MembershipDependencies,
  entitlement: DueEntitlement,
): Promise<void> {
  const check = await checkPurchase(dependencies, entitlement);
  await runInTransaction(dependencies.pool, async (client) => {
    const affectedUserIds = await lockAffectedUsers(client, entitlement.userId, check);
    // Read the owner after locking: a restore or an account deletion may have committed meanwhile.
    const ownerId = await findOwnerId(client, entitlement);
    if (ownerId) {
      await savePurchaseCheck(client, ownerId, check, affectedUserIds);
    }
  });
  await acknowledgeIfNeeded(dependencies, entitlement.userId, check);
}

/**
 * Queries the stores for the entitlements that are due. A failed check is logged, changes no
 * membership and is retried later. After `signal` aborts, only the current batch is completed.
 */
export async function recheckDueEntitlements(
  dependencies: MembershipDependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const limitConcurrency = pLimit(MAX_CONCURRENT_RECHECKS);
  while (!signal?.aborted) {
    const now = clock.getNow();
    const batch = await claimDueEntitlements(pool, {
      now,
      retryAt: getRetryAt(now),
      limit: BATCH_SIZE,
    });
    if (batch.length === 0) {
      return;
    }
    await limitConcurrency.map(batch, async (entitlement) => {
      try {
        await recheckEntitlement(dependencies, entitlement);
      } catch (error) {
        const { store, userId } = entitlement;
        logger.error({ err: error, store, userId }, 'entitlement recheck failed');
      }
    });
  }
}
