import { runInTransaction } from '../db/transaction.js';
import { lockWeeksShared } from '../db/weekLocks.js';
import type { Dependencies } from '../dependencies.js';
import { addWeeks, getNextClosingWeekId, isPastClosesAt } from '../rules/weeks.js';
import { runDueSteps } from '../scheduler/scheduler.js';
import { listWeeks } from '../scheduler/weekQueries.js';
import { deleteUser } from './userQueries.js';

type DeletionDependencies = Pick<Dependencies, 'pool' | 'clock' | 'logger' | 'identityVerifier'>;

function deleteUserUnlessCloseIsDue(
  { pool, clock }: DeletionDependencies,
  userId: string,
): Promise<{ encryptedRefreshToken: string | null } | 'closeIsDue'> {
  return runInTransaction(pool, async (client) => {
    // Waits for a scheduler step in progress. Unless a close is overdue, a step can run only for
    // closingWeekId or the following week.
    const closingWeekId = getNextClosingWeekId(clock.getNow());
    await lockWeeksShared(client, [closingWeekId, addWeeks(closingWeekId, 1)]);
    const weeks = await listWeeks(client);
    const now = clock.getNow();
    if (weeks.some((week) => week.state !== 'final' && isPastClosesAt(week.id, now))) {
      return 'closeIsDue';
    }
    return deleteUser(client, userId);
  });
}

/** Deletes every row about the user, then revokes Apple's token. A failed revocation is logged. */
export async function deleteAccount(
  dependencies: DeletionDependencies,
  userId: string,
): Promise<void> {
  let result = await deleteUserUnlessCloseIsDue(dependencies, userId);
  while (result === 'closeIsDue') {
    // A week's totals include every run that counted at closesAt, so an overdue close must run
    // before the user's runs are deleted.
    await runDueSteps(dependencies);
    result = await deleteUserUnlessCloseIsDue(dependencies, userId);
  }
  if (result.encryptedRefreshToken) {
    try {
      await dependencies.identityVerifier.revokeRefreshToken(result.encryptedRefreshToken);
    } catch (error) {
      dependencies.logger.error({ err: error }, 'Apple token revocation failed');
    }
  }
}
