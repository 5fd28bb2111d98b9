import {
  queryStatisticsForQuantitySeparateBySource,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  WorkoutActivityType,
  type QueryStatisticsResponse,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import type { WorkoutQuery } from './healthReader';
import type { Deletions, ListedWorkout, WorkoutDetails } from './workoutReading';

const NO_LIMIT = 0;
/** The library's error messages for an anchor that it cannot decode. */
const INVALID_ANCHOR_PATTERN = /Invalid base64|Error recreating/;

export const DISTANCE = {
  identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
  statistic: 'cumulativeSum',
  unit: 'm',
} as const;

export const HEART_RATE = {
  identifier: 'HKQuantityTypeIdentifierHeartRate',
  statistic: 'discreteAverage',
  unit: 'count/min',
} as const;

/** The workout's own statistics, or else those of its source's samples during the workout. */
async function readStatistics(
  workout: WorkoutProxyTyped,
  { identifier, statistic, unit }: typeof DISTANCE | typeof HEART_RATE,
): Promise<Pick<QueryStatisticsResponse, 'averageQuantity' | 'sumQuantity'> | undefined> {
  const workoutStatistics = await workout.getStatistic(identifier, unit);
  if (workoutStatistics) {
    return workoutStatistics;
  }
  // The `sources` filter takes only native proxies, and a workout's source is a plain object.
  const statisticsBySource = await queryStatisticsForQuantitySeparateBySource(
    identifier,
    [statistic],
    { unit, filter: { date: { startDate: workout.startDate, endDate: workout.endDate } } },
  );
  const { bundleIdentifier } = workout.sourceRevision.source;
  return statisticsBySource.find(({ source }) => source.bundleIdentifier === bundleIdentifier);
}

function convertWorkout(workout: WorkoutProxyTyped): WorkoutDetails {
  return {
    id: workout.uuid,
    startAt: workout.startDate.toISOString(),
    endAt: workout.endDate.toISOString(),
    type: workout.metadata?.HKIndoorWorkout ? 'treadmill' : 'outdoor',
    durationSec: workout.duration.quantity,
    isManualEntry: Boolean(workout.metadata?.HKWasUserEntered),
    sourceName: workout.sourceRevision.source.name,
    readDistanceMeters: async () =>
      workout.totalDistance?.quantity ||
      ((await readStatistics(workout, DISTANCE))?.sumQuantity?.quantity ?? 0),
    readAverageHeartRate: async () =>
      (await readStatistics(workout, HEART_RATE))?.averageQuantity?.quantity ?? 0,
  };
}

export async function listWorkouts({ startAt, endAt }: WorkoutQuery): Promise<ListedWorkout[]> {
  const workouts = await queryWorkoutSamples({
    limit: NO_LIMIT,
    ascending: false,
    filter: {
      workoutActivityType: WorkoutActivityType.running,
      date: { startDate: startAt, endDate: endAt },
    },
  });
  return workouts.map((workout) => ({
    id: workout.uuid,
    getDetails: () => convertWorkout(workout),
  }));
}

export async function readDeletions(anchor: string | null): Promise<Deletions> {
  try {
    // Unfiltered: a deletion record has neither a date nor an activity type to match.
    const { workouts, deletedSamples, newAnchor } = await queryWorkoutSamplesWithAnchor({
      limit: NO_LIMIT,
      anchor: anchor ?? undefined,
    });
    // Denied access also gives an empty result, whose `newAnchor` could skip unread deletions.
    const isEmpty = workouts.length === 0 && deletedSamples.length === 0;
    return {
      deletedWorkoutIds: deletedSamples.map(({ uuid }) => uuid),
      nextChangeToken: isEmpty ? anchor : newAnchor,
    };
  } catch (error) {
    if (anchor !== null && INVALID_ANCHOR_PATTERN.test(String(error))) {
      return readDeletions(null);
    }
    throw error;
  }
}
