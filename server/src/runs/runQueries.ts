import type { Pool } from 'pg';
import { defineBatchedQuery } from '../db/batchedQuery.js';
import { queryJsonRows, type JsonRow } from '../db/jsonRows.js';
import type { Queryable } from '../db/pool.js';
import type { ScoredRun } from '../rules/runStatus.js';
import type { WeekId } from '../rules/weeks.js';
import type { RunCursor } from './runCursor.js';
import { MAX_SNAPSHOT_RUN_COUNT } from './runLimits.js';

export interface RunRow extends JsonRow<ScoredRun> {
  isBest: boolean;
}

/** The format of Date#toISOString. */
const ISO_FORMAT_SQL = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const RUN_COLUMNS = `
  id, week_id AS "weekId", type,
  to_char(start_at AT TIME ZONE 'UTC', ${ISO_FORMAT_SQL}) AS "startAt",
  to_char(end_at AT TIME ZONE 'UTC', ${ISO_FORMAT_SQL}) AS "endAt",
  distance_micromiles AS "distanceMicromiles", duration_sec AS "durationSec",
  avg_heart_rate AS "avgHeartRate", is_manual_entry AS "isManualEntry",
  source_name AS "sourceName", status, status_reason AS "statusReason",
  raw_score_tenths AS "rawScoreTenths"`;

/** A week's best run is its counted run with the highest raw score, the earliest on a tie. */
const IS_BEST_COLUMN = `
  status = 'counted' AND NOT EXISTS (
    SELECT FROM runs AS other
    WHERE other.user_id = runs.user_id AND other.week_id = runs.week_id
      AND other.status = 'counted' AND other.raw_score_tenths >= runs.raw_score_tenths
      AND (other.raw_score_tenths > runs.raw_score_tenths
           OR (other.start_at, other.id) < (runs.start_at, runs.id))
  ) AS "isBest"`;

export async function findRun(
  db: Queryable,
  userId: string,
  runId: string,
): Promise<RunRow | undefined> {
  const [row] = await queryJsonRows<RunRow>(db, {
    name: 'findRun',
    text: `SELECT ${RUN_COLUMNS}, ${IS_BEST_COLUMN} FROM runs WHERE user_id = $1 AND id = $2`,
    values: [userId, runId],
  });
  return row;
}

const selectRunsAfterCursor = defineBatchedQuery<
  RunCursor & { userId: string; limit: number },
  RunRow
>({
  name: 'selectRunsAfterCursor',
  inputTypes: {
    userId: 'uuid',
    weekId: 'date',
    startAt: 'timestamptz',
    id: 'text',
    limit: 'integer',
  },
  text: `SELECT ${RUN_COLUMNS}, ${IS_BEST_COLUMN} FROM runs
         WHERE user_id = input."userId"
           AND (week_id, start_at, id) < (input."weekId", input."startAt", input.id)
         ORDER BY week_id DESC, start_at DESC, id DESC LIMIT input.limit`,
});

/** Newest first. Without a cursor, the list starts at the user's newest run. */
export function listRunsAfterCursor(
  pool: Pool,
  userId: string,
  cursor: RunCursor | null,
  limit: number,
): Promise<RunRow[]> {
  const position = cursor ?? { weekId: 'infinity', startAt: 'infinity', id: '' };
  return selectRunsAfterCursor(pool, { ...position, userId, limit });
}

/**
 * The user's runs that are in one of `weekIds` or have one of `runIds`. A result with more than
 * MAX_SNAPSHOT_RUN_COUNT runs is truncated.
 */
export async function listRunsByWeekOrId(
  db: Queryable,
  userId: string,
  weekIds: readonly WeekId[],
  runIds: readonly string[],
): Promise<ScoredRun[]> {
  // The subqueries hide the arrays' lengths, for which PostgreSQL would plan every call again.
  const rows = await queryJsonRows<ScoredRun>(db, {
    name: 'listRunsByWeekOrId',
    text: `SELECT ${RUN_COLUMNS} FROM runs
           WHERE user_id = $1 AND week_id = ANY (ARRAY(SELECT unnest($2::date[])))
           UNION ALL
           SELECT ${RUN_COLUMNS} FROM runs
           WHERE user_id = $1 AND id = ANY (ARRAY(SELECT unnest($3::text[]))) AND week_id <> ALL ($2)
           LIMIT ${MAX_SNAPSHOT_RUN_COUNT + 1}`,
    values: [userId, weekIds, runIds],
  });
  return rows.map((row) => ({
    ...row,
    startAt: new Date(row.startAt),
    endAt: new Date(row.endAt),
  }));
}

/** week_id and received_at are written only on insert. */
export async function upsertRuns(
  db: Queryable,
  userId: string,
  runs: readonly ScoredRun[],
  receivedAt: Date,
): Promise<void> {
  await db.query({
    name: 'upsertRuns',
    text: `INSERT INTO runs (user_id, received_at, id, week_id, start_at, end_at, type,
                             distance_micromiles, duration_sec, avg_heart_rate, is_manual_entry,
                             source_name, status, status_reason, raw_score_tenths)
           SELECT $1, $2, * FROM unnest(
             $3::text[], $4::date[], $5::timestamptz[], $6::timestamptz[], $7::text[],
             $8::integer[], $9::integer[], $10::float8[], $11::boolean[],
             $12::text[], $13::text[], $14::text[], $15::integer[])
           ON CONFLICT (user_id, id) DO UPDATE SET
             start_at = excluded.start_at, end_at = excluded.end_at, type = excluded.type,
             distance_micromiles = excluded.distance_micromiles,
             duration_sec = excluded.duration_sec, avg_heart_rate = excluded.avg_heart_rate,
             is_manual_entry = excluded.is_manual_entry, source_name = excluded.source_name,
             status = excluded.status, status_reason = excluded.status_reason,
             raw_score_tenths = excluded.raw_score_tenths`,
    values: [
      userId,
      receivedAt,
      runs.map((run) => run.id),
      runs.map((run) => run.weekId),
      runs.map((run) => run.startAt.toISOString()),
      runs.map((run) => run.endAt.toISOString()),
      runs.map((run) => run.type),
      runs.map((run) => run.distanceMicromiles),
      runs.map((run) => run.durationSec),
      runs.map((run) => run.avgHeartRate),
      runs.map((run) => run.isManualEntry),
      runs.map((run) => run.sourceName),
      runs.map((run) => run.status),
      runs.map((run) => run.statusReason),
      runs.map((run) => run.rawScoreTenths),
    ],
  });
}

export async function deleteRuns(
  db: Queryable,
  userId: string,
  runIds: readonly string[],
): Promise<void> {
  await db.query({
    name: 'deleteRuns',
    text: 'DELETE FROM runs WHERE user_id = $1 AND id = ANY ($2)',
    values: [userId, runIds],
  });
}
