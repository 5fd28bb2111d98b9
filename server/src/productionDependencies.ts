import { createProviderIdentityVerifier } from './auth/providerIdentityVerifier.js';
import { PROVIDER_ENDPOINTS } from './auth/providers.js';
import { systemClock as clock } from './clock.js';
import type { ServerConfig } from './config.js';
import { createPool } from './db/pool.js';
import type { Dependencies } from './dependencies.js';
import { PRODUCTION_RATE_LIMITS } from './http/rateLimiters.js';
import { createLogger } from './logger.js';
import { createStorePurchaseVerifier } from './membership/storePurchaseVerifier.js';
import type { Settings } from './settings.js';

export function createProductionDependencies(config: ServerConfig): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const settings: Settings = {
    publicUrl: config.PUBLIC_URL,
    applicationId: config.APPLICATION_ID,
    signInClientIds: { apple: config.APPLE_SERVICES_ID, google: config.GOOGLE_CLIENT_ID },
    operator: { name: config.OPERATOR_NAME, supportEmail: config.SUPPORT_EMAIL },
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    rateLimits: PRODUCTION_RATE_LIMITS,
  };
  const identityVerifier = createProviderIdentityVerifier({
    pool,
    clock,
    logger,
    settings,
    endpoints: PROVIDER_ENDPOINTS,
    appleSignInKey: {
      teamId: config.APPLE_TEAM_ID,
      keyId: config.APPLE_SIGN_IN_KEY_ID,
      privateKey: config.APPLE_SIGN_IN_PRIVATE_KEY,
    },
    tokenEncryptionKey: config.TOKEN_ENCRYPTION_KEY,
  });
  const purchaseVerifier = createStorePurchaseVerifier({
    clock,
    applicationId: config.APPLICATION_ID,
    apple: {
      issuerId: config.APP_STORE_ISSUER_ID,
      keyId: config.APP_STORE_KEY_ID,
      privateKey: config.APP_STORE_PRIVATE_KEY,
    },
    google: {
      serviceAccountEmail: config.PLAY_SERVICE_ACCOUNT_EMAIL,
      privateKey: config.PLAY_SERVICE_ACCOUNT_PRIVATE_KEY,
    },
  });
  return { pool, clock, logger, settings, identityVerifier, purchaseVerifier };
}
