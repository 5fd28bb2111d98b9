import { addHours, subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { getClosesAt } from '../../src/rules/weeks.js';
import { closeWeek, markWeekClosing } from '../../src/scheduler/closeWeek.js';
import { getMatchup, syncEarlierBests, syncRawScore } from '../league/leagueFixtures.js';
import { createTestMember, deleteAccount, setMembershipState } from '../support/apiClient.js';
import { buildRun, listRuns, syncRuns } from '../support/runFixtures.js';
import { clock, dependencies } from '../support/testServer.js';
import {
  findWeeklyScore,
  getWeekStates,
  listMatchups,
  runStepsAt,
  runStepsAtClose,
  runStepsAtOpen,
  startLeague,
  startLeagueWithScores,
  WEEK_1,
  WEEK_2,
} from './schedulerFixtures.js';

const CLOSES_AT = getClosesAt(WEEK_1);

describe('markWeekClosing', () => {
  it('marks the week closing on Monday at 00:00 UTC', async () => {
    await startLeague(1);

    await runStepsAt('2027-01-11T00:00:00Z');

    expect(await getWeekStates()).toEqual({ [WEEK_1]: 'closing', [WEEK_2]: 'open' });
  });

  it('leaves a final week final', async () => {
    await startLeague(1);
    await runStepsAtClose(WEEK_1);

    await markWeekClosing(dependencies, WEEK_1);

    expect(await getWeekStates()).toMatchObject({ [WEEK_1]: 'final' });
  });
});

describe('closeWeek results', () => {
  it('totals the other four when one of five members has no run', async () => {
    await startLeagueWithScores([150, 0, 140, 130, 120]);

    await runStepsAtClose(WEEK_1);

    expect(await listMatchups(WEEK_1)).toMatchObject([{ totalTenths: 5400, result: null }]);
  });

  it('records a win for the higher total and a loss for the lower', async () => {
    const members = await startLeagueWithScores([150.1, 0, 0, 150, 0, 0]);

    await runStepsAtClose(WEEK_1);

    expect((await getMatchup(members[0], WEEK_1)).result).toBe('win');
    expect((await getMatchup(members[3], WEEK_1)).result).toBe('loss');
  });

  it('records a tie for totals that differ only in floating point', async () => {
    await startLeagueWithScores([193.9, 190.6, 188, 185.7, 197.9, 193, 185.2, 182.1]);

    await runStepsAtClose(WEEK_1);

    const expectedSide = { totalTenths: 7582, opponentTotalTenths: 7582, result: 'tie' };
    expect(await listMatchups(WEEK_1)).toMatchObject([expectedSide, expectedSide]);
  });

  it("records one result for each of three teams, against its own opponent's total", async () => {
    await startLeagueWithScores([120, 0, 0, 0, 130, 0, 0, 0, 140, 0, 0]);

    await runStepsAtClose(WEEK_1);

    const matchups = await listMatchups(WEEK_1);
    const totalsByName = new Map(matchups.map((side) => [side.teamName, side.totalTenths]));
    expect(new Set(totalsByName.values())).toEqual(new Set([1200, 1300, 1400]));
    expect(matchups.map((side) => side.opponentTotalTenths)).toEqual(
      matchups.map((side) => totalsByName.get(side.opponentName)),
    );
  });

  it('stores the standings that the live matchup showed', async () => {
    const members = await startLeagueWithScores([130, 150, 150, 160, 170, 0, 0, 141.5, 155, 199]);
    await syncEarlierBests(members[0], [127.1, 124.7, 127.9, 112.8]);
    await runStepsAt(subSeconds(CLOSES_AT, 1));
    const { team, opponent } = await getMatchup(members[0], WEEK_1);

    await runStepsAtClose(WEEK_1);

    expect(await getMatchup(members[0], WEEK_1)).toMatchObject({
      weekState: 'final',
      team,
      opponent,
    });
  });

  it('changes nothing when it runs again for a final week', async () => {
    const [member] = await startLeagueWithScores([150, 140]);
    await runStepsAtClose(WEEK_1);
    await deleteAccount(member);

    await closeWeek(dependencies, WEEK_1);

    expect(await listMatchups(WEEK_1)).toMatchObject([{ totalTenths: 2900 }]);
  });
});

describe('closeWeek weekly scores', () => {
  it('stores the handicap and the baselines before and after the week', async () => {
    const [member] = await startLeagueWithScores([160]);
    await syncEarlierBests(member, [150, 150, 150]);

    await runStepsAtClose(WEEK_1);

    expect(await findWeeklyScore(member, WEEK_1)).toMatchObject({
      best_raw_tenths: 1600,
      handicap_tenths: 400,
      adjusted_tenths: 2000,
      baseline_week: null,
      baseline_before_tenths: 1500,
      baseline_after_tenths: 1525,
    });
  });

  it('stores adjusted 0 and an unchanged baseline for a missed week', async () => {
    const [member] = await startLeague(1);
    await syncEarlierBests(member, [150, 150, 150]);

    await runStepsAtClose(WEEK_1);

    expect(await findWeeklyScore(member, WEEK_1)).toMatchObject({
      adjusted_tenths: 0,
      baseline_after_tenths: 1500,
    });
  });

  it('stores a score without a team for a waiting member with a counted run', async () => {
    await startLeague(1);
    const waitingMember = await createTestMember();
    await syncRawScore(waitingMember, 150);

    await runStepsAtClose(WEEK_1);

    expect(await findWeeklyScore(waitingMember, WEEK_1)).toMatchObject({
      team_id: null,
      counts: false,
      baseline_after_tenths: 1500,
    });
  });

  it('stores no score for a waiting member without a counted run', async () => {
    await startLeague(1);
    const waitingMember = await createTestMember();

    await runStepsAtClose(WEEK_1);

    expect(await findWeeklyScore(waitingMember, WEEK_1)).toBeUndefined();
  });

  it('stores a score without a team for a run while the slot was reserved', async () => {
    const [member] = await startLeague(2);
    await setMembershipState(member, 'expired');
    await runStepsAtOpen(WEEK_2);
    await setMembershipState(member, 'active');
    await syncRawScore(member, 150, WEEK_2);

    await runStepsAtClose(WEEK_2);

    expect(await findWeeklyScore(member, WEEK_2)).toMatchObject({ team_id: null });
  });
});

describe('closeWeek five hours late', () => {
  const LATE_CLOSE_AT = addHours(CLOSES_AT, 5);

  it('counts a run that was received one second before closesAt', async () => {
    const [member] = await startLeague(1);
    await runStepsAt(subSeconds(CLOSES_AT, 1));
    await syncRuns(member, [buildRun()]);

    await runStepsAt(LATE_CLOSE_AT);

    expect(await listMatchups(WEEK_1)).toMatchObject([{ totalTenths: 1421 }]);
  });

  it('does not count a run that was stored at closesAt', async () => {
    const [member] = await startLeague(1);
    clock.setNow(CLOSES_AT);
    await syncRuns(member, [buildRun()]);

    await runStepsAt(LATE_CLOSE_AT);

    expect(await listRuns(member)).toMatchObject([{ statusReason: 'weekFinal' }]);
    expect(await listMatchups(WEEK_1)).toMatchObject([{ totalTenths: 0 }]);
  });

  it('counts the run of an account that was deleted after closesAt', async () => {
    const [member, teammate] = await startLeagueWithScores([150, 0, 0, 140, 0, 0]);
    clock.setNow(addHours(CLOSES_AT, 1));
    await deleteAccount(member);

    await runStepsAt(LATE_CLOSE_AT);

    expect(await getMatchup(teammate, WEEK_1)).toMatchObject({
      result: 'win',
      team: { total: 150 },
    });
  });
});
