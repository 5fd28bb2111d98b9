import type { MembershipState } from '../account/accountSchemas.js';

export const MEMBERSHIP_PRODUCT_ID = 'relay_five_monthly';

export type AppleEnvironment = 'Production' | 'Sandbox';

export interface ApplePurchaseReference {
  store: 'apple';
  /** Any transaction id of the subscription. A StorePurchase has the originalTransactionId. */
  purchaseId: string;
  appleEnvironment: AppleEnvironment;
}

export interface GooglePurchaseReference {
  store: 'google';
  /** The purchase token. */
  purchaseId: string;
  appleEnvironment: null;
}

/** Identifies a subscription at its store. `purchaseId` is a proof of purchase: never log it. */
export type PurchaseReference = ApplePurchaseReference | GooglePurchaseReference;

/** `pending` and `pendingCancelled` were never paid. `expired` also covers holds and refunds. */
export type PurchaseState = 'pending' | 'pendingCancelled' | 'trial' | 'active' | 'expired';

export interface PurchaseStatus {
  state: PurchaseState;
  /** The end of the trial, the paid period or the grace period. */
  expiresAt: Date | null;
  /** An earlier purchase that this one supersedes. */
  replacedPurchaseId: string | null;
  needsAcknowledgement: boolean;
}

export interface StorePurchase {
  reference: PurchaseReference;
  status: PurchaseStatus;
  /** Whether the purchase was made with this billingAccountToken. */
  hasAccountToken(accountToken: string): boolean;
}

/** Both methods reject with a `serviceUnavailable` ApiError when the store request fails. */
export interface PurchaseVerifier {
  /** Resolves to null when the store has no such subscription to this app's product. */
  fetchPurchase(reference: PurchaseReference): Promise<StorePurchase | null>;
  acknowledgePurchase(purchaseId: string): Promise<void>;
}

export function grantsMembership(state: PurchaseState | MembershipState): boolean {
  return state === 'trial' || state === 'active';
}
