import {
  AuthorizationRequestStatus,
  configureBackgroundTypes,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import { logError } from '../../utils/logError';
import { DISTANCE, HEART_RATE, listWorkouts, readDeletions } from './appleHealthWorkouts';
import type { HealthAccess, HealthReader } from './healthReader';
import { readWorkoutSource } from './workoutReading';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const PERMISSIONS = { toRead: [WORKOUT_TYPE, DISTANCE.identifier, HEART_RATE.identifier] } as const;
/** The permissions are in the Health app, not on this app's page in Settings. */
const HEALTH_APP_URL = 'x-apple-health://';

async function hasRequestedAccess(): Promise<boolean> {
  const requestStatus = await getRequestStatusForAuthorization(PERMISSIONS);
  return requestStatus !== AuthorizationRequestStatus.shouldRequest;
}

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  if (!(await hasRequestedAccess())) {
    return 'notRequested';
  }
  // A locked phone rejects this query, so it is never mistaken for a denial.
  const workouts = await queryWorkoutSamples({ limit: 1 });
  return workouts.length > 0 ? 'granted' : 'noWorkoutsVisible';
}

async function startBackgroundDelivery(listener: () => void): Promise<void> {
  // HealthKit refuses an observer until the permission prompt has been answered.
  if (isHealthDataAvailable() && (await hasRequestedAccess())) {
    // `configureBackgroundTypes` removes an existing subscription, so it is called first.
    await configureBackgroundTypes([WORKOUT_TYPE], UpdateFrequency.immediate);
    subscribeToChanges(WORKOUT_TYPE, listener);
  }
}

export function createAppleHealthReader(): HealthReader {
  let workoutListener: (() => void) | null = null;

  function startObserver(): void {
    if (workoutListener) {
      startBackgroundDelivery(workoutListener).catch((error) =>
        logError('startBackgroundDelivery', error),
      );
    }
  }

  return {
    storeKind: 'appleHealth',
    getAccess,
    async requestAccess() {
      if (isHealthDataAvailable()) {
        await requestAuthorization(PERMISSIONS);
        startObserver();
      }
      return getAccess();
    },
    async openSettings() {
      await openURL(HEALTH_APP_URL);
    },
    readWorkouts: (query) => readWorkoutSource({ listWorkouts, readDeletions }, query),
    observeWorkouts(listener) {
      workoutListener = listener;
      startObserver();
    },
  };
}
