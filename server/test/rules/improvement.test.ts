import { describe, expect, it } from 'vitest';
import {
  calculateBaselineDifferenceTenths,
  findMostImproved,
} from '../../src/rules/improvement.js';

function buildScore(bestRawTenths, baselineTenths) {
  return { bestRawTenths, baselineTenths };
}

describe('calculateBaselineDifferenceTenths', () => {
  it('is negative for a run below the baseline', () => {
    expect(calculateBaselineDifferenceTenths(buildScore(1421, 1500))).toBe(-79);
  });

  it('is null for a missed week', () => {
    expect(calculateBaselineDifferenceTenths(buildScore(0, 1500))).toBeNull();
  });

  it('is null without a baseline', () => {
    expect(calculateBaselineDifferenceTenths(buildScore(1421, null))).toBeNull();
  });
});

describe('findMostImproved', () => {
  it('prefers the largest improvement to the highest score', () => {
    const runners = [buildScore(1900, 1850), buildScore(1200, 1100), buildScore(2000, null)];

    expect(findMostImproved(runners)).toEqual({ runner: runners[1], differenceTenths: 100 });
  });

  it('returns the first runner on a tie', () => {
    const runners = [buildScore(1200, 1100), buildScore(1900, 1800)];

    expect(findMostImproved(runners).runner).toBe(runners[0]);
  });

  it('returns null when nobody exceeded their baseline', () => {
    expect(findMostImproved([buildScore(1500, 1500), buildScore(1400, 1500)])).toBeNull();
  });
});
