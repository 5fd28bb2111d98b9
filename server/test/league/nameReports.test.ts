import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { deleteAccount, saveProfile } from '../support/apiClient.js';
import { waitForBlockedConnections } from '../support/databaseProbes.js';
import { pool } from '../support/testServer.js';
import {
  createMatchup,
  createTeam,
  finalizeWeek,
  getHome,
  getMatchup,
  insertMatchupSide,
  reportName,
  reserveSlot,
  syncEarlierBests,
} from './leagueFixtures.js';

async function countReports() {
  const { rowCount } = await pool.query('SELECT FROM name_reports');
  return rowCount;
}

function listSlotNames(team) {
  return team.slots.filter((slot) => slot !== null).map((slot) => slot.displayName);
}

describe('POST /matchup/:weekId/reports', () => {
  it('masks only the reported name', async () => {
    const { member, opponent } = await createMatchup([0], [0, 0]);

    await reportName(member, opponent, 1).expect(204);

    expect(listSlotNames((await getMatchup(member)).opponent)).toEqual(['Foxes 0', null]);
  });

  it('does not mask the name for other runners', async () => {
    const { member, team, opponent } = await createMatchup([0, 0], [0]);

    await reportName(member, opponent, 0).expect(204);

    expect(listSlotNames((await getMatchup(team.members[1])).opponent)).toEqual(['Foxes 0']);
  });

  it('masks the name in a final week', async () => {
    const { member, opponent } = await createMatchup([0], [0]);
    await finalizeWeek();

    await reportName(member, opponent, 0).expect(204);

    expect(listSlotNames((await getMatchup(member)).opponent)).toEqual([null]);
  });

  it("masks the most improved teammate's name in the recap", async () => {
    const { member, team } = await createMatchup([0, 150], [0]);
    await syncEarlierBests(team.members[1], [140]);
    await finalizeWeek();

    await reportName(member, team, 1).expect(204);

    expect((await getHome(member)).recap.mostImproved.displayName).toBeNull();
  });

  it('shows the name again once it has changed', async () => {
    const { member, opponent } = await createMatchup([0], [0]);
    await reportName(member, opponent, 0).expect(204);

    await saveProfile(opponent.members[0], { displayName: 'New Name' });

    expect(listSlotNames((await getMatchup(member)).opponent)).toEqual(['New Name']);
  });

  it('masks a reported name again when the runner returns to it', async () => {
    const { member, opponent } = await createMatchup([0], [0]);
    await reportName(member, opponent, 0).expect(204);
    await saveProfile(opponent.members[0], { displayName: 'New Name' });
    await reportName(member, opponent, 0).expect(204);

    await saveProfile(opponent.members[0], { displayName: 'Foxes 0' });

    expect(listSlotNames((await getMatchup(member)).opponent)).toEqual([null]);
  });

  it('stores one report when the request is repeated', async () => {
    const { member, opponent } = await createMatchup([0], [0]);
    await reportName(member, opponent, 0).expect(204);

    await reportName(member, opponent, 0).expect(204);

    expect(await countReports()).toBe(1);
  });

  it.each([
    ['reporter', 'team'],
    ['reported runner', 'opponent'],
  ])('removes the report with the account of the %s', async (_role, side) => {
    const matchup = await createMatchup([0], [0]);
    await reportName(matchup.member, matchup.opponent, 0).expect(204);

    await deleteAccount(matchup[side].members[0]);

    expect(await countReports()).toBe(0);
  });

  it.each([
    ["the caller's own", 0],
    ['a reserved', 1],
    ['an empty', 2],
  ])('returns 404 for %s slot', async (_description, slotIndex) => {
    const { member, team } = await createMatchup([0, 0], [0]);
    await reserveSlot(team.members[1]);

    const response = await reportName(member, team, slotIndex);

    expect(response.status).toBe(404);
  });

  it("returns 404 for a team outside the caller's matchup", async () => {
    const { member, team } = await createMatchup([0], [0]);
    const otherTeam = await createTeam('Owls', [0]);
    await insertMatchupSide(otherTeam, team);

    const response = await reportName(member, otherTeam, 0);

    expect(response.status).toBe(404);
  });

  it('returns 404 when the reported account is deleted concurrently', async () => {
    const { member, opponent } = await createMatchup([0], [0]);
    let pendingStatus;

    await runInTransaction(pool, async (client) => {
      await client.query('DELETE FROM users WHERE id = $1', [opponent.members[0].id]);
      pendingStatus = reportName(member, opponent, 0).then((response) => response.status);
      await waitForBlockedConnections(1);
    });

    expect(await pendingStatus).toBe(404);
  });

  it('returns 400 for slotIndex 5', async () => {
    const { member, opponent } = await createMatchup([0], [0]);

    const response = await reportName(member, opponent, 5);

    expect(response.status).toBe(400);
  });
});
