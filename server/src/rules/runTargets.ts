import { calculateSum } from './arithmetic.js';
import { calculateRequiredTotalTenths, type MatchupPosition } from './homeStatus.js';
import { calculatePaceSecPerMi, calculateRawScoreTenths, type RunMeasurement } from './rawScore.js';
import {
  calculatePlanMicromiles,
  calculatePlanScoreTenths,
  convertPlanToMiles,
  roundRunToPlan,
  type DistanceUnit,
  type RunPlan,
} from './runPlan.js';
import { calculateTeamStanding, COUNTING_SCORE_COUNT, type WeeklyScore } from './standings.js';

export const RECENT_RUN_DAY_COUNT = 30;
/** Relative to the longest recent run. */
const MAX_DISTANCE_PERCENT = 110;
/** Relative to the run that a target is based on. */
const MAX_SPEED_PERCENT = 103;

/** One mile at about 12:00/mi. 1.6 km would be too short to qualify. */
const FIRST_MILE_PLANS: Record<DistanceUnit, RunPlan> = {
  mi: { unit: 'mi', distanceTenths: 10, paceSec: 720 },
  km: { unit: 'km', distanceTenths: 17, paceSec: 450 },
};

/** A summary of the runner's counted runs of the last 30 days. No other run is a credible basis. */
export interface RecentRuns {
  /** The best run of the current week. */
  bestRun: RunMeasurement | null;
  /** The best run of each earlier week, newest first. */
  earlierBestRuns: readonly RunMeasurement[];
  longestDistanceMicromiles: number;
}

export interface RunTarget {
  kind: 'farther' | 'faster' | 'usual' | 'firstMile';
  distanceMi: number;
  paceSecPerMi: number;
  /** The least that the run adds to the team's total. */
  gainTenths: number;
  /** False when the team already leads or has no opponent. */
  takesLead: boolean;
}

interface Suggestion {
  kind: RunTarget['kind'];
  plan: RunPlan;
}

/** The conditions on a plan that takes the lead. */
interface LeadGoal {
  unit: DistanceUnit;
  rawScoreTenths: number;
  maxDistanceMicromiles: number;
}

function getOwnScore({ standing }: MatchupPosition): WeeklyScore {
  return standing.entries.find((entry) => entry.runner.isSelf)!.score;
}

/**
 * The lowest bestRaw with which the runner puts the team ahead. A score that raises the total is
 * among the four that count, so the other three are the teammates' highest.
 */
function calculateLeadRawScoreTenths(position: MatchupPosition): number | null {
  const requiredTotalTenths = calculateRequiredTotalTenths(position);
  if (requiredTotalTenths === null) {
    return null;
  }
  const teammateScoresTenths = position.standing.entries
    .filter((entry) => !entry.runner.isSelf)
    .map((entry) => entry.score.adjustedTenths)
    .sort((left, right) => right - left)
    .slice(0, COUNTING_SCORE_COUNT - 1);
  return (
    requiredTotalTenths - calculateSum(teammateScoresTenths) - getOwnScore(position).handicapTenths
  );
}

/** The recent weekly best whose score is nearest to the baseline; the newest on a tie. */
function findUsualRun(
  earlierBestRuns: readonly RunMeasurement[],
  baselineTenths: number | null,
): RunMeasurement | undefined {
  if (baselineTenths === null) {
    return undefined;
  }
  const calculateDeviation = (run: RunMeasurement): number =>
    Math.abs(calculateRawScoreTenths(run) - baselineTenths);
  return earlierBestRuns.toSorted(
    (left, right) => calculateDeviation(left) - calculateDeviation(right),
  )[0];
}

