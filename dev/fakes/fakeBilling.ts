import { Platform } from 'react-native';
import type { Billing, StorePurchase } from '../../src/adapters/billing/billing';
import type { MembershipState } from '../../src/types/api';
import type { FakeDevice, FakeDeviceState } from './fakeDevice';

function getSignedInUserId(device: FakeDevice): string | null {
  return device.getState().storedSession?.userId ?? null;
}

/** Sets the state of the signed-in user's subscription, which replaces another user's. */
export function setBillingState(device: FakeDevice, billingState: MembershipState): void {
  const userId = getSignedInUserId(device);
  device.setState(({ purchaseId, purchaseOwnerId }) => ({
    billingState,
    purchaseId: purchaseOwnerId === userId ? purchaseId : userId,
    purchaseOwnerId: userId,
  }));
}

/** The dev server's purchase verifier reads the subscription's state from this token. */
function getPurchaseToken({ billingState, purchaseId }: FakeDeviceState): string {
  return `${billingState}:${purchaseId}`;
}

function buildPurchase(state: FakeDeviceState): StorePurchase {
  return {
    // Every platform sends Google's form of proof, because the seeded subscriptions have it.
    proof: { store: 'google', purchaseToken: getPurchaseToken(state) },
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
    const { purchaseOwnerId } = device.getState();
    return hasSubscribed() && (!purchaseOwnerId || purchaseOwnerId === getSignedInUserId(device));
  }

  return {
    store: Platform.OS === 'android' ? 'google' : 'apple',
    getOffer: () =>
      Promise.resolve({
        displayPrice: '$4.99',
        trialPeriod: hasUsedTrial() ? null : { unit: 'month', count: 2 },
      }),
    startTrial() {
      setBillingState(device, hasUsedTrial() ? 'active' : 'trial');
      return Promise.resolve({ status: 'purchased', purchase: buildPurchase(device.getState()) });
    },
    restore() {
      if (hasSubscribed()) {
        device.setState({ purchaseOwnerId: getSignedInUserId(device) });
      }
      return findPurchase();
    },
    getEntitlement: findPurchase,
    subscribeToPurchases: (listener) =>
      device.subscribe((state, previousState) => {
        if (getPurchaseToken(state) !== getPurchaseToken(previousState) && hasSubscribed()) {
          listener(buildPurchase(state));
        }
      }),
    openManagement: () => Promise.resolve(),
  };
}
