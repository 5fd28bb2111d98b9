import type { Dependencies } from '../dependencies.js';
import { convertTenthsToPoints } from '../rules/arithmetic.js';
import type { WeekId } from '../rules/weeks.js';
import { listHistoryWeeks } from './historyQueries.js';
import type { HistoryPage } from './historySchemas.js';

export const HISTORY_PAGE_SIZE = 20;

/** `cursor` is the last weekId of the previous page. */
export async function getHistoryPage(
  { pool }: Pick<Dependencies, 'pool'>,
  userId: string,
  cursor: WeekId | undefined,
): Promise<HistoryPage> {
  // The additional row shows whether another page follows.
  const rows = await listHistoryWeeks(pool, userId, {
    beforeWeekId: cursor,
    limit: HISTORY_PAGE_SIZE + 1,
  });
  const weeks = rows.slice(0, HISTORY_PAGE_SIZE).map((row) => ({
    weekId: row.weekId,
    opponentName: row.opponentName,
    result: row.result,
    teamTotal: convertTenthsToPoints(row.totalTenths),
    opponentTotal: convertTenthsToPoints(row.opponentTotalTenths),
    bestRaw: convertTenthsToPoints(row.bestRawTenths),
    adjusted: convertTenthsToPoints(row.adjustedTenths),
    baseline: convertTenthsToPoints(row.baselineTenths),
  }));
  return { weeks, nextCursor: rows.length > HISTORY_PAGE_SIZE ? weeks.at(-1)!.weekId : null };
}
