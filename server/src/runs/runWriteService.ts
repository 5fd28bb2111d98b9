import { isDeepStrictEqual } from 'node:util';
import type { PoolClient } from 'pg';
import type { Session } from '../auth/sessionQueries.js';
import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import {
  applyHidden,
  applySyncBatch,
  type RunSnapshot,
  type SyncBatch,
} from '../rules/runChanges.js';
import type { ScoredRun } from '../rules/runStatus.js';
import { addWeeks, type WeekId } from '../rules/weeks.js';
import { applyWeekRunLimit, MAX_SNAPSHOT_RUN_COUNT } from './runLimits.js';
import { lockUserRuns } from './runLocks.js';
import { deleteRuns, listRunsByWeekOrId, upsertRuns } from './runQueries.js';
import { getRun } from './runReadService.js';
import type { Run, SyncRequest, SyncResponse } from './runSchemas.js';
import { parseSyncedRuns } from './syncedRunParser.js';

type RunDependencies = Pick<Dependencies, 'pool' | 'clock'>;

function includeAdjacentWeeks(weekIds: readonly WeekId[]): WeekId[] {
  const allWeekIds = new Set(weekIds);
  for (const weekId of new Set(weekIds)) {
    allWeekIds.add(addWeeks(weekId, -1)).add(addWeeks(weekId, 1));
  }
  return [...allWeekIds];
}

/**
 * Loads the stored runs that `batch` names, and every run of its weeks and of the first open week.
 * Adjacent weeks are included: the following week can be open too, and copies of one run can
 * straddle a week boundary.
 */
async function loadSnapshot(
  client: PoolClient,
  userId: string,
  firstOpenWeekId: WeekId,
  batch: SyncBatch = { runs: [], deletedRunIds: [] },
): Promise<RunSnapshot> {
  const storedRuns = await listRunsByWeekOrId(
    client,
    userId,
    includeAdjacentWeeks([firstOpenWeekId, ...batch.runs.map((run) => run.weekId)]),
    [...batch.runs.map((run) => run.id), ...batch.deletedRunIds],
  );
  if (storedRuns.length > MAX_SNAPSHOT_RUN_COUNT) {
    throw new ApiError(
      'invalidRequest',
      `body.runs: the affected weeks hold more than ${MAX_SNAPSHOT_RUN_COUNT} runs; send a smaller batch`,
    );
  }
  return { runsById: new Map(storedRuns.map((run) => [run.id, run])), firstOpenWeekId };
}

async function saveChangedRuns(
  client: PoolClient,
  userId: string,
  snapshot: RunSnapshot,
  runs: readonly ScoredRun[],
  now: Date,
): Promise<void> {
  const changedRuns = runs.filter((run) => !isDeepStrictEqual(run, snapshot.runsById.get(run.id)));
  if (changedRuns.length > 0) {
    await upsertRuns(client, userId, changedRuns, now);
  }
}

export function syncRuns(
  { pool, clock }: RunDependencies,
  { userId, timeZone }: Pick<Session, 'userId' | 'timeZone'>,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { runs, rejectedRuns } = parseSyncedRuns(request.runs, timeZone, clock.getNow());
  const { deletedRunIds = [] } = request;
  return runInTransaction(pool, async (client) => {
    const { now, firstOpenWeekId } = await lockUserRuns(client, clock, userId);
    const snapshot = await loadSnapshot(client, userId, firstOpenWeekId, { runs, deletedRunIds });

    const { acceptedRuns, excessRuns } = applyWeekRunLimit(snapshot, runs);
    const remainingRuns = applySyncBatch(snapshot, { runs: acceptedRuns, deletedRunIds });

    await saveChangedRuns(client, userId, snapshot, remainingRuns, now);
    const remainingRunIds = new Set(remainingRuns.map((run) => run.id));
    const removedRunIds = [...snapshot.runsById.keys()].filter((id) => !remainingRunIds.has(id));
    if (removedRunIds.length > 0) {
      await deleteRuns(client, userId, removedRunIds);
    }
    return { rejectedRuns: [...rejectedRuns, ...excessRuns] };
  });
}

export function setRunHidden(
  { pool, clock }: RunDependencies,
  userId: string,
  runId: string,
  { isHidden }: { isHidden: boolean },
): Promise<Run> {
  return runInTransaction(pool, async (client) => {
    const { now, firstOpenWeekId } = await lockUserRuns(client, clock, userId);
    const { weekId, closesAt } = await getRun(client, userId, runId);
    if (weekId < firstOpenWeekId) {
      throw new ApiError('weekClosed', `The run's week ${weekId} closed at ${closesAt}`);
    }
    const snapshot = await loadSnapshot(client, userId, firstOpenWeekId);
    await saveChangedRuns(client, userId, snapshot, applyHidden(snapshot, runId, isHidden), now);
    return getRun(client, userId, runId);
  });
}
