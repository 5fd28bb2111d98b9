import { z } from 'zod';
import { createAccessTokenGetter, type AccessTokenOptions } from './googleAccessToken.js';
import { findGooglePlayPurchase, subscriptionSchema } from './googlePlaySubscription.js';
import {
  MEMBERSHIP_PRODUCT_ID,
  type GooglePurchaseReference,
  type StorePurchase,
} from './purchaseVerifier.js';
import {
  assertSuccess,
  parseSuccessBody,
  sendStoreRequest,
  type StoreResponse,
} from './storeRequest.js';

interface GooglePlayOptions extends AccessTokenOptions {
  packageName: string;
  baseUrl: string;
}

interface GooglePlayClient {
  fetchPurchase(reference: GooglePurchaseReference): Promise<StorePurchase | null>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}

const unknownPurchaseErrorSchema = z.object({
  error: z.object({
    code: z.enum({ invalidToken: 400, tokenNotFound: 404, tokenNoLongerAvailable: 410 }),
  }),
});

export function createGooglePlayClient(options: GooglePlayOptions): GooglePlayClient {
  const { baseUrl, packageName, timeoutMs, clock } = options;
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const getAccessToken = createAccessTokenGetter(options);

  async function sendRequest(path: string, requestInit?: RequestInit): Promise<StoreResponse> {
    return sendStoreRequest('The Google Play Developer API', `${purchasesUrl}/${path}`, {
      ...requestInit,
      headers: {
        Authorization: `Bearer ${await getAccessToken()}`,
        'Content-Type': 'application/json',
      },
      timeoutMs,
    });
  }

  return {
    async fetchPurchase(reference) {
      const encodedToken = encodeURIComponent(reference.purchaseId);
      const response = await sendRequest(`subscriptionsv2/tokens/${encodedToken}`);
      if (unknownPurchaseErrorSchema.safeParse(response.body).success) {
        return null;
      }
      const subscription = parseSuccessBody(response, subscriptionSchema);
      return findGooglePlayPurchase(subscription, reference, clock.getNow());
    },
    async acknowledgePurchase(purchaseToken) {
      const encodedToken = encodeURIComponent(purchaseToken);
      const response = await sendRequest(
        `subscriptions/${MEMBERSHIP_PRODUCT_ID}/tokens/${encodedToken}:acknowledge`,
        { method: 'POST', body: '{}' },
      );
      assertSuccess(response);
    },
  };
}
