import { describe, expect, it, onTestFinished } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { lockWeekExclusive, lockWeeksShared } from '../../src/db/weekLocks.js';
import { closeWeek } from '../../src/scheduler/closeWeek.js';
import { openWeek } from '../../src/scheduler/openWeek.js';
import { listWeeks } from '../../src/scheduler/weekQueries.js';
import { createTestMember } from '../support/apiClient.js';
import { waitForBlockedConnections } from '../support/databaseProbes.js';
import { buildRun } from '../support/runFixtures.js';
import { dependencies, pool } from '../support/testServer.js';
import { startDatabaseProxy } from './databaseProxy.js';

const WEEK_ID = '2027-01-04';
const TIMEOUT_MS = 2000;

function sendSync(member) {
  return Promise.resolve(member.api.post('/runs/sync').send({ runs: [buildRun()] }));
}

describe('a connection that holds the week lock', () => {
  async function lockOpenWeekThroughProxy() {
    await openWeek(dependencies, WEEK_ID);
    const proxy = await startDatabaseProxy({ stalledTransactionMs: TIMEOUT_MS });
    const client = await proxy.pool.connect();
    onTestFinished(() => client.release(true));
    await client.query('BEGIN');
    await lockWeeksShared(client, [WEEK_ID]);
    return proxy;
  }

  it('does not prevent the close by stalling', async () => {
    const proxy = await lockOpenWeekThroughProxy();
    proxy.stallConnections();

    await closeWeek({ pool, logger: dependencies.logger }, WEEK_ID);

    expect(await listWeeks(pool)).toEqual([{ id: WEEK_ID, state: 'final' }]);
  });

  it('causes 503 for a sync that waits for longer than statementMs', async () => {
    const member = await createTestMember();
    await startDatabaseProxy({ statementMs: TIMEOUT_MS });

    const response = await runInTransaction(pool, async (client) => {
      await lockWeekExclusive(client, WEEK_ID);
      return sendSync(member);
    });

    expect(response.status).toBe(503);
  });
});

describe('a database that stops responding', () => {
  it('causes 503, and the next request succeeds on a new connection', async () => {
    const member = await createTestMember();
    const proxy = await startDatabaseProxy({ responseMs: TIMEOUT_MS });
    await member.api.get('/home').expect(200);
    proxy.stallConnections();

    const responses = [await member.api.get('/home'), await member.api.get('/home')];

    expect(responses.map((response) => response.status)).toEqual([503, 200]);
  });

  it('causes 503 during a transaction, and its connection is discarded', async () => {
    const member = await createTestMember();
    const proxy = await startDatabaseProxy({ responseMs: TIMEOUT_MS });

    const response = await runInTransaction(pool, async (client) => {
      await lockWeekExclusive(client, WEEK_ID);
      const pendingSync = sendSync(member);
      await waitForBlockedConnections();
      proxy.stallConnections();
      return pendingSync;
    });

    expect(response.status).toBe(503);
    expect(proxy.pool.totalCount).toBe(0);
  });
});
