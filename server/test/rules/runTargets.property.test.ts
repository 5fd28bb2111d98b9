import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertMilesToMicromiles, MICROMILES_PER_MILE } from '../../src/rules/arithmetic.js';
import { calculatePaceSecPerMi, calculateRawScoreTenths } from '../../src/rules/rawScore.js';
import { isWithinDistanceAndPaceLimits } from '../../src/rules/runStatus.js';
import { calculateRunTargets } from '../../src/rules/runTargets.js';
import { calculateTeamStanding } from '../../src/rules/standings.js';

const PROPERTY_PARAMETERS = { seed: 20270104, numRuns: 5000 };
const METERS_PER_UNIT = { mi: 1609.344, km: 1000 };

const countedRunArbitrary = fc
  .record({
    distanceMicromiles: fc.oneof(
      fc.integer({ min: 999_500, max: 2_000_000 }),
      fc.integer({ min: 2_000_000, max: 30_000_000 }),
    ),
    paceSecPerMi: fc.integer({ min: 180, max: 1200 }),
  })
  .map(({ distanceMicromiles, paceSecPerMi }) => ({
    distanceMicromiles,
    durationSec: Math.round((distanceMicromiles * paceSecPerMi) / MICROMILES_PER_MILE),
  }))
  .filter(isWithinDistanceAndPaceLimits);

const rawScoreArbitrary = fc.integer({ min: 600, max: 3000 });

const teammateArbitrary = fc.record({
  isSelf: fc.constant(false),
  bestRawTenths: fc.option(rawScoreArbitrary, { nil: 0 }),
  earlierBestsTenths: fc.array(rawScoreArbitrary, { maxLength: 6 }),
});

const scenarioInputArbitrary = fc.record({
  unit: fc.constantFrom('mi', 'km'),
  bestRun: fc.option(countedRunArbitrary, { freq: 3 }),
  earlierBestRuns: fc.array(countedRunArbitrary, { maxLength: 4 }),
  otherRuns: fc.array(countedRunArbitrary, { maxLength: 2 }),
  olderBestsTenths: fc.array(rawScoreArbitrary, { maxLength: 4 }),
  teammates: fc.array(teammateArbitrary, { maxLength: 4 }),
  ownSlotIndex: fc.nat(4),
  // Most deficits are small, because only those can be closed by one run.
  deficitTenths: fc.option(
    fc.oneof(fc.integer({ min: -5, max: 60 }), fc.integer({ min: -500, max: 3000 })),
    { freq: 20 },
  ),
});

function buildScenario(input) {
  const { unit, bestRun, earlierBestRuns, deficitTenths } = input;
  const earlierBestsTenths = [
    ...earlierBestRuns.map(calculateRawScoreTenths),
    ...input.olderBestsTenths,
  ];

  /** The team's standing when the caller has run `additionalRun` as well as `bestRun`. */
  function calculateStanding(additionalRun?) {
    const scores = [bestRun, additionalRun].filter(Boolean).map(calculateRawScoreTenths);
    const self = { isSelf: true, bestRawTenths: Math.max(0, ...scores), earlierBestsTenths };
    return calculateTeamStanding(input.teammates.toSpliced(input.ownSlotIndex, 0, self));
  }

  const weeklyBestRuns = [bestRun, ...earlierBestRuns].filter(Boolean);
  const recentRuns = weeklyBestRuns.length > 0 ? [...weeklyBestRuns, ...input.otherRuns] : [];
  const [longestRun = null] = recentRuns.toSorted(
    (left, right) => right.distanceMicromiles - left.distanceMicromiles,
  );
  const standing = calculateStanding();
  const opponentTotalTenths =
    deficitTenths === null ? null : Math.max(0, standing.totalTenths + deficitTenths);
  const canTakeLead = opponentTotalTenths !== null && standing.totalTenths <= opponentTotalTenths;
  return {
    unit,
    bestRun,
    recentRuns,
    longestRun,
    targets: calculateRunTargets(
      { standing, opponentTotalTenths },
      { bestRun, earlierBestRuns, longestRun },
      unit,
    ),
    calculateOutcome(run) {
      const { totalTenths } = calculateStanding(run);
      return {
        gainTenths: totalTenths - standing.totalTenths,
        takesLead: canTakeLead && totalTenths > opponentTotalTenths,
      };
    },
  };
}

/** The runs of someone who follows the displayed text, with the duration rounded down and up. */
function runAsDisplayed({ distanceMi, paceSecPerMi }, unit) {
  const milesPerUnit = METERS_PER_UNIT[unit] / METERS_PER_UNIT.mi;
  const displayedTenths = Math.round((distanceMi / milesPerUnit) * 10);
  const displayedPaceSec = Math.round(paceSecPerMi * milesPerUnit);
  const distanceMicromiles = convertMilesToMicromiles((displayedTenths / 10) * milesPerUnit);
  const durationSec = (displayedTenths * displayedPaceSec) / 10;
  return {
    fasterRun: { distanceMicromiles, durationSec: Math.floor(durationSec) },
    slowerRun: { distanceMicromiles, durationSec: Math.ceil(durationSec) },
  };
}

