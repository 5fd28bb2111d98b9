import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findPreferredCopy, groupCopies } from '../../src/rules/duplicates.js';
import { applySyncBatch } from '../../src/rules/runChanges.js';
import { buildRunRecord } from './runRecordFixtures.js';

/** `intervalsById` maps a run id to its start and end, in seconds. */
function groupIntervals(intervalsById) {
  const runs = Object.entries(intervalsById).map(([id, [startSec, endSec]]) =>
    buildRunRecord({ id, startOffsetSec: startSec, elapsedSec: endSec - startSec }),
  );
  return groupCopies(runs)
    .map((copies) => copies.map((copy) => copy.id).sort())
    .sort();
}

function applyBatches(batches) {
  let runsById = new Map();
  for (const { runs = [], deletedRunIds = [] } of batches) {
    const snapshot = { runsById, firstOpenWeekId: '2027-01-04' };
    const remainingRuns = applySyncBatch(snapshot, { runs, deletedRunIds });
    runsById = new Map(remainingRuns.map((run) => [run.id, run]));
  }
  return runsById;
}

describe('groupCopies', () => {
  it("groups runs that overlap for exactly 80% of the longer one's elapsed time", () => {
    expect(groupIntervals({ a: [0, 1000], b: [200, 1100] })).toEqual([['a', 'b']]);
  });

  it('separates runs that overlap for one second less', () => {
    expect(groupIntervals({ a: [0, 1000], b: [201, 1100] })).toEqual([['a'], ['b']]);
  });

  it('separates a short run from a long run that contains it', () => {
    expect(groupIntervals({ a: [0, 3600], b: [600, 1800] })).toEqual([['a'], ['b']]);
  });

  it('separates consecutive runs', () => {
    expect(groupIntervals({ a: [0, 1000], b: [1000, 2000] })).toEqual([['a'], ['b']]);
  });

  it('groups a chain whose ends are not copies of each other', () => {
    const groups = groupIntervals({ a: [0, 1000], b: [150, 1150], c: [300, 1300] });

    expect(groups).toEqual([['a', 'b', 'c']]);
  });

  it('groups two copies when an unrelated run starts between them', () => {
    const groups = groupIntervals({ a: [0, 1000], b: [10, 20], c: [30, 1000] });

    expect(groups).toEqual([['a', 'c'], ['b']]);
  });

  it('merges two groups when a later run is a copy of a run in each', () => {
    const groups = groupIntervals({ a: [0, 850], b: [0, 1150], c: [10, 1000] });

    expect(groups).toEqual([['a', 'b', 'c']]);
  });
});

describe('findPreferredCopy', () => {
  // In each row, the other copy is better by the next criterion.
  it.each([
    ['a recorded copy', { distanceMi: 0.5 }, { isManualEntry: true }],
    ['a copy with a distance', {}, { distanceMi: null, avgHeartRate: 150 }],
    ['a copy of at least one mile', {}, { distanceMi: 0.9, avgHeartRate: 150 }],
    ['a copy within the pace limits', {}, { distanceMi: 31, avgHeartRate: 150 }],
    ['a copy with a heart rate', { avgHeartRate: 70, startOffsetSec: 5 }, {}],
    ['the earlier start', { id: 'b' }, { id: 'a', startOffsetSec: 5 }],
    ['the lower id', { id: 'a' }, { id: 'b', distanceMi: 3.2 }],
  ])('prefers %s', (_description, preferredFields, otherFields) => {
    const preferredCopy = buildRunRecord(preferredFields);
    const otherCopy = buildRunRecord(otherFields);

    expect(findPreferredCopy([preferredCopy, otherCopy])).toBe(preferredCopy);
    expect(findPreferredCopy([otherCopy, preferredCopy])).toBe(preferredCopy);
  });
});

describe('applySyncBatch', () => {
  const runArbitrary = fc
    .record({
      id: fc.uuid(),
      startOffsetSec: fc.integer({ min: 0, max: 1200 }),
      durationSec: fc.integer({ min: 1400, max: 1900 }),
      distanceMi: fc.constantFrom(null, 0.9, 3.1, 3.2),
      avgHeartRate: fc.constantFrom(null, 70, 150),
      isManualEntry: fc.boolean(),
    })
    .map(buildRunRecord);
  const runsArbitrary = fc.uniqueArray(runArbitrary, { minLength: 2, selector: (run) => run.id });

  it('gives the same statuses in any arrival order', () => {
    fc.assert(
      fc.property(runsArbitrary, (runs) => {
        const singleRunBatches = runs.toReversed().map((run) => ({ runs: [run] }));

        expect(applyBatches(singleRunBatches)).toEqual(applyBatches([{ runs }]));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('gives the same statuses after a deletion as without the deleted run', () => {
    fc.assert(
      fc.property(runsArbitrary, (runs) => {
        const runsAfterDeletion = applyBatches([{ runs }, { deletedRunIds: [runs[0].id] }]);

        expect(runsAfterDeletion).toEqual(applyBatches([{ runs: runs.slice(1) }]));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
