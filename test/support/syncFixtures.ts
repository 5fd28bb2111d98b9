import { millisecondsInDay } from 'date-fns/constants';
import { SEED_NOW } from '../../dev/inMemoryApi/seedData';
import { createSessionManager } from '../../src/services/sessionManager';
import { createTestEnvironment } from './testEnvironment';

const openSessions = [];

afterEach(() => {
  for (const userSession of openSessions.splice(0)) {
    userSession.dispose();
    userSession.queryClient.clear();
  }
});

export function getInstantDaysAgo(dayCount) {
  return new Date(Date.parse(SEED_NOW) - dayCount * millisecondsInDay).toISOString();
}

export function buildSyncedRun({ startAt = getInstantDaysAgo(2), ...overrides } = {}) {
  return {
    id: 'a',
    startAt,
    endAt: new Date(Date.parse(startAt) + 1_674_000).toISOString(),
    type: 'outdoor',
    distanceMi: 3.1,
    durationSec: 1674,
    avgHeartRate: 150,
    isManualEntry: false,
    sourceName: 'Apple Watch',
    ...overrides,
  };
}

/** `runCount` runs, 30 minutes apart and newest first, with ids as long as a UUID. */
export function buildSyncedRuns(runCount) {
  return Array.from({ length: runCount }, (_, index) =>
    buildSyncedRun({
      id: String(index).padStart(36, '0'),
      startAt: getInstantDaysAgo((index + 1) / 48),
    }),
  );
}

/** Starts the app's services without screens. A second call with one `adapters` is a restart. */
export async function launchSession(adapters) {
  const sessionManager = createSessionManager(adapters);
  sessionManager.store.subscribe(
    ({ userSession }) => userSession && openSessions.push(userSession),
  );
  await sessionManager.restoreSession();
  return { sessionManager, ...sessionManager.store.getState().userSession };
}

/** A session on the in-memory API, whose fake health store holds `workouts`. */
export async function launchSessionWithWorkouts(workouts, apiState = {}) {
  const environment = createTestEnvironment({ apiState, deviceState: { workouts } });
  return { ...environment, ...(await launchSession(environment.adapters)) };
}