function assertForEveryScenario(assertScenario) {
  fc.assert(
    fc.property(scenarioInputArbitrary, (input) => assertScenario(buildScenario(input))),
    PROPERTY_PARAMETERS,
  );
}

function assertForEveryTarget(assertTarget) {
  assertForEveryScenario((scenario) => {
    for (const target of scenario.targets) {
      assertTarget({ scenario, target, ...runAsDisplayed(target, scenario.unit) });
    }
  });
}

describe('calculateRunTargets over generated matchups', () => {
  it('is exercised for every kind of target in both units', () => {
    const scenarios = fc.sample(scenarioInputArbitrary, PROPERTY_PARAMETERS).map(buildScenario);

    const combinations = scenarios.flatMap(({ unit, targets }) =>
      targets.map(({ kind }) => `${kind} ${unit}`),
    );

    expect(new Set(combinations).size).toBe(14);
  });

  it('offers only runs that qualify', () => {
    assertForEveryTarget(({ fasterRun, slowerRun }) => {
      expect(isWithinDistanceAndPaceLimits(fasterRun)).toBe(true);
      expect(isWithinDistanceAndPaceLimits(slowerRun)).toBe(true);
    });
  });

  it('reports the gain of the slower rounding, which is at most that of the faster', () => {
    assertForEveryTarget(({ scenario, target, fasterRun, slowerRun }) => {
      expect(scenario.calculateOutcome(slowerRun).gainTenths).toBe(target.gainTenths);
      expect(scenario.calculateOutcome(fasterRun).gainTenths).toBeGreaterThanOrEqual(
        target.gainTenths,
      );
    });
  });

  it('sets takesLead exactly when both roundings take the lead', () => {
    assertForEveryTarget(({ scenario, target, fasterRun, slowerRun }) => {
      const outcomes = [fasterRun, slowerRun].map(scenario.calculateOutcome);
      expect(target.takesLead).toBe(outcomes.every((outcome) => outcome.takesLead));
    });
  });

  it("offers only runs that raise the total after the week's first run", () => {
    assertForEveryTarget(({ scenario, target }) => {
      fc.pre(scenario.bestRun !== null);
      expect(target.gainTenths).toBeGreaterThan(0);
    });
  });

  it('never exceeds 110% of the longest recent run', () => {
    assertForEveryTarget(({ scenario, slowerRun }) => {
      fc.pre(scenario.recentRuns.length > 0);
      expect(slowerRun.distanceMicromiles * 100).toBeLessThanOrEqual(
        scenario.longestRun.distanceMicromiles * 110,
      );
    });
  });

  it('is never more than 3% faster than a recent run of at least 80% of its distance', () => {
    assertForEveryTarget(({ scenario, target, slowerRun }) => {
      fc.pre(scenario.recentRuns.length > 0);
      const possibleBases = scenario.recentRuns.filter(
        (run) => run.distanceMicromiles * 1.25 >= slowerRun.distanceMicromiles,
      );
      const basisPaceSecPerMi = Math.min(...possibleBases.map(calculatePaceSecPerMi));
      expect(basisPaceSecPerMi / target.paceSecPerMi).toBeLessThanOrEqual(1.03);
    });
  });

  it("offers a farther run whenever the best run's pace takes the lead within the limit", () => {
    assertForEveryScenario((scenario) => {
      const { unit, bestRun, longestRun, targets } = scenario;
      // At the fastest qualifying pace, a target is a second slower so that it still qualifies.
      fc.pre(bestRun !== null && calculatePaceSecPerMi(bestRun) >= 182);
      const maxDistanceMicromiles = Math.min(
        bestRun.distanceMicromiles * 1.25,
        longestRun.distanceMicromiles * 1.1,
      );
      // 0.05 mi under the limit stays within it after rounding for display.
      const distanceMi = maxDistanceMicromiles / MICROMILES_PER_MILE - 0.05;
      const { fasterRun, slowerRun } = runAsDisplayed(
        { distanceMi, paceSecPerMi: calculatePaceSecPerMi(bestRun) },
        unit,
      );
      const isFartherRunEnough =
        slowerRun.distanceMicromiles >= bestRun.distanceMicromiles + 60_000 &&
        [fasterRun, slowerRun].every(isWithinDistanceAndPaceLimits) &&
        scenario.calculateOutcome(slowerRun).takesLead;
      if (isFartherRunEnough) {
        expect(targets[0]).toMatchObject({ kind: 'farther', takesLead: true });
      }
    });
  });
});
