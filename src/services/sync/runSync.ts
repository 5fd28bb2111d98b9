import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';
import type { Adapters } from '../../adapters/adapters';
import { logError } from '../../utils/logError';
import { isTransientError, RequestError } from '../api/requestError';
import type { UserStorage } from '../userStorage';
import { readHealthStore } from './healthStoreRead';
import { createQueueUploader } from './queueUploader';
import { createRetryTimer } from './retryTimer';
import { createSerialTask } from './serialTask';
import { refetchAfterUpload, refetchQueries, waitForHome } from './syncQueries';
import { createSyncStore, type SyncStatus } from './syncStore';
import { canSyncRuns, getCachedUser, prefetchUser, updateHealthLinked } from './syncUser';

export interface RunSync {
  store: StoreApi<SyncStatus>;
  /**
   * Reads the health store and uploads the changes. Resolves with whether anything was uploaded.
   * It never rejects: a failure sets `syncError` and is retried.
   */
  syncRuns: () => Promise<boolean>;
  /** `syncRuns`, plus a refetch of the league and the user even if nothing is uploaded. */
  syncNow: () => Promise<void>;
  dismissRejections: () => Promise<void>;
  /** Called after each request of the session. `error` is null on success. */
  recordRequestResult: (error: RequestError | null) => void;
  recordDisconnection: () => void;
  dispose: () => void;
}

interface RunSyncOptions {
  adapters: Pick<Adapters, 'clock' | 'healthReader'>;
  http: AxiosInstance;
  queryClient: QueryClient;
  storage: UserStorage;
}

export function createRunSync({ adapters, http, queryClient, storage }: RunSyncOptions): RunSync {
  const sessionController = new AbortController();
  const store = createSyncStore(storage, sessionController.signal);
  const retryTimer = createRetryTimer(syncAndRefetch);
  const syncRuns = createSerialTask(executeSync);
  let hasStoredBatch = false;
  const uploadQueue = createQueueUploader({
    http,
    clock: adapters.clock,
    store,
    isSyncAllowed,
    onBatchStored: () => (hasStoredBatch = true),
  });

  function isSyncAllowed(): boolean {
    return !sessionController.signal.aborted && canSyncRuns(getCachedUser(queryClient));
  }

  function scheduleRetry(error?: unknown): void {
    if (!sessionController.signal.aborted) {
      retryTimer.scheduleRetry(error instanceof RequestError ? error.retryAfterMs : null);
    }
  }

  async function uploadAndRefetch(): Promise<void> {
    try {
      await uploadQueue();
    } finally {
      if (hasStoredBatch) {
        await refetchAfterUpload(queryClient);
      }
    }
  }

  async function transferRuns(): Promise<void> {
    try {
      await readHealthStore(adapters, store);
    } finally {
      // Runs that an earlier sync queued are sent even when the health store is unreadable.
      await uploadAndRefetch();
    }
    const { healthAccess, syncState } = store.getState();
    if (syncState.unreadableWorkoutIds.length > 0) {
      scheduleRetry();
    }
    if (healthAccess && isSyncAllowed()) {
      await updateHealthLinked(http, queryClient, healthAccess);
    }
  }

  async function recordSyncTime(): Promise<void> {
    // `lastSyncedAt` dates the league queries, which a background sync does not refetch.
    if (!store.getState().isOffline && AppState.currentState !== 'background') {
      const lastSyncedAt = adapters.clock.getNow().toISOString();
      await store.updateSyncState((state) => ({ ...state, lastSyncedAt }));
    }
  }

  async function executeSync(): Promise<boolean> {
    hasStoredBatch = false;
    if (sessionController.signal.aborted) {
      return false;
    }
    store.setState({ isSyncing: true });
    try {
      await Promise.all([store.restoreSyncState(), prefetchUser(http, queryClient)]);
      if (isSyncAllowed()) {
        await transferRuns();
        await waitForHome(queryClient);
      } else {
        store.setState({ healthAccess: null });
      }
      await recordSyncTime();
      store.setState({ isSyncing: false, syncError: null });
    } catch (error) {
      if (!isTransientError(error)) {
        logError('syncRuns', error);
      }
      store.setState({ isSyncing: false, syncError: error as Error });
      scheduleRetry(error);
    }
    return hasStoredBatch;
  }

  async function syncAndRefetch(): Promise<void> {
    // The refetch starts first, so that the sync shares its request for the user.
    await Promise.all([refetchQueries(queryClient), syncRuns()]);
  }

  return {
    store,
    syncRuns,
    syncNow() {
      retryTimer.resetBackoff();
      return syncAndRefetch();
    },
    dismissRejections: () =>
      store.updateSyncState((state) => ({
        ...state,
        rejections: state.rejections.map((rejection) => ({ ...rejection, isDismissed: true })),
      })),
    recordRequestResult(error) {
      const isOffline = isTransientError(error);
      store.setState({ isOffline });
      if (isOffline) {
        scheduleRetry(error);
      }
    },
    recordDisconnection: () => store.setState({ isOffline: true }),
    dispose() {
      sessionController.abort();
      retryTimer.resetBackoff();
    },
  };
}
