import { queryJsonRows } from '../db/jsonRows.js';
import type { Queryable } from '../db/pool.js';
import type { RosterRunner } from '../rules/homeStatus.js';
import type { RunMeasurement } from '../rules/rawScore.js';
import type { WeeklyBests } from '../rules/standings.js';
import type { WeekId, WeekState } from '../rules/weeks.js';
import { RECAP_COLUMNS, type RecapRow } from './recapQueries.js';
import { buildOwnMatchupSql, buildTeamJson, type TeamRow } from './rosterQueries.js';
import { buildWeeklyBestsColumns } from './weeklyBestsQueries.js';

export interface BestRunRow extends RunMeasurement {
  id: string;
  weekId: WeekId;
}

export interface HomeRow extends WeeklyBests {
  team: TeamRow<RosterRunner> | null;
  opponent: TeamRow<RosterRunner> | null;
  /** The best counted run of each recent week, newest week first. */
  recentBestRuns: BestRunRow[];
  /** The longest recent counted run; the fastest on a tie. */
  longestRun: RunMeasurement | null;
  /** Null when the caller had no team in the previous week. */
  previousWeekState: WeekState | null;
  nextTeamWeekId: WeekId | null;
  /** The previous week's recap, from the close until the caller dismisses it. */
  recap: RecapRow | null;
}

const RUNNER_SQL = `
  SELECT slots.user_id = $1 AS "isSelf", ${buildWeeklyBestsColumns('slots.user_id', '$2')}`;

const RECAP_SQL = `
  (SELECT recap FROM (
     SELECT ${RECAP_COLUMNS}
     FROM ${buildOwnMatchupSql('$2 - 7')} JOIN weeks ON weeks.id = matchups.week_id
     WHERE weeks.state = 'final'
   ) AS recap)`;

function buildHomeSql(recapSql: string): string {
  return `
    WITH recent_runs AS (
      SELECT id, week_id, start_at, distance_micromiles, duration_sec, raw_score_tenths FROM runs
      WHERE user_id = $1 AND start_at >= $3 AND status = 'counted'
        -- The lower bound only narrows the index scan. It allows a week and any time zone offset.
        AND week_id BETWEEN $3::date - 9 AND $2
    )
    SELECT
      ${buildWeeklyBestsColumns('$1', '$2')},
      ${buildTeamJson('matchups.team_id', RUNNER_SQL)} AS team,
      ${buildTeamJson('matchups.opponent_team_id', RUNNER_SQL)} AS opponent,
      ARRAY(
        SELECT best_run FROM (
          SELECT DISTINCT ON (week_id) id, week_id AS "weekId",
                 distance_micromiles AS "distanceMicromiles", duration_sec AS "durationSec"
          FROM recent_runs ORDER BY week_id DESC, raw_score_tenths DESC, start_at, id
        ) AS best_run
      ) AS "recentBestRuns",
      (SELECT json_build_object('distanceMicromiles', distance_micromiles, 'durationSec', duration_sec)
       FROM recent_runs ORDER BY distance_micromiles DESC, duration_sec LIMIT 1
      ) AS "longestRun",
      (SELECT state FROM roster_slots JOIN weeks ON weeks.id = week_id
       WHERE user_id = $1 AND NOT is_reserved AND week_id = $2 - 7
      ) AS "previousWeekState",
      (SELECT week_id FROM roster_slots
       WHERE user_id = $1 AND NOT is_reserved AND week_id = $2 + 7
      ) AS "nextTeamWeekId",
      ${recapSql} AS recap
    FROM (SELECT) AS single_row
    LEFT JOIN (${buildOwnMatchupSql('$2')}) ON true`;
}

// Two statements, because PostgreSQL initializes even the subqueries that it does not execute.
const HOME_STATEMENT = { name: 'loadHome', text: buildHomeSql('NULL') };
const HOME_WITH_RECAP_STATEMENT = { name: 'loadHomeWithRecap', text: buildHomeSql(RECAP_SQL) };

/** A run is recent when it starts at `recentSince` or later. */
export async function loadHome(
  db: Queryable,
  userId: string,
  weekId: WeekId,
  { recentSince, isRecapDismissed }: { recentSince: Date; isRecapDismissed: boolean },
): Promise<HomeRow> {
  const { name, text } = isRecapDismissed ? HOME_STATEMENT : HOME_WITH_RECAP_STATEMENT;
  const rows = await queryJsonRows<HomeRow>(db, {
    name,
    text,
    values: [userId, weekId, recentSince],
  });
  return rows[0]!;
}
