import { randomUUID } from 'node:crypto';
import { recheckDueEntitlements } from '../../src/membership/entitlementRecheck.js';
import { createTestUser } from '../support/apiClient.js';
import { clock, dependencies } from '../support/testServer.js';
import { submitGooglePurchase } from './entitlementRequests.js';
import { APPLICATION_ID, stores } from './mockStores.js';

const PRODUCT_ID = 'relay_five_monthly';

/** One month after DEFAULT_NOW. */
export const EXPIRES_AT = '2027-02-08T12:00:00.000Z';
export const PAST_EXPIRES_AT = '2027-01-01T12:00:00.000Z';

export async function createPurchaser() {
  const user = await createTestUser();
  const { billingAccountToken } = (await user.api.get('/me')).body;
  return { ...user, billingAccountToken };
}

export function buildGoogleSubscription(
  purchaser,
  { state = 'ACTIVE', lineItem = {}, ...fields } = {},
) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchaser.billingAccountToken },
    lineItems: [
      { productId: PRODUCT_ID, expiryTime: EXPIRES_AT, offerPhase: { basePrice: {} }, ...lineItem },
    ],
    ...fields,
  };
}

export function setGoogleSubscription(purchaseToken, purchaser, overrides = {}) {
  stores.googleSubscriptionsByToken.set(
    purchaseToken,
    buildGoogleSubscription(purchaser, overrides),
  );
}

/** Adds a subscription to the mock store and returns its purchase token. */
export function addGoogleSubscription(purchaser, overrides = {}) {
  const purchaseToken = randomUUID();
  setGoogleSubscription(purchaseToken, purchaser, overrides);
  return purchaseToken;
}

/** Creates a user whose Google Play subscription the server has recorded. */
export async function createGoogleSubscriber(overrides = {}) {
  const purchaser = await createPurchaser();
  const purchaseToken = addGoogleSubscription(purchaser, overrides);
  await submitGooglePurchase(purchaser, purchaseToken).expect(200);
  return { ...purchaser, purchaseToken };
}

export function addAppleSubscription(purchaser, { transaction = {}, ...fields } = {}) {
  const subscription = {
    environment: 'Production',
    transactionIds: [String(1000 + stores.appleSubscriptions.length)],
    status: 1,
    transaction: {
      bundleId: APPLICATION_ID,
      productId: PRODUCT_ID,
      expiresDate: Date.parse(EXPIRES_AT),
      appAccountToken: purchaser.billingAccountToken,
      ...transaction,
    },
    renewal: {},
    ...fields,
  };
  stores.appleSubscriptions.push(subscription);
  return subscription;
}

export function submitApplePurchase(user, subscription, fields = {}) {
  return user.api.put('/me/entitlement').send({
    store: 'apple',
    transactionId: subscription.transactionIds.at(-1),
    appAccountToken: subscription.transaction.appAccountToken,
    environment: subscription.environment,
    ...fields,
  });
}

export function recheckAt(instant) {
  clock.setNow(instant);
  return recheckDueEntitlements(dependencies);
}

export function countStoreRequests(pathPart) {
  return stores.requestPaths.filter((path) => path.includes(pathPart)).length;
}
