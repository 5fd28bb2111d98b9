import { BASELINE_WINDOW_WEEK_COUNT } from '../rules/handicap.js';

/**
 * The two select-list columns of `WeeklyBests`, shared by live standings, the close and team
 * formation. Both arguments are SQL expressions from the calling query, never request values.
 *
 * Counted runs alone define a baseline: statuses are frozen from closesAt on, and a run that
 * arrives later is never counted.
 */
export function buildWeeklyBestsColumns(userIdSql: string, weekIdSql: string): string {
  return `
    (SELECT coalesce(max(raw_score_tenths), 0) FROM runs
     WHERE runs.user_id = ${userIdSql} AND runs.week_id = ${weekIdSql} AND status = 'counted'
    ) AS "bestRawTenths",
    ARRAY(
      SELECT max(raw_score_tenths) FROM runs
      WHERE runs.user_id = ${userIdSql} AND runs.week_id < ${weekIdSql} AND status = 'counted'
      GROUP BY runs.week_id ORDER BY runs.week_id DESC LIMIT ${BASELINE_WINDOW_WEEK_COUNT}
    ) AS "earlierBestsTenths"`;
}
