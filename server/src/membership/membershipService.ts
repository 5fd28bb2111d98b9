import type { User } from '../account/accountSchemas.js';
import { getUser } from '../account/accountService.js';
import { runInTransaction } from '../db/transaction.js';
import { ApiError } from '../http/apiError.js';
import { findOwnerId, updateEntitlementOwner } from './entitlementQueries.js';
import {
  acknowledgeIfNeeded,
  lockAffectedUsers,
  savePurchaseCheck,
  type MembershipDependencies,
} from './entitlementWrites.js';
import type { EntitlementRequest } from './membershipSchemas.js';
import type { PurchaseReference, PurchaseVerifier, StorePurchase } from './purchaseVerifier.js';

function getPurchaseReference(request: EntitlementRequest): PurchaseReference {
  return request.store === 'apple'
    ? { store: 'apple', purchaseId: request.transactionId, appleEnvironment: request.environment }
    : { store: 'google', purchaseId: request.purchaseToken, appleEnvironment: null };
}

async function verifyPurchase(
  purchaseVerifier: PurchaseVerifier,
  request: EntitlementRequest,
): Promise<StorePurchase> {
  const purchase = await purchaseVerifier.fetchPurchase(getPurchaseReference(request));
  // A transactionId can be guessed, so the caller must also know the purchase's appAccountToken.
  // Both failures share one message, which does not reveal whether the transactionId exists.
  if (
    !purchase ||
    (request.store === 'apple' && !purchase.hasAccountToken(request.appAccountToken))
  ) {
    throw new ApiError(
      'invalidPurchase',
      `Store ${request.store} has no membership subscription that matches the submitted proof`,
    );
  }
  return purchase;
}

/** Verifies a purchase with its store, records it for `userId` and returns the updated user. */
export async function submitEntitlement(
  dependencies: MembershipDependencies,
  userId: string,
  request: EntitlementRequest,
): Promise<User> {
  const { pool, clock, purchaseVerifier } = dependencies;
  const { billingAccountToken } = await getUser(dependencies, userId);
  const checkedAt = clock.getNow();
  const purchase = await verifyPurchase(purchaseVerifier, request);
  const check = { reference: purchase.reference, status: purchase.status, checkedAt };

  await runInTransaction(pool, async (client) => {
    const affectedUserIds = await lockAffectedUsers(client, userId, check);
    if (!affectedUserIds.includes(userId)) {
      throw new ApiError('accountDeleted', 'The account was deleted during the verification');
    }
    const ownerId = await findOwnerId(client, check.reference);
    const isOwnPurchase = ownerId
      ? ownerId === userId
      : purchase.hasAccountToken(billingAccountToken);
    if (request.isRestore) {
      await updateEntitlementOwner(client, check.reference, userId);
    } else if (!isOwnPurchase) {
      throw new ApiError(
        'purchaseOwnedByAnotherAccount',
        'The purchase belongs to another account; set isRestore to transfer it',
      );
    }
    await savePurchaseCheck(client, userId, check, affectedUserIds);
  });

  await acknowledgeIfNeeded(dependencies, userId, check);
  return getUser(dependencies, userId);
}
