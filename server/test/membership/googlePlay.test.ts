import { describe, expect, it } from 'vitest';
import { createRecordingLogger } from '../support/recordingLogger.js';
import { clock } from '../support/testServer.js';
import { getMembershipState, submitGooglePurchase } from './entitlementRequests.js';
import {
  configureStoreVerifier,
  interceptStoreRequests,
  removeStoreInterceptor,
  sendGoogleError,
  stores,
} from './mockStores.js';
import {
  addGoogleSubscription,
  countStoreRequests,
  createGoogleSubscriber,
  createPurchaser,
  EXPIRES_AT,
  PAST_EXPIRES_AT,
  recheckAt,
  setGoogleSubscription,
} from './subscriptionFixtures.js';

const FREE_TRIAL = { offerPhase: { freeTrial: {} } };
const LAPSED = { expiryTime: PAST_EXPIRES_AT };
const UNPAID = { expiryTime: undefined };
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

function isAcknowledged({ purchaseToken }) {
  const { acknowledgementState } = stores.googleSubscriptionsByToken.get(purchaseToken);
  return acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
}

describe('PUT /me/entitlement with a Google Play purchase', () => {
  it.each([
    ['ACTIVE', FREE_TRIAL, 'trial'],
    ['ACTIVE', {}, 'active'],
    ['ACTIVE', { offerDetails: { offerId: 'free-trial' } }, 'active'],
    ['ACTIVE', LAPSED, 'active'],
    ['IN_GRACE_PERIOD', {}, 'active'],
    ['CANCELED', FREE_TRIAL, 'trial'],
    ['CANCELED', {}, 'active'],
    ['CANCELED', LAPSED, 'expired'],
    ['PAUSED', {}, 'expired'],
    ['ON_HOLD', {}, 'expired'],
    ['EXPIRED', LAPSED, 'expired'],
    ['PENDING', UNPAID, 'none'],
    ['PENDING_PURCHASE_CANCELED', UNPAID, 'none'],
  ])('maps %s with the line item %j to %s', async (state, lineItem, expectedState) => {
    const user = await createGoogleSubscriber({ state, lineItem });

    expect(await getMembershipState(user)).toBe(expectedState);
  });

  it("takes trialEndsAt from the store's expiryTime", async () => {
    const user = await createGoogleSubscriber({ lineItem: FREE_TRIAL });

    expect((await user.api.get('/me')).body.trialEndsAt).toBe(EXPIRES_AT);
  });

  it('grants nothing for another product', async () => {
    const user = await createPurchaser();
    const purchaseToken = addGoogleSubscription(user, { lineItem: { productId: 'other_product' } });

    const response = await submitGooglePurchase(user, purchaseToken);

    expect(response.status).toBe(422);
    expect(await getMembershipState(user)).toBe('none');
  });

  it('grants nothing for a token of the dev server', async () => {
    const user = await createPurchaser();

    const response = await submitGooglePurchase(user, 'active:1');

    expect(response.status).toBe(422);
    expect(await getMembershipState(user)).toBe('none');
  });

  it.each([
    [422, 400, "another app's token"],
    [422, 404, 'an unknown token'],
    [422, 410, 'a token that expired over 60 days ago'],
    [503, 401, 'missing permissions'],
    [503, 403, 'an exhausted quota'],
    [503, 500, 'an outage'],
  ])('returns %i when the store returns %i for %s', async (expectedStatus, storeStatus) => {
    interceptStoreRequests('/subscriptionsv2/', (_request, response) =>
      sendGoogleError(response, storeStatus),
    );

    const response = await submitGooglePurchase(await createPurchaser(), 'token');

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 503 for an unknown subscriptionState', async () => {
    const user = await createPurchaser();

    const response = await submitGooglePurchase(
      user,
      addGoogleSubscription(user, { state: 'UNSPECIFIED' }),
    );

    expect(response.status).toBe(503);
  });

  it('sends the purchaseToken as one path segment', async () => {
    const user = await createPurchaser();
    setGoogleSubscription('a/b?c', user);

    const { body } = await submitGooglePurchase(user, 'a/b?c');

    expect(body.membershipState).toBe('active');
  });

  it('keeps the purchaseToken out of the log when an error page repeats it', async () => {
    const { logger, logEntries } = createRecordingLogger();
    configureStoreVerifier({ logger });
    interceptStoreRequests('/subscriptionsv2/', (_request, response) =>
      response.status(502).send('proof-123'),
    );

    await submitGooglePurchase(await createPurchaser(), 'proof-123');

    expect(JSON.stringify(logEntries)).toContain('returned 502');
    expect(JSON.stringify(logEntries)).not.toContain('proof-123');
  });
});

describe("the service account's access token", () => {
  it('is reused', async () => {
    await createGoogleSubscriber();

    await createGoogleSubscriber();

    expect(stores.expiryMsByAccessToken.size).toBe(1);
  });

  it('is renewed before it expires', async () => {
    await createGoogleSubscriber();
    clock.setNow('2027-01-08T12:59:00Z');

    await createGoogleSubscriber();

    expect(stores.expiryMsByAccessToken.size).toBe(2);
  });

  it('causes 503 when Google rejects the token request', async () => {
    interceptStoreRequests('/token', (_request, response) =>
      response.status(400).json({ error: 'invalid_grant' }),
    );

    const response = await submitGooglePurchase(await createPurchaser(), 'token');

    expect(response.status).toBe(503);
  });
});

describe('acknowledgement', () => {
  it('is sent after the membership is committed', async () => {
    const user = await createPurchaser();
    let stateAtAcknowledgement;
    interceptStoreRequests(':acknowledge', async (_request, _response, next) => {
      stateAtAcknowledgement = await getMembershipState(user);
      next();
    });

    await submitGooglePurchase(user, addGoogleSubscription(user, UNACKNOWLEDGED));

    expect(stateAtAcknowledgement).toBe('active');
  });

  it.each([
    ['an acknowledged purchase', {}],
    ['a pending purchase', { ...UNACKNOWLEDGED, state: 'PENDING' }],
  ])('is not sent for %s', async (_description, overrides) => {
    await createGoogleSubscriber(overrides);

    expect(countStoreRequests(':acknowledge')).toBe(0);
  });

  it('does not withhold the membership when it fails', async () => {
    interceptStoreRequests(':acknowledge', (_request, response) => sendGoogleError(response, 500));

    const user = await createGoogleSubscriber(UNACKNOWLEDGED);

    expect(await getMembershipState(user)).toBe('active');
  });

  it('is retried 15 minutes after a failure', async () => {
    interceptStoreRequests(':acknowledge', (_request, response) => sendGoogleError(response, 500));
    const user = await createGoogleSubscriber(UNACKNOWLEDGED);
    removeStoreInterceptor();

    await recheckAt('2027-01-08T12:15:00Z');

    expect(isAcknowledged(user)).toBe(true);
  });

  it('follows within an hour when a pending payment completes', async () => {
    const user = await createGoogleSubscriber({
      ...UNACKNOWLEDGED,
      state: 'PENDING',
      lineItem: UNPAID,
    });
    setGoogleSubscription(user.purchaseToken, user, UNACKNOWLEDGED);

    await recheckAt('2027-01-08T13:00:00Z');

    expect(isAcknowledged(user)).toBe(true);
  });
});
