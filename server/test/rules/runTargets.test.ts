import { describe, expect, it } from 'vitest';
import { convertMilesToMicromiles } from '../../src/rules/arithmetic.js';
import { calculateRunTargets } from '../../src/rules/runTargets.js';
import { buildPosition } from './positionFixtures.js';

const KM_PER_MILE = 1.609344;

function buildMeasurement(distanceMi, durationSec) {
  return { distanceMicromiles: convertMilesToMicromiles(distanceMi), durationSec };
}

/** 3.1 mi at 9:00/mi, which scores 142.1. */
const REFERENCE_RUN = buildMeasurement(3.1, 1674);

/** The longest run is at 18:00/mi, so that it only sets the distance limit. */
function buildRecentRuns({ bestRun = REFERENCE_RUN, earlierBestRuns = [], longestMi = 3.1 } = {}) {
  return { bestRun, earlierBestRuns, longestRun: buildMeasurement(longestMi, longestMi * 1080) };
}

function listKinds(targets) {
  return targets.map((target) => target.kind);
}

describe("calculateRunTargets after the week's first run", () => {
  it('offers the shortest farther run and the slowest faster run that take the lead', () => {
    const targets = calculateRunTargets(buildPosition([1421], 1447), buildRecentRuns(), 'mi');

    expect(targets).toEqual([
      { kind: 'farther', distanceMi: 3.4, paceSecPerMi: 540, gainTenths: 30, takesLead: true },
      { kind: 'faster', distanceMi: 3.1, paceSecPerMi: 527, gainTenths: 27, takesLead: true },
    ]);
  });

  it('offers whole tenths of a kilometer and whole seconds per kilometer', () => {
    const recentRuns = buildRecentRuns({ longestMi: 4 });

    const targets = calculateRunTargets(buildPosition([1421], 1447), recentRuns, 'km');

    expect(targets).toMatchObject([
      { distanceMi: 5.5 / KM_PER_MILE, paceSecPerMi: 336 * KM_PER_MILE },
      { distanceMi: 5 / KM_PER_MILE, paceSecPerMi: 327 * KM_PER_MILE },
    ]);
  });

  it('offers the smallest improvements when the totals are equal', () => {
    const targets = calculateRunTargets(buildPosition([1421], 1421), buildRecentRuns(), 'mi');

    expect(targets).toMatchObject([{ distanceMi: 3.2 }, { paceSecPerMi: 539 }]);
  });

  it('offers a fifth scorer the runs that would count while the team leads', () => {
    const position = buildPosition([1421, 1500, 1500, 1500, 1440], 1000);

    expect(calculateRunTargets(position, buildRecentRuns(), 'mi')).toMatchObject([
      { kind: 'farther', distanceMi: 3.3, takesLead: false },
      { kind: 'faster', paceSecPerMi: 530, takesLead: false },
    ]);
  });

  it('makes a fifth scorer pass the fourth score before the total rises', () => {
    const position = buildPosition([1421, 1500, 1500, 1500, 1440], 5945);

    const [target] = calculateRunTargets(position, buildRecentRuns(), 'mi');

    expect(target).toMatchObject({ distanceMi: 3.4, gainTenths: 11 });
  });

  it.each([
    [1460, ['farther']],
    [1461, []],
  ])(
    'limits the distance to 3.5 mi after a 3.2 mi run: total %i gives %j',
    (opponentTotal, expectedKinds) => {
      const recentRuns = buildRecentRuns({ longestMi: 3.2 });

      const targets = calculateRunTargets(buildPosition([1421], opponentTotal), recentRuns, 'mi');

      expect(listKinds(targets)).toEqual(expectedKinds);
    },
  );

  it.each([
    [1452, ['faster']],
    [1453, []],
  ])(
    'limits the pace to 8:45/mi after 9:00/mi: total %i gives %j',
    (opponentTotal, expectedKinds) => {
      const position = buildPosition([1421], opponentTotal);

      const targets = calculateRunTargets(position, buildRecentRuns(), 'mi');

      expect(listKinds(targets)).toEqual(expectedKinds);
    },
  );

  it.each([
    [1786, [{ kind: 'farther', distanceMi: 1.2, paceSecPerMi: 360 }, { kind: 'faster' }]],
    [1787, [{ kind: 'longRunPace', distanceMi: 7.9, paceSecPerMi: 600 }, { kind: 'faster' }]],
    [2099, [{ kind: 'longRunPace', distanceMi: 11, paceSecPerMi: 600 }]],
    [2100, []],
  ])(
    'extends a 6:00 mile by at most a quarter, then uses the pace of a 10 mi run: total %i',
    (opponentTotal, expectedTargets) => {
      const recentRuns = {
        bestRun: buildMeasurement(1, 360),
        earlierBestRuns: [],
        longestRun: buildMeasurement(10, 6000),
      };

      const targets = calculateRunTargets(buildPosition([1767], opponentTotal), recentRuns, 'mi');

      expect(targets).toMatchObject(expectedTargets);
    },
  );

  it('offers no pace that is too fast to qualify', () => {
    const recentRuns = buildRecentRuns({ bestRun: buildMeasurement(1, 180), longestMi: 1 });

    const targets = calculateRunTargets(buildPosition([3433], 3433), recentRuns, 'mi');

    expect(listKinds(targets)).toEqual(['farther']);
  });

  it('rounds a one-mile run up to 1.7 km, because 1.6 km is too short', () => {
    const recentRuns = buildRecentRuns({ bestRun: buildMeasurement(1, 600), longestMi: 1 });

    const targets = calculateRunTargets(buildPosition([1100], 1110), recentRuns, 'km');

    expect(targets).toMatchObject([{ kind: 'faster', distanceMi: 1.7 / KM_PER_MILE }]);
  });

  it('offers the usual run when it takes the lead and no variant of an easy run does', () => {
    const recentRuns = buildRecentRuns({
      bestRun: buildMeasurement(1, 600),
      earlierBestRuns: [REFERENCE_RUN],
    });

    const targets = calculateRunTargets(buildPosition([1100], 1400, [1421]), recentRuns, 'mi');

    expect(targets).toMatchObject([{ kind: 'usual', gainTenths: 321, takesLead: true }]);
  });

  it.each([
    ['the team leads', 1420],
    ['there is no opponent', null],
  ])('offers nothing when %s', (_condition, opponentTotal) => {
    const position = buildPosition([1421], opponentTotal);

    expect(calculateRunTargets(position, buildRecentRuns(), 'mi')).toEqual([]);
  });
});

