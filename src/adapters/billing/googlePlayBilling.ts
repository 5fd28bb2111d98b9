import { openURL } from 'expo-linking';
import {
  PLAY_RESPONSE_CODE,
  type PlayBillingModule,
  type PlayPurchase,
  type PlayPurchasesUpdate,
} from '../../../modules/store-billing';
import { MEMBERSHIP_PRODUCT_ID, type Billing, type StorePurchase } from './billing';
import { selectPlayOffer } from './playOffers';

const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

function findMembershipPurchase(playPurchases: PlayPurchase[]): StorePurchase | null {
  const candidates = playPurchases.filter(({ productIds }) =>
    productIds.includes(MEMBERSHIP_PRODUCT_ID),
  );
  const purchase = candidates.find(({ isPending }) => !isPending) ?? candidates[0];
  if (!purchase) {
    return null;
  }
  return {
    proof: { store: 'google', purchaseToken: purchase.purchaseToken },
    isPaymentPending: purchase.isPending,
    // The server acknowledges a Google Play purchase after recording it.
    finishTransaction: () => Promise.resolve(),
  };
}

/** Opens the purchase sheet and waits for its outcome. */
async function runBillingFlow(
  play: PlayBillingModule,
  billingAccountToken: string,
): Promise<PlayPurchasesUpdate> {
  const { offerToken } = selectPlayOffer(await play.listOffers(MEMBERSHIP_PRODUCT_ID));
  let subscription: { remove(): void } | undefined;
  // Subscribe first: the update can arrive before launchBillingFlow resolves.
  const update = new Promise<PlayPurchasesUpdate>((resolve) => {
    subscription = play.addListener('onPurchasesUpdated', resolve);
  });
  try {
    const launchResult = await play.launchBillingFlow(
      MEMBERSHIP_PRODUCT_ID,
      offerToken,
      billingAccountToken,
    );
    return launchResult.responseCode === PLAY_RESPONSE_CODE.ok
      ? await update
      : { ...launchResult, purchases: [] };
  } finally {
    subscription?.remove();
  }
}

export function createGooglePlayBilling(play: PlayBillingModule, packageName: string): Billing {
  let connection: Promise<void> | null = null;

  /** Shares one connection between callers. After a failure, the next call connects again. */
  function ensureConnection(): Promise<void> {
    connection ??= play.startConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  async function findOwnedPurchase(): Promise<StorePurchase | null> {
    await ensureConnection();
    return findMembershipPurchase(await play.listPurchases());
  }

  return {
    store: 'google',
    async getOffer() {
      await ensureConnection();
      return selectPlayOffer(await play.listOffers(MEMBERSHIP_PRODUCT_ID)).offer;
    },
    async startTrial(billingAccountToken) {
      await ensureConnection();
      const { responseCode, debugMessage, purchases } = await runBillingFlow(
        play,
        billingAccountToken,
      );
      if (responseCode === PLAY_RESPONSE_CODE.userCancelled) {
        return { status: 'cancelled' };
      }
      const purchase =
        responseCode === PLAY_RESPONSE_CODE.itemAlreadyOwned
          ? await findOwnedPurchase()
          : findMembershipPurchase(purchases);
      if (!purchase) {
        throw new Error(
          `The billing flow gave no purchase; responseCode is ${responseCode}: ${debugMessage}`,
        );
      }
      return { status: 'purchased', purchase };
    },
    restore: findOwnedPurchase,
    getEntitlement: findOwnedPurchase,
    subscribeToPurchases(listener) {
      const subscription = play.addListener('onPurchasesUpdated', ({ purchases }) => {
        const purchase = findMembershipPurchase(purchases);
        if (purchase) {
          listener(purchase);
        }
      });
      return () => subscription.remove();
    },
    async openManagement() {
      await openURL(`${MANAGEMENT_URL}?sku=${MEMBERSHIP_PRODUCT_ID}&package=${packageName}`);
    },
  };
}
