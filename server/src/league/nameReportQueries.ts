import type { Queryable } from '../db/pool.js';
import type { WeekId } from '../rules/weeks.js';
import type { NameReport } from './matchupSchemas.js';
import { buildOwnMatchupSql } from './rosterQueries.js';

export interface ReportedNameRow {
  userId: string;
  displayName: string;
  reportCount: number;
  lastReportedAt: Date;
}

/** Returns false unless the slot holds another runner of the reporter's matchup in `weekId`. */
export async function upsertNameReport(
  db: Queryable,
  reporterUserId: string,
  report: NameReport & { weekId: WeekId; reportedAt: Date },
): Promise<boolean> {
  // FOR KEY SHARE turns a concurrent deletion of either account into "no row" instead of a
  // foreign key violation.
  const { rowCount } = await db.query(
    `INSERT INTO name_reports (reporter_user_id, reported_user_id, display_name, reported_at)
     SELECT reporter.id, reported.id, reported.display_name, $5
     FROM (SELECT $1::uuid AS "userId") AS input
     CROSS JOIN ${buildOwnMatchupSql('$2')}
     JOIN roster_slots AS slots
       ON slots.week_id = $2 AND slots.team_id IN (matchups.team_id, matchups.opponent_team_id)
     JOIN users AS reporter ON reporter.id = $1
     JOIN users AS reported ON reported.id = slots.user_id
     WHERE slots.team_id = $3 AND slots.slot_index = $4 AND NOT slots.is_reserved
       AND reported.id <> reporter.id
     FOR KEY SHARE OF reporter, reported
     ON CONFLICT (reporter_user_id, reported_user_id, display_name)
     DO UPDATE SET reported_at = excluded.reported_at`,
    [reporterUserId, report.weekId, report.teamId, report.slotIndex, report.reportedAt],
  );
  return rowCount === 1;
}

/** The reported names that are still in use, the most reported first. */
export async function listReportedNames(db: Queryable): Promise<ReportedNameRow[]> {
  const { rows } = await db.query<ReportedNameRow>(
    `SELECT users.id AS "userId", users.display_name AS "displayName",
            count(*)::integer AS "reportCount", max(reported_at) AS "lastReportedAt"
     FROM name_reports
     JOIN users ON users.id = reported_user_id AND users.display_name = name_reports.display_name
     GROUP BY users.id
     ORDER BY "reportCount" DESC, "lastReportedAt"`,
  );
  return rows;
}

/** Returns false when no user with a saved profile has the id `userId`. */
export async function updateDisplayName(
  db: Queryable,
  userId: string,
  displayName: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'UPDATE users SET display_name = $2 WHERE id = $1 AND display_name IS NOT NULL',
    [userId, displayName],
  );
  return rowCount === 1;
}
