import { calculateAxisTicks, calculateGapFraction } from './chartGeometry';

describe('calculateGapFraction', () => {
  it.each([
    [0, 0],
    [2, 0.1],
    [-2, 0.1],
    [50, 0.5],
    [200, 1],
    [-1000, 1],
  ])('maps a margin of %d to %d', (margin, expectedFraction) => {
    expect(calculateGapFraction(margin)).toBeCloseTo(expectedFraction);
  });
});

describe('calculateAxisTicks', () => {
  it('encloses the values in evenly spaced integers', () => {
    expect(calculateAxisTicks([131.5, 133, 140])).toEqual([141, 136, 131]);
  });

  it('gives a constant series a nonzero range', () => {
    expect(calculateAxisTicks([140, 140])).toEqual([141, 140, 139]);
  });
});
