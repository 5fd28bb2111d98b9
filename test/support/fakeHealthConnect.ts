// Replaces the library's native calls. Records have the shapes that its Kotlin sources produce.
import * as healthConnect from 'react-native-health-connect';
import { createHealthConnectReader } from '../../src/adapters/health/healthConnectReader';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(healthConnect);

const GARMIN_PACKAGE = 'com.garmin.android.apps.connectmobile';
export const STRAVA_PACKAGE = 'com.strava';

export function buildNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

function buildInterval({ startAt = '2027-01-06T12:00:00Z', elapsedSec = 1674 }) {
  const endAt = new Date(Date.parse(startAt) + elapsedSec * 1000).toISOString();
  return { startTime: startAt, endTime: endAt.replace('.000', '') };
}

function buildRecord({
  id = 'reference',
  dataOrigin = GARMIN_PACKAGE,
  recordingMethod = 1,
  ...interval
}) {
  return {
    ...buildInterval(interval),
    startZoneOffset: null,
    endZoneOffset: null,
    metadata: {
      id,
      dataOrigin,
      recordingMethod,
      clientRecordId: null,
      clientRecordVersion: 0,
      lastModifiedTime: '2027-01-06T13:00:00.123456789Z',
      device: null,
    },
  };
}

function buildLength(inMeters) {
  return { inMeters, inKilometers: inMeters / 1000, inMiles: inMeters / 1609.34 };
}

export function buildSegment(segmentType, interval) {
  return { ...buildInterval(interval), segmentType, repetitions: 0 };
}

/** By default the reference run, which lasts 1,674 s. */
export function buildSession({ exerciseType = 56, segments = [], ...options } = {}) {
  return {
    ...buildRecord(options),
    exerciseType,
    segments,
    laps: [],
    title: null,
    notes: null,
    exerciseRoute: { type: 'NO_DATA', route: [] },
  };
}

export function buildDistance({ distanceMeters = 4988.9664, ...options } = {}) {
  return { ...buildRecord(options), distance: buildLength(distanceMeters) };
}

/** A session and a distance record of the same interval for each entry of `optionsList`. */
export function buildRunRecords(...optionsList) {
  return { sessions: optionsList.map(buildSession), distances: optionsList.map(buildDistance) };
}

export function buildHeartRate({ beatsPerMinute, ...options }) {
  const record = buildRecord(options);
  return { ...record, samples: [{ time: record.startTime, beatsPerMinute }] };
}

function filterRecords(records, { timeRangeFilter, dataOriginFilter }) {
  return records.filter(
    ({ startTime, endTime, metadata }) =>
      Date.parse(endTime) > Date.parse(timeRangeFilter.startTime) &&
      Date.parse(startTime) < Date.parse(timeRangeFilter.endTime) &&
      (!dataOriginFilter || dataOriginFilter.includes(metadata.dataOrigin)),
  );
}

function aggregateRecords(store, request) {
  if (!store.permissions.includes(request.recordType)) {
    throw buildNativeError('PERMISSION_ERROR', `Caller lacks permission for ${request.recordType}`);
  }
  if (request.recordType === 'HeartRate') {
    const [record] = filterRecords(store.heartRates, request);
    return { BPM_AVG: record?.samples[0].beatsPerMinute ?? 0, MEASUREMENTS_COUNT: record ? 1 : 0 };
  }
  const records = store.isDistanceAggregateEmpty ? [] : filterRecords(store.distances, request);
  return {
    DISTANCE: buildLength(records.reduce((sum, { distance }) => sum + distance.inMeters, 0)),
  };
}

/** The real reader on a store whose content the test can change. */
export function createHealthConnectStore(content = {}) {
  const store = {
    sessions: [],
    distances: [],
    heartRates: [],
    deletedIds: [],
    permissions: ['ExerciseSession', 'Distance', 'HeartRate'],
    isDistanceAggregateEmpty: false,
    remainingAggregateCount: Infinity,
    library,
    reader: createHealthConnectReader(),
    ...content,
  };
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  library.getSdkStatus.mockResolvedValue(3);
  library.getGrantedPermissions.mockImplementation(async () =>
    store.permissions.map((recordType) => ({ accessType: 'read', recordType })),
  );
  library.readRecords.mockImplementation(async (recordType, options) => {
    const records = filterRecords(
      recordType === 'Distance' ? store.distances : store.sessions,
      options,
    );
    records.sort((a, b) => Date.parse(a.startTime) - Date.parse(b.startTime));
    return {
      records: options.ascendingOrder === false ? records.reverse() : records,
      pageToken: null,
    };
  });
  library.aggregateRecord.mockImplementation(async (request) => {
    store.remainingAggregateCount -= 1;
    if (store.remainingAggregateCount < 0) {
      throw buildNativeError('SERVICE_UNAVAILABLE', 'API call quota exceeded');
    }
    return aggregateRecords(store, request);
  });
  library.getChanges.mockImplementation(async ({ changesToken = store.deletedIds.length }) => ({
    upsertionChanges: [],
    deletionChanges: store.deletedIds.slice(Number(changesToken)).map((recordId) => ({ recordId })),
    nextChangesToken: String(store.deletedIds.length),
    hasMore: false,
    changesTokenExpired: false,
  }));
  return store;
}
