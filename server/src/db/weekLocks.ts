// One transaction-scoped advisory lock per week orders a close against the writes that could
// change its totals. To avoid deadlocks, lock weeks in ascending order and then the user's row.
// Read the clock and the week's state after acquiring: the holder may have committed meanwhile.
import type { PoolClient } from 'pg';
import type { WeekId } from '../rules/weeks.js';

const WEEK_LOCK_NAMESPACE = 1;

/** Taken by sync, hide and account deletion. */
export async function lockWeeksShared(
  client: PoolClient,
  weekIds: readonly WeekId[],
): Promise<void> {
  await client.query({
    name: 'lockWeeksShared',
    text: `SELECT pg_advisory_xact_lock_shared($1, week_id - DATE 'epoch')
           FROM unnest($2::date[]) AS week_id`,
    values: [WEEK_LOCK_NAMESPACE, weekIds.toSorted()],
  });
}

/** Taken by the scheduler's steps. */
export async function lockWeekExclusive(client: PoolClient, weekId: WeekId): Promise<void> {
  await client.query(`SELECT pg_advisory_xact_lock($1, $2::date - DATE 'epoch')`, [
    WEEK_LOCK_NAMESPACE,
    weekId,
  ]);
}
