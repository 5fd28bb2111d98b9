import { waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { silenceErrorLog } from '../../../test/support/errorLog';
import {
  buildWorkout,
  createHealthKitStore,
  LOCKED_PHONE_ERROR,
  STRAVA,
  WATCH,
} from '../../../test/support/fakeHealthKit';
import { readWorkouts } from '../../../test/support/healthFixtures';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const SHOULD_REQUEST = 1;

silenceErrorLog();

describe('access', () => {
  it('requests read access to workouts, distance and heart rate, and nothing else', async () => {
    const { reader, library } = createHealthKitStore();

    await reader.requestAccess();

    expect(library.requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKWorkoutTypeIdentifier',
        'HKQuantityTypeIdentifierDistanceWalkingRunning',
        'HKQuantityTypeIdentifierHeartRate',
      ],
    });
  });

  it('is granted when a workout of any type is visible', async () => {
    const { reader } = createHealthKitStore([buildWorkout({ workoutActivityType: 52 })]);

    expect(await reader.getAccess()).toBe('granted');
  });

  it('is noWorkoutsVisible, not denied, when no workout is visible', async () => {
    expect(await createHealthKitStore().reader.getAccess()).toBe('noWorkoutsVisible');
  });

  it('is notRequested, without a query, before the prompt', async () => {
    const { reader, library } = createHealthKitStore();
    library.getRequestStatusForAuthorization.mockResolvedValue(SHOULD_REQUEST);

    expect(await reader.getAccess()).toBe('notRequested');
    expect(library.queryWorkoutSamples).not.toHaveBeenCalled();
  });

  it('is unavailable on a device without HealthKit', async () => {
    const { reader, library } = createHealthKitStore();
    library.isHealthDataAvailable.mockReturnValue(false);

    expect(await reader.requestAccess()).toBe('unavailable');
    expect(library.requestAuthorization).not.toHaveBeenCalled();
  });

  it('rejects while the phone is locked', async () => {
    const { reader, library } = createHealthKitStore();
    library.queryWorkoutSamples.mockRejectedValue(LOCKED_PHONE_ERROR);

    await expect(reader.getAccess()).rejects.toThrow('Code=6');
  });

  it('opens the Health app as its settings', async () => {
    await createHealthKitStore().reader.openSettings('noWorkoutsVisible');

    expect(openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('workouts', () => {
  it('converts a running workout and ignores a walk', async () => {
    const store = createHealthKitStore([
      buildWorkout({ heartRate: 150 }),
      buildWorkout({ uuid: 'walk', workoutActivityType: 52 }),
    ]);

    expect((await readWorkouts(store)).runs).toEqual([
      {
        id: 'reference',
        startAt: '2027-01-06T12:00:00.000Z',
        endAt: '2027-01-06T12:27:54.000Z',
        type: 'outdoor',
        distanceMi: expect.closeTo(3.1, 9),
        durationSec: 1674,
        avgHeartRate: 150,
        isManualEntry: false,
        sourceName: 'Apple Watch',
      },
    ]);
  });

  it.each([
    [{ HKIndoorWorkout: true }, 'treadmill'],
    [{ HKIndoorWorkout: false }, 'outdoor'],
    [{}, 'outdoor'],
  ])('reads metadata %j as %s', async (metadata, type) => {
    const store = createHealthKitStore([buildWorkout({ metadata })]);

    expect((await readWorkouts(store)).runs).toMatchObject([{ type }]);
  });

  it("falls back to the heart rate of the workout's own source", async () => {
    const store = createHealthKitStore([buildWorkout({ source: STRAVA })]);
    store.library.queryStatisticsForQuantitySeparateBySource.mockResolvedValue([
      { source: WATCH, averageQuantity: { unit: 'count/min', quantity: 58 } },
      { source: STRAVA, averageQuantity: { unit: 'count/min', quantity: 149 } },
    ]);

    expect((await readWorkouts(store)).runs).toMatchObject([{ avgHeartRate: 149 }]);
  });

  it("falls back to the distance samples of the workout's own source", async () => {
    const store = createHealthKitStore([buildWorkout({ source: STRAVA, distanceMeters: null })]);
    store.library.queryStatisticsForQuantitySeparateBySource.mockResolvedValueOnce([
      { source: WATCH, sumQuantity: { unit: 'm', quantity: 1500 } },
      { source: STRAVA, sumQuantity: { unit: 'm', quantity: 1609.344 } },
    ]);

    expect((await readWorkouts(store)).runs).toMatchObject([{ distanceMi: 1 }]);
  });

  it('returns a run whose heart rate query fails', async () => {
    const getStatistic = () => Promise.reject(LOCKED_PHONE_ERROR);
    const store = createHealthKitStore([buildWorkout({ getStatistic })]);

    expect((await readWorkouts(store)).runs).toMatchObject([{ avgHeartRate: null }]);
  });

  it('returns the other runs when one workout is unreadable', async () => {
    const getStatistic = () => Promise.reject(new Error('Unexpected empty response'));
    const store = createHealthKitStore([
      buildWorkout({ uuid: 'unreadable', distanceMeters: null, getStatistic }),
      buildWorkout(),
    ]);

    expect(await readWorkouts(store)).toMatchObject({
      runs: [{ id: 'reference' }],
      unreadableWorkoutIds: ['unreadable'],
    });
  });

  it('returns the other runs when one workout is malformed', async () => {
    const store = createHealthKitStore([
      buildWorkout({ uuid: 'malformed', duration: undefined }),
      buildWorkout(),
    ]);

    expect(await readWorkouts(store)).toMatchObject({
      runs: [{ id: 'reference' }],
      unreadableWorkoutIds: ['malformed'],
    });
  });
});

describe('deletions', () => {
  it('returns those after the anchor', async () => {
    const store = createHealthKitStore();
    store.deletedIds = ['earlier', 'later'];

    expect(await readWorkouts(store, { changeToken: '1' })).toMatchObject({
      deletedWorkoutIds: ['later'],
      nextChangeToken: '2',
    });
  });

  it('keeps the anchor after an empty result, which can be a denial', async () => {
    const result = await readWorkouts(createHealthKitStore(), { changeToken: '7' });

    expect(result.nextChangeToken).toBe('7');
  });

  it('keeps the anchor and returns the runs when the anchored query fails', async () => {
    const store = createHealthKitStore([buildWorkout()]);
    store.library.queryWorkoutSamplesWithAnchor.mockRejectedValue(LOCKED_PHONE_ERROR);

    expect(await readWorkouts(store, { changeToken: '7' })).toMatchObject({
      runs: [{ id: 'reference' }],
      nextChangeToken: '7',
    });
  });

  it('replaces an anchor that cannot be decoded', async () => {
    const store = createHealthKitStore([buildWorkout()]);
    store.library.queryWorkoutSamplesWithAnchor.mockRejectedValueOnce(
      new Error('Invalid base64 string: ???'),
    );

    expect((await readWorkouts(store, { changeToken: '???' })).nextChangeToken).toBe('0');
  });
});

describe('background delivery', () => {
  it('subscribes after it has configured the workout type', async () => {
    const { reader, library } = createHealthKitStore();
    const listener = jest.fn();

    reader.observeWorkouts(listener);

    await waitFor(() =>
      expect(library.subscribeToChanges).toHaveBeenCalledWith('HKWorkoutTypeIdentifier', listener),
    );
    expect(library.configureBackgroundTypes.mock.invocationCallOrder[0]).toBeLessThan(
      library.subscribeToChanges.mock.invocationCallOrder[0],
    );
  });

  it('waits for the permission prompt', async () => {
    const { reader, library } = createHealthKitStore();
    library.getRequestStatusForAuthorization.mockResolvedValueOnce(SHOULD_REQUEST);
    reader.observeWorkouts(jest.fn());

    await reader.requestAccess();

    await waitFor(() => expect(library.subscribeToChanges).toHaveBeenCalled());
    expect(library.configureBackgroundTypes).toHaveBeenCalledTimes(1);
  });
});