describe("calculateRunTargets before the week's first run", () => {
  // The scores are 160, 142.1 and 120, so the baseline is 140.7 and the handicap is 47.
  const EARLIER_BESTS_TENTHS = [1600, 1421, 1200];
  const RECENT_RUNS = buildRecentRuns({
    bestRun: null,
    earlierBestRuns: [buildMeasurement(6, 3600), REFERENCE_RUN, buildMeasurement(2, 1200)],
    longestMi: 6,
  });
  const NO_RECENT_RUNS = { bestRun: null, earlierBestRuns: [], longestRun: null };

  it('offers the recent weekly best that is nearest to the baseline', () => {
    const position = buildPosition([0], 9000, EARLIER_BESTS_TENTHS);

    expect(calculateRunTargets(position, RECENT_RUNS, 'mi')).toEqual([
      { kind: 'usual', distanceMi: 3.1, paceSecPerMi: 540, gainTenths: 1891, takesLead: false },
    ]);
  });

  it('adds a farther and a faster run when the usual run falls just short', () => {
    const position = buildPosition([0], 1900, EARLIER_BESTS_TENTHS);

    const targets = calculateRunTargets(position, RECENT_RUNS, 'mi');

    expect(listKinds(targets)).toEqual(['usual', 'fartherThanUsual', 'fasterThanUsual']);
  });

  it('does not set takesLead for a team that already leads', () => {
    const position = buildPosition([0, 1500], 1000, EARLIER_BESTS_TENTHS);

    const targets = calculateRunTargets(position, RECENT_RUNS, 'mi');

    expect(targets).toMatchObject([{ kind: 'usual', takesLead: false }]);
  });

  it('reports the excess over the fourth score as the gain when four runners have run', () => {
    const position = buildPosition([0, 2000, 2000, 2000, 1800], null, EARLIER_BESTS_TENTHS);

    expect(calculateRunTargets(position, RECENT_RUNS, 'mi')).toMatchObject([{ gainTenths: 91 }]);
  });

  it('offers one easy mile, with the handicap, after 30 days without a run', () => {
    const position = buildPosition([0], 9000, EARLIER_BESTS_TENTHS);

    const targets = calculateRunTargets(position, NO_RECENT_RUNS, 'mi');

    expect(targets).toMatchObject([{ kind: 'firstMile', distanceMi: 1, gainTenths: 933 + 470 }]);
  });
});
