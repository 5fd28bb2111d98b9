import { describe, expect, it } from 'vitest';
import { getOpensAt } from '../../src/rules/weeks.js';
import { openWeek } from '../../src/scheduler/openWeek.js';
import { getHome, getMatchup } from '../league/leagueFixtures.js';
import { createTestUser, setMembershipState } from '../support/apiClient.js';
import { buildRun, syncRuns } from '../support/runFixtures.js';
import { clock, DEFAULT_NOW, dependencies } from '../support/testServer.js';
import {
  createMembers,
  findSlot,
  getWeekStates,
  listMatchups,
  listSlots,
  RESHUFFLE_WEEK,
  runStepsAt,
  runStepsAtClose,
  runStepsAtOpen,
  startLeague,
  startLeagueWithScores,
  WEEK_1,
  WEEK_2,
  WEEK_3,
  WEEK_4,
} from './schedulerFixtures.js';

/** Each team as the ascending indexes of its runners in `members`. */
async function listTeams(members, weekId) {
  const indexesByTeamId = new Map();
  for (const [memberIndex, member] of members.entries()) {
    const { teamId } = await findSlot(member, weekId);
    indexesByTeamId.set(teamId, [...(indexesByTeamId.get(teamId) ?? []), memberIndex]);
  }
  return [...indexesByTeamId.values()];
}

describe('openWeek in a new league', () => {
  it('opens only the current week', async () => {
    await runStepsAt(DEFAULT_NOW);

    expect(await getWeekStates()).toEqual({ [WEEK_1]: 'open' });
  });

  it('adds a run of the launch Sunday to the history', async () => {
    await runStepsAt('2027-01-10T20:00:00Z');
    const [member] = await createMembers(1);
    await syncRuns(member, [buildRun({ startAt: '2027-01-10T15:00:00Z' })]);

    await runStepsAtClose(WEEK_1);

    const { body } = await member.api.get('/history').expect(200);
    expect(body.weeks).toMatchObject([{ weekId: WEEK_1, bestRaw: 142.1 }]);
  });

  it('puts all of 7 members who joined in mid-week on a team the next week', async () => {
    await runStepsAt(DEFAULT_NOW);
    const members = await createMembers(7);

    await runStepsAtOpen(WEEK_2);

    expect(await listTeams(members, WEEK_2)).toEqual([
      [0, 1, 2, 3],
      [4, 5, 6],
    ]);
  });

  it('gives a single team no opponent', async () => {
    await startLeague(5);

    expect(await listMatchups(WEEK_1)).toMatchObject([{ opponentName: null }]);
  });

  it('leaves out a member without a saved profile', async () => {
    await setMembershipState(await createTestUser(), 'trial');

    await runStepsAtOpen(WEEK_2);

    expect(await listSlots(WEEK_2)).toEqual([]);
  });

  it('leaves out a membership that began at the due time when the step runs late', async () => {
    clock.setNow(getOpensAt(WEEK_1).getTime() - 1000);
    const [earlyMember] = await createMembers(2);

    await runStepsAt(DEFAULT_NOW);

    expect(await listSlots(WEEK_1)).toMatchObject([{ userId: earlyMember.id }]);
  });
});

describe('openWeek within a month', () => {
  it('changes nothing when it runs again for the same week', async () => {
    const [member] = await startLeague(4);
    const expectedSlots = await listSlots(WEEK_1);
    await setMembershipState(member, 'expired');

    await openWeek(dependencies, WEEK_1);

    expect(await listSlots(WEEK_1)).toEqual(expectedSlots);
  });

  it('keeps every member in the same team and slot', async () => {
    await startLeague(9);

    await runStepsAtOpen(WEEK_4);

    expect(await listSlots(WEEK_4)).toEqual(await listSlots(WEEK_1));
  });

  it('pairs a new team of four waiting members with the existing team', async () => {
    const [member] = await startLeague(5);
    const [newMember] = await createMembers(4);

    await runStepsAtOpen(WEEK_2);

    const { opponent } = await getMatchup(member, WEEK_2);
    expect(opponent.id).toBe((await findSlot(newMember, WEEK_2)).teamId);
  });

  it('gives one of four teams three different opponents, then the least recent one', async () => {
    const [member] = await startLeague(20);

    await runStepsAtOpen(WEEK_4);

    const matchups = await Promise.all(
      [WEEK_1, WEEK_2, WEEK_3, WEEK_4].map((weekId) => getMatchup(member, weekId)),
    );
    const opponentIds = matchups.map((matchup) => matchup.opponent.id);
    expect(new Set(opponentIds).size).toBe(3);
    expect(opponentIds[3]).toBe(opponentIds[0]);
  });

  it('excludes reserved slots from the expected totals that it pairs by', async () => {
    const members = await startLeague(20);
    await setMembershipState(members[0], 'expired');
    await setMembershipState(members[19], 'expired');

    await runStepsAtOpen(WEEK_2);

    const { opponent } = await getMatchup(members[1], WEEK_2);
    expect(opponent.id).toBe((await findSlot(members[18], WEEK_2)).teamId);
  });

  it('has the matchup ready for a Monday-morning run in Auckland', async () => {
    const [member] = await startLeague(10, { timeZone: 'Pacific/Auckland' });
    await runStepsAt('2027-01-11T07:00:00+13:00');

    await syncRuns(member, [buildRun({ startAt: '2027-01-11T06:00:00+13:00' })]);

    expect(await getHome(member)).toMatchObject({
      weekId: WEEK_2,
      team: { total: 142.1 },
      opponent: { total: 0 },
    });
  });
});

describe('openWeek on the first Monday of a month', () => {
  it('regroups the members by baseline', async () => {
    const members = await startLeagueWithScores([120, 180, 125, 185, 130, 190]);

    await runStepsAtOpen(RESHUFFLE_WEEK);

    expect(await listTeams(members, RESHUFFLE_WEEK)).toEqual([
      [0, 2, 4],
      [1, 3, 5],
    ]);
  });

  it.each([WEEK_1, WEEK_3])(
    'sorts a member who missed three final weeks after those who ran only in %s',
    async (weekId) => {
      const members = await startLeagueWithScores([0, 120, 130, 140, 150, 160], weekId);

      await runStepsAtOpen(RESHUFFLE_WEEK);

      expect(await listTeams(members, RESHUFFLE_WEEK)).toContainEqual([0, 4, 5]);
    },
  );

  it('does not treat a member of fewer than three final weeks as inactive', async () => {
    const members = await startLeagueWithScores([120, 130, 140, 150, 160]);
    clock.setNow(DEFAULT_NOW);
    const [newMember] = await createMembers(1);

    await runStepsAtOpen(RESHUFFLE_WEEK);

    expect(await listTeams([newMember, ...members], RESHUFFLE_WEEK)).toContainEqual([0, 1, 2]);
  });
});
