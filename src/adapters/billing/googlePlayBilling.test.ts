import { openURL } from 'expo-linking';
import { PLAY_RESPONSE_CODE } from '../../../modules/store-billing';
import { createFakeNativeEvent } from '../../../test/support/fakeNativeEvent';
import { createGooglePlayBilling } from './googlePlayBilling';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const BILLING_UNAVAILABLE_CODE = 3;
const MONTHLY_PHASE = {
  formattedPrice: '$4.99',
  priceAmountMicros: 4_990_000,
  billingPeriod: 'P1M',
  billingCycleCount: 0,
};
const YEARLY_PHASE = { ...MONTHLY_PHASE, formattedPrice: '$49.99', billingPeriod: 'P1Y' };
const DISCOUNT_PHASE = { ...MONTHLY_PHASE, formattedPrice: '$0.99', billingCycleCount: 1 };
const FREE_PHASE = {
  formattedPrice: 'Free',
  priceAmountMicros: 0,
  billingPeriod: 'P2M',
  billingCycleCount: 1,
};
const BASE_PLAN = { offerToken: 'base', pricingPhases: [MONTHLY_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [FREE_PHASE, MONTHLY_PHASE] };

function buildPurchase(overrides = {}) {
  return {
    purchaseToken: 'token',
    productIds: ['relay_five_monthly'],
    isPending: false,
    ...overrides,
  };
}

function buildUpdate(responseCode, purchases = []) {
  return { responseCode, debugMessage: '', purchases };
}

function createTestBilling({
  offers = [BASE_PLAN, TRIAL_OFFER],
  ownedPurchases = [],
  launchCode = PLAY_RESPONSE_CODE.ok,
  update = buildUpdate(PLAY_RESPONSE_CODE.ok, [buildPurchase()]),
} = {}) {
  const play = {
    ...createFakeNativeEvent(),
    startConnection: jest.fn().mockResolvedValue(undefined),
    listOffers: async () => offers,
    listPurchases: async () => ownedPurchases,
    launchBillingFlow: jest.fn(async () => {
      if (launchCode === PLAY_RESPONSE_CODE.ok) {
        play.emitEvent(update);
      }
      return { responseCode: launchCode, debugMessage: '' };
    }),
  };
  return { play, billing: createGooglePlayBilling(play, 'com.relayfive.app') };
}

describe('the connection', () => {
  it('is shared by concurrent calls', async () => {
    const { billing, play } = createTestBilling();

    await Promise.all([billing.getOffer(), billing.getEntitlement()]);

    expect(play.startConnection).toHaveBeenCalledTimes(1);
  });

  it('is started again after a failure', async () => {
    const { billing, play } = createTestBilling();
    play.startConnection.mockRejectedValueOnce(new Error('responseCode is 3'));
    await expect(billing.getOffer()).rejects.toThrow('responseCode is 3');

    await billing.getOffer();

    expect(play.startConnection).toHaveBeenCalledTimes(2);
  });
});

describe('getOffer', () => {
  it('returns the recurring price and the free trial', async () => {
    const { billing } = createTestBilling();

    expect(await billing.getOffer()).toEqual({
      displayPrice: '$4.99',
      trialPeriod: { unit: 'month', count: 2 },
    });
  });

  it.each([
    ['a yearly plan', [YEARLY_PHASE]],
    ["a yearly plan's trial", [FREE_PHASE, YEARLY_PHASE]],
    ['a discount', [DISCOUNT_PHASE, MONTHLY_PHASE]],
    ['a trial followed by a discount', [FREE_PHASE, DISCOUNT_PHASE, MONTHLY_PHASE]],
  ])('prefers the monthly base plan to %s', async (_description, pricingPhases) => {
    const { billing } = createTestBilling({
      offers: [{ offerToken: 'other', pricingPhases }, BASE_PLAN],
    });

    expect(await billing.getOffer()).toEqual({ displayPrice: '$4.99', trialPeriod: null });
  });

  it('rejects without a monthly base plan', async () => {
    const { billing } = createTestBilling({ offers: [] });

    await expect(billing.getOffer()).rejects.toThrow('monthly base plan');
  });
});

describe('startTrial', () => {
  it.each([
    ['trial', [BASE_PLAN, TRIAL_OFFER]],
    ['base', [BASE_PLAN]],
  ])('launches the %s offer with billingAccountToken', async (expectedOfferToken, offers) => {
    const { billing, play } = createTestBilling({ offers });

    await billing.startTrial('account');

    expect(play.launchBillingFlow).toHaveBeenCalledWith(
      'relay_five_monthly',
      expectedOfferToken,
      'account',
    );
  });

  it.each([false, true])('returns the proof of a purchase with isPending %s', async (isPending) => {
    const { billing } = createTestBilling({
      update: buildUpdate(PLAY_RESPONSE_CODE.ok, [buildPurchase({ isPending })]),
    });

    const { purchase } = await billing.startTrial('account');

    expect(purchase).toMatchObject({
      proof: { store: 'google', purchaseToken: 'token' },
      isPaymentPending: isPending,
    });
  });

  it('reports a cancellation', async () => {
    const { billing } = createTestBilling({
      update: buildUpdate(PLAY_RESPONSE_CODE.userCancelled),
    });

    expect(await billing.startTrial('account')).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['launch', { launchCode: PLAY_RESPONSE_CODE.itemAlreadyOwned }],
    ['update', { update: buildUpdate(PLAY_RESPONSE_CODE.itemAlreadyOwned) }],
  ])(
    'returns the owned purchase when the %s reports ITEM_ALREADY_OWNED',
    async (_description, options) => {
      const { billing } = createTestBilling({
        ...options,
        ownedPurchases: [buildPurchase({ purchaseToken: 'owned' })],
      });

      const { purchase } = await billing.startTrial('account');

      expect(purchase.proof.purchaseToken).toBe('owned');
    },
  );

  it.each([
    ['launch', { launchCode: BILLING_UNAVAILABLE_CODE }],
    ['update', { update: buildUpdate(BILLING_UNAVAILABLE_CODE) }],
  ])('rejects when the %s reports a failure', async (_description, options) => {
    const { billing } = createTestBilling(options);

    await expect(billing.startTrial('account')).rejects.toThrow('responseCode is 3');
  });

  it('removes its listener when the launch produces no update', async () => {
    const { billing, play } = createTestBilling({ launchCode: PLAY_RESPONSE_CODE.userCancelled });

    await billing.startTrial('account');

    expect(play.listeners.size).toBe(0);
  });
});

describe('restore', () => {
  it('prefers a paid purchase to a pending one', async () => {
    const { billing } = createTestBilling({
      ownedPurchases: [
        buildPurchase({ isPending: true }),
        buildPurchase({ purchaseToken: 'paid' }),
      ],
    });

    expect((await billing.restore()).proof.purchaseToken).toBe('paid');
  });

  it('ignores another product', async () => {
    const { billing } = createTestBilling({
      ownedPurchases: [buildPurchase({ productIds: ['other_product'] })],
    });

    expect(await billing.restore()).toBeNull();
  });
});

it('reports purchase updates until the listener unsubscribes', () => {
  const { billing, play } = createTestBilling();
  const listener = jest.fn();
  const update = buildUpdate(PLAY_RESPONSE_CODE.ok, [buildPurchase()]);
  const unsubscribe = billing.subscribeToPurchases(listener);

  play.emitEvent(update);
  unsubscribe();
  play.emitEvent(update);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("opens the subscription's page in Google Play", async () => {
  await createTestBilling().billing.openManagement();

  expect(openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions?sku=relay_five_monthly&package=com.relayfive.app',
  );
});
