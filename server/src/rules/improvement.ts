import type { WeeklyScore } from './standings.js';

type ScoreWithBaseline = Pick<WeeklyScore, 'bestRawTenths' | 'baselineTenths'>;

/** bestRaw minus the baseline. Null without a run, so that a missed week is not a deficit. */
export function calculateBaselineDifferenceTenths({
  bestRawTenths,
  baselineTenths,
}: ScoreWithBaseline): number | null {
  return bestRawTenths === 0 || baselineTenths === null ? null : bestRawTenths - baselineTenths;
}

/**
 * The runner farthest above their own baseline, whether or not the score counted; the first in
 * `runners` on a tie. Null when nobody exceeded their baseline.
 */
export function findMostImproved<Runner extends ScoreWithBaseline>(
  runners: readonly Runner[],
): { runner: Runner; differenceTenths: number } | null {
  const improvements = runners
    .map((runner) => ({ runner, differenceTenths: calculateBaselineDifferenceTenths(runner) ?? 0 }))
    .filter((improvement) => improvement.differenceTenths > 0)
    .sort((left, right) => right.differenceTenths - left.differenceTenths);
  return improvements[0] ?? null;
}
