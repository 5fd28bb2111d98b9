import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import type { WeekId } from '../rules/weeks.js';
import type { NameReport } from './matchupSchemas.js';
import { upsertNameReport } from './nameReportQueries.js';

export async function reportName(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  userId: string,
  weekId: WeekId,
  report: NameReport,
): Promise<void> {
  if (!(await upsertNameReport(pool, userId, { ...report, weekId, reportedAt: clock.getNow() }))) {
    throw new ApiError(
      'notFound',
      `Slot ${report.slotIndex} of the team ${report.teamId} holds no other runner of the caller's matchup in the week ${weekId}`,
    );
  }
}
