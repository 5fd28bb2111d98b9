import type { EntitlementRequest } from '../../types/api';

export const MEMBERSHIP_PRODUCT_ID = 'relay_five_monthly';

export interface TrialPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Offer {
  /** The monthly price as the store formats it, such as "$4.99". */
  displayPrice: string;
  /** Null when this store account has used its trial. */
  trialPeriod: TrialPeriod | null;
}

export interface StorePurchase {
  /** What the server needs to verify the purchase with the store. */
  proof: EntitlementRequest;
  /** Google Play issues the proof before a delayed payment completes. */
  isPaymentPending: boolean;
  /** Tells the store that the purchase was delivered. Call it after the server has recorded it. */
  finishTransaction(): Promise<void>;
}

/** `pending` means that the store awaits an approval and has issued no proof yet. */
export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each method rejects when the store is unreachable or refuses. */
export interface Billing {
  readonly store: EntitlementRequest['store'];
  getOffer(): Promise<Offer>;
  /** Starts the subscription, with the trial when the store account is eligible for it. */
  startTrial(billingAccountToken: string): Promise<PurchaseResult>;
  /** Can prompt for store credentials, so call it only after a tap. */
  restore(): Promise<StorePurchase | null>;
  /** The subscription that this device's store account holds. Never prompts. */
  getEntitlement(): Promise<StorePurchase | null>;
  /** Reports each purchase that the store updates, such as a renewal. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  openManagement(): Promise<void>;
}