/** The shortest run at the pace of `basis` that reaches the goal. */
function findFartherSuggestion(basis: RunMeasurement, goal: LeadGoal): Suggestion | undefined {
  const basisPlan = roundRunToPlan(basis, goal.unit);
  const plan = { ...basisPlan, distanceTenths: basisPlan.distanceTenths + 1 };
  while (calculatePlanMicromiles(plan) <= goal.maxDistanceMicromiles) {
    if (calculatePlanScoreTenths(plan) >= goal.rawScoreTenths) {
      return { kind: 'farther', plan };
    }
    plan.distanceTenths += 1;
  }
  return undefined;
}

/** The slowest run over the distance of `basis` that reaches the goal. */
function findFasterSuggestion(basis: RunMeasurement, goal: LeadGoal): Suggestion | undefined {
  const minPaceSecPerMi = (calculatePaceSecPerMi(basis) * 100) / MAX_SPEED_PERCENT;
  const basisPlan = roundRunToPlan(basis, goal.unit);
  const plan = { ...basisPlan, paceSec: basisPlan.paceSec - 1 };
  while (convertPlanToMiles(plan).paceSecPerMi >= minPaceSecPerMi) {
    if (calculatePlanScoreTenths(plan) >= goal.rawScoreTenths) {
      return { kind: 'faster', plan };
    }
    plan.paceSec -= 1;
  }
  return undefined;
}

function listImprovements(basis: RunMeasurement, goal: LeadGoal): Suggestion[] {
  return [findFartherSuggestion(basis, goal), findFasterSuggestion(basis, goal)].filter(
    (suggestion) => suggestion !== undefined,
  );
}

/** The usual run, followed by its improvements when the run itself does not reach the goal. */
function listUsualSuggestions(
  usualRun: RunMeasurement,
  unit: DistanceUnit,
  goal: LeadGoal | null,
): Suggestion[] {
  const usual: Suggestion = { kind: 'usual', plan: roundRunToPlan(usualRun, unit) };
  return goal && calculatePlanScoreTenths(usual.plan) < goal.rawScoreTenths
    ? [usual, ...listImprovements(usualRun, goal)]
    : [usual];
}

function selectSuggestions(
  position: MatchupPosition,
  { bestRun, earlierBestRuns, longestDistanceMicromiles }: RecentRuns,
  unit: DistanceUnit,
): Suggestion[] {
  const rawScoreTenths = calculateLeadRawScoreTenths(position);
  const maxDistanceMicromiles = (longestDistanceMicromiles * MAX_DISTANCE_PERCENT) / 100;
  const goal = rawScoreTenths === null ? null : { unit, rawScoreTenths, maxDistanceMicromiles };
  const usualRun = findUsualRun(earlierBestRuns, getOwnScore(position).baselineTenths);
  if (!bestRun) {
    return usualRun
      ? listUsualSuggestions(usualRun, unit, goal)
      : [{ kind: 'firstMile', plan: FIRST_MILE_PLANS[unit] }];
  }
  if (!goal) {
    return [];
  }
  const improvements = listImprovements(bestRun, goal);
  if (improvements.length > 0 || !usualRun) {
    return improvements;
  }
  // The week's best can be an easy run, far below what the runner usually does.
  return listUsualSuggestions(usualRun, unit, goal).filter(
    ({ plan }) => calculatePlanScoreTenths(plan) >= goal.rawScoreTenths,
  );
}

export function calculateRunTargets(
  position: MatchupPosition,
  recentRuns: RecentRuns,
  unit: DistanceUnit,
): RunTarget[] {
  const requiredTotalTenths = calculateRequiredTotalTenths(position);
  return selectSuggestions(position, recentRuns, unit).map(({ kind, plan }) => {
    const { totalTenths } = calculateTeamStanding(
      position.standing.entries.map(({ runner }) =>
        runner.isSelf ? { ...runner, bestRawTenths: calculatePlanScoreTenths(plan) } : runner,
      ),
    );
    return {
      kind,
      ...convertPlanToMiles(plan),
      gainTenths: totalTenths - position.standing.totalTenths,
      takesLead: requiredTotalTenths !== null && totalTenths >= requiredTotalTenths,
    };
  });
}
