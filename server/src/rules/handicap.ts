import { calculateSum, divideHalfUp, TENTHS_PER_POINT } from './arithmetic.js';

export const BASELINE_WINDOW_WEEK_COUNT = 6;
const BASELINE_WEEK_COUNT = 3;
const HANDICAP_BASE_TENTHS = 2000;
const HANDICAP_PERCENT = 80;

/** A runner's bestRaw in each earlier week that had a counted run, most recent first. */
export type EarlierBestsTenths = readonly number[];

/** The mean of the last six or fewer weekly bests, rounded for display. */
export function calculateBaselineTenths(earlierBestsTenths: EarlierBestsTenths): number | null {
  const recentBests = earlierBestsTenths.slice(0, BASELINE_WINDOW_WEEK_COUNT);
  return recentBests.length === 0
    ? null
    : divideHalfUp(calculateSum(recentBests), recentBests.length);
}

/** Returns 1, 2 or 3 while the baseline is being set, and null afterwards. */
export function calculateBaselineWeek(earlierBestsTenths: EarlierBestsTenths): number | null {
  return earlierBestsTenths.length < BASELINE_WEEK_COUNT ? earlierBestsTenths.length + 1 : null;
}

/** 80% of (200 − unrounded baseline), in whole points, floored at 0. It is 0 in baseline weeks. */
export function calculateHandicapTenths(earlierBestsTenths: EarlierBestsTenths): number {
  if (earlierBestsTenths.length < BASELINE_WEEK_COUNT) {
    return 0;
  }
  const recentBests = earlierBestsTenths.slice(0, BASELINE_WINDOW_WEEK_COUNT);
  const totalDeficitTenths = Math.max(
    0,
    HANDICAP_BASE_TENTHS * recentBests.length - calculateSum(recentBests),
  );
  const handicapPoints = divideHalfUp(
    totalDeficitTenths * HANDICAP_PERCENT,
    recentBests.length * 100 * TENTHS_PER_POINT,
  );
  return handicapPoints * TENTHS_PER_POINT;
}
