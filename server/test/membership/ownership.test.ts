import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../support/apiClient.js';
import { clock } from '../support/testServer.js';
import { getMembership, getMembershipState, submitGooglePurchase } from './entitlementRequests.js';
import {
  addGoogleSubscription,
  createGoogleSubscriber,
  createPurchaser,
  setGoogleSubscription,
} from './subscriptionFixtures.js';

const restorePurchase = (user, purchaseToken) =>
  submitGooglePurchase(user, purchaseToken, { isRestore: true });
const listMembershipStates = (users) => Promise.all(users.map(getMembershipState));

describe('purchase ownership', () => {
  it("returns 409 for another account's recorded purchase", async () => {
    const owner = await createGoogleSubscriber();
    const otherUser = await createPurchaser();

    const response = await submitGooglePurchase(otherUser, owner.purchaseToken);

    expect(response.status).toBe(409);
    expect(await listMembershipStates([owner, otherUser])).toEqual(['active', 'none']);
  });

  it("returns 409 for an unrecorded purchase with another account's billingAccountToken", async () => {
    const purchaseToken = addGoogleSubscription(await createPurchaser());

    const response = await submitGooglePurchase(await createPurchaser(), purchaseToken);

    expect(response.status).toBe(409);
  });

  it('accepts a resubscription made in the Play Store', async () => {
    const user = await createPurchaser();
    const purchaseToken = addGoogleSubscription(user, {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: {
          obfuscatedExternalAccountId: user.billingAccountToken,
        },
      },
    });

    const { body } = await submitGooglePurchase(user, purchaseToken);

    expect(body.membershipState).toBe('active');
  });

  it('moves the membership on restore', async () => {
    const owner = await createGoogleSubscriber();
    const otherUser = await createPurchaser();

    await restorePurchase(otherUser, owner.purchaseToken);

    expect(await listMembershipStates([owner, otherUser])).toEqual(['expired', 'active']);
  });

  it('accepts an automatic submission from the account that restored the purchase', async () => {
    const { purchaseToken } = await createGoogleSubscriber();
    const newOwner = await createPurchaser();
    await restorePurchase(newOwner, purchaseToken);

    const response = await submitGooglePurchase(newOwner, purchaseToken);

    expect(response.status).toBe(200);
  });

  it('returns 409 to the purchaser after another account restored the purchase', async () => {
    const purchaser = await createGoogleSubscriber();
    await restorePurchase(await createPurchaser(), purchaser.purchaseToken);

    const response = await submitGooglePurchase(purchaser, purchaser.purchaseToken);

    expect(response.status).toBe(409);
  });

  it.each([
    [409, false],
    [200, true],
  ])(
    "returns %i for a deleted account's purchase when isRestore is %s",
    async (expectedStatus, isRestore) => {
      const owner = await createGoogleSubscriber();
      await deleteAccount(owner);

      const response = await submitGooglePurchase(await createPurchaser(), owner.purchaseToken, {
        isRestore,
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('leaves one member when several accounts restore a purchase concurrently', async () => {
    const users = await Promise.all(Array.from({ length: 6 }, createPurchaser));
    const purchaseToken = addGoogleSubscription(users[0]);

    await Promise.all(users.map((user) => restorePurchase(user, purchaseToken).expect(200)));

    const states = await listMembershipStates(users);
    expect(states.filter((state) => state === 'active')).toHaveLength(1);
  });

  it('keeps both members when two accounts exchange purchases concurrently', async () => {
    const firstUser = await createGoogleSubscriber();
    const secondUser = await createGoogleSubscriber();

    await Promise.all([
      restorePurchase(firstUser, secondUser.purchaseToken).expect(200),
      restorePurchase(secondUser, firstUser.purchaseToken).expect(200),
    ]);

    expect(await listMembershipStates([firstUser, secondUser])).toEqual(['active', 'active']);
  });
});

describe('linkedPurchaseToken', () => {
  it('ends the membership that the linked token granted', async () => {
    const earlierOwner = await createGoogleSubscriber();

    await createGoogleSubscriber({ linkedPurchaseToken: earlierOwner.purchaseToken });

    expect(await getMembershipState(earlierOwner)).toBe('expired');
  });

  it('grants nothing for a linked token that is submitted later', async () => {
    const earlierOwner = await createPurchaser();
    const linkedPurchaseToken = addGoogleSubscription(earlierOwner);
    await createGoogleSubscriber({ linkedPurchaseToken });

    const { body } = await restorePurchase(earlierOwner, linkedPurchaseToken);

    expect(body.membershipState).toBe('none');
  });

  it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])(
    'is ignored on a %s purchase',
    async (state) => {
      const earlierOwner = await createGoogleSubscriber();

      await createGoogleSubscriber({ state, linkedPurchaseToken: earlierOwner.purchaseToken });

      expect(await getMembershipState(earlierOwner)).toBe('active');
    },
  );
});

describe('a user with several purchases', () => {
  it('stays a member after submitting an expired one', async () => {
    const user = await createGoogleSubscriber();

    const { body } = await submitGooglePurchase(
      user,
      addGoogleSubscription(user, { state: 'EXPIRED' }),
    );

    expect(body.membershipState).toBe('active');
  });

  it('has no trialEndsAt while one of them is paid', async () => {
    const user = await createGoogleSubscriber({ lineItem: { offerPhase: { freeTrial: {} } } });

    const { body } = await submitGooglePurchase(user, addGoogleSubscription(user));

    expect(body).toMatchObject({ membershipState: 'active', trialEndsAt: null });
  });
});

describe('member_since', () => {
  it('is kept when a new purchase replaces the current one', async () => {
    const joinedAt = clock.getNow();
    const user = await createGoogleSubscriber();
    clock.setNow('2027-01-20T00:00:00Z');

    await submitGooglePurchase(
      user,
      addGoogleSubscription(user, { linkedPurchaseToken: user.purchaseToken }),
    ).expect(200);

    expect(await getMembership(user)).toEqual({ state: 'active', memberSince: joinedAt });
  });

  it('restarts after a lapse', async () => {
    const user = await createGoogleSubscriber();
    setGoogleSubscription(user.purchaseToken, user, { state: 'EXPIRED' });
    await submitGooglePurchase(user, user.purchaseToken);
    clock.setNow('2027-01-20T00:00:00Z');

    await submitGooglePurchase(user, addGoogleSubscription(user));

    expect(await getMembership(user)).toEqual({ state: 'active', memberSince: clock.getNow() });
  });
});
