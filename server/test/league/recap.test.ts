import { describe, expect, it } from 'vitest';
import { createTestMember } from '../support/apiClient.js';
import { countStatements } from '../support/databaseProbes.js';
import { clock } from '../support/testServer.js';
import {
  createMatchup,
  finalizeWeek,
  getHome,
  insertMatchup,
  syncEarlierBests,
  syncRawScore,
  WEEK_ID,
} from './leagueFixtures.js';

const NEXT_WEEK_ID = '2027-01-11';

function dismissRecap(member, weekId = WEEK_ID) {
  return member.api.post(`/recap/${weekId}/dismiss`);
}

/** Plays and closes another week between the same teams, with one run on each side. */
async function playWeek({ team, opponent }, weekId, rawScore = 150, opponentRawScore = 140) {
  await insertMatchup(team, opponent, weekId);
  await syncRawScore(team.members[0], rawScore, weekId);
  await syncRawScore(opponent.members[0], opponentRawScore, weekId);
  await finalizeWeek(weekId);
}

async function createFinalMatchup() {
  const matchup = await createMatchup([150], [140]);
  await finalizeWeek();
  return matchup;
}

describe('recap of GET /home', () => {
  it('describes the final week', async () => {
    const { member, team } = await createMatchup([160, 135], [200]);
    await syncEarlierBests(member, [150, 150, 150]);
    await syncEarlierBests(team.members[1], [120]);

    await finalizeWeek();

    expect((await getHome(member)).recap).toEqual({
      weekId: WEEK_ID,
      result: 'win',
      teamName: 'Hares',
      teamTotal: 335,
      opponentName: 'Foxes',
      opponentTotal: 200,
      bestRaw: 160,
      baselineDifference: 10,
      mostImproved: { displayName: 'Hares 1', isSelf: false, baselineDifference: 15 },
      handicap: 40,
      nextHandicap: 38,
      monthRecord: { winCount: 1, lossCount: 0, tieCount: 0 },
    });
  });

  it('replaces the link to the previous week', async () => {
    const { member } = await createFinalMatchup();

    expect(await getHome(member)).toMatchObject({ previousWeek: null, recap: { weekId: WEEK_ID } });
  });

  it('is null once the following week has ended, even before that week is final', async () => {
    const { member, team, opponent } = await createFinalMatchup();
    await insertMatchup(team, opponent, NEXT_WEEK_ID);

    clock.setNow('2027-01-18T07:00:00Z');

    expect((await getHome(member)).recap).toBeNull();
  });

  it('shows the first handicap after the third baseline week', async () => {
    const { member } = await createMatchup([150], [140]);
    await syncEarlierBests(member, [150, 150]);

    await finalizeWeek();

    expect((await getHome(member)).recap).toMatchObject({ handicap: 0, nextHandicap: 40 });
  });

  it('does not compare a missed week with the baseline', async () => {
    const { member } = await createMatchup([0], [140]);
    await syncEarlierBests(member, [150]);

    await finalizeWeek();

    expect((await getHome(member)).recap).toMatchObject({ bestRaw: 0, baselineDifference: null });
  });

  it('has no result and an empty record without an opponent', async () => {
    const { member } = await createMatchup([150]);

    await finalizeWeek();

    expect((await getHome(member)).recap).toMatchObject({
      result: null,
      opponentName: null,
      monthRecord: { winCount: 0, lossCount: 0, tieCount: 0 },
    });
  });

  it("counts the team's results of the month", async () => {
    const matchup = await createFinalMatchup();

    await playWeek(matchup, '2027-01-11', 140, 150);
    await playWeek(matchup, '2027-01-18', 150, 150);
    await playWeek(matchup, '2027-01-25', 190, 120);

    const { recap } = await getHome(matchup.member);
    expect(recap.monthRecord).toEqual({ winCount: 2, lossCount: 1, tieCount: 1 });
  });

  it('is null for a runner who had no team in the latest final week', async () => {
    await createMatchup([150], [140]);
    const waitingMember = await createTestMember();
    await syncRawScore(waitingMember, 130);

    await finalizeWeek();

    expect((await getHome(waitingMember)).recap).toBeNull();
  });
});

describe('POST /recap/:weekId/dismiss', () => {
  it('removes the recap for the caller only', async () => {
    const { member, opponent } = await createFinalMatchup();

    await dismissRecap(member).expect(204);

    expect((await getHome(member)).recap).toBeNull();
    expect((await getHome(opponent.members[0])).recap).not.toBeNull();
  });

  it("does not remove the following week's recap", async () => {
    const matchup = await createFinalMatchup();
    await dismissRecap(matchup.member).expect(204);

    await playWeek(matchup, NEXT_WEEK_ID);

    expect((await getHome(matchup.member)).recap.weekId).toBe(NEXT_WEEK_ID);
  });

  it('does not restore the latest recap when an earlier one is dismissed afterwards', async () => {
    const matchup = await createFinalMatchup();
    await playWeek(matchup, NEXT_WEEK_ID);
    await dismissRecap(matchup.member, NEXT_WEEK_ID).expect(204);

    await dismissRecap(matchup.member, WEEK_ID).expect(204);

    expect((await getHome(matchup.member)).recap).toBeNull();
  });

  it('returns 404 for a week that is not final', async () => {
    const { member } = await createMatchup([150], [140]);

    const response = await dismissRecap(member);

    expect(response.status).toBe(404);
  });
});

describe('statements of GET /home, including the session lookup', () => {
  async function countHomeStatements(member) {
    // The first request after the clock has moved also renews the session.
    await getHome(member);
    return countStatements(() => getHome(member));
  }

  it('are two with a pending recap', async () => {
    const { member } = await createFinalMatchup();

    expect(await countHomeStatements(member)).toBe(2);
  });

  it('are two once the recap is dismissed', async () => {
    const { member } = await createFinalMatchup();

    await dismissRecap(member).expect(204);

    expect(await countHomeStatements(member)).toBe(2);
  });
});
