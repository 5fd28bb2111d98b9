import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateMinRematchCount,
  countRematches,
  findUnpairedTeamIds,
  simulateMonth,
} from './pairingFixtures.js';

/** A month in which every team's expected total changes each week, and teams can be added. */
function generateMonth(minTeamCount, maxTeamCount) {
  const weekTotals = fc.array(fc.integer({ min: 1000, max: 9000 }), {
    minLength: minTeamCount,
    maxLength: maxTeamCount,
    size: 'max',
  });
  return fc.array(weekTotals, { minLength: 5, maxLength: 5 }).map((monthTotals) => {
    const totalsByWeek = monthTotals.toSorted((left, right) => left.length - right.length);
    return simulateMonth([], (teams, weekIndex) =>
      totalsByWeek[weekIndex].map((expectedTotalTenths, teamIndex) => ({
        id: `team${teamIndex}`,
        expectedTotalTenths,
        earlierOpponentIds: teams[teamIndex]?.earlierOpponentIds ?? [],
      })),
    );
  });
}

function assertEveryWeek(months, assertWeek) {
  fc.assert(
    fc.property(months, (weeks) => weeks.forEach(assertWeek)),
    { seed: 20270104, numRuns: 60 },
  );
}

describe('pairTeams over a generated month', () => {
  it('gives every team an opponent other than itself', () => {
    assertEveryWeek(generateMonth(2, 40), ({ teams, opponentIds }) => {
      const pairedTeamIds = [...opponentIds.keys()].filter((id) => opponentIds.get(id) !== id);

      expect(new Set(pairedTeamIds)).toEqual(new Set(teams.map((team) => team.id)));
    });
  });

  it('has one one-sided matchup for an odd team count and none for an even one', () => {
    assertEveryWeek(generateMonth(2, 40), ({ teams, opponentIds }) => {
      expect(findUnpairedTeamIds(opponentIds)).toHaveLength(teams.length % 2);
    });
  });

  it.each([2, 3, 4, 5, 6, 7, 8, 9, 10])(
    'reaches the brute-force minimum of rematches for %i teams',
    (teamCount) => {
      assertEveryWeek(generateMonth(teamCount, teamCount), ({ teams, opponentIds }) => {
        expect(countRematches(teams, opponentIds)).toBe(calculateMinRematchCount(teams));
      });
    },
  );

  it('reaches the brute-force minimum of rematches while teams are added', () => {
    assertEveryWeek(generateMonth(1, 10), ({ teams, opponentIds }) => {
      expect(countRematches(teams, opponentIds)).toBe(calculateMinRematchCount(teams));
    });
  });

  it('has no rematch with ten or more teams', () => {
    assertEveryWeek(generateMonth(10, 40), ({ teams, opponentIds }) => {
      expect(countRematches(teams, opponentIds)).toBe(0);
    });
  });
});
