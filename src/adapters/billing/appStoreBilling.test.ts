import { createFakeNativeEvent } from '../../../test/support/fakeNativeEvent';
import { createAppStoreBilling } from './appStoreBilling';

const ACCOUNT_TOKEN = '00000000-0000-4000-8000-0000000000B1';
const FREE_TRIAL = { isEligible: true, isFreeTrial: true, period: 'P2M', periodCount: 1 };

function buildTransaction(overrides = {}) {
  return {
    id: '1',
    originalId: '1',
    productId: 'relay_five_monthly',
    purchaseTimeMs: 1000,
    environment: 'Sandbox',
    appAccountToken: ACCOUNT_TOKEN,
    ...overrides,
  };
}

function createTestBilling({
  introductoryOffer,
  purchaseResult,
  entitlements = [],
  unfinishedTransactions = [],
} = {}) {
  const storeKit = {
    ...createFakeNativeEvent(),
    getProduct: async () => ({ displayPrice: '4,99 €', introductoryOffer }),
    purchaseProduct: jest.fn(
      async () => purchaseResult ?? { status: 'success', transaction: buildTransaction() },
    ),
    listCurrentEntitlements: async () => entitlements,
    listUnfinishedTransactions: async () => unfinishedTransactions,
    finishTransaction: jest.fn(),
    syncAppStore: jest.fn(),
    showManageSubscriptions: jest.fn(),
  };
  return { storeKit, billing: createAppStoreBilling(storeKit) };
}

describe('getOffer', () => {
  it("returns the store's price and free trial", async () => {
    const { billing } = createTestBilling({ introductoryOffer: FREE_TRIAL });

    expect(await billing.getOffer()).toEqual({
      displayPrice: '4,99 €',
      trialPeriod: { unit: 'month', count: 2 },
    });
  });

  it.each([
    ['an ineligible account', { ...FREE_TRIAL, isEligible: false }],
    ['a paid introductory offer', { ...FREE_TRIAL, isFreeTrial: false }],
    ['a product without an introductory offer', undefined],
  ])('returns no trial for %s', async (_description, introductoryOffer) => {
    const { billing } = createTestBilling({ introductoryOffer });

    expect((await billing.getOffer()).trialPeriod).toBeNull();
  });
});

describe('startTrial', () => {
  it('passes billingAccountToken to the store', async () => {
    const { billing, storeKit } = createTestBilling();

    await billing.startTrial(ACCOUNT_TOKEN);

    expect(storeKit.purchaseProduct).toHaveBeenCalledWith('relay_five_monthly', ACCOUNT_TOKEN);
  });

  it('returns the proof of purchase', async () => {
    const { billing } = createTestBilling();

    const { purchase } = await billing.startTrial(ACCOUNT_TOKEN);

    expect(purchase.proof).toEqual({
      store: 'apple',
      transactionId: '1',
      appAccountToken: ACCOUNT_TOKEN,
      environment: 'Sandbox',
    });
  });

  it('leaves the transaction unfinished', async () => {
    const { billing, storeKit } = createTestBilling({
      unfinishedTransactions: [buildTransaction()],
    });

    await billing.startTrial(ACCOUNT_TOKEN);

    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ])('maps the result %s to %s', async (status, expectedStatus) => {
    const { billing } = createTestBilling({ purchaseResult: { status } });

    expect(await billing.startTrial(ACCOUNT_TOKEN)).toEqual({ status: expectedStatus });
  });

  it("rejects a transaction from Xcode's local store", async () => {
    const transaction = buildTransaction({ environment: 'Xcode' });
    const { billing } = createTestBilling({ purchaseResult: { status: 'success', transaction } });

    await expect(billing.startTrial(ACCOUNT_TOKEN)).rejects.toThrow('environment is Xcode');
  });
});

describe('getEntitlement', () => {
  it('returns the latest transaction', async () => {
    const { billing } = createTestBilling({
      entitlements: [buildTransaction()],
      unfinishedTransactions: [buildTransaction({ id: '2', purchaseTimeMs: 2000 })],
    });

    expect((await billing.getEntitlement()).proof.transactionId).toBe('2');
  });

  it.each([
    ['of another product', { productId: 'other_product' }],
    ['without an appAccountToken', { appAccountToken: undefined }],
  ])('ignores a transaction %s', async (_description, overrides) => {
    const { billing } = createTestBilling({ entitlements: [buildTransaction(overrides)] });

    expect(await billing.getEntitlement()).toBeNull();
  });

  it('does not prompt for credentials', async () => {
    const { billing, storeKit } = createTestBilling();

    await billing.getEntitlement();

    expect(storeKit.syncAppStore).not.toHaveBeenCalled();
  });
});

it('restores a transaction that arrives with the App Store sync', async () => {
  const entitlements = [];
  const { billing, storeKit } = createTestBilling({ entitlements });
  storeKit.syncAppStore.mockImplementation(async () => entitlements.push(buildTransaction()));

  expect((await billing.restore()).proof.transactionId).toBe('1');
});

it('finishes only the recorded transaction and its earlier renewals', async () => {
  const unfinishedTransactions = [
    buildTransaction({ id: '1' }),
    buildTransaction({ id: '2', purchaseTimeMs: 2000 }),
    buildTransaction({ id: '9', originalId: '9' }),
  ];
  const { billing, storeKit } = createTestBilling({ unfinishedTransactions });
  const purchase = await billing.getEntitlement();
  unfinishedTransactions.push(buildTransaction({ id: '3', purchaseTimeMs: 3000 }));

  await purchase.finishTransaction();

  expect(storeKit.finishTransaction.mock.calls).toEqual([['1'], ['2']]);
});

it('reports transaction updates until the listener unsubscribes', () => {
  const { billing, storeKit } = createTestBilling();
  const transactionIds = [];
  const unsubscribe = billing.subscribeToPurchases(({ proof }) =>
    transactionIds.push(proof.transactionId),
  );

  storeKit.emitEvent(buildTransaction({ id: '1' }));
  unsubscribe();
  storeKit.emitEvent(buildTransaction({ id: '2' }));

  expect(transactionIds).toEqual(['1']);
});

it("opens StoreKit's management sheet", async () => {
  const { billing, storeKit } = createTestBilling();

  await billing.openManagement();

  expect(storeKit.showManageSubscriptions).toHaveBeenCalledTimes(1);
});
