import type { PoolClient } from 'pg';
import { runInTransaction } from '../db/transaction.js';
import { lockWeekExclusive } from '../db/weekLocks.js';
import type { Dependencies } from '../dependencies.js';
import { calculateBaselineTenths } from '../rules/handicap.js';
import {
  calculateMatchupResult,
  calculateTeamStanding,
  calculateWeeklyScore,
  type WeeklyScore,
} from '../rules/standings.js';
import type { WeekId } from '../rules/weeks.js';
import { splitIntoBatches, TEAM_BATCH_SIZE } from './batches.js';
import {
  fetchTeamBests,
  fetchTeamlessRunnerBests,
  insertWeeklyScores,
  updateMatchupResults,
  type FinalMatchup,
  type FinalWeeklyScore,
  type RunnerBests,
} from './closeWeekQueries.js';
import { updateWeekToClosing, updateWeekToFinal } from './weekQueries.js';

type CloseWeekDependencies = Pick<Dependencies, 'pool' | 'logger'>;

interface TeamTotal {
  teamId: string;
  opponentTeamId: string | null;
  totalTenths: number;
}

function buildFinalScore(
  teamId: string | null,
  { runner, score, counts }: { runner: RunnerBests; score: WeeklyScore; counts: boolean },
): FinalWeeklyScore {
  const { userId, bestRawTenths, earlierBestsTenths } = runner;
  const baselineAfterTenths = calculateBaselineTenths(
    bestRawTenths === 0 ? earlierBestsTenths : [bestRawTenths, ...earlierBestsTenths],
  );
  return { userId, teamId, score, counts, baselineAfterTenths };
}

async function storeTeamScores(client: PoolClient, weekId: WeekId): Promise<TeamTotal[]> {
  const teamTotals: TeamTotal[] = [];
  for await (const teams of fetchTeamBests(client, weekId)) {
    const scores: FinalWeeklyScore[] = [];
    for (const { teamId, opponentTeamId, runners } of teams) {
      const { totalTenths, entries } = calculateTeamStanding(runners);
      teamTotals.push({ teamId, opponentTeamId, totalTenths });
      scores.push(...entries.map((entry) => buildFinalScore(teamId, entry)));
    }
    await insertWeeklyScores(client, weekId, scores);
  }
  return teamTotals;
}

async function storeTeamlessScores(client: PoolClient, weekId: WeekId): Promise<void> {
  for await (const runners of fetchTeamlessRunnerBests(client, weekId)) {
    const scores = runners.map((runner) =>
      buildFinalScore(null, { runner, score: calculateWeeklyScore(runner), counts: false }),
    );
    await insertWeeklyScores(client, weekId, scores);
  }
}

function buildFinalMatchups(teamTotals: readonly TeamTotal[]): FinalMatchup[] {
  const totalsByTeamId = new Map(teamTotals.map((team) => [team.teamId, team.totalTenths]));
  return teamTotals.map(({ teamId, opponentTeamId, totalTenths }) => {
    if (opponentTeamId === null) {
      return { teamId, totalTenths, opponentTotalTenths: null, result: null };
    }
    const opponentTotalTenths = totalsByTeamId.get(opponentTeamId)!;
    const result = calculateMatchupResult(totalTenths, opponentTotalTenths);
    return { teamId, totalTenths, opponentTotalTenths, result };
  });
}

/** Runs and syncs are still accepted afterwards. Does nothing unless the week is open. */
export async function markWeekClosing(
  { pool, logger }: CloseWeekDependencies,
  weekId: WeekId,
): Promise<void> {
  if (await updateWeekToClosing(pool, weekId)) {
    logger.info({ weekId }, 'week marked closing');
  }
}

/** Stores weekly scores, totals and results in one transaction. Does nothing for a final week. */
export async function closeWeek(
  { pool, logger }: CloseWeekDependencies,
  weekId: WeekId,
): Promise<void> {
  const hasClosed = await runInTransaction(pool, async (client) => {
    await lockWeekExclusive(client, weekId);
    if (!(await updateWeekToFinal(client, weekId))) {
      return false;
    }
    const teamTotals = await storeTeamScores(client, weekId);
    await storeTeamlessScores(client, weekId);
    for (const matchups of splitIntoBatches(buildFinalMatchups(teamTotals), TEAM_BATCH_SIZE)) {
      await updateMatchupResults(client, weekId, matchups);
    }
    return true;
  });
  if (hasClosed) {
    logger.info({ weekId }, 'week closed');
  }
}
