import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { deleteExpiredAuthRecords } from '../../src/auth/authCleanup.js';
import { createApiClient, createTestUser } from '../support/apiClient.js';
import { clock, dependencies, pool } from '../support/testServer.js';

function advanceClockByDays(dayCount) {
  clock.setNow(addHours(clock.getNow(), dayCount * 24));
}

async function listSessions() {
  return (await pool.query('SELECT user_id, expires_at FROM sessions')).rows;
}

describe('a session', () => {
  it('is rejected when its token is unknown', async () => {
    const { body } = await createApiClient('unknown-token').get('/me');

    expect(body.error.code).toBe('unauthenticated');
  });

  it('expires after 90 days without use', async () => {
    const user = await createTestUser();

    advanceClockByDays(90);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('is renewed by use', async () => {
    const user = await createTestUser();
    advanceClockByDays(89);

    await user.api.get('/me');

    advanceClockByDays(89);
    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('is not written again within a day', async () => {
    const user = await createTestUser();
    const sessionsBefore = await listSessions();
    advanceClockByDays(0.5);

    await user.api.get('/me').expect(200);

    expect(await listSessions()).toEqual(sessionsBefore);
  });

  it('is deleted by deleteExpiredAuthRecords only after it has expired', async () => {
    await createTestUser();
    advanceClockByDays(90);
    const recentUser = await createTestUser();

    await deleteExpiredAuthRecords(dependencies);

    expect(await listSessions()).toMatchObject([{ user_id: recentUser.id }]);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the session of the request', async () => {
    const user = await createTestUser();

    await user.api.delete('/auth/session').expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it("keeps the user's session on another device", async () => {
    const firstDevice = await createTestUser({ identityToken: 'same-subject' });
    const secondDevice = await createTestUser({ identityToken: 'same-subject' });

    await firstDevice.api.delete('/auth/session').expect(204);

    expect((await secondDevice.api.get('/me')).status).toBe(200);
  });
});
