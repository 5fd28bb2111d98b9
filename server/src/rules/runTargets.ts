import { calculateSum } from './arithmetic.js';
import {
  calculateHomeStatus,
  calculateRequiredTotalTenths,
  type MatchupPosition,
} from './homeStatus.js';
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
/** Relative to the distance of the run that a target is based on. */
const MAX_EXTENSION_PERCENT = 125;
/** Relative to the speed of the run that a target is based on. */
const MAX_SPEED_PERCENT = 103;

/** One mile at about 12:00/mi. 1.6 km would be too short to qualify. */
const FIRST_MILE_PLANS: Record<DistanceUnit, RunPlan> = {
  mi: { unit: 'mi', distanceTenths: 10, paceSec: 720 },
  km: { unit: 'km', distanceTenths: 17, paceSec: 450 },
};

/** Selected from the runner's counted runs of the last 30 days. */
export interface RecentRuns {
  /** The best run of the current week. */
  bestRun: RunMeasurement | null;
  /** The best run of each earlier week, newest first. */
  earlierBestRuns: readonly RunMeasurement[];
  longestRun: RunMeasurement | null;
}

interface RunTarget {
  kind:
    | 'farther'
    | 'faster'
    | 'usual'
    | 'fartherThanUsual'
    | 'fasterThanUsual'
    | 'longRunPace'
    | 'firstMile';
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

function getOwnEntry({ standing }: MatchupPosition): { score: WeeklyScore; counts: boolean } {
  return standing.entries.find((entry) => entry.runner.isSelf)!;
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
    requiredTotalTenths -
    calculateSum(teammateScoresTenths) -
    getOwnEntry(position).score.handicapTenths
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

/** Runs at the pace of `basis`, from `minDistanceTenths` up to the distance limits. */
function listDistancePlans(
  basis: RunMeasurement,
  longestRun: RunMeasurement,
  unit: DistanceUnit,
  minDistanceTenths = roundRunToPlan(basis, unit).distanceTenths + 1,
): RunPlan[] {
  const maxDistanceMicromiles = Math.min(
    (basis.distanceMicromiles * MAX_EXTENSION_PERCENT) / 100,
    (longestRun.distanceMicromiles * MAX_DISTANCE_PERCENT) / 100,
  );
  const { paceSec } = roundRunToPlan(basis, unit);
  const plans = [];
  let plan = { unit, distanceTenths: minDistanceTenths, paceSec };
  while (calculatePlanMicromiles(plan) <= maxDistanceMicromiles) {
    plans.push(plan);
    plan = { unit, distanceTenths: plan.distanceTenths + 1, paceSec };
  }
  return plans;
}

/** Runs over the distance of `basis`, from one second faster up to the speed limit. */
function listPacePlans(basis: RunMeasurement, unit: DistanceUnit): RunPlan[] {
  const minPaceSecPerMi = (calculatePaceSecPerMi(basis) * 100) / MAX_SPEED_PERCENT;
  const { distanceTenths, paceSec } = roundRunToPlan(basis, unit);
  const plans = [];
  let plan = { unit, distanceTenths, paceSec: paceSec - 1 };
  while (convertPlanToMiles(plan).paceSecPerMi >= minPaceSecPerMi) {
    plans.push(plan);
    plan = { unit, distanceTenths, paceSec: plan.paceSec - 1 };
  }
  return plans;
}

/** At most one run that reaches `rawScoreTenths` by distance, and one that does so by pace. */
function listSuggestions(
  { bestRun, longestRun }: RecentRuns,
  usualRun: RunMeasurement | undefined,
  rawScoreTenths: number,
  unit: DistanceUnit,
): Suggestion[] {
  if (!longestRun) {
    return [];
  }
  function findSuggestion(kind: RunTarget['kind'], plans: RunPlan[]): Suggestion | undefined {
    const plan = plans.find((candidate) => calculatePlanScoreTenths(candidate) >= rawScoreTenths);
    return plan && { kind, plan };
  }

  let byDistance =
    bestRun && findSuggestion('farther', listDistancePlans(bestRun, longestRun, unit));
  let byPace = bestRun && findSuggestion('faster', listPacePlans(bestRun, unit));
  // The week's best can be an easy run, far below what the runner usually does.
  if (usualRun) {
    const usual = findSuggestion('usual', [roundRunToPlan(usualRun, unit)]);
    byDistance ??=
      usual ?? findSuggestion('fartherThanUsual', listDistancePlans(usualRun, longestRun, unit));
    if (!usual) {
      byPace ??= findSuggestion('fasterThanUsual', listPacePlans(usualRun, unit));
    }
  }
  // A pace that was held over the longest run can also be held over any shorter distance.
  byDistance ??= findSuggestion(
    'longRunPace',
    listDistancePlans(longestRun, longestRun, unit, FIRST_MILE_PLANS[unit].distanceTenths),
  );
  return [byDistance, byPace].flatMap((suggestion) => suggestion ?? []);
}

function selectSuggestions(
  position: MatchupPosition,
  recentRuns: RecentRuns,
  unit: DistanceUnit,
): Suggestion[] {
  const { score, counts } = getOwnEntry(position);
  const usualRun = findUsualRun(recentRuns.earlierBestRuns, score.baselineTenths);
  const leadRawScoreTenths = calculateLeadRawScoreTenths(position);
  const leadSuggestions =
    leadRawScoreTenths === null
      ? []
      : listSuggestions(recentRuns, usualRun, leadRawScoreTenths, unit);

  if (!recentRuns.bestRun && !leadSuggestions.some(({ kind }) => kind === 'usual')) {
    const firstSuggestion: Suggestion = usualRun
      ? { kind: 'usual', plan: roundRunToPlan(usualRun, unit) }
      : { kind: 'firstMile', plan: FIRST_MILE_PLANS[unit] };
    return [firstSuggestion, ...leadSuggestions];
  }
  if (counts || leadSuggestions.length > 0) {
    return leadSuggestions;
  }
  // A fifth scorer can still raise the total by passing the fourth score.
  const countingRawScoreTenths =
    score.bestRawTenths + calculateHomeStatus(position).differenceTenths!;
  return listSuggestions(recentRuns, usualRun, countingRawScoreTenths, unit);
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
