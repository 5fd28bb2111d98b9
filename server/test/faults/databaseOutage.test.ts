import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { createApiClient, createTestMember } from '../support/apiClient.js';
import { terminateBlockedConnection } from '../support/databaseProbes.js';
import { buildRun } from '../support/runFixtures.js';
import { pool } from '../support/testServer.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startSyncLoad } from './syncLoad.js';

describe('a database outage', () => {
  it('causes 503 under load, then recovers with every acknowledged run', async () => {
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

  it('causes 503 when PostgreSQL terminates the connection during a transaction', async () => {
    const member = await createTestMember();

    const response = await runInTransaction(pool, async (client) => {
      await client.query('LOCK TABLE runs');
      const pendingSync = Promise.resolve(
        member.api.post('/runs/sync').send({ runs: [buildRun()] }),
      );
      await terminateBlockedConnection();
      return pendingSync;
    });

    expect(response.status).toBe(503);
  });
});
