import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPool } from '../../src/db/pool.js';
import { runInTransaction } from '../../src/db/transaction.js';
import { createApiClient, createTestMember } from '../support/apiClient.js';
import { waitForBlockedConnections } from '../support/databaseProbes.js';
import { buildRun } from '../support/runFixtures.js';
import { configureApp, databaseUrl, dependencies, pool } from '../support/testServer.js';
import { startSyncLoad } from './syncLoad.js';

/** Routes the app's connections to the test database through a TCP proxy that can drop them. */
async function startDatabaseProxy() {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isAvailable = true;
  const proxyServer = createServer((socket) => {
    if (!isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    sockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => socket.destroy());
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyServer.address().port}`;
  const proxiedPool = createPool(proxyUrl.href, dependencies.logger);
  configureApp({ pool: proxiedPool });
  onTestFinished(async () => {
    await proxiedPool.end();
    proxyServer.close();
  });

  return {
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}

describe('a database outage', () => {
  it('gives 503 under load, then recovers with every acknowledged run', async () => {
    const members = await Promise.all(Array.from({ length: 16 }, () => createTestMember()));
    const proxy = await startDatabaseProxy();
    const load = startSyncLoad(members.map((member) => member.api));
    await load.waitForOutcome(200);

    proxy.startOutage();
    await load.waitForOutcome(503);
    proxy.endOutage();
    await load.waitForOutcome(200);

    expect(await load.stop()).toEqual({ outcomes: new Set([200, 503]), lostRunIds: [] });
  });

  it('makes GET /health return 503', async () => {
    const proxy = await startDatabaseProxy();

    proxy.startOutage();

    expect((await createApiClient().get('/health')).status).toBe(503);
  });

  it('gives 503 when PostgreSQL terminates the connection during a transaction', async () => {
    const member = await createTestMember();

    const response = await runInTransaction(pool, async (client) => {
      await client.query('LOCK TABLE runs');
      const pendingSync = Promise.resolve(
        member.api.post('/runs/sync').send({ runs: [buildRun()] }),
      );
      await waitForBlockedConnections();
      await client.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return pendingSync;
    });

    expect(response.status).toBe(503);
  });
});
