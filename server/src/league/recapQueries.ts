import type { Queryable } from '../db/pool.js';
import type { MatchupResult } from '../rules/standings.js';
import type { WeekId } from '../rules/weeks.js';
import { buildTeamJson, ROSTER_NAME_SQL, type TeamRow } from './rosterQueries.js';

interface RecapRunnerRow {
  displayName: string | null;
  isSelf: boolean;
  bestRawTenths: number;
  handicapTenths: number;
  baselineTenths: number | null;
}

export interface RecapRow {
  weekId: WeekId;
  team: TeamRow<RecapRunnerRow>;
  totalTenths: number;
  opponentName: string | null;
  opponentTotalTenths: number | null;
  result: MatchupResult | null;
  /** The team's results in the week's season month, up to and including that week. */
  monthResults: (MatchupResult | null)[];
}

const RUNNER_SQL = `
  SELECT ${ROSTER_NAME_SQL} AS "displayName", user_id = input."userId" AS "isSelf",
         best_raw_tenths AS "bestRawTenths", handicap_tenths AS "handicapTenths",
         baseline_before_tenths AS "baselineTenths"
  FROM weekly_scores WHERE user_id = slots.user_id AND week_id = matchups.week_id`;

/** The select list of a `RecapRow`, for the caller's row of `matchups` in a final week. */
export const RECAP_COLUMNS = `
  matchups.week_id AS "weekId",
  ${buildTeamJson('matchups.team_id', RUNNER_SQL)} AS team,
  total_tenths AS "totalTenths",
  (SELECT name FROM teams WHERE id = opponent_team_id) AS "opponentName",
  opponent_total_tenths AS "opponentTotalTenths",
  result,
  ARRAY(
    SELECT result FROM matchups AS month_matchups
    WHERE team_id = matchups.team_id AND week_id = ANY (ARRAY(
      SELECT id FROM weeks
      WHERE id BETWEEN date_trunc('month', matchups.week_id)::date AND matchups.week_id))
  ) AS "monthResults"`;

/**
 * Returns false when the user has no final score in `weekId`. The stored week never moves back,
 * so a delayed request cannot restore a newer recap.
 */
export async function updateDismissedRecapWeek(
  db: Queryable,
  userId: string,
  weekId: WeekId,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `UPDATE users SET dismissed_recap_week_id = greatest(dismissed_recap_week_id, $2)
     WHERE id = $1 AND EXISTS (SELECT FROM weekly_scores WHERE user_id = $1 AND week_id = $2)`,
    [userId, weekId],
  );
  return rowCount === 1;
}
