import type { Adapters } from '../../adapters/adapters';
import { isHealthLinked } from '../../adapters/health/healthReader';
import type { SyncStore } from './syncStore';
import { applyReadResult, buildWorkoutQuery } from './workoutImport';

/** Syncs run one at a time, so a native call that never settled would block every later one. */
const HEALTH_READ_TIMEOUT_MS = 120_000;

export class HealthReadError extends Error {}

/** Rejects with a HealthReadError when `read` fails or times out. */
function applyReadTimeout<Result>(read: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new HealthReadError(`The read timed out after ${HEALTH_READ_TIMEOUT_MS} ms`)),
      HEALTH_READ_TIMEOUT_MS,
    );
    read
      .finally(() => clearTimeout(timer))
      .then(resolve, (error) => reject(new HealthReadError(String(error))));
  });
}

/** Checks access, then moves the health store's changes into the stored queue. */
export async function readHealthStore(
  { clock, healthReader }: Pick<Adapters, 'clock' | 'healthReader'>,
  store: SyncStore,
): Promise<void> {
  const healthAccess = await applyReadTimeout(healthReader.getAccess());
  store.setState({ healthAccess });
  // Without visible workouts, Apple Health can still report that the last one was deleted.
  if (!isHealthLinked(healthAccess) && healthAccess !== 'noWorkoutsVisible') {
    return;
  }

  const now = clock.getNow();
  const query = buildWorkoutQuery(store.getState().syncState, now);
  const result = await applyReadTimeout(healthReader.readWorkouts(query));
  const isComplete = isHealthLinked(healthAccess) && result.unreadableWorkoutIds.length === 0;
  await store.updateSyncState((state) => ({
    ...applyReadResult(state, query, result),
    lastCompleteReadAt: isComplete ? now.toISOString() : state.lastCompleteReadAt,
  }));
}
