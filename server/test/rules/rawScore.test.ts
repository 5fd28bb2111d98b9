import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateRawScoreTenths, calculateScoreParts } from '../../src/rules/rawScore.js';
import { buildRunRecord, METERS_PER_MILE } from './runRecordFixtures.js';

/** Every distance and duration that a sync accepts. */
const measurementArbitrary = fc.record({
  distanceMicromiles: fc.integer({ min: 1, max: 1_000_000_000 }),
  durationSec: fc.integer({ min: 1, max: 1_209_600 }),
});

describe('calculateRawScoreTenths', () => {
  it.each([
    [3.1, 1674, 1421],
    [4988.9664 / METERS_PER_MILE, 1674, 1421],
    [5000 / METERS_PER_MILE, 1500, 1553],
    [3.19, 1760, 1407],
    [1, 180, 3433],
    [1, 1200, 600],
    [2.01, 2412, 701],
    [1.12, 672, 1112],
  ])('scores %d mi in %d s as %d tenths', (distanceMi, durationSec, expectedTenths) => {
    const run = buildRunRecord({ distanceMi, durationSec });

    expect(calculateRawScoreTenths(run)).toBe(expectedTenths);
  });

  it('equals 10 × miles + 60,000 ÷ pace in exact arithmetic, rounded half up', () => {
    fc.assert(
      fc.property(measurementArbitrary, (measurement) => {
        const micromiles = BigInt(measurement.distanceMicromiles);
        const seconds = BigInt(measurement.durationSec);
        const numerator = 100n * micromiles * seconds + 600_000n * micromiles;
        const denominator = 1_000_000n * seconds;
        const expectedTenths = Number((2n * numerator + denominator) / (2n * denominator));

        expect(calculateRawScoreTenths(measurement)).toBe(expectedTenths);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('calculateScoreParts', () => {
  it('splits 142.1 into 31.0 for distance and 111.1 for pace', () => {
    expect(calculateScoreParts(buildRunRecord())).toEqual({
      distanceTenths: 310,
      paceTenths: 1111,
    });
  });

  it('adds up to the raw score when both parts would round up', () => {
    // The exact parts are 31.05 and 111.29, and their sum is 142.34.
    const run = buildRunRecord({ distanceMi: 3.105 });

    expect(calculateScoreParts(run)).toEqual({ distanceTenths: 311, paceTenths: 1112 });
  });
});
