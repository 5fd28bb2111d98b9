import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { createPool } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';
import { resetData, type DevDependencies } from './devActions.js';
import { loadDevClock } from './devClock.js';
import { prepareDevDatabase } from './devDatabase.js';
import { createDevRouter } from './devRouter.js';
import { startDevScheduler } from './devScheduler.js';
import { devSettings } from './devSettings.js';
import { fakeIdentityVerifier } from './fakeIdentityVerifier.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';

interface DevServer {
  port: number;
  stop(): Promise<void>;
}

/** The real app and scheduler with fake verifiers, an adjustable clock and the /dev routes. */
export async function startDevServer(
  databaseUrl: string,
  host: string,
  port: number,
): Promise<DevServer> {
  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, logger);
  await prepareDevDatabase({ pool, logger }, databaseUrl);
  const clock = await loadDevClock(pool);
  const dependencies: DevDependencies = {
    pool,
    clock,
    logger,
    settings: devSettings,
    identityVerifier: fakeIdentityVerifier,
    purchaseVerifier: createFakePurchaseVerifier({ pool, clock }),
  };
  if (!clock.hasStoredOffset()) {
    await resetData(dependencies, 'demo', new Date());
  }

  const scheduler = startDevScheduler(dependencies);
  const app = express()
    // The browser preview is served from another port.
    .use(cors())
    .use('/dev', createDevRouter(dependencies, scheduler))
    .use(createApp(dependencies));
  const server = createServer(app);
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([once(server.close(), 'close'), scheduler.stop()]);
      await pool.end();
    },
  };
}
