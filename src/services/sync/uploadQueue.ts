import type { SyncRequest } from '../../types/api';
import type { Rejection, RejectionCode, SyncState } from './syncState';

/** The server's limit. */
export const MAX_BATCH_SIZE = 200;

/** The server can accept the unchanged run later: after its `endAt`, a deletion or an update. */
const RETRIED_REJECTION_CODES: readonly RejectionCode[] = [
  'endInFuture',
  'tooManyRuns',
  'invalidRequest',
];

export type Batch = Required<SyncRequest>;

export function countBatchItems(batch: Batch): number {
  return batch.runs.length + batch.deletedRunIds.length;
}

/**
 * Deletions follow every queued run. A health store edits a workout by replacing it, and a deletion
 * that preceded the replacement would leave the week without the run and discard its hidden status.
 */
export function selectBatch(state: SyncState, batchSize: number): Batch {
  const runs = state.queuedRuns.slice(0, batchSize);
  const deletionCount = state.possibleReplacementIds.length > 0 ? 0 : batchSize - runs.length;
  return { runs, deletedRunIds: state.queuedDeletionIds.slice(0, deletionCount) };
}

/** Dequeues `batch`, and records which of its runs the server stored or rejected. */
export function applyUploadResult(
  state: SyncState,
  batch: Batch,
  rejectedRuns: Pick<Rejection, 'id' | 'code'>[],
): SyncState {
  const rejections = batch.runs.flatMap(({ id, startAt }) => {
    const code = rejectedRuns.find((rejectedRun) => rejectedRun.id === id)?.code;
    const isDismissed = state.rejections.some(
      (previous) => previous.id === id && previous.code === code && previous.isDismissed,
    );
    return code ? [{ id, startAt, code, isDismissed }] : [];
  });
  // A run that is absent from uploadedRuns is queued again by the next read.
  const retriedIds = rejections
    .filter(({ code }) => RETRIED_REJECTION_CODES.includes(code))
    .map(({ id }) => id);
  const sentIds = new Set(batch.runs.map(({ id }) => id));
  const isOutsideBatch = ({ id }: { id: string }): boolean => !sentIds.has(id);

  return {
    ...state,
    queuedRuns: state.queuedRuns.filter(isOutsideBatch),
    queuedDeletionIds: state.queuedDeletionIds.filter((id) => !batch.deletedRunIds.includes(id)),
    uploadedRuns: [
      ...state.uploadedRuns.filter(isOutsideBatch),
      ...batch.runs.filter(({ id }) => !retriedIds.includes(id)),
    ],
    rejections: [...rejections, ...state.rejections.filter(isOutsideBatch)],
  };
}
