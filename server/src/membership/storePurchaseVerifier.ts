import type { Clock } from '../clock.js';
import { fetchAppStorePurchase, type AppStoreCredentials } from './appStoreClient.js';
import type { ServiceAccountCredentials } from './googleAccessToken.js';
import { createGooglePlayClient } from './googlePlayClient.js';
import type { PurchaseVerifier } from './purchaseVerifier.js';

const STORE_URLS = {
  appStore: {
    Production: 'https://api.storekit.apple.com',
    Sandbox: 'https://api.storekit-sandbox.apple.com',
  },
  googlePlay: 'https://androidpublisher.googleapis.com',
  googleToken: 'https://oauth2.googleapis.com/token',
};

/** A submission sends up to three store requests, and the app waits 15 s for its response. */
const REQUEST_TIMEOUT_MS = 4500;

interface StorePurchaseVerifierOptions {
  /** The iOS bundle id, which is also the Android package name. */
  applicationId: string;
  apple: AppStoreCredentials;
  google: ServiceAccountCredentials;
  clock: Clock;
  urls?: typeof STORE_URLS;
  timeoutMs?: number;
}

export function createStorePurchaseVerifier({
  applicationId,
  apple,
  google,
  clock,
  urls = STORE_URLS,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: StorePurchaseVerifierOptions): PurchaseVerifier {
  const appStoreOptions = {
    ...apple,
    bundleId: applicationId,
    baseUrls: urls.appStore,
    timeoutMs,
    clock,
  };
  const googlePlay = createGooglePlayClient({
    ...google,
    packageName: applicationId,
    baseUrl: urls.googlePlay,
    tokenUrl: urls.googleToken,
    timeoutMs,
    clock,
  });
  return {
    fetchPurchase: (reference) =>
      reference.store === 'apple'
        ? fetchAppStorePurchase(appStoreOptions, reference)
        : googlePlay.fetchPurchase(reference),
    // Only Google Play requires an acknowledgement. The app finishes App Store transactions.
    acknowledgePurchase: (purchaseId) => googlePlay.acknowledgePurchase(purchaseId),
  };
}
