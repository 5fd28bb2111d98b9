import { describe, expect, it } from 'vitest';
import {
  calculateBaselineTenths,
  calculateBaselineWeek,
  calculateHandicapTenths,
} from '../../src/rules/handicap.js';

describe('calculateBaselineTenths', () => {
  it('returns null without an earlier best', () => {
    expect(calculateBaselineTenths([])).toBeNull();
  });

  it('rounds the mean half up', () => {
    expect(calculateBaselineTenths([1400, 1401])).toBe(1401);
  });

  it('ignores bests before the last six', () => {
    expect(calculateBaselineTenths([1500, 1500, 1500, 1500, 1500, 1440, 900])).toBe(1490);
  });
});

describe('calculateBaselineWeek', () => {
  it.each([
    [1, 0],
    [2, 1],
    [3, 2],
    [null, 3],
  ])('returns %s after %i weeks with a counted run', (expectedWeek, weekCount) => {
    expect(calculateBaselineWeek(Array(weekCount).fill(1500))).toBe(expectedWeek);
  });
});

describe('calculateHandicapTenths', () => {
  it('returns 0 in the third baseline week', () => {
    expect(calculateHandicapTenths([1500, 1500])).toBe(0);
  });

  it('returns 40 points for a baseline of 150', () => {
    expect(calculateHandicapTenths([1500, 1500, 1500])).toBe(400);
  });

  it('returns 0 for a baseline above 200', () => {
    expect(calculateHandicapTenths([2100, 2200, 2300])).toBe(0);
  });

  it('rounds exactly half a point up', () => {
    expect(calculateHandicapTenths([1271, 1247, 1279, 1128])).toBe(620);
  });

  it('uses the unrounded baseline', () => {
    expect(calculateHandicapTenths([1402, 1459, 1308, 1525, 1588])).toBe(430);
  });

  it('ignores bests before the last six', () => {
    expect(calculateHandicapTenths([1500, 1500, 1500, 1500, 1500, 1500, 900])).toBe(400);
  });
});
