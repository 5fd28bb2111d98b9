import { describe, expect, it } from 'vitest';
import { pairTeams } from '../../src/rules/pairing.js';
import { countRematches, findUnpairedTeamIds, simulateMonth } from './pairingFixtures.js';

/** `histories` lists a team's earlier opponents by their one-letter ids, most recent first. */
function buildTeams(expectedTotals, histories = {}) {
  return Object.entries(expectedTotals).map(([id, expectedTotalTenths]) => ({
    id,
    expectedTotalTenths,
    earlierOpponentIds: [...(histories[id] ?? '')],
  }));
}

function buildLeague(teamCount) {
  return Array.from({ length: teamCount }, (_, teamIndex) => ({
    id: `team${teamIndex}`,
    expectedTotalTenths: 5000 + teamIndex,
    earlierOpponentIds: [],
  }));
}

function getOpponentIds(teams) {
  return Object.fromEntries(pairTeams(teams));
}

describe('pairTeams', () => {
  const FOUR_TOTALS = { A: 7000, C: 5100, B: 6900, D: 5000 };

  it('gives a single team no opponent', () => {
    expect(getOpponentIds(buildTeams({ A: 7000 }))).toEqual({});
  });

  it('pairs neighbors by expected total', () => {
    expect(getOpponentIds(buildTeams(FOUR_TOTALS))).toEqual({ A: 'B', B: 'A', C: 'D', D: 'C' });
  });

  it('pairs neighbors across a league of several groups', () => {
    const teams = buildLeague(46);

    const opponentIds = pairTeams(teams);

    const expectedIds = teams.map((_, index) => teams[index % 2 === 0 ? index + 1 : index - 1].id);
    expect(teams.map((team) => opponentIds.get(team.id))).toEqual(expectedIds);
  });

  it('prefers a distant opponent to a rematch', () => {
    const teams = buildTeams(FOUR_TOTALS, { A: 'CB', B: 'DA', C: 'AD', D: 'BC' });

    expect(getOpponentIds(teams)).toMatchObject({ A: 'D', B: 'C' });
  });

  it('prefers the least recent opponent when a rematch is unavoidable', () => {
    const teams = buildTeams(FOUR_TOTALS, { A: 'BDC', B: 'ACD', C: 'DBA', D: 'CAB' });

    expect(getOpponentIds(teams)).toMatchObject({ A: 'C', B: 'D' });
  });

  it('does not treat an opponent of four weeks ago as a rematch', () => {
    const weeks = simulateMonth(buildLeague(8));

    expect(weeks[4].opponentIds).toEqual(weeks[0].opponentIds);
  });

  it('pairs two teams again every week', () => {
    const teams = buildTeams({ A: 7000, B: 5000 }, { A: 'BBB', B: 'AAA' });

    expect(getOpponentIds(teams)).toEqual({ A: 'B', B: 'A' });
  });

  it('gives the unpaired team a one-sided matchup with the nearest team', () => {
    const teams = buildTeams({ A: 7000, B: 6900, C: 5000 });

    expect(getOpponentIds(teams)).toEqual({ A: 'B', B: 'A', C: 'B' });
  });

  it('gives the unpaired team the nearest team that it has not met', () => {
    const teams = buildTeams({ ...FOUR_TOTALS, E: 1000 }, { D: 'E', E: 'D' });

    expect(getOpponentIds(teams)).toMatchObject({ C: 'D', D: 'C', E: 'C' });
  });

  it.each([3, 7, 9, 11, 25])('rotates the unpaired team among %i teams', (teamCount) => {
    const weeks = simulateMonth(buildLeague(teamCount)).slice(0, teamCount);

    const unpairedTeamIds = weeks.flatMap((week) => findUnpairedTeamIds(week.opponentIds));

    expect(new Set(unpairedTeamIds).size).toBe(weeks.length);
  });

  it('changes the unpaired team every week when rematch avoidance restricts five teams', () => {
    const weeks = simulateMonth(buildLeague(5));

    const unpairedTeamIds = weeks.flatMap((week) => findUnpairedTeamIds(week.opponentIds));

    expect(unpairedTeamIds.filter((id, index) => id === unpairedTeamIds[index - 1])).toEqual([]);
  });

  it('pairs 20,001 teams for a month without a rematch', () => {
    const weeks = simulateMonth(buildLeague(20_001));

    for (const { teams, opponentIds } of weeks) {
      expect(opponentIds.size).toBe(20_001);
      expect(countRematches(teams, opponentIds)).toBe(0);
    }
  });
});
