import { calculateSum } from './arithmetic.js';
import {
  calculateBaselineTenths,
  calculateBaselineWeek,
  calculateHandicapTenths,
  type EarlierBestsTenths,
} from './handicap.js';

export const TEAM_SIZE = 5;
export const COUNTING_SCORE_COUNT = 4;

/** Everything that determines a runner's score in one week. */
export interface WeeklyBests {
  /** 0 without a counted run. */
  bestRawTenths: number;
  earlierBestsTenths: EarlierBestsTenths;
}

export interface WeeklyScore {
  bestRawTenths: number;
  handicapTenths: number;
  adjustedTenths: number;
  baselineTenths: number | null;
  baselineWeek: number | null;
}

export interface TeamStanding<Runner> {
  totalTenths: number;
  entries: { runner: Runner; score: WeeklyScore; counts: boolean }[];
}

export type MatchupResult = 'win' | 'loss' | 'tie';

export function calculateWeeklyScore({
  bestRawTenths,
  earlierBestsTenths,
}: WeeklyBests): WeeklyScore {
  const handicapTenths = calculateHandicapTenths(earlierBestsTenths);
  return {
    bestRawTenths,
    handicapTenths,
    adjustedTenths: bestRawTenths === 0 ? 0 : bestRawTenths + handicapTenths,
    baselineTenths: calculateBaselineTenths(earlierBestsTenths),
    baselineWeek: calculateBaselineWeek(earlierBestsTenths),
  };
}

/** `runners` must be in slot order: the sort is stable, so equal scores count in that order. */
export function calculateTeamStanding<Runner extends WeeklyBests>(
  runners: readonly Runner[],
): TeamStanding<Runner> {
  const entries = runners.map((runner) => ({ runner, score: calculateWeeklyScore(runner) }));
  const countingScores = entries
    .map((entry) => entry.score)
    .sort((left, right) => right.adjustedTenths - left.adjustedTenths)
    .slice(0, COUNTING_SCORE_COUNT);
  return {
    totalTenths: calculateSum(countingScores.map((score) => score.adjustedTenths)),
    entries: entries.map(({ runner, score }) => ({
      runner,
      score,
      counts: countingScores.includes(score),
    })),
  };
}

export function calculateMatchupResult(
  totalTenths: number,
  opponentTotalTenths: number,
): MatchupResult {
  if (totalTenths === opponentTotalTenths) {
    return 'tie';
  }
  return totalTenths > opponentTotalTenths ? 'win' : 'loss';
}
