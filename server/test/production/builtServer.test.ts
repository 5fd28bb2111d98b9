import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase, generateTestDatabaseUrl } from '../../dev/databaseAdmin.js';
import { runInTransaction } from '../../src/db/transaction.js';
import { createTestUser } from '../support/apiClient.js';
import { waitForBlockedConnections } from '../support/databaseProbes.js';
import { clock, pool } from '../support/testServer.js';
import { REQUIRED_VARIABLES } from './productionEnvironment.js';
import { spawnNode, startServerProcess } from './serverProcess.js';

const MAIN_SCRIPT = '../../dist/main.js';
const MIGRATE_SCRIPT = '../../dist/commands/migrate.js';
const DELETE_USER_SCRIPT = '../../dist/commands/deleteUser.js';

beforeAll(async () => {
  await promisify(exec)('npm run build -- --noCheck', { cwd: import.meta.dirname });
});

// The built server checks a test user's session against the system clock.
beforeEach(() => clock.setNow(Date.now()));

describe('the built server', () => {
  it('returns 200 for GET /health', async () => {
    const server = await startServerProcess([MAIN_SCRIPT]);

    expect((await server.createApiClient().get('/health')).status).toBe(200);
  });

  it('opens the current week at startup', async () => {
    const server = await startServerProcess([MAIN_SCRIPT]);

    await server.waitForOutput(/week opened/);

    expect((await pool.query('SELECT FROM weeks')).rowCount).toBeGreaterThan(0);
  });

  it('rejects a dev token', async () => {
    const server = await startServerProcess([MAIN_SCRIPT]);

    const { body } = await server
      .createApiClient()
      .post('/auth/session')
      .send({ provider: 'apple', identityToken: 'demo-sam', nonce: 'nonce' });

    expect(body.error.code).toBe('invalidIdentityToken');
  });

  it.each(['/dev/reset', '/dev/clock'])('returns 404 for POST %s', async (path) => {
    const server = await startServerProcess([MAIN_SCRIPT]);

    expect((await server.createApiClient().post(path)).status).toBe(404);
  });

  it('finishes a request in progress after SIGTERM, then exits with code 0', async () => {
    const user = await createTestUser();
    const server = await startServerProcess([MAIN_SCRIPT]);
    const api = server.createApiClient(user.sessionToken);
    let pendingResponse;

    await runInTransaction(pool, async (client) => {
      await client.query('SELECT FROM sessions FOR UPDATE');
      pendingResponse = Promise.resolve(api.delete('/auth/session'));
      await waitForBlockedConnections();
      server.child.kill('SIGTERM');
      await server.waitForOutput(/server stopping/);
    });

    expect((await pendingResponse).status).toBe(204);
    expect((await server.result).exitCode).toBe(0);
  });

  it('names every missing variable and exits with code 1', async () => {
    const { exitCode, output } = await spawnNode([MAIN_SCRIPT], {}).result;

    expect(output.match(/\w+(?= is not set)/g)).toEqual(Object.keys(REQUIRED_VARIABLES));
    expect(exitCode).toBe(1);
  });
});

describe('the migrate command', () => {
  it('migrates an empty database with only DATABASE_URL set', async () => {
    const emptyDatabaseUrl = generateTestDatabaseUrl();
    await createDatabase(emptyDatabaseUrl);
    onTestFinished(() => dropDatabase(emptyDatabaseUrl));

    const result = await spawnNode([MIGRATE_SCRIPT], { DATABASE_URL: emptyDatabaseUrl }).result;

    expect(result).toEqual({ exitCode: 0, output: expect.stringContaining('0001_accounts') });
  });
});

describe('the delete-user command', () => {
  it('deletes only the user with that address, ignoring case and spaces', async () => {
    const [user, otherUser] = [await createTestUser(), await createTestUser()];
    await pool.query(`UPDATE users SET email = 'runner@example.com' WHERE id = $1`, [user.id]);

    await spawnNode([DELETE_USER_SCRIPT, ' Runner@Example.com ']).result;

    expect((await pool.query('SELECT id FROM users')).rows).toEqual([{ id: otherUser.id }]);
  });

  it('exits with code 1 for an unknown address', async () => {
    const result = await spawnNode([DELETE_USER_SCRIPT, 'nobody@example.com']).result;

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringContaining('No user has the email'),
    });
  });
});
