import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import supertest from 'supertest';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { dropDatabase, generateTestDatabaseUrl } from '../../dev/databaseAdmin.js';
import { startDevServer } from '../../dev/devServer.js';

describe('a dev server on a database that did not exist', () => {
  let databaseUrl, devServer;

  const createClient = () => supertest.agent(`http://127.0.0.1:${devServer.port}`);

  async function resetDevData(scenario, now) {
    await createClient().post('/dev/reset').send({ scenario, now }).expect(200);
  }

  async function signInAsSeededRunner() {
    const { body } = await createClient()
      .post('/auth/session')
      .send({ provider: 'apple', identityToken: 'demo-sam', nonce: 'nonce' })
      .expect(200);
    return createClient().auth(body.sessionToken, { type: 'bearer' });
  }

  async function insertNonDevUser() {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(
      `INSERT INTO users (auth_provider, provider_subject, created_at) VALUES ('google', '1234', now())`,
    );
    await client.end();
  }

  beforeEach(async () => {
    databaseUrl = generateTestDatabaseUrl();
    devServer = await startDevServer(databaseUrl, '127.0.0.1', 0);
  });

  afterEach(async () => {
    await devServer.stop();
    await dropDatabase(databaseUrl);
  });

  it('seeds several final weeks', async () => {
    const api = await signInAsSeededRunner();

    const { body } = await api.get('/history');

    expect(body.weeks.length).toBeGreaterThanOrEqual(5);
  });

  // The seed uses the process's time zone, so these are local times.
  it.each([
    '2027-02-01T00:00:00',
    '2027-02-10T12:00:00',
    '2027-03-14T23:50:00',
    '2028-01-01T09:00:00',
  ])('seeds a close matchup at %s', async (localTime) => {
    await resetDevData('demo', new Date(localTime));
    const api = await signInAsSeededRunner();

    const { body } = await api.get('/home');

    expect(body.status).toEqual({ kind: 'closeGap', pointDifference: 2.7 });
  });

  it('closes the current week before it responds to a clock change', async () => {
    await resetDevData('demo', '2027-02-10T12:00:00Z');
    const api = await signInAsSeededRunner();
    const { body: home } = await api.get('/home');

    await api.post('/dev/clock').send({ now: home.closesAt });

    expect((await api.get(`/matchup/${home.weekId}`)).body).toMatchObject({
      weekState: 'final',
      result: 'loss',
    });
  });

  it('returns 400 when now is more than a minute in the past', async () => {
    const response = await createClient().post('/dev/clock').send({ now: '2020-01-01T00:00:00Z' });

    expect(response.status).toBe(400);
  });

  it('keeps the current time when now is less than a minute in the past', async () => {
    await resetDevData('empty', '2031-05-05T12:00:00Z');

    const { body } = await createClient().post('/dev/clock').send({ now: '2031-05-05T11:59:50Z' });

    expect(body.now).toMatch(/^2031-05-05T12/);
  });

  it('keeps the clock offset across a restart', async () => {
    await resetDevData('empty', '2031-05-05T12:00:00Z');

    await devServer.stop();
    devServer = await startDevServer(databaseUrl, '127.0.0.1', 0);

    expect((await createClient().get('/dev/clock')).body.now).toMatch(/^2031-05-05T12/);
  });

  it('does not reset a database that holds a non-dev user', async () => {
    await insertNonDevUser();

    const { body } = await createClient().post('/dev/reset').send({ scenario: 'empty' });

    expect(body.error.message).toContain('users that the dev server did not create');
  });

  it('does not start on a database that holds a non-dev user', async () => {
    await insertNonDevUser();

    await expect(startDevServer(databaseUrl, '127.0.0.1', 0)).rejects.toThrow(
      'users that the dev server did not create',
    );
  });
});

it('exits with one message that names DATABASE_URL when the database is unreachable', async () => {
  const portReservation = createServer().listen(0, '127.0.0.1');
  await once(portReservation, 'listening');
  const { port: closedPort } = portReservation.address();
  await once(portReservation.close(), 'close');

  const result = spawnSync(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: { ...process.env, DATABASE_URL: `postgres://postgres@127.0.0.1:${closedPort}/missing` },
    encoding: 'utf8',
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The dev server .*DATABASE_URL.*\n$/m),
  });
});
