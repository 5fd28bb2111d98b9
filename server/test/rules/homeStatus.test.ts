import { describe, expect, it } from 'vitest';
import { calculateHomeStatus, selectTeamNeed } from '../../src/rules/homeStatus.js';
import { calculateTeamStanding } from '../../src/rules/standings.js';
import { buildPosition } from './positionFixtures.js';

describe('calculateHomeStatus', () => {
  it('returns waitingForTeam without a team', () => {
    expect(calculateHomeStatus(null)).toEqual({ kind: 'waitingForTeam', differenceTenths: null });
  });

  it.each([
    ['noQualifyingRun', 'the runner has not run and the team leads', [0, 1500], 1000, null],
    [
      'improveBestRun',
      'the runner is fifth and the team leads',
      [1200, 1500, 1500, 1500, 1226],
      1000,
      27,
    ],
    [
      'improveBestRun',
      'the runner is fifth and the team trails',
      [1200, 1500, 1500, 1500, 1226],
      9000,
      27,
    ],
    ['improveBestRun', 'the totals are equal', [1500, 1400], 2900, 1],
    ['improveBestRun', 'there is no opponent', [1500], null, 1],
    ['closeGap', 'the team trails', [1500, 1400], 2927, 27],
    ['protectLead', 'the team leads', [1500, 1400], 2899, 1],
  ])('returns %s when %s', (kind, _condition, bestRawsTenths, opponentTotal, differenceTenths) => {
    const position = buildPosition(bestRawsTenths, opponentTotal);

    expect(calculateHomeStatus(position)).toEqual({ kind, differenceTenths });
  });

  it('compares a fifth scorer with the fourth by adjusted score', () => {
    const position = buildPosition([1200, 1700, 1700, 1700, 1650], 1000, [1500, 1500, 1500]);

    expect(calculateHomeStatus(position).differenceTenths).toBe(51);
  });

  it('returns differenceTenths 1 for the last of five equal scorers', () => {
    const standing = calculateTeamStanding(
      [false, false, false, false, true].map((isSelf) => ({
        isSelf,
        bestRawTenths: 1500,
        earlierBestsTenths: [],
      })),
    );

    const status = calculateHomeStatus({ standing, opponentTotalTenths: 1000 });

    expect(status).toEqual({ kind: 'improveBestRun', differenceTenths: 1 });
  });
});

describe('selectTeamNeed', () => {
  it.each([
    ['fourthRunner', 'three of five have run', [1500, 1500, 1500, 0, 0], 6100],
    ['fourthRunner', 'the caller would be the fourth', [0, 1500, 1500, 1500], 6100],
    ['moreRunners', 'two of five have run', [1500, 1500, 0, 0, 0], 6100],
    ['moreRunners', 'two of three have run', [1500, 1500, 0], 6100],
    ['teammateRun', 'four have run and a teammate has not', [1500, 1500, 1500, 1100, 0], 6100],
    [
      'sharedImprovement',
      'four have run and the caller has not',
      [0, 1500, 1500, 1500, 1500],
      6100,
    ],
    [
      'sharedImprovement',
      '5% more from each runner takes the lead',
      [1500, 1500, 1500, 1500],
      6299,
    ],
    ['outOfReach', '5% more from each runner only ties', [1500, 1500, 1500, 1500], 6300],
    ['outOfReach', 'the fifth run cannot close the gap', [1500, 1500, 1500, 1500, 0], 7600],
    ['outOfReach', 'a roster of three trails four runners', [1500, 1500, 1500], 6000],
    ['outOfReach', 'the caller has no teammate', [1500], 1560],
  ])('returns %s when %s', (expectedNeed, _condition, bestRawsTenths, opponentTotal) => {
    expect(selectTeamNeed(buildPosition(bestRawsTenths, opponentTotal))).toBe(expectedNeed);
  });
});
