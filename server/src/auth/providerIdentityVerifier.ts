import { hash } from 'node:crypto';
import { secondsInHour } from 'date-fns/constants';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import { createAppleTokenClient, type AppleTokenClientOptions } from './appleTokenClient.js';
import type { SessionRequest } from './authSchemas.js';
import type { IdentityVerifier } from './identityVerifier.js';
import { insertUsedNonce } from './nonceQueries.js';
import { PROVIDER_PROTOCOLS } from './providers.js';

const CLOCK_TOLERANCE_SEC = 30;

/** How long after a token's expiry its nonce is kept. Covers clock skew between servers. */
const NONCE_RETENTION_SEC = secondsInHour;

type VerifierOptions = AppleTokenClientOptions & Pick<Dependencies, 'pool' | 'logger'>;

interface IdentityClaims {
  sub: string;
  exp: number;
  nonce: string;
  email?: string;
}

/** A failed JWKS download throws `serviceUnavailable` instead of `invalidIdentityToken`. */
function createKeyResolver(jwksUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(jwksUrl));
  return async (header, token) => {
    try {
      return await resolveKey(header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      throw new ApiError('serviceUnavailable', `The signing keys at ${jwksUrl} are unavailable`, {
        cause: error,
      });
    }
  };
}

export function createProviderIdentityVerifier(options: VerifierOptions): IdentityVerifier {
  const { pool, clock, logger, settings, endpoints } = options;
  const appleTokenClient = createAppleTokenClient(options);
  const keyResolvers = {
    apple: createKeyResolver(endpoints.jwksUrls.apple),
    google: createKeyResolver(endpoints.jwksUrls.google),
  };

  async function verifyToken({ provider, identityToken }: SessionRequest): Promise<IdentityClaims> {
    try {
      const { payload } = await jwtVerify<IdentityClaims>(identityToken, keyResolvers[provider], {
        algorithms: ['RS256'],
        issuer: PROVIDER_PROTOCOLS[provider].issuers,
        audience: settings.signInClientIds[provider],
        requiredClaims: ['sub', 'exp', 'nonce'],
        currentDate: clock.getNow(),
        clockTolerance: CLOCK_TOLERANCE_SEC,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        throw new ApiError('invalidIdentityToken', `identityToken is invalid: ${error.message}`);
      }
      throw error;
    }
  }

  async function consumeNonce(nonce: string, claims: IdentityClaims): Promise<void> {
    if (hash('sha256', nonce, 'hex') !== claims.nonce) {
      throw new ApiError(
        'invalidIdentityToken',
        'nonce does not match the digest in identityToken',
      );
    }
    const expiresAt = new Date((claims.exp + NONCE_RETENTION_SEC) * 1000);
    if (!(await insertUsedNonce(pool, claims.nonce, expiresAt))) {
      throw new ApiError('invalidIdentityToken', 'nonce has already been used');
    }
  }

  /** The identity token is already verified, so a failed exchange does not fail the sign-in. */
  async function fetchRefreshToken({
    provider,
    authorizationCode,
  }: SessionRequest): Promise<string | undefined> {
    if (provider !== 'apple' || !authorizationCode) {
      return undefined;
    }
    try {
      return await appleTokenClient.exchangeCode(authorizationCode);
    } catch (error) {
      logger.error({ err: error }, 'Apple code exchange failed');
      return undefined;
    }
  }

  return {
    async verifyIdentity(request) {
      const claims = await verifyToken(request);
      await consumeNonce(request.nonce, claims);
      return {
        subject: claims.sub,
        email: claims.email ?? null,
        encryptedRefreshToken: await fetchRefreshToken(request),
      };
    },
    revokeRefreshToken: appleTokenClient.revokeRefreshToken,
  };
}
