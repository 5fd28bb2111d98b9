import { describe, expect, it } from 'vitest';
import {
  calculateMatchupResult,
  calculateTeamStanding,
  calculateWeeklyScore,
} from '../../src/rules/standings.js';

function buildRunners(bestsTenths) {
  return bestsTenths.map((bestRawTenths) => ({ bestRawTenths, earlierBestsTenths: [] }));
}

function listCountsFlags(bestsTenths) {
  return calculateTeamStanding(buildRunners(bestsTenths)).entries.map((entry) => entry.counts);
}

describe('calculateWeeklyScore', () => {
  const earlierBestsTenths = [1500, 1500, 1500];

  it('adds the handicap to bestRaw', () => {
    const score = calculateWeeklyScore({ bestRawTenths: 1600, earlierBestsTenths });

    expect(score).toMatchObject({ handicapTenths: 400, adjustedTenths: 2000 });
  });

  it('adds no handicap without a counted run', () => {
    const score = calculateWeeklyScore({ bestRawTenths: 0, earlierBestsTenths });

    expect(score.adjustedTenths).toBe(0);
  });
});

describe('calculateTeamStanding', () => {
  it('totals the four highest scores', () => {
    const standing = calculateTeamStanding(buildRunners([1500, 1100, 1400, 1200, 1300]));

    expect(standing.totalTenths).toBe(5400);
  });

  it('ranks by adjusted score, not by bestRaw', () => {
    const runnerWithHandicap = { bestRawTenths: 1100, earlierBestsTenths: [1000, 1000, 1000] };

    const standing = calculateTeamStanding([
      ...buildRunners([1500, 1500, 1500, 1500]),
      runnerWithHandicap,
    ]);

    expect(standing.totalTenths).toBe(1900 + 3 * 1500);
  });

  it('counts equal scores in slot order', () => {
    expect(listCountsFlags([1400, 1400, 1500, 1500, 1500])).toEqual([
      true,
      false,
      true,
      true,
      true,
    ]);
  });

  it('does not count a missed week when four teammates have scores', () => {
    expect(listCountsFlags([0, 1500, 1500, 1500, 1500])).toEqual([false, true, true, true, true]);
  });

  it('counts a missed week when only three teammates have scores', () => {
    expect(listCountsFlags([0, 0, 1500, 1500, 1500])).toEqual([true, false, true, true, true]);
  });

  it('totals 0 for a team without members', () => {
    expect(calculateTeamStanding([]).totalTenths).toBe(0);
  });
});

describe('calculateMatchupResult', () => {
  it.each([
    ['win', 7583, 7582],
    ['loss', 7581, 7582],
    ['tie', 7582, 7582],
  ])('returns %s for %i against %i', (expectedResult, totalTenths, opponentTotalTenths) => {
    expect(calculateMatchupResult(totalTenths, opponentTotalTenths)).toBe(expectedResult);
  });
});
