import { calculateSum, divideHalfUp } from './arithmetic.js';
import { TEAM_SIZE } from './standings.js';

/** The baseline that is assumed for a runner without history. */
export const DEFAULT_BASELINE_TENTHS = 1500;

const PROBABILITY_SCALE = 100_000;
/** 0.8: the assumed probability that a runner has a counted run in a week. */
const ATTENDANCE_PROBABILITY = 80_000;
/** 0.8^5: the probability that all five run, in which case the lowest score is dropped. */
const FULL_ATTENDANCE_PROBABILITY = 32_768;

export interface RunnerStrength {
  baselineTenths: number | null;
  handicapTenths: number;
}

/** The mean of the baselines that `runners` have, or the default baseline if none has one. */
export function calculateMeanBaselineTenths(runners: readonly RunnerStrength[]): number {
  const baselines = runners.flatMap((runner) => runner.baselineTenths ?? []);
  return baselines.length === 0
    ? DEFAULT_BASELINE_TENTHS
    : divideHalfUp(calculateSum(baselines), baselines.length);
}

export function calculateExpectedTotalTenths(runners: readonly RunnerStrength[]): number {
  const expectedScores = runners.map(
    (runner) => (runner.baselineTenths ?? DEFAULT_BASELINE_TENTHS) + runner.handicapTenths,
  );
  const droppedScore = runners.length === TEAM_SIZE ? Math.min(...expectedScores) : 0;
  return divideHalfUp(
    ATTENDANCE_PROBABILITY * calculateSum(expectedScores) -
      FULL_ATTENDANCE_PROBABILITY * droppedScore,
    PROBABILITY_SCALE,
  );
}
