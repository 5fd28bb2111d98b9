import { hideRun } from '../../src/services/api/runsApi';
import { buildWorkout, createHealthKitStore, STRAVA } from '../support/fakeHealthKit';
import { createServerMember, syncToServer } from '../support/serverFixtures';

it('scores 4,988.9664 m in 1,674 s as 142.1', async () => {
  const runs = await syncToServer(createHealthKitStore([buildWorkout()]));

  expect(runs).toMatchObject([
    { distanceMi: 3.1, rawScore: 142.1, status: 'counted', isBest: true },
  ]);
});

it.each([{}, undefined])('scores a workout with metadata %j as outdoor', async (metadata) => {
  const runs = await syncToServer(createHealthKitStore([buildWorkout({ metadata })]));

  expect(runs).toMatchObject([{ type: 'outdoor', rawScore: 142.1 }]);
});

it('scores the active duration, not the elapsed time', async () => {
  const runs = await syncToServer(createHealthKitStore([buildWorkout({ elapsedSec: 1974 })]));

  expect(runs).toMatchObject([{ rawScore: 142.1 }]);
});

it('does not count a workout with HKWasUserEntered', async () => {
  const workout = buildWorkout({ metadata: { HKWasUserEntered: true } });

  const runs = await syncToServer(createHealthKitStore([workout]));

  expect(runs).toMatchObject([{ status: 'ineligible', statusReason: 'manualEntry' }]);
});

it('stores a run whose source name the server would refuse', async () => {
  const source = { ...STRAVA, name: `\0\ud83c${'🏃'.repeat(300)}` };

  const runs = await syncToServer(createHealthKitStore([buildWorkout({ source })]));

  expect(runs).toMatchObject([{ rawScore: 142.1, sourceName: '🏃'.repeat(100) }]);
});

it.each([
  ['invalidDuration', { startAt: '2027-01-05T12:00:00Z', durationSec: NaN, elapsedSec: 60 }],
  ['endInFuture', { startAt: '2027-01-08T22:00:00Z' }],
])('reports %s and stores the rest of the batch', async (code, options) => {
  const member = await createServerMember(
    createHealthKitStore([buildWorkout(), buildWorkout({ uuid: 'impossible', ...options })]),
  );

  await member.runSync.syncRuns();

  expect(await member.listRuns()).toMatchObject([{ id: 'reference' }]);
  expect(member.runSync.store.getState().syncState.rejections).toMatchObject([
    { id: 'impossible', code },
  ]);
});

describe("with another app's copy of the run", () => {
  const original = buildWorkout({ heartRate: 150 });
  const copy = buildWorkout({
    uuid: 'copy',
    source: STRAVA,
    startAt: '2027-01-06T12:00:05Z',
    distanceMeters: 3.12 * 1609.344,
    durationSec: 1680,
  });
  const duplicateRun = { id: 'copy', statusReason: 'duplicate' };

  it.each([
    ['the original', original, copy],
    ['the copy', copy, original],
  ])(
    'counts only the original when %s arrives first',
    async (_name, firstWorkout, secondWorkout) => {
      const store = createHealthKitStore([firstWorkout]);
      const member = await createServerMember(store);
      await member.runSync.syncRuns();
      store.workouts.push(secondWorkout);

      await member.runSync.syncRuns();

      expect(await member.listRuns()).toMatchObject([
        duplicateRun,
        { rawScore: 142.1, isBest: true },
      ]);
    },
  );

  it('does not promote the copy when the original is hidden', async () => {
    const member = await createServerMember(createHealthKitStore([original, copy]));
    await member.runSync.syncRuns();

    await hideRun(member.http, 'reference');

    expect(await member.listRuns()).toMatchObject([
      { id: 'copy', isBest: false },
      { status: 'hidden' },
    ]);
  });

  it('does not promote the copy when the original is flagged', async () => {
    const runs = await syncToServer(createHealthKitStore([buildWorkout({ heartRate: 70 }), copy]));

    expect(runs).toMatchObject([duplicateRun, { status: 'flagged' }]);
  });
});

describe('with a workout that has no distance', () => {
  const options = { uuid: 'earlier', startAt: '2027-01-05T12:00:00Z', durationSec: 1500 };
  const workoutWithoutDistance = buildWorkout({ ...options, distanceMeters: null });

  it('lists it as noDistance and scores the next run', async () => {
    const runs = await syncToServer(createHealthKitStore([workoutWithoutDistance, buildWorkout()]));

    expect(runs).toMatchObject([
      { rawScore: 142.1 },
      { statusReason: 'noDistance', rawScore: null, paceSecPerMi: null },
    ]);
  });

  it('scores it when the distance arrives', async () => {
    const store = createHealthKitStore([workoutWithoutDistance]);
    const member = await createServerMember(store);
    await member.runSync.syncRuns();
    store.workouts = [buildWorkout({ ...options, distanceMeters: 5000 })];

    await member.runSync.syncRuns();

    expect(await member.listRuns()).toMatchObject([{ status: 'counted', rawScore: 155.3 }]);
  });
});

describe('after runs of 142.1 and 130.0 were synced', () => {
  const slowerWorkout = buildWorkout({
    uuid: 'slower',
    startAt: '2027-01-05T12:00:00Z',
    distanceMeters: 3 * 1609.344,
    durationSec: 1800,
  });
  let store;
  let member;

  beforeEach(async () => {
    store = createHealthKitStore([buildWorkout(), slowerWorkout]);
    member = await createServerMember(store);
    await member.runSync.syncRuns();
  });

  it('makes 130.0 the best when the store reports the other as deleted', async () => {
    store.workouts = [slowerWorkout];
    store.deletedIds = ['reference'];

    await member.runSync.syncRuns();

    expect(await member.listRuns()).toMatchObject([{ rawScore: 130, isBest: true }]);
  });

  it('removes nothing after an empty read', async () => {
    store.workouts = [];

    await member.runSync.syncRuns();

    expect(await member.listRuns()).toMatchObject([{ rawScore: 142.1 }, { rawScore: 130 }]);
  });

  it('keeps a hidden run hidden when an edit replaces its id', async () => {
    await hideRun(member.http, 'reference');
    store.workouts = [buildWorkout({ uuid: 'replacement' }), slowerWorkout];
    store.deletedIds = ['reference'];

    await member.runSync.syncRuns();

    expect(await member.listRuns()).toMatchObject([
      { id: 'replacement', status: 'hidden' },
      { id: 'slower' },
    ]);
  });
});
