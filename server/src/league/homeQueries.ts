import { defineBatchedQuery } from '../db/batchedQuery.js';
import type { RosterRunner } from '../rules/homeStatus.js';
import type { RunMeasurement } from '../rules/rawScore.js';
import type { WeeklyBests } from '../rules/standings.js';
import type { WeekId } from '../rules/weeks.js';
import { RECAP_COLUMNS, type RecapRow } from './recapQueries.js';
import { buildOwnMatchupSql, buildTeamJson, type TeamRow } from './rosterQueries.js';
import { buildWeeklyBestsColumns } from './weeklyBestsQueries.js';

interface HomeInput {
  userId: string;
  weekId: WeekId;
  /** A run is recent when it starts at this instant or later. */
  recentSince: Date;
  isRecapDismissed: boolean;
}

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
  /** The caller had a team in the previous week, which is not final yet. */
  hasLivePreviousMatchup: boolean;
  nextTeamWeekId: WeekId | null;
  /** The previous week's recap, from the close until the caller dismisses it. */
  recap: RecapRow | null;
}

const RUNNER_SQL = `
  SELECT slots.user_id = input."userId" AS "isSelf", ${buildWeeklyBestsColumns('slots.user_id', 'input."weekId"')}`;

// Weeks close in order. The subquery is uncorrelated, so a batch executes it once.
const IS_PREVIOUS_WEEK_FINAL_SQL = `
  (input."weekId" - 7 <= (SELECT coalesce(max(id), '-infinity') FROM weeks WHERE state = 'final'))`;

const RECAP_SQL = `
  (SELECT recap FROM (
     SELECT ${RECAP_COLUMNS}
     FROM ${buildOwnMatchupSql('input."weekId" - 7')}
     WHERE ${IS_PREVIOUS_WEEK_FINAL_SQL} AND NOT input."isRecapDismissed"
   ) AS recap)`;

/** Returns exactly one row. */
export const loadHome = defineBatchedQuery<HomeInput, HomeRow>({
  name: 'loadHome',
  inputTypes: {
    userId: 'uuid',
    weekId: 'date',
    recentSince: 'timestamptz',
    isRecapDismissed: 'boolean',
  },
  text: `
    WITH recent_runs AS (
      SELECT id, week_id, start_at, distance_micromiles, duration_sec, raw_score_tenths FROM runs
      WHERE user_id = input."userId" AND start_at >= input."recentSince" AND status = 'counted'
        -- The lower bound only narrows the index scan. It allows a week and any time zone offset.
        AND week_id BETWEEN input."recentSince"::date - 9 AND input."weekId"
    )
    SELECT
      ${buildWeeklyBestsColumns('input."userId"', 'input."weekId"')},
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
      NOT ${IS_PREVIOUS_WEEK_FINAL_SQL} AND EXISTS (
        SELECT FROM roster_slots
        WHERE user_id = input."userId" AND NOT is_reserved AND week_id = input."weekId" - 7
      ) AS "hasLivePreviousMatchup",
      (SELECT week_id FROM roster_slots
       WHERE user_id = input."userId" AND NOT is_reserved AND week_id = input."weekId" + 7
      ) AS "nextTeamWeekId",
      ${RECAP_SQL} AS recap
    FROM (SELECT) AS single_row
    LEFT JOIN (${buildOwnMatchupSql('input."weekId"')}) ON true`,
});
