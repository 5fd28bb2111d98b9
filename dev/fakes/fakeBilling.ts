import type { Billing, StorePurchase } from '../../src/adapters/billing/billing';
import type { FakeDevice, FakeDeviceState } from './fakeDevice';

/** The dev server's purchase verifier reads the subscription's state from this token. */
function buildPurchase({ billingState, purchaseId }: FakeDeviceState): StorePurchase {
  return {
    proof: { store: 'google', purchaseToken: `${billingState}:${purchaseId}` },
    isPaymentPending: false,
    finishTransaction: () => Promise.resolve(),
  };
}

export function createFakeBilling(device: FakeDevice): Billing {
  const hasSubscribed = (): boolean => device.getState().billingState !== 'none';
  const findPurchase = (): Promise<StorePurchase | null> =>
    Promise.resolve(hasSubscribed() ? buildPurchase(device.getState()) : null);

  /** Unlike a real store, this one offers each user a trial, so that onboarding can be repeated. */
  function hasUsedTrial(): boolean {
    const { purchaserUserId, storedSession } = device.getState();
    return hasSubscribed() && (!purchaserUserId || purchaserUserId === storedSession?.userId);
  }

  return {
    store: 'google',
    getOffer: () =>
      Promise.resolve({
        displayPrice: '$4.99',
        trialPeriod: hasUsedTrial() ? null : { unit: 'month', count: 2 },
      }),
    startTrial(billingAccountToken) {
      device.setState({
        billingState: hasUsedTrial() ? 'active' : 'trial',
        purchaseId: billingAccountToken,
        purchaserUserId: device.getState().storedSession?.userId ?? null,
      });
      return Promise.resolve({ status: 'purchased', purchase: buildPurchase(device.getState()) });
    },
    restore: findPurchase,
    getEntitlement: findPurchase,
    subscribeToPurchases: (listener) =>
      device.subscribe((state, previousState) => {
        if (state.billingState !== previousState.billingState && hasSubscribed()) {
          listener(buildPurchase(state));
        }
      }),
    openManagement: () => Promise.resolve(),
  };
}
