import { addMinutes, addYears } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { lockWeekExclusive } from '../../src/db/weekLocks.js';
import { getClosesAt } from '../../src/rules/weeks.js';
import {
  createMatchup,
  finalizeWeek,
  getMatchup,
  reportName,
  WEEK_ID,
} from '../league/leagueFixtures.js';
import { submitGooglePurchase } from '../membership/entitlementRequests.js';
import { createTestUser, deleteAccount } from '../support/apiClient.js';
import { waitForBlockedConnections } from '../support/databaseProbes.js';
import { findTablesContaining } from '../support/tableScan.js';
import { clock, pool } from '../support/testServer.js';

describe('DELETE /me', () => {
  it('leaves no id, name or email of the user in any table', async () => {
    const { member, team } = await createMatchup([150, 140], [130]);
    const email = 'runner@example.com';
    await pool.query('UPDATE users SET email = $2 WHERE id = $1', [member.id, email]);
    await submitGooglePurchase(member, 'active:1').expect(200);
    await reportName(member, team, 1).expect(204);
    await reportName(team.members[1], team, 0).expect(204);
    await finalizeWeek();
    expect(await findTablesContaining(member.id)).toEqual([
      'entitlements',
      'name_reports',
      'roster_slots',
      'runs',
      'sessions',
      'users',
      'weekly_scores',
    ]);

    await deleteAccount(member);

    expect(await findTablesContaining(member.id)).toEqual([]);
    expect(await findTablesContaining('Hares 0')).toEqual([]);
    expect(await findTablesContaining(email)).toEqual([]);
  });

  it('makes every session of the user return accountDeleted', async () => {
    const firstDevice = await createTestUser({ identityToken: 'same-subject' });
    const secondDevice = await createTestUser({ identityToken: 'same-subject' });

    await deleteAccount(firstDevice);

    const expectedResponse = { status: 401, body: { error: { code: 'accountDeleted' } } };
    expect(await firstDevice.api.get('/me')).toMatchObject(expectedResponse);
    expect(await secondDevice.api.get('/me')).toMatchObject(expectedResponse);
  });

  it('returns unauthenticated and keeps the account when the session has expired', async () => {
    const user = await createTestUser();
    clock.setNow(addYears(clock.getNow(), 1));

    const { body } = await user.api.delete('/me').expect(401);

    expect(body.error.code).toBe('unauthenticated');
    expect(await findTablesContaining(user.id)).toContain('users');
  });

  it('shows a teammate an empty slot and a total without the user', async () => {
    const { member, team } = await createMatchup([150, 140], [130]);

    await deleteAccount(member);

    const matchup = await getMatchup(team.members[1]);
    expect(matchup.team.slots[0]).toBeNull();
    expect(matchup.team.total).toBe(140);
  });

  it('creates a new account at the next sign-in', async () => {
    const user = await createTestUser({ identityToken: 'same-subject' });

    await deleteAccount(user);

    expect((await createTestUser({ identityToken: 'same-subject' })).id).not.toBe(user.id);
  });

  it.each([
    ['is final', finalizeWeek],
    [
      'is past closesAt but not yet closed',
      () => clock.setNow(addMinutes(getClosesAt(WEEK_ID), 5)),
    ],
  ])('keeps the total and result of a week that %s', async (_description, endWeek) => {
    const { member, team } = await createMatchup([150, 140], [200]);
    await endWeek();

    await deleteAccount(member);

    expect(await getMatchup(team.members[1])).toMatchObject({
      result: 'win',
      team: { total: 290 },
    });
  });

  it('keeps the total when closesAt passes during the wait for the week lock', async () => {
    const { member, team } = await createMatchup([150, 140], [200]);
    let pendingDeletion;

    await runInTransaction(pool, async (client) => {
      await lockWeekExclusive(client, WEEK_ID);
      pendingDeletion = deleteAccount(member);
      await waitForBlockedConnections();
      clock.setNow(getClosesAt(WEEK_ID));
    });
    await pendingDeletion;

    expect((await getMatchup(team.members[1])).team.total).toBe(290);
  });
});
