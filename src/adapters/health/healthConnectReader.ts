import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';
import { AppState } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { listWorkouts, readDeletions } from './healthConnectWorkouts';
import type { HealthAccess, HealthReader, WorkoutQuery, WorkoutReadResult } from './healthReader';
import { readWorkoutSource } from './workoutReading';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
/** Health Connect does not distinguish a denied permission from one that was never requested. */
const HAS_REQUESTED_KEY = 'healthConnect/hasRequestedAccess';

/** Resolves with the reason for which Health Connect cannot be used, or with null. */
async function initializeClient(): Promise<'updateRequired' | 'unavailable' | null> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_AVAILABLE) {
    await initialize();
    return null;
  }
  return sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unavailable' : 'updateRequired';
}

async function getReadPermissions(): Promise<Set<string>> {
  const permissions = await getGrantedPermissions();
  const readPermissions = permissions.filter(({ accessType }) => accessType === 'read');
  return new Set(readPermissions.map(({ recordType }) => recordType));
}

async function getAccess(): Promise<HealthAccess> {
  const unavailability = await initializeClient();
  if (unavailability) {
    return unavailability;
  }
  const permissions = await getReadPermissions();
  if (permissions.has('ExerciseSession') && permissions.has('Distance')) {
    return permissions.has('HeartRate') ? 'granted' : 'grantedWithoutHeartRate';
  }
  if (permissions.size > 0) {
    return 'partlyGranted';
  }
  return (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'notRequested';
}

async function requestAccess(): Promise<HealthAccess> {
  const unavailability = await initializeClient();
  if (unavailability) {
    return unavailability;
  }
  await requestPermission([
    { accessType: 'read', recordType: 'ExerciseSession' },
    { accessType: 'read', recordType: 'Distance' },
    { accessType: 'read', recordType: 'HeartRate' },
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
  ]);
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getAccess();
}

async function openSettings(access: HealthAccess): Promise<void> {
  if (access === 'updateRequired' || access === 'unavailable') {
    await openURL(PLAY_STORE_URL);
  } else {
    openHealthConnectSettings();
  }
}

/** Without the permission, a background read can succeed with no data and still advance the token. */
function assertReadAllowed(permissions: Set<string>): void {
  if (AppState.currentState === 'background' && !permissions.has('BackgroundAccessPermission')) {
    throw new Error('A background read requires READ_HEALTH_DATA_IN_BACKGROUND');
  }
}

async function readWorkouts(query: WorkoutQuery): Promise<WorkoutReadResult> {
  await initialize();
  const permissions = await getReadPermissions();
  assertReadAllowed(permissions);
  const result = await readWorkoutSource(
    { readDeletions, listWorkouts: () => listWorkouts(query, permissions.has('HeartRate')) },
    query,
  );
  // The runner can leave the app during the read.
  assertReadAllowed(permissions);
  return result;
}

export function createHealthConnectReader(): HealthReader {
  return { storeKind: 'healthConnect', getAccess, requestAccess, openSettings, readWorkouts };
}
