import { describe, expect, it } from 'vitest';
import { calculatePlanScoreTenths, roundRunToPlan } from '../../src/rules/runPlan.js';

describe('roundRunToPlan', () => {
  it.each([
    ['3.1 mi at 9:00/mi', 3_100_000, 1674, { distanceTenths: 50, paceSec: 336 }],
    ['the slowest qualifying mile', 1_000_000, 1200, { distanceTenths: 17, paceSec: 745 }],
    ['the fastest qualifying mile', 1_000_000, 180, { distanceTenths: 17, paceSec: 113 }],
  ])(
    'rounds %s to a qualifying plan in kilometers',
    (_run, distanceMicromiles, durationSec, expectedPlan) => {
      expect(roundRunToPlan({ distanceMicromiles, durationSec }, 'km')).toMatchObject(expectedPlan);
    },
  );
});

describe('calculatePlanScoreTenths', () => {
  it('scores 1.1 mi at 5:01/mi as 332 s, not 331 s', () => {
    expect(calculatePlanScoreTenths({ unit: 'mi', distanceTenths: 11, paceSec: 301 })).toBe(2098);
  });

  it('returns 0 for 1.6 km', () => {
    expect(calculatePlanScoreTenths({ unit: 'km', distanceTenths: 16, paceSec: 360 })).toBe(0);
  });
});
