import { millisecondsInDay } from 'date-fns/constants';
import type { Units } from '../account/accountSchemas.js';
import type { Session } from '../auth/sessionQueries.js';
import type { Dependencies } from '../dependencies.js';
import { convertMicromilesToMiles, convertTenthsToPoints } from '../rules/arithmetic.js';
import {
  calculateHomeStatus,
  countScoringRuns,
  selectTeamNeed,
  type MatchupPosition,
  type RosterRunner,
} from '../rules/homeStatus.js';
import { calculateBaselineDifferenceTenths } from '../rules/improvement.js';
import { calculatePaceSecPerMi } from '../rules/rawScore.js';
import { calculateRunTargets, RECENT_RUN_DAY_COUNT, type RecentRuns } from '../rules/runTargets.js';
import {
  calculateTeamStanding,
  calculateWeeklyScore,
  type TeamStanding,
  type WeeklyScore,
} from '../rules/standings.js';
import {
  addWeeks,
  getClosesAt,
  getNextAssignmentWeekId,
  getRunDeadlineAt,
  getWeekId,
} from '../rules/weeks.js';
import { loadHome, type BestRunRow } from './homeQueries.js';
import type { Home } from './homeSchemas.js';
import { formatRecap } from './recapService.js';
import type { TeamRow } from './rosterQueries.js';

interface ScoredTeam {
  id: string;
  name: string;
  standing: TeamStanding<RosterRunner>;
}

function scoreTeam({ id, name, runners }: TeamRow<RosterRunner>): ScoredTeam {
  return { id, name, standing: calculateTeamStanding(runners) };
}

function formatTeam({ id, name, standing }: ScoredTeam): Home['team'] {
  return {
    id,
    name,
    total: convertTenthsToPoints(standing.totalTenths),
    scoringRunCount: countScoringRuns(standing),
  };
}

function formatBestRun(run: BestRunRow, score: WeeklyScore): Home['bestRun'] {
  return {
    id: run.id,
    distanceMi: convertMicromilesToMiles(run.distanceMicromiles),
    paceSecPerMi: calculatePaceSecPerMi(run),
    rawScore: convertTenthsToPoints(score.bestRawTenths),
    baselineDifference: convertTenthsToPoints(calculateBaselineDifferenceTenths(score)),
  };
}

function buildSuggestions(
  position: MatchupPosition | null,
  recentRuns: RecentRuns,
  units: Units,
): Pick<Home, 'runTargets' | 'teamNeed'> {
  if (!position) {
    return { runTargets: [], teamNeed: null };
  }
  const targets = calculateRunTargets(position, recentRuns, units);
  return {
    runTargets: targets.map(({ gainTenths, ...target }) => ({
      ...target,
      pointGain: convertTenthsToPoints(gainTenths),
    })),
    teamNeed: targets.some((target) => target.takesLead) ? null : selectTeamNeed(position),
  };
}

export async function getHome(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  session: Session,
): Promise<Home> {
  const now = clock.getNow();
  const weekId = getWeekId(now, session.timeZone);
  const previousWeekId = addWeeks(weekId, -1);
  const recentSince = new Date(now.getTime() - RECENT_RUN_DAY_COUNT * millisecondsInDay);
  const isRecapDismissed =
    session.dismissedRecapWeekId !== null && session.dismissedRecapWeekId >= previousWeekId;
  const rows = await loadHome(pool, {
    userId: session.userId,
    weekId,
    recentSince,
    isRecapDismissed,
  });
  const row = rows[0]!;

  const ownScore = calculateWeeklyScore(row);
  const team = row.team && scoreTeam(row.team);
  const opponent = row.opponent && scoreTeam(row.opponent);
  const position = team && {
    standing: team.standing,
    opponentTotalTenths: opponent && opponent.standing.totalTenths,
  };
  const status = calculateHomeStatus(position);
  const bestRun = row.recentBestRuns.find((run) => run.weekId === weekId) ?? null;
  const recentRuns = {
    bestRun,
    earlierBestRuns: row.recentBestRuns.filter((run) => run !== bestRun),
    longestRun: row.longestRun,
  };

  return {
    weekId,
    runDeadlineAt: getRunDeadlineAt(weekId, session.timeZone).toISOString(),
    closesAt: getClosesAt(weekId).toISOString(),
    status: { kind: status.kind, pointDifference: convertTenthsToPoints(status.differenceTenths) },
    team: team && formatTeam(team),
    opponent: opponent && formatTeam(opponent),
    margin:
      team &&
      opponent &&
      convertTenthsToPoints(team.standing.totalTenths - opponent.standing.totalTenths),
    baselineWeek: ownScore.baselineWeek,
    baseline: convertTenthsToPoints(ownScore.baselineTenths),
    handicap: convertTenthsToPoints(ownScore.handicapTenths),
    adjusted: convertTenthsToPoints(ownScore.adjustedTenths),
    bestRun: bestRun && formatBestRun(bestRun, ownScore),
    ...buildSuggestions(position, recentRuns, session.units),
    isParticipationPaused: session.isParticipationPaused,
    nextAssignmentWeekId: getNextAssignmentWeekId(now),
    nextTeamWeekId: row.nextTeamWeekId,
    previousWeek: row.hasLivePreviousMatchup
      ? { weekId: previousWeekId, closesAt: getClosesAt(previousWeekId).toISOString() }
      : null,
    recap: row.recap && formatRecap(row.recap, ownScore.handicapTenths),
  };
}
