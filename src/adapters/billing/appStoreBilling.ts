import type { StoreKitBillingModule, StoreKitTransaction } from '../../../modules/store-billing';
import { MEMBERSHIP_PRODUCT_ID, type Billing, type StorePurchase } from './billing';
import { parseTrialPeriod } from './trialPeriod';

export function createAppStoreBilling(storeKit: StoreKitBillingModule): Billing {
  /** The server records a whole subscription, which covers its earlier renewals too. */
  async function finishTransactionsUpTo(recorded: StoreKitTransaction): Promise<void> {
    for (const { id, originalId, purchaseTimeMs } of await storeKit.listUnfinishedTransactions()) {
      if (originalId === recorded.originalId && purchaseTimeMs <= recorded.purchaseTimeMs) {
        await storeKit.finishTransaction(id);
      }
    }
  }

  /** Returns null for a transaction that the server cannot verify. */
  function convertTransaction(transaction: StoreKitTransaction): StorePurchase | null {
    const { id, productId, environment, appAccountToken } = transaction;
    if (productId !== MEMBERSHIP_PRODUCT_ID || environment === 'Xcode' || !appAccountToken) {
      return null;
    }
    return {
      proof: { store: 'apple', transactionId: id, appAccountToken, environment },
      isPaymentPending: false,
      finishTransaction: () => finishTransactionsUpTo(transaction),
    };
  }

  async function findLatestPurchase(): Promise<StorePurchase | null> {
    // StoreKit can announce unfinished transactions before the app has subscribed to updates.
    const transactionLists = await Promise.all([
      storeKit.listCurrentEntitlements(),
      storeKit.listUnfinishedTransactions(),
    ]);
    const purchases = transactionLists
      .flat()
      .sort((first, second) => second.purchaseTimeMs - first.purchaseTimeMs)
      .map(convertTransaction);
    return purchases.find((purchase) => purchase !== null) ?? null;
  }

  return {
    store: 'apple',
    async getOffer() {
      const { displayPrice, introductoryOffer: offer } =
        await storeKit.getProduct(MEMBERSHIP_PRODUCT_ID);
      const hasTrial = offer?.isEligible && offer.isFreeTrial;
      return {
        displayPrice,
        trialPeriod: hasTrial ? parseTrialPeriod(offer.period, offer.periodCount) : null,
      };
    },
    async startTrial(billingAccountToken) {
      const result = await storeKit.purchaseProduct(MEMBERSHIP_PRODUCT_ID, billingAccountToken);
      if (result.status !== 'success') {
        return { status: result.status === 'pending' ? 'pending' : 'cancelled' };
      }
      const purchase = convertTransaction(result.transaction);
      if (!purchase) {
        throw new Error('The transaction has no appAccountToken, or its environment is Xcode');
      }
      return { status: 'purchased', purchase };
    },
    async restore() {
      // After a cancelled prompt, the transactions already on the device still count.
      await storeKit.syncAppStore();
      return findLatestPurchase();
    },
    getEntitlement: findLatestPurchase,
    subscribeToPurchases(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', (transaction) => {
        const purchase = convertTransaction(transaction);
        if (purchase) {
          listener(purchase);
        }
      });
      return () => subscription.remove();
    },
    openManagement: () => storeKit.showManageSubscriptions(),
  };
}
