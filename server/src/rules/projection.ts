import { calculateBaselineTenths } from './handicap.js';
import { calculateTeamStanding, type WeeklyBests } from './standings.js';

export interface Projection {
  teamTotalTenths: number;
  opponentTotalTenths: number;
}

function projectBestRawTenths({ bestRawTenths, earlierBestsTenths }: WeeklyBests): number {
  return bestRawTenths > 0 ? bestRawTenths : (calculateBaselineTenths(earlierBestsTenths) ?? 0);
}

function projectTotalTenths(runners: readonly WeeklyBests[]): number {
  return calculateTeamStanding(
    runners.map((runner) => ({ ...runner, bestRawTenths: projectBestRawTenths(runner) })),
  ).totalTenths;
}

/**
 * Both totals if each runner without a run scores their baseline. Null when every runner has
 * either run or no baseline.
 */
export function calculateProjection(
  teamRunners: readonly WeeklyBests[],
  opponentRunners: readonly WeeklyBests[],
): Projection | null {
  const hasProjectedRun = [...teamRunners, ...opponentRunners].some(
    (runner) => projectBestRawTenths(runner) !== runner.bestRawTenths,
  );
  return hasProjectedRun
    ? {
        teamTotalTenths: projectTotalTenths(teamRunners),
        opponentTotalTenths: projectTotalTenths(opponentRunners),
      }
    : null;
}
