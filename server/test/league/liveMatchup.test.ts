import { describe, expect, it } from 'vitest';
import { createTestMember, setMembershipState } from '../support/apiClient.js';
import { buildRun, syncRuns } from '../support/runFixtures.js';
import {
  createMatchup,
  createTeam,
  getMatchup,
  insertMatchupSide,
  reserveSlot,
  syncEarlierBests,
  WEEK_ID,
} from './leagueFixtures.js';

describe('GET /matchup/:weekId for a live week', () => {
  it('returns both rosters, and nothing of a runner but the name and the scores', async () => {
    const { member, team, opponent } = await createMatchup([160], [null, 150]);
    await syncEarlierBests(member, [150, 150, 150]);
    await syncEarlierBests(opponent.members[1], [140]);
    const ownSlot = {
      displayName: 'Hares 0',
      isSelf: true,
      bestRaw: 160,
      handicap: 40,
      adjusted: 200,
      counts: true,
      baselineWeek: null,
    };
    const opponentSlot = {
      displayName: 'Foxes 1',
      isSelf: false,
      bestRaw: 150,
      handicap: 0,
      adjusted: 150,
      counts: true,
      baselineWeek: 2,
    };

    expect(await getMatchup(member)).toEqual({
      weekId: WEEK_ID,
      weekState: 'open',
      closesAt: '2027-01-11T12:00:00.000Z',
      result: 'pending',
      margin: 50,
      team: { id: team.id, name: 'Hares', total: 200, slots: [ownSlot, null, null, null, null] },
      opponent: {
        id: opponent.id,
        name: 'Foxes',
        total: 150,
        slots: [null, opponentSlot, null, null, null],
      },
      projection: null,
    });
  });

  it('uses only the higher raw score of two runs', async () => {
    const { member } = await createMatchup([130], [150]);

    await syncRuns(member, [buildRun()]);

    expect((await getMatchup(member)).team.total).toBe(142.1);
  });

  it('marks the four highest scores as counting, in slot order on a tie', async () => {
    const { member } = await createMatchup([120, 150, 120, 160, 170], [150]);

    const { team } = await getMatchup(member);

    expect(team.slots.map((slot) => slot.counts)).toEqual([true, true, false, true, true]);
  });

  it('returns a reserved slot as empty and leaves its runs out of the total', async () => {
    const { member, team } = await createMatchup([150, 140], [150]);

    await reserveSlot(team.members[1]);

    expect((await getMatchup(member)).team).toMatchObject({
      total: 150,
      slots: [{ isSelf: true }, null, null, null, null],
    });
  });

  it('keeps the run of a teammate whose membership expired during the week', async () => {
    const { member, team } = await createMatchup([150, 140], [150]);

    await setMembershipState(team.members[1], 'expired');

    expect((await getMatchup(member)).team.total).toBe(290);
  });

  it('projects the baseline and the handicap of each runner without a run', async () => {
    const { member, team, opponent } = await createMatchup([150, 0], [0, 130]);
    await syncEarlierBests(team.members[1], [150, 150, 150]);
    await syncEarlierBests(opponent.members[0], [120]);

    expect((await getMatchup(member)).projection).toEqual({ teamTotal: 340, opponentTotal: 250 });
  });

  it('returns no result, margin or projection without an opponent', async () => {
    const { member } = await createMatchup([0]);
    await syncEarlierBests(member, [150]);

    expect(await getMatchup(member)).toMatchObject({
      opponent: null,
      result: null,
      margin: null,
      projection: null,
    });
  });

  it('shows a one-sided matchup to the unpaired team only', async () => {
    const { member, team } = await createMatchup([150], [140]);
    const unpairedTeam = await createTeam('Owls', [130]);

    await insertMatchupSide(unpairedTeam, team);

    expect((await getMatchup(unpairedTeam.members[0])).opponent.name).toBe('Hares');
    expect((await getMatchup(member)).opponent.name).toBe('Foxes');
  });

  it('returns 404 for a runner without a team', async () => {
    await createMatchup([150], [140]);
    const waitingMember = await createTestMember();

    const response = await waitingMember.api.get(`/matchup/${WEEK_ID}`);

    expect(response.status).toBe(404);
  });

  it('returns 404 for a runner whose slot is reserved', async () => {
    const { member } = await createMatchup([150, 140], [140]);
    await reserveSlot(member);

    const response = await member.api.get(`/matchup/${WEEK_ID}`);

    expect(response.status).toBe(404);
  });
});
