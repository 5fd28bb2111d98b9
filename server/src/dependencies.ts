import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { IdentityVerifier } from './auth/identityVerifier.js';
import type { Clock } from './clock.js';
import type { PurchaseVerifier } from './membership/purchaseVerifier.js';
import type { Settings } from './settings.js';

/** Injected by an entry point. A service declares the subset that it uses. */
export interface Dependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  identityVerifier: IdentityVerifier;
  purchaseVerifier: PurchaseVerifier;
}
