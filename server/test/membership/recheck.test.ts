import { describe, expect, it, vi } from 'vitest';
import {
  MAX_CONCURRENT_RECHECKS,
  recheckDueEntitlements,
} from '../../src/membership/entitlementRecheck.js';
import { clock, DEFAULT_NOW, dependencies, pool } from '../support/testServer.js';
import { getMembership, getMembershipState, submitGooglePurchase } from './entitlementRequests.js';
import {
  interceptStoreRequests,
  removeStoreInterceptor,
  sendGoogleError,
  stores,
} from './mockStores.js';
import {
  buildGoogleSubscription,
  countStoreRequests,
  createGoogleSubscriber,
  createPurchaser,
  EXPIRES_AT,
  recheckAt,
  setGoogleSubscription,
} from './subscriptionFixtures.js';

const STATUS_PATH = '/subscriptionsv2/';
const NEXT_DAY = '2027-01-09T12:00:00Z';

const createSubscribers = (userCount) =>
  Promise.all(Array.from({ length: userCount }, () => createGoogleSubscriber()));

function failStatusRequests(status, pathPart = STATUS_PATH) {
  interceptStoreRequests(pathPart, (_request, response) => sendGoogleError(response, status));
}

/** Runs `action` while the next status request is in flight, then responds with `subscription`. */
function runDuringNextStatusRequest(action, subscription) {
  interceptStoreRequests(STATUS_PATH, async (_request, response) => {
    removeStoreInterceptor();
    await action();
    response.json(subscription);
  });
}

describe('recheckDueEntitlements', () => {
  it('converts a trial to a paid membership without a submission', async () => {
    const user = await createGoogleSubscriber({ lineItem: { offerPhase: { freeTrial: {} } } });
    setGoogleSubscription(user.purchaseToken, user, {
      lineItem: { expiryTime: '2027-03-08T12:00:00Z' },
    });

    await recheckAt(EXPIRES_AT);

    expect(await getMembership(user)).toEqual({
      state: 'active',
      memberSince: new Date(DEFAULT_NOW),
    });
  });

  it('ends a revoked membership within a day', async () => {
    const user = await createGoogleSubscriber();
    setGoogleSubscription(user.purchaseToken, user, { state: 'EXPIRED' });

    await recheckAt(NEXT_DAY);

    expect(await getMembership(user)).toEqual({ state: 'expired', memberSince: null });
  });

  it('reactivates a membership whose account hold has ended', async () => {
    const user = await createGoogleSubscriber({ state: 'ON_HOLD' });
    setGoogleSubscription(user.purchaseToken, user);

    await recheckAt(NEXT_DAY);

    expect(await getMembershipState(user)).toBe('active');
  });

  it('sends no request before a check is due', async () => {
    await createGoogleSubscriber();
    stores.requestPaths = [];

    await recheckAt('2027-01-09T11:59:59Z');

    expect(stores.requestPaths).toEqual([]);
  });

  it('sends no request after the signal has aborted', async () => {
    await createGoogleSubscriber();
    stores.requestPaths = [];
    clock.setNow(NEXT_DAY);

    await recheckDueEntitlements(dependencies, AbortSignal.abort());

    expect(stores.requestPaths).toEqual([]);
  });
});

describe('a failed recheck', () => {
  it.each([401, 429, 500, 503])(
    'keeps a member past expiresAt while the store returns %i',
    async (status) => {
      const user = await createGoogleSubscriber();
      failStatusRequests(status);

      await recheckAt('2027-03-01T00:00:00Z');

      expect(await getMembershipState(user)).toBe('active');
    },
  );

  it('is retried after 15 minutes', async () => {
    const user = await createGoogleSubscriber();
    setGoogleSubscription(user.purchaseToken, user, { state: 'EXPIRED' });
    failStatusRequests(500);
    await recheckAt(NEXT_DAY);
    removeStoreInterceptor();

    await recheckAt('2027-01-09T12:15:00Z');

    expect(await getMembershipState(user)).toBe('expired');
  });

  it('does not stop the other rechecks', async () => {
    const [failingUser, otherUser] = await createSubscribers(2);
    failStatusRequests(500, failingUser.purchaseToken);
    setGoogleSubscription(otherUser.purchaseToken, otherUser, { state: 'EXPIRED' });

    await recheckAt(NEXT_DAY);

    expect(await getMembershipState(otherUser)).toBe('expired');
  });
});

describe('a recheck of a purchase that the store has deleted', () => {
  it.each([
    ['keeps the membership before expiresAt', NEXT_DAY, 'active'],
    ['ends the membership at expiresAt', EXPIRES_AT, 'expired'],
  ])('%s', async (_description, now, expectedState) => {
    const user = await createGoogleSubscriber();
    stores.googleSubscriptionsByToken.clear();

    await recheckAt(now);

    expect(await getMembershipState(user)).toBe(expectedState);
  });
});

describe('concurrent rechecks', () => {
  it('query each entitlement once across processes and batches', async () => {
    await createSubscribers(60);
    stores.requestPaths = [];

    await Promise.all([recheckAt(NEXT_DAY), recheckAt(NEXT_DAY)]);

    expect(countStoreRequests(STATUS_PATH)).toBe(60);
  });

  it('are limited to MAX_CONCURRENT_RECHECKS', async () => {
    await createSubscribers(MAX_CONCURRENT_RECHECKS * 2);
    const { fetchPurchase } = dependencies.purchaseVerifier;
    let activeCount = 0;
    let maxActiveCount = 0;
    vi.spyOn(dependencies.purchaseVerifier, 'fetchPurchase').mockImplementation((reference) => {
      activeCount += 1;
      maxActiveCount = Math.max(maxActiveCount, activeCount);
      return fetchPurchase(reference).finally(() => (activeCount -= 1));
    });

    await recheckAt(NEXT_DAY);

    expect(maxActiveCount).toBe(MAX_CONCURRENT_RECHECKS);
  });

  it('do not overwrite the result of a later submission', async () => {
    const user = await createGoogleSubscriber();
    runDuringNextStatusRequest(
      async () => {
        clock.setNow('2027-01-09T12:00:01Z');
        await submitGooglePurchase(user, user.purchaseToken);
      },
      buildGoogleSubscription(user, { state: 'ON_HOLD' }),
    );

    await recheckAt(NEXT_DAY);

    expect(await getMembershipState(user)).toBe('active');
  });

  it('update the new owner after a restore', async () => {
    const owner = await createGoogleSubscriber();
    const newOwner = await createPurchaser();
    runDuringNextStatusRequest(
      () => submitGooglePurchase(newOwner, owner.purchaseToken, { isRestore: true }),
      buildGoogleSubscription(owner, { state: 'EXPIRED' }),
    );

    await recheckAt(NEXT_DAY);

    expect(await getMembershipState(newOwner)).toBe('expired');
  });

  it('do not recreate the entitlement of a deleted account', async () => {
    const user = await createGoogleSubscriber();
    runDuringNextStatusRequest(() => user.api.delete('/me'), buildGoogleSubscription(user));

    await recheckAt(NEXT_DAY);

    expect((await pool.query('SELECT FROM entitlements')).rowCount).toBe(0);
  });
});
