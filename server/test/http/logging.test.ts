import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient, createTestMember } from '../support/apiClient.js';
import { createRecordingLogger } from '../support/recordingLogger.js';
import { buildRun, syncRuns } from '../support/runFixtures.js';
import { configureApp, pool } from '../support/testServer.js';

let logger;
let logEntries;

beforeEach(() => {
  ({ logger, logEntries } = createRecordingLogger());
  configureApp({ logger });
});

describe('the request log', () => {
  it('has the route pattern, the outcome and the request id of the response', async () => {
    const { body } = await createApiClient().get('/runs/workout-1');

    expect(logEntries).toMatchObject([
      {
        requestId: body.error.requestId,
        method: 'GET',
        route: '/runs/:id',
        status: 401,
        errorCode: 'unauthenticated',
      },
    ]);
  });

  it('has no session token, name or health value', async () => {
    const member = await createTestMember({ displayName: 'Private Name' });

    await syncRuns(member, [buildRun({ avgHeartRate: 151.625 })]);

    const logText = JSON.stringify(logEntries);
    expect(logText).toContain('/runs/sync');
    expect(logText).not.toContain(member.sessionToken);
    expect(logText).not.toMatch(/Private Name|151\.625/);
  });

  it.each([
    ['query string', (api) => api.get('/health?token=secret')],
    ['unmatched path', (api) => api.get('/secret')],
    ['malformed body', (api) => api.post('/auth/session').type('json').send('{secret')],
    [
      'Location header',
      (api) => api.post('/auth/apple/callback').redirects(0).send('state=ios.s&id_token=secret'),
    ],
  ])('has no %s', async (_description, sendRequest) => {
    await sendRequest(createApiClient());

    expect(logEntries).toHaveLength(1);
    expect(JSON.stringify(logEntries)).not.toContain('secret');
  });
});

describe('a logged error', () => {
  it.each([
    ['the failing row', '23502', 'INSERT INTO users (email) VALUES ($1)'],
    ['the rejected value', '22P02', 'SELECT $1::integer'],
  ])('from PostgreSQL has its code but not %s', async (_description, expectedCode, sql) => {
    const databaseError = await pool.query(sql, ['secret']).catch((error) => error);

    logger.error({ err: databaseError }, 'query failed');

    expect(logEntries[0].err.code).toBe(expectedCode);
    expect(JSON.stringify(logEntries)).not.toContain('secret');
  });

  it('has the message and stack of its cause, but no other field', () => {
    const cause = Object.assign(new TypeError('inner'), { body: 'secret' });

    logger.error({ err: new Error('outer', { cause }) }, 'request failed');

    expect(logEntries[0].err.cause).toEqual({
      type: 'TypeError',
      message: 'inner',
      stack: expect.arrayContaining([expect.stringContaining('logging.test.ts')]),
    });
  });
});
