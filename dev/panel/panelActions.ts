import { addSeconds } from 'date-fns/addSeconds';
import type { HealthAccess } from '../../src/adapters/health/healthReader';
import type { SessionManager } from '../../src/services/sessionManager';
import type { SyncedRun } from '../../src/types/api';
import { devDevice } from '../devDevice';
import { advanceClock, resetServer, synchronizeClock } from '../devServerClient';
import { INITIAL_DEVICE_STATE } from '../fakes/fakeDevice';

export type WorkoutDetails = Omit<SyncedRun, 'id' | 'startAt' | 'endAt' | 'sourceName'>;

/** The workout starts now and the clock moves to its end, so two workouts never overlap. */
export async function recordWorkout(details: WorkoutDetails): Promise<void> {
  const { now: startAt } = await synchronizeClock();
  const endAt = addSeconds(startAt, details.durationSec).toISOString();
  await advanceClock(endAt);
  const workout = {
    ...details,
    id: `workout-${Date.parse(startAt)}`,
    startAt,
    endAt,
    sourceName: 'Workout',
  };
  devDevice.setState(({ workouts }) => ({ workouts: [...workouts, workout] }));
}

/** Syncs afterwards, as the app does when it returns from the system settings. */
export function setHealthAccess(sessionManager: SessionManager, healthAccess: HealthAccess): void {
  devDevice.setState({ healthAccess });
  void sessionManager.store.getState().userSession?.runSync.syncNow();
}

export async function advanceToNextWeek(sessionManager: SessionManager): Promise<void> {
  const { nextWeekAt } = await synchronizeClock();
  await advanceClock(nextWeekAt);
  await sessionManager.store.getState().userSession?.queryClient.invalidateQueries();
}

export async function resetDeviceAndServer(sessionManager: SessionManager): Promise<void> {
  const { userSession } = sessionManager.store.getState();
  if (userSession) {
    await sessionManager.signOut(userSession);
  }
  devDevice.setState(INITIAL_DEVICE_STATE);
  await resetServer();
}
