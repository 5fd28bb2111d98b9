import type { PoolClient } from 'pg';
import type { Clock } from '../clock.js';
import { lockWeeksShared } from '../db/weekLocks.js';
import { ApiError } from '../http/apiError.js';
import { addWeeks, getNextClosingWeekId, isPastClosesAt, type WeekId } from '../rules/weeks.js';

/**
 * Orders this transaction against the week close and against the user's other writes. Returns the
 * time at which the write takes effect, and the first week that it may change.
 *
 * Only the week that closes next is locked. Earlier weeks are frozen, and a later week cannot
 * close before it does.
 */
export async function lockUserRuns(
  client: PoolClient,
  clock: Clock,
  userId: string,
): Promise<{ now: Date; firstOpenWeekId: WeekId }> {
  const weekId = getNextClosingWeekId(clock.getNow());
  await lockWeeksShared(client, [weekId]);
  // FOR NO KEY UPDATE does not block the foreign key checks of the scheduler's inserts.
  // A week has no row until the scheduler opens it, and accepts runs all the same.
  const { rows } = await client.query<{ isWeekFinal: boolean }>({
    name: 'lockUserRuns',
    text: `SELECT EXISTS (SELECT FROM weeks WHERE weeks.id = $2 AND state = 'final') AS "isWeekFinal"
           FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    values: [userId, weekId],
  });
  if (!rows[0]) {
    throw new ApiError('accountDeleted', 'The account of this session has been deleted');
  }
  // closesAt may have passed during the wait, or on the clock of the process that closed the week.
  const now = clock.getNow();
  const isWeekClosed = rows[0].isWeekFinal || isPastClosesAt(weekId, now);
  return { now, firstOpenWeekId: isWeekClosed ? addWeeks(weekId, 1) : weekId };
}
