import { createStore, type StoreApi } from 'zustand';
import type { HealthAccess } from '../../adapters/health/healthReader';
import type { UserStorage } from '../userStorage';
import { INITIAL_SYNC_STATE, loadSyncState, saveSyncState, type SyncState } from './syncState';

export interface SyncStatus {
  /** The only persisted field. */
  syncState: SyncState;
  isSyncing: boolean;
  /** The phone has no connection, or the latest request failed with a transient error. */
  isOffline: boolean;
  /** Null until the first access check, which requires consent and a membership. */
  healthAccess: HealthAccess | null;
  /** Why the latest sync failed. */
  syncError: Error | null;
}

export interface SyncStore extends StoreApi<SyncStatus> {
  /** Loads the stored `syncState`, unless it has been loaded already. */
  restoreSyncState(): Promise<void>;
  /** Applies `update` at once, and resolves when the result is stored. */
  updateSyncState(update: (state: SyncState) => SyncState): Promise<void>;
}

export function createSyncStore(storage: UserStorage, sessionSignal: AbortSignal): SyncStore {
  const store = createStore<SyncStatus>(() => ({
    syncState: INITIAL_SYNC_STATE,
    isSyncing: false,
    isOffline: false,
    healthAccess: null,
    syncError: null,
  }));
  let isRestored = false;

  return {
    ...store,
    async restoreSyncState() {
      if (!isRestored) {
        store.setState({ syncState: await loadSyncState(storage) });
        isRestored = true;
      }
    },
    async updateSyncState(update) {
      const syncState = update(store.getState().syncState);
      store.setState({ syncState });
      // After this session has ended, the stored value belongs to the user's next session.
      if (!sessionSignal.aborted) {
        await saveSyncState(storage, syncState);
      }
    },
  };
}
