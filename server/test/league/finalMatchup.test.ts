import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../support/apiClient.js';
import { buildRun, syncRuns } from '../support/runFixtures.js';
import {
  createMatchup,
  finalizeWeek,
  getMatchup,
  reserveSlot,
  syncEarlierBests,
} from './leagueFixtures.js';

describe('GET /matchup/:weekId for a final week', () => {
  it('returns the last live standings with a result and no projection', async () => {
    const { member, team } = await createMatchup([160, 150, 0, 130, 120], [null, 150, 140]);
    await syncEarlierBests(member, [150, 150, 150]);
    await syncEarlierBests(team.members[2], [140]);
    const liveMatchup = await getMatchup(member);

    await finalizeWeek();

    expect(await getMatchup(member)).toEqual({
      ...liveMatchup,
      weekState: 'final',
      result: 'win',
      projection: null,
    });
  });

  it("returns the result and the margin from the caller's side", async () => {
    const { opponent } = await createMatchup([160.3], [150.1]);

    await finalizeWeek();

    expect(await getMatchup(opponent.members[0])).toMatchObject({ result: 'loss', margin: -10.2 });
  });

  it('returns no result without an opponent', async () => {
    const { member } = await createMatchup([160]);

    await finalizeWeek();

    expect(await getMatchup(member)).toMatchObject({ opponent: null, result: null, margin: null });
  });

  it("empties a deleted runner's slot and keeps the total", async () => {
    const { member, team } = await createMatchup([150, 140], [200]);
    await finalizeWeek();

    await deleteAccount(team.members[1]);

    expect(await getMatchup(member)).toMatchObject({
      result: 'win',
      team: { total: 290, slots: [{ isSelf: true }, null, null, null, null] },
    });
  });

  it('returns a reserved slot as empty although its runner has a weekly score', async () => {
    const { member, team } = await createMatchup([150, 140], [200]);
    await reserveSlot(team.members[1]);

    await finalizeWeek();

    expect((await getMatchup(member)).team.slots[1]).toBeNull();
  });

  it('is unchanged by a run that arrives after the close', async () => {
    const { member } = await createMatchup([120], [130]);
    await finalizeWeek();
    const finalMatchup = await getMatchup(member);

    await syncRuns(member, [buildRun()]);

    expect(await getMatchup(member)).toEqual(finalMatchup);
  });
});
