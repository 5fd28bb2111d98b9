import type { Adapters } from '../../adapters/adapters';
import { registerBackgroundTask } from '../../adapters/backgroundTask';
import { logError } from '../../utils/logError';
import { refreshReminders } from '../reminders/reminderService';
import type { SessionManager } from '../sessionManager';

/** Resolves with whether the sync succeeded. It reuses an open session. */
async function syncInBackground(
  adapters: Adapters,
  sessionManager: SessionManager,
): Promise<boolean> {
  try {
    await sessionManager.restoreSession();
    const { userSession } = sessionManager.store.getState();
    if (!userSession) {
      return true;
    }
    const hasUploaded = await userSession.runSync.syncRuns();
    if (hasUploaded) {
      await refreshReminders(adapters, userSession);
    }
    const { isOffline, syncError } = userSession.runSync.store.getState();
    return !isOffline && !syncError;
  } catch (error) {
    logError('syncInBackground', error);
    return false;
  }
}

/** Syncs periodically and, where the health store reports it, whenever a workout changes. */
export function registerBackgroundSync(adapters: Adapters, sessionManager: SessionManager): void {
  const runTask = (): Promise<boolean> => syncInBackground(adapters, sessionManager);
  registerBackgroundTask(runTask).catch((error) => logError('registerBackgroundTask', error));
  adapters.healthReader.observeWorkouts?.(() => void runTask());
}
