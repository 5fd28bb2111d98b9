import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import { convertTenthsToPoints } from '../rules/arithmetic.js';
import { calculateProjection, type Projection } from '../rules/projection.js';
import { calculateTeamStanding, TEAM_SIZE } from '../rules/standings.js';
import { getClosesAt, type WeekId } from '../rules/weeks.js';
import {
  findMatchup,
  type FinalMatchupRow,
  type FinalSlotRow,
  type LiveMatchupRow,
  type LiveSlotRow,
  type SlotRow,
  type SlotScore,
} from './matchupQueries.js';
import type { Matchup, MatchupTeam } from './matchupSchemas.js';
import type { TeamRow } from './rosterQueries.js';

interface ScoredTeam {
  id: string;
  name: string;
  totalTenths: number;
  entries: { runner: SlotRow; score: SlotScore; counts: boolean }[];
}

interface ScoredMatchup {
  team: ScoredTeam;
  opponent: ScoredTeam | null;
  result: Matchup['result'];
  projection: Projection | null;
}

function scoreLiveTeam({ id, name, runners }: TeamRow<LiveSlotRow>): ScoredTeam {
  return { id, name, ...calculateTeamStanding(runners) };
}

function scoreLiveMatchup({ team, opponent }: LiveMatchupRow): ScoredMatchup {
  return {
    team: scoreLiveTeam(team),
    opponent: opponent && scoreLiveTeam(opponent),
    result: opponent && 'pending',
    projection: opponent && calculateProjection(team.runners, opponent.runners),
  };
}

/** The stored total still includes the score of a runner whose account has since been deleted. */
function readFinalTeam(
  { id, name, runners }: TeamRow<FinalSlotRow>,
  totalTenths: number,
): ScoredTeam {
  const entries = runners.map((runner) => ({ runner, score: runner, counts: runner.counts }));
  return { id, name, totalTenths, entries };
}

function readFinalMatchup(row: FinalMatchupRow): ScoredMatchup {
  return {
    team: readFinalTeam(row.team, row.totalTenths),
    opponent: row.opponent && readFinalTeam(row.opponent, row.opponentTotalTenths),
    result: row.result,
    projection: null,
  };
}

function formatTeam({ id, name, totalTenths, entries }: ScoredTeam): MatchupTeam {
  const slots: MatchupTeam['slots'] = new Array<null>(TEAM_SIZE).fill(null);
  for (const { runner, score, counts } of entries) {
    slots[runner.slotIndex] = {
      displayName: runner.displayName,
      isSelf: runner.isSelf,
      bestRaw: convertTenthsToPoints(score.bestRawTenths),
      handicap: convertTenthsToPoints(score.handicapTenths),
      adjusted: convertTenthsToPoints(score.adjustedTenths),
      counts,
      baselineWeek: score.baselineWeek,
    };
  }
  return { id, name, total: convertTenthsToPoints(totalTenths), slots };
}

export async function getMatchup(
  { pool }: Pick<Dependencies, 'pool'>,
  userId: string,
  weekId: WeekId,
): Promise<Matchup> {
  const row = await findMatchup(pool, userId, weekId);
  if (!row) {
    throw new ApiError('notFound', `The caller has no team in the week ${weekId}`);
  }
  const { team, opponent, result, projection } =
    row.weekState === 'final' ? readFinalMatchup(row) : scoreLiveMatchup(row);
  return {
    weekId,
    weekState: row.weekState,
    closesAt: getClosesAt(weekId).toISOString(),
    result,
    margin: opponent && convertTenthsToPoints(team.totalTenths - opponent.totalTenths),
    team: formatTeam(team),
    opponent: opponent && formatTeam(opponent),
    projection: projection && {
      teamTotal: convertTenthsToPoints(projection.teamTotalTenths),
      opponentTotal: convertTenthsToPoints(projection.opponentTotalTenths),
    },
  };
}
