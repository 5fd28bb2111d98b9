import { z } from 'zod';
import { instantSchema } from '../http/commonSchemas.js';
import {
  grantsMembership,
  MEMBERSHIP_PRODUCT_ID,
  type GooglePurchaseReference,
  type PurchaseState,
  type StorePurchase,
} from './purchaseVerifier.js';

const accountIdentifiersSchema = z
  .object({ obfuscatedExternalAccountId: z.string().optional() })
  .optional();

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: instantSchema.transform((instant) => new Date(instant)).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

export const subscriptionSchema = z.object({
  subscriptionState: z.enum([
    'SUBSCRIPTION_STATE_PENDING',
    'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    'SUBSCRIPTION_STATE_CANCELED',
    'SUBSCRIPTION_STATE_PAUSED',
    'SUBSCRIPTION_STATE_ON_HOLD',
    'SUBSCRIPTION_STATE_EXPIRED',
  ]),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema })
    .optional(),
  lineItems: z.array(lineItemSchema),
});
type Subscription = z.infer<typeof subscriptionSchema>;

function getPurchaseState(
  { subscriptionState }: Subscription,
  { expiryTime, offerPhase }: z.infer<typeof lineItemSchema>,
  now: Date,
): PurchaseState {
  const currentState = offerPhase?.freeTrial ? 'trial' : 'active';
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_PENDING':
      return 'pending';
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return 'pendingCancelled';
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return currentState;
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'active';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return expiryTime && expiryTime > now ? currentState : 'expired';
    case 'SUBSCRIPTION_STATE_PAUSED':
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_EXPIRED':
      return 'expired';
  }
}

/** Returns null when `subscription` is for another product. */
export function findGooglePlayPurchase(
  subscription: Subscription,
  reference: GooglePurchaseReference,
  now: Date,
): StorePurchase | null {
  const lineItem = subscription.lineItems.find((item) => item.productId === MEMBERSHIP_PRODUCT_ID);
  if (!lineItem) {
    return null;
  }
  const state = getPurchaseState(subscription, lineItem, now);
  const isUnpaid = state === 'pending' || state === 'pendingCancelled';
  // A resubscription made in the Play Store has only the identifiers of the expired subscription.
  const accountIdentifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    reference,
    status: {
      state,
      expiresAt: lineItem.expiryTime ?? null,
      replacedPurchaseId: isUnpaid ? null : (subscription.linkedPurchaseToken ?? null),
      needsAcknowledgement:
        grantsMembership(state) &&
        subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    },
    hasAccountToken: (accountToken) =>
      accountToken === accountIdentifiers?.obfuscatedExternalAccountId,
  };
}
