import { decodeJwt } from 'jose';
import { z } from 'zod';
import {
  MEMBERSHIP_PRODUCT_ID,
  type AppleEnvironment,
  type PurchaseStatus,
  type StorePurchase,
} from './purchaseVerifier.js';

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 } as const;
const INTRODUCTORY_OFFER_TYPE = 1;

// The signature needs no verification: the server fetched this payload from Apple over TLS.
const signedPayloadSchema = z.jwt().transform((jws): unknown => decodeJwt(jws));
const epochMsSchema = z.number().transform((epochMs) => new Date(epochMs));

const subscriptionSchema = z.object({
  status: z.enum(STATUS),
  originalTransactionId: z.string(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      expiresDate: epochMsSchema,
      revocationDate: epochMsSchema.optional(),
      appAccountToken: z.string().optional(),
      offerType: z.number().optional(),
      offerDiscountType: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: epochMsSchema.optional() }),
  ),
});

export const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});

function getCurrentPeriod({
  status,
  signedTransactionInfo: transaction,
  signedRenewalInfo: renewal,
}: z.infer<typeof subscriptionSchema>): Pick<PurchaseStatus, 'state' | 'expiresAt'> {
  if (transaction.revocationDate) {
    return { state: 'expired', expiresAt: transaction.revocationDate };
  }
  if (status === STATUS.gracePeriod) {
    return {
      state: 'active',
      expiresAt: renewal.gracePeriodExpiresDate ?? transaction.expiresDate,
    };
  }
  if (status !== STATUS.active) {
    return { state: 'expired', expiresAt: transaction.expiresDate };
  }
  const isTrial =
    transaction.offerType === INTRODUCTORY_OFFER_TYPE &&
    transaction.offerDiscountType === 'FREE_TRIAL';
  return { state: isTrial ? 'trial' : 'active', expiresAt: transaction.expiresDate };
}

/** Selects the membership from all of a customer's subscriptions. */
export function findAppStorePurchase(
  statusResponse: z.infer<typeof statusResponseSchema>,
  bundleId: string,
  appleEnvironment: AppleEnvironment,
): StorePurchase | null {
  const subscription = statusResponse.data
    .flatMap((subscriptionGroup) => subscriptionGroup.lastTransactions)
    .find(
      ({ signedTransactionInfo: transaction }) =>
        transaction.bundleId === bundleId && transaction.productId === MEMBERSHIP_PRODUCT_ID,
    );
  if (!subscription) {
    return null;
  }
  const { appAccountToken } = subscription.signedTransactionInfo;
  return {
    reference: { store: 'apple', purchaseId: subscription.originalTransactionId, appleEnvironment },
    status: {
      ...getCurrentPeriod(subscription),
      replacedPurchaseId: null,
      needsAcknowledgement: false,
    },
    // StoreKit formats a UUID in upper case, and the server API in lower case.
    hasAccountToken: (accountToken) =>
      accountToken.toLowerCase() === appAccountToken?.toLowerCase(),
  };
}
