import type { KeyObject } from 'node:crypto';
import { CompactEncrypt, compactDecrypt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { buildCallbackUrl, type ProviderEndpoints } from './providers.js';

const REQUEST_TIMEOUT_MS = 5000;
const CLIENT_SECRET_LIFETIME_MS = 300_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleTokenClientOptions extends Pick<Dependencies, 'clock' | 'settings'> {
  endpoints: ProviderEndpoints;
  appleSignInKey: { teamId: string; keyId: string; privateKey: KeyObject };
  /** A 256-bit AES key. */
  tokenEncryptionKey: KeyObject;
}

/** A refresh token is in plain text only inside this client. */
interface AppleTokenClient {
  /** Returns the encrypted refresh token. */
  exchangeCode: (authorizationCode: string) => Promise<string>;
  revokeRefreshToken: (encryptedRefreshToken: string) => Promise<void>;
}

export function createAppleTokenClient({
  clock,
  settings,
  endpoints,
  appleSignInKey,
  tokenEncryptionKey,
}: AppleTokenClientOptions): AppleTokenClient {
  const clientId = settings.signInClientIds.apple;

  function signClientSecret(): Promise<string> {
    const now = clock.getNow();
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: appleSignInKey.keyId })
      .setIssuer(appleSignInKey.teamId)
      .setSubject(clientId)
      .setAudience('https://appleid.apple.com')
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(appleSignInKey.privateKey);
  }

  /** Returns the response body. */
  async function postForm(url: string, fields: Record<string, string>): Promise<string> {
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      // Apple's error body holds a code such as invalid_client, and no token.
      throw new Error(`POST ${url} returned ${response.status}: ${body.slice(0, 200)}`);
    }
    return body;
  }

  return {
    async exchangeCode(authorizationCode) {
      const body = await postForm(endpoints.appleTokenUrl, {
        grant_type: 'authorization_code',
        code: authorizationCode,
        redirect_uri: buildCallbackUrl(settings.publicUrl, 'apple'),
      });
      const refreshToken = tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
      return new CompactEncrypt(Buffer.from(refreshToken))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(tokenEncryptionKey);
    },

    async revokeRefreshToken(encryptedRefreshToken) {
      const { plaintext } = await compactDecrypt(encryptedRefreshToken, tokenEncryptionKey);
      await postForm(endpoints.appleRevokeUrl, {
        token: Buffer.from(plaintext).toString(),
        token_type_hint: 'refresh_token',
      });
    },
  };
}
