import type { SyncedRun } from '../../types/api';
import { logError } from '../../utils/logError';
import type { WorkoutQuery, WorkoutReadResult } from './healthReader';

const METERS_PER_MILE = 1609.344;

export type Deletions = Pick<WorkoutReadResult, 'deletedWorkoutIds' | 'nextChangeToken'>;

/** Distance and heart rate need separate queries. Each resolves with 0 if the value is absent. */
export interface WorkoutDetails extends Omit<SyncedRun, 'distanceMi' | 'avgHeartRate'> {
  readDistanceMeters: () => Promise<number>;
  readAverageHeartRate: () => Promise<number>;
}

export interface ListedWorkout {
  id: string;
  /** Evaluated lazily, so that a malformed record does not fail the whole listing. */
  getDetails: () => WorkoutDetails;
}

interface WorkoutSource {
  readDeletions(changeToken: string | null): Promise<Deletions>;
  /** Newest first, so that a read quota is spent on the runs that can still count. */
  listWorkouts(query: WorkoutQuery): Promise<ListedWorkout[]>;
}

/** Health Connect has no error code of its own for an exhausted quota. */
function isQuotaError(error: unknown): boolean {
  return /quota/i.test(String(error));
}

async function readRun({
  readDistanceMeters,
  readAverageHeartRate,
  ...listedFields
}: WorkoutDetails): Promise<SyncedRun> {
  const distanceMeters = await readDistanceMeters();
  // A run counts without a heart rate, and a later sync adds it.
  const heartRate = await readAverageHeartRate().catch((error) => {
    logError('readAverageHeartRate', error);
    return 0;
  });
  return {
    ...listedFields,
    distanceMi: distanceMeters > 0 ? distanceMeters / METERS_PER_MILE : null,
    avgHeartRate: heartRate > 0 ? heartRate : null,
  };
}

/** Reads deletions and runs from `source`. Rejects only when `listWorkouts` fails. */
export async function readWorkoutSource(
  source: WorkoutSource,
  query: WorkoutQuery,
): Promise<WorkoutReadResult> {
  // Deletions come first, so the listing always holds the replacement of a deleted workout.
  // After a failure the token is kept, and the next sync reads the same deletions.
  const deletions = await source.readDeletions(query.changeToken).catch((error): Deletions => {
    logError('readDeletions', error);
    return { deletedWorkoutIds: [], nextChangeToken: query.changeToken };
  });
  const listedWorkouts = await source.listWorkouts(query);
  const workouts = listedWorkouts.filter(({ id }) => !query.skippedWorkoutIds.has(id));

  const runsById = new Map<string, SyncedRun>();
  for (const workout of workouts) {
    try {
      runsById.set(workout.id, await readRun(workout.getDetails()));
    } catch (error) {
      logError('readRun', error);
      if (isQuotaError(error)) {
        break;
      }
    }
  }
  return {
    ...deletions,
    runs: [...runsById.values()],
    unreadableWorkoutIds: workouts.map(({ id }) => id).filter((id) => !runsById.has(id)),
  };
}
