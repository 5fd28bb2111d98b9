import { describe, expect, it } from 'vitest';
import {
  calculateExpectedTotalTenths,
  calculateMeanBaselineTenths,
} from '../../src/rules/teamStrength.js';

const NEWCOMER = { baselineTenths: null, handicapTenths: 0 };
const RUNNER_AT_150 = { baselineTenths: 1500, handicapTenths: 400 };
const RUNNER_AT_100 = { baselineTenths: 1000, handicapTenths: 800 };

describe('calculateExpectedTotalTenths', () => {
  it('returns 80% of the baselines and handicaps of a team of four', () => {
    expect(calculateExpectedTotalTenths(Array(4).fill(RUNNER_AT_150))).toBe(6080);
  });

  it('subtracts 0.8^5 of the lowest expected score of a team of five', () => {
    const runners = [...Array(4).fill(RUNNER_AT_150), RUNNER_AT_100];

    expect(calculateExpectedTotalTenths(runners)).toBe(6930);
  });

  it('assumes 150 points for a runner without history', () => {
    expect(calculateExpectedTotalTenths([NEWCOMER])).toBe(1200);
  });
});

describe('calculateMeanBaselineTenths', () => {
  it('ignores runners without a baseline', () => {
    expect(calculateMeanBaselineTenths([RUNNER_AT_100, RUNNER_AT_150, NEWCOMER])).toBe(1250);
  });

  it('returns 150 points when no runner has a baseline', () => {
    expect(calculateMeanBaselineTenths([NEWCOMER])).toBe(1500);
  });
});
