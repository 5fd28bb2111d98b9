import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getMembershipState } from './entitlementRequests.js';
import { configureStoreVerifier, interceptStoreRequests, stores } from './mockStores.js';
import {
  addAppleSubscription,
  createPurchaser,
  EXPIRES_AT,
  PAST_EXPIRES_AT,
  recheckAt,
  submitApplePurchase,
} from './subscriptionFixtures.js';

const FREE_TRIAL = { offerType: 1, offerDiscountType: 'FREE_TRIAL' };
const LAPSED = { expiresDate: Date.parse(PAST_EXPIRES_AT) };

describe('PUT /me/entitlement with an App Store purchase', () => {
  it.each([
    ['a free trial', 'trial', { transaction: FREE_TRIAL }],
    ['a paid period', 'active', {}],
    [
      'a paid introductory offer',
      'active',
      { transaction: { offerType: 1, offerDiscountType: 'PAY_UP_FRONT' } },
    ],
    ['a renewal in progress', 'active', { transaction: LAPSED }],
    ['an expired trial', 'expired', { status: 2, transaction: { ...FREE_TRIAL, ...LAPSED } }],
    ['a billing retry', 'expired', { status: 3, transaction: LAPSED }],
    [
      'a grace period',
      'active',
      {
        status: 4,
        transaction: { ...FREE_TRIAL, ...LAPSED },
        renewal: { gracePeriodExpiresDate: Date.parse(EXPIRES_AT) },
      },
    ],
    ['a revoked subscription', 'expired', { status: 5 }],
    ['a refund', 'expired', { transaction: { revocationDate: Date.parse(PAST_EXPIRES_AT) } }],
  ])('maps %s to %s', async (_description, expectedState, overrides) => {
    const user = await createPurchaser();

    const { body } = await submitApplePurchase(user, addAppleSubscription(user, overrides));

    expect(body.membershipState).toBe(expectedState);
  });

  it("takes trialEndsAt from the store's expiresDate", async () => {
    const user = await createPurchaser();
    const subscription = addAppleSubscription(user, { transaction: FREE_TRIAL });

    const { body } = await submitApplePurchase(user, subscription);

    expect(body.trialEndsAt).toBe(EXPIRES_AT);
  });

  it.each([
    ["another app's product", { transaction: { bundleId: 'com.example.other' } }, {}],
    ['another product', { transaction: { productId: 'other_product' } }, {}],
    ['an unknown transactionId', {}, { transactionId: '999' }],
    ['a mismatched appAccountToken', {}, { appAccountToken: randomUUID() }],
    [
      'a transaction without an appAccountToken',
      { transaction: { appAccountToken: undefined } },
      { appAccountToken: randomUUID() },
    ],
    [
      'a Sandbox purchase submitted as Production',
      { environment: 'Sandbox' },
      { environment: 'Production' },
    ],
  ])('grants nothing for %s, even on restore', async (_description, overrides, fields) => {
    const user = await createPurchaser();
    const subscription = addAppleSubscription(user, overrides);

    const response = await submitApplePurchase(user, subscription, { ...fields, isRestore: true });

    expect(response.status).toBe(422);
    expect(await getMembershipState(user)).toBe('none');
  });

  it('returns 400 for the Xcode environment', async () => {
    const user = await createPurchaser();

    const response = await submitApplePurchase(
      user,
      addAppleSubscription(user, { environment: 'Xcode' }),
    );

    expect(response.status).toBe(400);
  });

  it('accepts an appAccountToken in upper case', async () => {
    const user = await createPurchaser();
    const appAccountToken = user.billingAccountToken.toUpperCase();

    const { body } = await submitApplePurchase(user, addAppleSubscription(user), {
      appAccountToken,
    });

    expect(body.membershipState).toBe('active');
  });

  it('verifies a Sandbox purchase while Production returns 401', async () => {
    const user = await createPurchaser();
    interceptStoreRequests('/Production/', (_request, response) => response.status(401).end());

    const { body } = await submitApplePurchase(
      user,
      addAppleSubscription(user, { environment: 'Sandbox' }),
    );

    expect(body.membershipState).toBe('active');
  });

  it('treats a renewal and its original transaction as one subscription', async () => {
    const owner = await createPurchaser();
    const subscription = addAppleSubscription(owner);
    await submitApplePurchase(owner, subscription);
    subscription.transactionIds.push('2000');

    await submitApplePurchase(await createPurchaser(), subscription, { isRestore: true });

    expect(await getMembershipState(owner)).toBe('expired');
  });

  it('sends the transactionId as one path segment', async () => {
    const user = await createPurchaser();

    await submitApplePurchase(user, addAppleSubscription(user), { transactionId: '1/2?a' });

    expect(stores.requestPaths).toEqual(['/Production/inApps/v1/subscriptions/1%2F2%3Fa']);
  });

  it.each([
    ['401', (response) => response.status(401).end()],
    ['429', (response) => response.status(429).json({ errorCode: 4290000 })],
    ['500', (response) => response.status(500).json({ errorCode: 5000000 })],
    ['a retryable 404', (response) => response.status(404).json({ errorCode: 4040006 })],
    ['an HTML 404', (response) => response.status(404).send('<h1>Not found</h1>')],
    ['an unexpected body', (response) => response.json({})],
    ['a closed connection', (response) => response.socket.destroy()],
  ])('returns 503 when the store responds with %s', async (_description, sendResponse) => {
    const user = await createPurchaser();
    interceptStoreRequests('/inApps/', (_request, response) => sendResponse(response));

    const response = await submitApplePurchase(user, addAppleSubscription(user));

    expect(response.status).toBe(503);
  });

  it('returns 503 when the store request times out', async () => {
    const user = await createPurchaser();
    configureStoreVerifier({ timeoutMs: 50 });
    interceptStoreRequests('/inApps/', (_request, response) => response.flushHeaders());

    const response = await submitApplePurchase(user, addAppleSubscription(user));

    expect(response.status).toBe(503);
  });
});

describe('recheckDueEntitlements with an App Store purchase', () => {
  it('queries the environment that was submitted', async () => {
    const user = await createPurchaser();
    const subscription = addAppleSubscription(user, { environment: 'Sandbox', status: 3 });
    await submitApplePurchase(user, subscription);
    subscription.status = 1;

    await recheckAt('2027-01-09T12:00:00Z');

    expect(await getMembershipState(user)).toBe('active');
  });

  it('rechecks at the end of a grace period', async () => {
    const user = await createPurchaser();
    const gracePeriodEndsAt = '2027-01-08T14:00:00Z';
    const subscription = addAppleSubscription(user, {
      status: 4,
      transaction: LAPSED,
      renewal: { gracePeriodExpiresDate: Date.parse(gracePeriodEndsAt) },
    });
    await submitApplePurchase(user, subscription);
    subscription.status = 3;

    await recheckAt(gracePeriodEndsAt);

    expect(await getMembershipState(user)).toBe('expired');
  });
});
