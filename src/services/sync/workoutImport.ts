import { millisecondsInDay } from 'date-fns/constants';
import type { WorkoutQuery, WorkoutReadResult } from '../../adapters/health/healthReader';
import type { SyncedRun } from '../../types/api';
import { normalizeRun } from './normalizeRun';
import type { SyncState } from './syncState';

/** Every read lists this period, because a watch can deliver a workout weeks late. */
const LISTING_PERIOD_MS = 30 * millisecondsInDay;
/** A week that starts in UTC+14 is final 8 days and 2 hours later. */
const NON_FINAL_PERIOD_MS = 9 * millisecondsInDay;
/** The recording device's clock can be ahead of the phone's. */
const CLOCK_SKEW_MS = millisecondsInDay;

export function buildWorkoutQuery(state: SyncState, now: Date): WorkoutQuery {
  const nowMs = now.getTime();
  const lastReadMs = state.lastCompleteReadAt ? Date.parse(state.lastCompleteReadAt) : nowMs;
  const finalRuns = state.uploadedRuns.filter(
    (run) => Date.parse(run.startAt) < nowMs - NON_FINAL_PERIOD_MS,
  );
  return {
    startAt: new Date(Math.min(nowMs - LISTING_PERIOD_MS, lastReadMs - NON_FINAL_PERIOD_MS)),
    endAt: new Date(nowMs + CLOCK_SKEW_MS),
    changeToken: state.changeToken,
    skippedWorkoutIds: new Set(finalRuns.map((run) => run.id)),
  };
}

/** A revoked permission or a failed query also gives null, so null never replaces a value. */
function keepKnownMeasurements(run: SyncedRun, previousRun: SyncedRun | undefined): SyncedRun {
  return {
    ...run,
    distanceMi: run.distanceMi ?? previousRun?.distanceMi ?? null,
    avgHeartRate: run.avgHeartRate ?? previousRun?.avgHeartRate ?? null,
  };
}

function enqueueChangedRuns(state: SyncState, runs: SyncedRun[]): SyncedRun[] {
  const uploadedRunsById = new Map(state.uploadedRuns.map((run) => [run.id, run]));
  const queuedRunsById = new Map(state.queuedRuns.map((run) => [run.id, run]));
  for (const readRun of runs.map(normalizeRun)) {
    const previousRun = queuedRunsById.get(readRun.id) ?? uploadedRunsById.get(readRun.id);
    const run = keepKnownMeasurements(readRun, previousRun);
    const isChanged = JSON.stringify(run) !== JSON.stringify(uploadedRunsById.get(run.id));
    // The server may hold the queued version, so an edit back to the uploaded one is sent too.
    if (isChanged || queuedRunsById.has(run.id)) {
      queuedRunsById.set(run.id, run);
    }
  }
  // Newest first: those runs can still count, so they go in the first batch.
  return [...queuedRunsById.values()].sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt));
}

/** A workout that is first unreadable in a read with deletions may replace a deleted one. */
function findPossibleReplacementIds(state: SyncState, result: WorkoutReadResult): string[] {
  const hasDeletions = result.deletedWorkoutIds.length > 0;
  return result.unreadableWorkoutIds.filter(
    (id) =>
      state.possibleReplacementIds.includes(id) ||
      (hasDeletions && !state.unreadableWorkoutIds.includes(id)),
  );
}

/** Queues what changed. A run that is merely absent from `result` is never treated as deleted. */
export function applyReadResult(
  state: SyncState,
  query: WorkoutQuery,
  result: WorkoutReadResult,
): SyncState {
  // Health Connect reuses the id of a record that an app deletes and writes again.
  const existingIds = new Set([...result.runs.map(({ id }) => id), ...result.unreadableWorkoutIds]);
  const deletedIds = new Set(
    [...state.queuedDeletionIds, ...result.deletedWorkoutIds].filter((id) => !existingIds.has(id)),
  );
  const isNotDeleted = ({ id }: { id: string }): boolean => !deletedIds.has(id);
  const isInListingPeriod = ({ startAt }: { startAt: string }): boolean =>
    // A store also lists a workout that starts before the interval and ends inside it.
    Date.parse(startAt) >= query.startAt.getTime() - millisecondsInDay;

  return {
    ...state,
    queuedRuns: enqueueChangedRuns(state, result.runs).filter(isNotDeleted),
    queuedDeletionIds: [...deletedIds],
    uploadedRuns: state.uploadedRuns.filter(isNotDeleted).filter(isInListingPeriod),
    rejections: state.rejections
      .filter(isNotDeleted)
      .filter((rejection) => !rejection.isDismissed || isInListingPeriod(rejection)),
    unreadableWorkoutIds: result.unreadableWorkoutIds,
    possibleReplacementIds: findPossibleReplacementIds(state, result),
    changeToken: result.nextChangeToken,
  };
}
