// Replaces the library's native calls. Records have the shapes that its Swift sources produce.
import * as healthKit from '@kingstinct/react-native-healthkit';
import { createAppleHealthReader } from '../../src/adapters/health/appleHealthReader';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  configureBackgroundTypes: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryStatisticsForQuantitySeparateBySource: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
  subscribeToChanges: jest.fn(),
}));

const library = jest.mocked(healthKit);

export const WATCH = { name: 'Apple Watch', bundleIdentifier: 'com.apple.health.81A1' };
export const STRAVA = { name: 'Strava', bundleIdentifier: 'com.strava.stravaride' };
export const LOCKED_PHONE_ERROR = new Error(
  'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"',
);

/** By default the reference run: 3.1 mi in 1,674 s. A null measurement is absent. */
export function buildWorkout({
  startAt = '2027-01-06T12:00:00Z',
  durationSec = 1674,
  elapsedSec = durationSec,
  distanceMeters = 4988.9664,
  heartRate = null,
  source = WATCH,
  ...overrides
} = {}) {
  return {
    uuid: 'reference',
    workoutActivityType: 37,
    startDate: new Date(startAt),
    endDate: new Date(Date.parse(startAt) + elapsedSec * 1000),
    hasUndeterminedDuration: false,
    duration: { unit: 's', quantity: durationSec },
    totalDistance:
      distanceMeters === null ? undefined : { unit: 'meters', quantity: distanceMeters },
    metadata: {},
    sourceRevision: { source, version: '26.1', operatingSystemVersion: '26.1.0' },
    getStatistic: async (identifier, unit) =>
      identifier === 'HKQuantityTypeIdentifierHeartRate' && heartRate !== null
        ? { averageQuantity: { unit, quantity: heartRate }, sources: [] }
        : undefined,
    ...overrides,
  };
}

function matchesFilter(workout, { workoutActivityType, date }) {
  return (
    workout.workoutActivityType === workoutActivityType &&
    workout.endDate >= date.startDate &&
    workout.startDate < date.endDate
  );
}

/** The real reader on a store whose content the test can change. */
export function createHealthKitStore(workouts = []) {
  const store = { workouts, deletedIds: [], library, reader: createAppleHealthReader() };
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  library.isHealthDataAvailable.mockReturnValue(true);
  library.getRequestStatusForAuthorization.mockResolvedValue(
    healthKit.AuthorizationRequestStatus.unnecessary,
  );
  library.queryStatisticsForQuantitySeparateBySource.mockResolvedValue([]);
  library.queryWorkoutSamples.mockImplementation(async ({ filter, limit }) =>
    store.workouts
      .filter((workout) => !filter || matchesFilter(workout, filter))
      .slice(0, limit || undefined),
  );
  library.queryWorkoutSamplesWithAnchor.mockImplementation(async ({ anchor }) => ({
    workouts: anchor ? [] : store.workouts,
    deletedSamples: store.deletedIds
      .slice(Number(anchor ?? 0))
      .map((uuid) => ({ uuid, metadata: {} })),
    newAnchor: String(store.deletedIds.length),
  }));
  return store;
}
