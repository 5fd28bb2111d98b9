import type { PoolClient } from 'pg';
import type { Queryable } from '../db/pool.js';
import { buildWeeklyBestsColumns } from '../league/weeklyBestsQueries.js';
import type { MatchupResult, WeeklyBests, WeeklyScore } from '../rules/standings.js';
import type { WeekId } from '../rules/weeks.js';
import { fetchInBatches, RUNNER_BATCH_SIZE, TEAM_BATCH_SIZE } from './batches.js';

export interface RunnerBests extends WeeklyBests {
  userId: string;
}

interface TeamBests {
  teamId: string;
  opponentTeamId: string | null;
  /** In slot order. */
  runners: RunnerBests[];
}

export interface FinalWeeklyScore {
  userId: string;
  teamId: string | null;
  score: WeeklyScore;
  counts: boolean;
  baselineAfterTenths: number | null;
}

export interface FinalMatchup {
  teamId: string;
  totalTenths: number;
  opponentTotalTenths: number | null;
  result: MatchupResult | null;
}

export function fetchTeamBests(client: PoolClient, weekId: WeekId): AsyncGenerator<TeamBests[]> {
  return fetchInBatches<TeamBests>(client, {
    text: `
      SELECT team_id AS "teamId", opponent_team_id AS "opponentTeamId",
             to_json(ARRAY(
               SELECT runner FROM roster_slots AS slot, LATERAL (
                 SELECT slot.user_id AS "userId", ${buildWeeklyBestsColumns('slot.user_id', '$1')}
               ) AS runner
               WHERE slot.week_id = $1 AND slot.team_id = matchups.team_id AND NOT slot.is_reserved
               ORDER BY slot.slot_index
             )) AS runners
      FROM matchups WHERE week_id = $1`,
    values: [weekId],
    batchSize: TEAM_BATCH_SIZE,
  });
}

/** The runners who have a counted run in the week but are on no team. */
export function fetchTeamlessRunnerBests(
  client: PoolClient,
  weekId: WeekId,
): AsyncGenerator<RunnerBests[]> {
  return fetchInBatches<RunnerBests>(client, {
    text: `
      SELECT teamless.id AS "userId", ${buildWeeklyBestsColumns('teamless.id', '$1')}
      FROM (
        SELECT id FROM users
        EXCEPT SELECT user_id FROM roster_slots WHERE week_id = $1 AND NOT is_reserved
      ) AS teamless
      WHERE EXISTS (
        SELECT FROM runs WHERE user_id = teamless.id AND week_id = $1 AND status = 'counted'
      )`,
    values: [weekId],
    batchSize: RUNNER_BATCH_SIZE,
  });
}

export async function insertWeeklyScores(
  db: Queryable,
  weekId: WeekId,
  rows: readonly FinalWeeklyScore[],
): Promise<void> {
  await db.query(
    `INSERT INTO weekly_scores (week_id, user_id, team_id, best_raw_tenths, handicap_tenths,
                                adjusted_tenths, counts, baseline_week, baseline_before_tenths,
                                baseline_after_tenths)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::integer[], $5::integer[], $6::integer[],
                              $7::boolean[], $8::smallint[], $9::integer[], $10::integer[])`,
    [
      weekId,
      rows.map((row) => row.userId),
      rows.map((row) => row.teamId),
      rows.map((row) => row.score.bestRawTenths),
      rows.map((row) => row.score.handicapTenths),
      rows.map((row) => row.score.adjustedTenths),
      rows.map((row) => row.counts),
      rows.map((row) => row.score.baselineWeek),
      rows.map((row) => row.score.baselineTenths),
      rows.map((row) => row.baselineAfterTenths),
    ],
  );
}

export async function updateMatchupResults(
  db: Queryable,
  weekId: WeekId,
  matchups: readonly FinalMatchup[],
): Promise<void> {
  await db.query(
    `UPDATE matchups
     SET total_tenths = final.total_tenths, opponent_total_tenths = final.opponent_total_tenths,
         result = final.result
     FROM unnest($2::uuid[], $3::integer[], $4::integer[], $5::text[])
       AS final (team_id, total_tenths, opponent_total_tenths, result)
     WHERE matchups.week_id = $1 AND matchups.team_id = final.team_id`,
    [
      weekId,
      matchups.map((matchup) => matchup.teamId),
      matchups.map((matchup) => matchup.totalTenths),
      matchups.map((matchup) => matchup.opponentTotalTenths),
      matchups.map((matchup) => matchup.result),
    ],
  );
}
