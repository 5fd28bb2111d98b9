import type { Billing, StorePurchase } from '../adapters/billing/billing';
import type { User } from '../types/api';
import { logError } from '../utils/logError';
import { isMember } from '../utils/membership';
import { submitEntitlement } from './api/accountApi';
import { queryKeys } from './queryCache';
import type { UserSession } from './userSession';

/** `inactive` means that the server verified the purchase and it grants no membership. */
export type PurchaseOutcome = 'member' | 'pending' | 'cancelled' | 'notFound' | 'inactive';

async function updateCachedMembership({ queryClient }: UserSession, user: User): Promise<void> {
  const cachedUser = queryClient.getQueryData<User>(queryKeys.user);
  if (cachedUser?.membershipState === user.membershipState) {
    return;
  }
  // Closing the store's sheet can start a refetch, whose response would predate the purchase.
  await queryClient.cancelQueries({ queryKey: queryKeys.user });
  queryClient.setQueryData(queryKeys.user, user);
  void queryClient.invalidateQueries({ queryKey: queryKeys.league });
}

/** Submits a pending payment too, so that the server completes it without an app launch. */
export async function recordPurchase(
  session: UserSession,
  purchase: StorePurchase,
  { isRestore = false } = {},
): Promise<PurchaseOutcome> {
  const user = await submitEntitlement(session.http, { ...purchase.proof, isRestore });
  // The membership is recorded either way, and an unfinished transaction is resubmitted later.
  purchase.finishTransaction().catch((error: unknown) => logError('finishTransaction', error));
  await updateCachedMembership(session, user);
  if (isMember(user)) {
    return 'member';
  }
  return purchase.isPaymentPending ? 'pending' : 'inactive';
}

export async function purchaseMembership(
  session: UserSession,
  billing: Billing,
  billingAccountToken: string,
): Promise<PurchaseOutcome> {
  const result = await billing.startTrial(billingAccountToken);
  return result.status === 'purchased' ? recordPurchase(session, result.purchase) : result.status;
}

export async function restoreMembership(
  session: UserSession,
  billing: Billing,
): Promise<PurchaseOutcome> {
  const purchase = await billing.restore();
  return purchase ? recordPurchase(session, purchase, { isRestore: true }) : 'notFound';
}
