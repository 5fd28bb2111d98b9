import type { KeyObject } from 'node:crypto';
import { addHours, addSeconds } from 'date-fns';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock.js';
import { parseSuccessBody, sendStoreRequest } from './storeRequest.js';

export interface ServiceAccountCredentials {
  serviceAccountEmail: string;
  privateKey: KeyObject;
}

export interface AccessTokenOptions extends ServiceAccountCredentials {
  tokenUrl: string;
  timeoutMs: number;
  clock: Clock;
}

interface AccessToken {
  value: string;
  renewsAt: Date;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const RENEWAL_MARGIN_SEC = 300;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function fetchAccessToken(options: AccessTokenOptions): Promise<AccessToken> {
  const now = options.clock.getNow();
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(options.serviceAccountEmail)
    .setAudience(options.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(addHours(now, 1))
    .sign(options.privateKey);
  const response = await sendStoreRequest("Google's token endpoint", options.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    timeoutMs: options.timeoutMs,
  });
  const token = parseSuccessBody(response, tokenResponseSchema);
  return {
    value: token.access_token,
    renewsAt: addSeconds(now, token.expires_in - RENEWAL_MARGIN_SEC),
  };
}

/** The returned function reuses an access token until shortly before it expires. */
export function createAccessTokenGetter(options: AccessTokenOptions): () => Promise<string> {
  let accessToken: AccessToken | undefined;
  return async () => {
    if (!accessToken || accessToken.renewsAt <= options.clock.getNow()) {
      accessToken = await fetchAccessToken(options);
    }
    return accessToken.value;
  };
}
