import type { KeyObject } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock.js';
import { findAppStorePurchase, statusResponseSchema } from './appStoreSubscription.js';
import type {
  AppleEnvironment,
  ApplePurchaseReference,
  StorePurchase,
} from './purchaseVerifier.js';
import { parseSuccessBody, sendStoreRequest } from './storeRequest.js';

/** An In-App Purchase key from App Store Connect. */
export interface AppStoreCredentials {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

interface AppStoreOptions extends AppStoreCredentials {
  bundleId: string;
  baseUrls: Record<AppleEnvironment, string>;
  timeoutMs: number;
  clock: Clock;
}

const BEARER_TOKEN_LIFETIME_MINUTES = 5;

const unknownPurchaseErrorSchema = z.object({
  errorCode: z.enum({
    invalidTransactionId: 4000006,
    invalidOriginalTransactionId: 4000008,
    accountNotFound: 4040001,
    originalTransactionIdNotFound: 4040005,
    transactionIdNotFound: 4040010,
  }),
});

function signBearerToken(options: AppStoreOptions): Promise<string> {
  const now = options.clock.getNow();
  return new SignJWT({ bid: options.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
    .setIssuer(options.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, BEARER_TOKEN_LIFETIME_MINUTES))
    .sign(options.privateKey);
}

export async function fetchAppStorePurchase(
  options: AppStoreOptions,
  { purchaseId, appleEnvironment }: ApplePurchaseReference,
): Promise<StorePurchase | null> {
  // Trying Production first and then Sandbox would fail App Review: Production answers 401 until
  // the app's first release.
  const baseUrl = options.baseUrls[appleEnvironment];
  const response = await sendStoreRequest(
    'The App Store Server API',
    `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(purchaseId)}`,
    {
      headers: { Authorization: `Bearer ${await signBearerToken(options)}` },
      timeoutMs: options.timeoutMs,
    },
  );
  if (unknownPurchaseErrorSchema.safeParse(response.body).success) {
    return null;
  }
  const statusResponse = parseSuccessBody(response, statusResponseSchema);
  return findAppStorePurchase(statusResponse, options.bundleId, appleEnvironment);
}
