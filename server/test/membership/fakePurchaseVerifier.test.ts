import { describe, expect, it } from 'vitest';
import { recheckDueEntitlements } from '../../src/membership/entitlementRecheck.js';
import { createTestUser } from '../support/apiClient.js';
import { clock, configureApp, dependencies } from '../support/testServer.js';
import { getMembershipState, submitGooglePurchase } from './entitlementRequests.js';

describe('the fake purchase verifier', () => {
  it.each(['trial', 'active', 'expired'])('maps the token %s:1 to that state', async (state) => {
    const user = await createTestUser();

    const { body } = await submitGooglePurchase(user, `${state}:1`);

    expect(body.membershipState).toBe(state);
  });

  it.each(['trial', 'trial:', 'paid:1'])('rejects the token %s', async (purchaseToken) => {
    const user = await createTestUser();

    const response = await submitGooglePurchase(user, purchaseToken);

    expect(response.status).toBe(422);
  });

  it.each([
    ['2027-01-08T12:00:00Z', '2027-03-08T12:00:00.000Z'],
    ['2026-12-31T23:30:00Z', '2027-02-28T23:30:00.000Z'],
  ])('ends a trial verified at %s at %s', async (now, expectedTrialEndsAt) => {
    clock.setNow(now);
    const user = await createTestUser();

    const { body } = await submitGooglePurchase(user, 'trial:1');

    expect(body.trialEndsAt).toBe(expectedTrialEndsAt);
  });

  it('keeps the end of a trial after a restart', async () => {
    const user = await createTestUser();
    await submitGooglePurchase(user, 'trial:1');
    clock.setNow('2027-02-01T00:00:00Z');
    configureApp();

    const { body } = await submitGooglePurchase(user, 'trial:1');

    expect(body.trialEndsAt).toBe('2027-03-08T12:00:00.000Z');
  });

  it.each([
    ['trial:1', 'expired'],
    ['active:1', 'active'],
  ])('reports %s as %s after two months', async (purchaseToken, expectedState) => {
    const user = await createTestUser();
    await submitGooglePurchase(user, purchaseToken);
    clock.setNow('2027-03-08T12:00:00Z');

    await recheckDueEntitlements(dependencies);

    expect(await getMembershipState(user)).toBe(expectedState);
  });

  it.each([
    ['trial:1', 'expired:1', 'expired'],
    ['active:1', 'expired:1', 'expired'],
    ['expired:1', 'active:1', 'active'],
    ['active:1', 'expired:2', 'active'],
  ])('reports %s followed by %s as %s', async (firstToken, secondToken, expectedState) => {
    const user = await createTestUser();
    await submitGooglePurchase(user, firstToken);

    const { body } = await submitGooglePurchase(user, secondToken);

    expect(body.membershipState).toBe(expectedState);
  });

  it('gives a token to the first user who submits it', async () => {
    await submitGooglePurchase(await createTestUser(), 'active:1');

    const response = await submitGooglePurchase(await createTestUser(), 'active:1');

    expect(response.status).toBe(409);
  });
});
