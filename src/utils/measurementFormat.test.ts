import {
  formatDistance,
  formatDuration,
  formatHandicap,
  formatPace,
  formatPoints,
  formatSignedPoints,
} from './measurementFormat';

const METERS_PER_MILE = 1609.344;

describe('formatDistance', () => {
  it.each([
    [5000, 'mi', '3.11 mi'],
    [5000, 'km', '5.00 km'],
    [1609, 'mi', '1.00 mi'],
    [1609, 'km', '1.61 km'],
    [1000, 'km', '1.00 km'],
  ])('formats %d m in %s as %s', (distanceMeters, units, expectedText) => {
    expect(formatDistance(distanceMeters / METERS_PER_MILE, units)).toBe(expectedText);
  });

  it.each([
    ['mi', '0.99 mi'],
    ['km', '1.60 km'],
  ])('does not round a too-short 1,608 m up to the minimum in %s', (units, expectedText) => {
    expect(formatDistance(1608 / METERS_PER_MILE, units)).toBe(expectedText);
  });

  it('uses the requested number of decimals', () => {
    expect(formatDistance(3.4, 'mi', 1)).toBe('3.4 mi');
  });
});

describe('formatDuration', () => {
  it.each([
    [5, '0:05'],
    [1674, '27:54'],
    [3599.5, '1:00:00'],
    [3725, '1:02:05'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});

describe('formatPace', () => {
  it('converts seconds per mile to a pace per kilometer', () => {
    expect(formatPace(540, 'km')).toBe('5:36/km');
  });

  it.each([
    [539.6, 'mi', '9:00/mi'],
    [868.5, 'km', '9:00/km'],
  ])(
    'carries the rounded seconds of %d s/mi into the minutes in %s',
    (pace, units, expectedText) => {
      expect(formatPace(pace, units)).toBe(expectedText);
    },
  );
});

describe('formatPoints', () => {
  it('shows one decimal for a whole number', () => {
    expect(formatPoints(130)).toBe('130.0');
  });
});

describe('formatSignedPoints', () => {
  it.each([
    [2.1, '+2.1'],
    [-2.1, '−2.1'],
    [-0, '+0.0'],
  ])('formats %d as %s', (points, expectedText) => {
    expect(formatSignedPoints(points)).toBe(expectedText);
  });
});

describe('formatHandicap', () => {
  it.each([
    [48, '+48'],
    [0, '0'],
  ])('formats %d as %s', (handicap, expectedText) => {
    expect(formatHandicap(handicap)).toBe(expectedText);
  });
});
