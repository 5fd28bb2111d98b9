import { silenceErrorLog } from '../../../test/support/errorLog';
import {
  buildDistance,
  buildHeartRate,
  buildNativeError,
  buildRunRecords,
  buildSegment,
  buildSession,
  createHealthConnectStore,
  STRAVA_PACKAGE,
} from '../../../test/support/fakeHealthConnect';
import { readWorkouts } from '../../../test/support/healthFixtures';

silenceErrorLog();

async function readRuns(content) {
  return (await readWorkouts(createHealthConnectStore(content))).runs;
}

describe('sessions', () => {
  it('reads exactly two pages when the second token is an empty string', async () => {
    const store = createHealthConnectStore({ distances: [buildDistance()] });
    store.library.readRecords
      .mockResolvedValueOnce({ records: [buildSession({ id: 'a' })], pageToken: 'p2' })
      .mockResolvedValueOnce({ records: [buildSession({ id: 'b' })], pageToken: '' });

    const { runs } = await readWorkouts(store);

    expect(runs).toMatchObject([{ id: 'a' }, { id: 'b' }]);
    expect(store.library.readRecords.mock.calls.map(([, { pageToken }]) => pageToken)).toEqual([
      undefined,
      'p2',
    ]);
  });

  it('subtracts pause and rest segments, but not a running segment', async () => {
    const segments = [
      buildSegment(46, { startAt: '2027-01-06T12:00:00Z', elapsedSec: 600 }),
      buildSegment(39, { startAt: '2027-01-06T12:10:00Z', elapsedSec: 200 }),
      buildSegment(44, { startAt: '2027-01-06T12:20:00Z', elapsedSec: 100 }),
    ];

    expect(await readRuns(buildRunRecords({ elapsedSec: 1974, segments }))).toMatchObject([
      { durationSec: 1674 },
    ]);
  });

  it('reads a start time with nine fractional digits', async () => {
    const runs = await readRuns(buildRunRecords({ startAt: '2027-01-06T12:00:00.123456789Z' }));

    expect(runs).toMatchObject([{ startAt: '2027-01-06T12:00:00.123Z', durationSec: 1674 }]);
  });

  it.each([
    ['com.sec.android.app.shealth', 'Samsung Health'],
    ['org.example.tracker', 'org.example.tracker'],
  ])('names the origin %s "%s"', async (dataOrigin, sourceName) => {
    expect(await readRuns(buildRunRecords({ dataOrigin }))).toMatchObject([{ sourceName }]);
  });
});

describe('distance, when the aggregate is empty', () => {
  function buildDistanceAt(startTime, elapsedSec, distanceMeters, dataOrigin) {
    return buildDistance({
      startAt: `2027-01-06T${startTime}:00Z`,
      elapsedSec,
      distanceMeters,
      dataOrigin,
    });
  }

  it.each([
    [
      'sums consecutive records',
      [buildDistanceAt('12:00', 600, 2000), buildDistanceAt('12:10', 900, 3000)],
    ],
    [
      'counts overlapping records once',
      [buildDistanceAt('12:00', 600, 2100), buildDistanceAt('12:00', 1500, 5000)],
    ],
    ['prorates a record that outlasts the session', [buildDistanceAt('12:00', 3000, 10_000)]],
    [
      'ignores another origin',
      [buildDistanceAt('12:00', 1500, 4900, STRAVA_PACKAGE), buildDistanceAt('12:00', 1500, 5000)],
    ],
  ])('%s', async (_title, distances) => {
    const sessions = [buildSession({ elapsedSec: 1500 })];

    const [run] = await readRuns({ sessions, distances, isDistanceAggregateEmpty: true });

    expect(run.distanceMi * 1609.344).toBeCloseTo(5000);
  });

  it('is null without records', async () => {
    expect(await readRuns({ sessions: [buildSession()] })).toMatchObject([{ distanceMi: null }]);
  });
});

describe('heart rate', () => {
  it("ignores another origin's samples", async () => {
    const heartRates = [buildHeartRate({ beatsPerMinute: 55, dataOrigin: 'com.ouraring.oura' })];

    expect(await readRuns({ ...buildRunRecords({}), heartRates })).toMatchObject([
      { avgHeartRate: null },
    ]);
  });

  it('is not queried without its permission', async () => {
    const store = createHealthConnectStore(buildRunRecords({}));
    store.permissions = ['ExerciseSession', 'Distance'];

    expect((await readWorkouts(store)).runs).toMatchObject([{ avgHeartRate: null }]);
    expect(store.library.aggregateRecord).toHaveBeenCalledTimes(1);
  });
});

describe('read quota', () => {
  const records = buildRunRecords(
    { id: 'monday', startAt: '2027-01-04T12:00:00Z' },
    { id: 'tuesday', startAt: '2027-01-05T12:00:00Z' },
    { id: 'wednesday', startAt: '2027-01-06T12:00:00Z' },
  );

  it('is spent on the newest run, and no request follows its exhaustion', async () => {
    const store = createHealthConnectStore({ ...records, remainingAggregateCount: 2 });

    expect(await readWorkouts(store)).toMatchObject({
      runs: [{ id: 'wednesday' }],
      unreadableWorkoutIds: ['tuesday', 'monday'],
    });
    expect(store.library.aggregateRecord).toHaveBeenCalledTimes(3);
  });

  it('is not spent on skipped workouts', async () => {
    const store = createHealthConnectStore({ ...records, remainingAggregateCount: 2 });

    const result = await readWorkouts(store, {
      skippedWorkoutIds: new Set(['tuesday', 'wednesday']),
    });

    expect(result).toMatchObject({ runs: [{ id: 'monday' }], unreadableWorkoutIds: [] });
  });
});

describe('deletions', () => {
  const emptyPage = {
    upsertionChanges: [],
    deletionChanges: [],
    hasMore: false,
    changesTokenExpired: false,
  };

  it('reads every page', async () => {
    const store = createHealthConnectStore({ deletedIds: ['a', 'b'] });
    store.library.getChanges.mockResolvedValueOnce({
      ...emptyPage,
      deletionChanges: [{ recordId: 'a' }],
      nextChangesToken: '1',
      hasMore: true,
    });

    expect(await readWorkouts(store, { changeToken: '0' })).toMatchObject({
      deletedWorkoutIds: ['a', 'b'],
      nextChangeToken: '2',
    });
  });

  it('replaces an expired token', async () => {
    const store = createHealthConnectStore();
    store.library.getChanges.mockResolvedValueOnce({
      ...emptyPage,
      nextChangesToken: '',
      changesTokenExpired: true,
    });

    expect((await readWorkouts(store, { changeToken: 'expired' })).nextChangeToken).toBe('0');
  });

  it('replaces an invalid token', async () => {
    const store = createHealthConnectStore();
    store.library.getChanges.mockRejectedValueOnce(
      buildNativeError('ARGUMENT_VALIDATION_ERROR', 'Invalid token'),
    );

    expect((await readWorkouts(store, { changeToken: 'invalid' })).nextChangeToken).toBe('0');
  });
});
