// Importing this module gives a test file its own database and HTTP server. Before each test the
// tables are emptied, the clock is set to DEFAULT_NOW and the default dependencies are restored.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createDatabase, dropDatabase, generateTestDatabaseUrl } from '../../dev/databaseAdmin.js';
import { truncateTables } from '../../dev/devDatabase.js';
import { devSettings } from '../../dev/devSettings.js';
import { fakeIdentityVerifier } from '../../dev/fakeIdentityVerifier.js';
import { createFakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { createApp } from '../../src/app.js';
import { createPool } from '../../src/db/pool.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';

/** A Friday in the week 2027-01-04, the first week of its season month. */
export const DEFAULT_NOW = '2027-01-08T12:00:00Z';

const logger = createLogger(process.env.TEST_LOG_LEVEL ?? 'silent');
let now = new Date(DEFAULT_NOW);
let app;

export const databaseUrl = generateTestDatabaseUrl();
export const pool = createPool(databaseUrl, logger);
export const httpServer = createServer((request, response) => app(request, response));
export const clock = {
  getNow: () => now,
  setNow(instant) {
    now = new Date(instant);
  },
};
export let dependencies: Dependencies;

/** Rebuilds the app with the default dependencies and `overrides`, for the current test. */
export function configureApp(overrides: Partial<Dependencies> = {}) {
  dependencies = {
    pool,
    clock,
    logger,
    settings: devSettings,
    identityVerifier: fakeIdentityVerifier,
    purchaseVerifier: createFakePurchaseVerifier({ pool, clock }),
    ...overrides,
  };
  app = createApp(dependencies);
}

beforeAll(async () => {
  await createDatabase(databaseUrl, inject('templateDatabaseName'));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(async () => {
  await truncateTables(pool);
  clock.setNow(DEFAULT_NOW);
  configureApp();
});

afterAll(async () => {
  httpServer.close();
  await pool.end();
  await dropDatabase(databaseUrl);
});
