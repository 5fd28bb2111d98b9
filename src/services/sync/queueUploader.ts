import type { AxiosInstance } from 'axios';
import type { Clock } from '../../adapters/clock';
import type { RejectedRun } from '../../types/api';
import { hasErrorCode, RequestError } from '../api/requestError';
import { uploadRuns } from '../api/runsApi';
import type { SyncStore } from './syncStore';
import {
  applyUploadResult,
  countBatchItems,
  MAX_BATCH_SIZE,
  selectBatch,
  type Batch,
} from './uploadQueue';

interface QueueUploaderOptions {
  http: AxiosInstance;
  clock: Clock;
  store: SyncStore;
  /** Checked before every batch, because consent or the session can end during an upload. */
  isSyncAllowed: () => boolean;
  onBatchStored: () => void;
}

/** Returns the function that uploads the queue. It rejects when a batch must be sent again. */
export function createQueueUploader({
  http,
  clock,
  store,
  isSyncAllowed,
  onBatchStored,
}: QueueUploaderOptions): () => Promise<void> {
  let retryAtMs = 0;

  /** Resolves with null when the server rejects the whole batch with 400 or 413. */
  async function sendBatch(batch: Batch): Promise<RejectedRun[] | null> {
    const remainingMs = retryAtMs - clock.getNow().getTime();
    if (remainingMs > 0) {
      throw new RequestError('rateLimited', `Retry-After ends in ${remainingMs} ms`, remainingMs);
    }
    try {
      const { rejectedRuns } = await uploadRuns(http, batch);
      // A captive portal can answer 200 with JSON of its own.
      if (!Array.isArray(rejectedRuns)) {
        throw new RequestError('unreachable', 'The sync response has no rejectedRuns array');
      }
      onBatchStored();
      return rejectedRuns;
    } catch (error) {
      if (hasErrorCode(error, 'invalidRequest') || hasErrorCode(error, 'payloadTooLarge')) {
        return null;
      }
      if (error instanceof RequestError && error.retryAfterMs !== null) {
        retryAtMs = clock.getNow().getTime() + error.retryAfterMs;
      }
      throw error;
    }
  }

  return async function uploadQueue() {
    let batchSize = MAX_BATCH_SIZE;
    while (isSyncAllowed()) {
      const batch = selectBatch(store.getState().syncState, batchSize);
      const itemCount = countBatchItems(batch);
      if (itemCount === 0) {
        return;
      }
      const rejectedRuns = await sendBatch(batch);
      if (rejectedRuns === null && itemCount > 1) {
        // Halving isolates the invalid item, so that it does not block the others.
        batchSize = Math.ceil(itemCount / 2);
        continue;
      }
      const rejections =
        rejectedRuns ?? batch.runs.map(({ id }) => ({ id, code: 'invalidRequest' as const }));
      await store.updateSyncState((state) => applyUploadResult(state, batch, rejections));
      batchSize = Math.min(batchSize * 2, MAX_BATCH_SIZE);
    }
  };
}
