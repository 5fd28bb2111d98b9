import { ExerciseType, getChanges, RecordingMethod } from 'react-native-health-connect';
import {
  calculateActiveDurationSec,
  readAllRecords,
  readAverageHeartRate,
  readDistanceMeters,
  type ExerciseSession,
} from './healthConnectRecords';
import { getSourceName } from './healthConnectSourceNames';
import type { WorkoutQuery } from './healthReader';
import type { Deletions, ListedWorkout, WorkoutDetails } from './workoutReading';

const RUNNING_EXERCISE_TYPES: readonly number[] = [
  ExerciseType.RUNNING,
  ExerciseType.RUNNING_TREADMILL,
];

function convertSession(session: ExerciseSession, canReadHeartRate: boolean): WorkoutDetails {
  const { id, dataOrigin, recordingMethod } = session.metadata;
  return {
    id,
    startAt: new Date(session.startTime).toISOString(),
    endAt: new Date(session.endTime).toISOString(),
    type: session.exerciseType === ExerciseType.RUNNING_TREADMILL ? 'treadmill' : 'outdoor',
    durationSec: calculateActiveDurationSec(session),
    isManualEntry: recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    sourceName: getSourceName(dataOrigin),
    readDistanceMeters: () => readDistanceMeters(session),
    readAverageHeartRate: async () => (canReadHeartRate ? readAverageHeartRate(session) : 0),
  };
}

export async function listWorkouts(
  { startAt, endAt }: WorkoutQuery,
  canReadHeartRate: boolean,
): Promise<ListedWorkout[]> {
  const sessions = await readAllRecords('ExerciseSession', {
    timeRangeFilter: {
      operator: 'between',
      startTime: startAt.toISOString(),
      endTime: endAt.toISOString(),
    },
    ascendingOrder: false,
  });
  return (sessions as ExerciseSession[])
    .filter(({ exerciseType }) => RUNNING_EXERCISE_TYPES.includes(exerciseType))
    .map((session) => ({
      id: session.metadata.id,
      getDetails: () => convertSession(session, canReadHeartRate),
    }));
}

async function readDeletionPages(changesToken: string | undefined): Promise<Deletions> {
  const page = await getChanges({ recordTypes: ['ExerciseSession'], changesToken });
  if (page.changesTokenExpired && changesToken !== undefined) {
    return readDeletionPages(undefined);
  }
  const { deletedWorkoutIds: laterIds, nextChangeToken } = page.hasMore
    ? await readDeletionPages(page.nextChangesToken)
    : { deletedWorkoutIds: [], nextChangeToken: page.nextChangesToken };
  const pageIds = page.deletionChanges.map(({ recordId }) => recordId);
  return { deletedWorkoutIds: [...pageIds, ...laterIds], nextChangeToken };
}

/** An absent, expired or invalid token is replaced with a new one, which has no history. */
export async function readDeletions(changeToken: string | null): Promise<Deletions> {
  try {
    return await readDeletionPages(changeToken ?? undefined);
  } catch (error) {
    if ((error as { code?: string }).code === 'ARGUMENT_VALIDATION_ERROR') {
      return readDeletionPages(undefined);
    }
    throw error;
  }
}
