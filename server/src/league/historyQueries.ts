import { queryJsonRows } from '../db/jsonRows.js';
import type { Queryable } from '../db/pool.js';
import type { MatchupResult } from '../rules/standings.js';
import type { WeekId } from '../rules/weeks.js';

export interface HistoryWeekRow {
  weekId: WeekId;
  opponentName: string | null;
  result: MatchupResult | null;
  totalTenths: number | null;
  opponentTotalTenths: number | null;
  bestRawTenths: number;
  adjustedTenths: number;
  baselineTenths: number | null;
}

/** The user's final weeks, newest first, including those without a team. */
export function listHistoryWeeks(
  db: Queryable,
  userId: string,
  { beforeWeekId, limit }: { beforeWeekId: WeekId | undefined; limit: number },
): Promise<HistoryWeekRow[]> {
  return queryJsonRows<HistoryWeekRow>(db, {
    name: 'listHistoryWeeks',
    text: `SELECT week_id AS "weekId", opponents.name AS "opponentName", result,
                  total_tenths AS "totalTenths", opponent_total_tenths AS "opponentTotalTenths",
                  best_raw_tenths AS "bestRawTenths", adjusted_tenths AS "adjustedTenths",
                  baseline_after_tenths AS "baselineTenths"
           FROM weekly_scores
           LEFT JOIN matchups USING (week_id, team_id)
           LEFT JOIN teams AS opponents ON opponents.id = opponent_team_id
           WHERE user_id = $1 AND week_id < $2
           ORDER BY week_id DESC LIMIT $3`,
    values: [userId, beforeWeekId ?? 'infinity', limit],
  });
}
