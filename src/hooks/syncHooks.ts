import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RunSync } from '../services/sync/runSync';
import type { SyncState } from '../services/sync/syncState';
import type { SyncStatus } from '../services/sync/syncStore';
import { canSyncRuns } from '../services/sync/syncUser';
import { playSuccessHaptic } from '../utils/haptics';
import { useUser } from './accountHooks';
import { useAdapters, useUserSession } from './contextHooks';

interface RunSyncView
  extends
    Omit<SyncStatus, 'syncState'>,
    Pick<SyncState, 'lastSyncedAt' | 'rejections'>,
    Pick<RunSync, 'syncNow' | 'dismissRejections'> {
  unsentRunCount: number;
  unreadableWorkoutCount: number;
}

export function useRunSync(): RunSyncView {
  const { store, syncNow, dismissRejections } = useUserSession().runSync;
  const status = useStore(
    store,
    useShallow(({ syncState, ...transientStatus }: SyncStatus) => ({
      ...transientStatus,
      lastSyncedAt: syncState.lastSyncedAt,
      rejections: syncState.rejections,
      unsentRunCount: syncState.queuedRuns.length,
      unreadableWorkoutCount: syncState.unreadableWorkoutIds.length,
    })),
  );
  return { ...status, syncNow, dismissRejections };
}

/** A user-initiated sync. `isPending` ignores automatic syncs. */
export function useManualSync(): { startSync: () => void; isPending: boolean } {
  const { store, syncNow } = useUserSession().runSync;
  const [isPending, setIsPending] = useState(false);

  async function syncManually(): Promise<void> {
    setIsPending(true);
    await syncNow();
    setIsPending(false);
    const { isOffline, syncError } = store.getState();
    if (!isOffline && !syncError) {
      playSuccessHaptic();
    }
  }

  return { startSync: () => void syncManually(), isPending };
}

/** Syncs on launch, when consent and a membership first exist, on foreground and on reconnect. */
export function useSyncTriggers(): void {
  const { connectivity } = useAdapters();
  const { runSync } = useUserSession();
  const isSyncAllowed = canSyncRuns(useUser());

  // The screens fetch their own queries on launch, so this sync refetches only after an upload.
  useEffect(() => void runSync.syncRuns(), [runSync, isSyncAllowed]);

  useEffect(() => {
    // iOS also reports `active` at launch and after every system sheet.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        wasInBackground = true;
      } else if (appState === 'active' && wasInBackground) {
        wasInBackground = false;
        void runSync.syncNow();
      }
    });
    return () => subscription.remove();
  }, [runSync]);

  useEffect(() => {
    let wasDisconnected = false;
    return connectivity.subscribe((isConnected) => {
      if (!isConnected) {
        runSync.recordDisconnection();
      } else if (wasDisconnected) {
        void runSync.syncNow();
      }
      wasDisconnected = !isConnected;
    });
  }, [connectivity, runSync]);
}
