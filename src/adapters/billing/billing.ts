import type { EntitlementRequest } from '../../types/api';

export interface Offer {
  /** The monthly price as the store formats it, such as "$4.99". */
  displayPrice: string;
  /** Null when this store account has used its trial. */
  trialPeriod: { unit: 'day' | 'week' | 'month' | 'year'; count: number } | null;
}

export interface StorePurchase {
  /** What the server needs to verify the purchase with the store. */
  proof: EntitlementRequest;
  /** Tells the store that the purchase was delivered. Call it after the server has recorded it. */
  finishTransaction(): Promise<void>;
}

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
  /** Reports purchases that complete outside `startTrial`. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  openManagement(): Promise<void>;
}
