import {
  interceptNextUpload,
  listStoredRunIds,
  listUploads,
} from '../../../test/support/apiRequests';
import { silenceErrorLog } from '../../../test/support/errorLog';
import { buildRunRecords, createHealthConnectStore } from '../../../test/support/fakeHealthConnect';
import {
  buildSyncedRun,
  getInstantDaysAgo,
  launchSessionWithWorkouts,
} from '../../../test/support/syncFixtures';
import { advanceDeviceClock } from '../../../test/support/testEnvironment';

silenceErrorLog();

it('reads 30 days on the first sync', async () => {
  const { api, runSync } = await launchSessionWithWorkouts([
    buildSyncedRun({ id: 'inside', startAt: getInstantDaysAgo(29.9) }),
    buildSyncedRun({ id: 'outside', startAt: getInstantDaysAgo(30.1) }),
  ]);

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['inside']);
});

it('reads all the time since the last complete read', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([]);
  await runSync.syncRuns();
  device.setState({ workouts: [buildSyncedRun()] });
  advanceDeviceClock(device, 60);

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it('reads the time during which Apple Health showed no workouts', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([]);
  await runSync.syncRuns();
  device.setState({ healthAccess: 'noWorkoutsVisible' });
  advanceDeviceClock(device, 60);
  await runSync.syncRuns();
  device.setState({ healthAccess: 'granted', workouts: [buildSyncedRun()] });

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it('finds a workout that a watch delivers 20 days late', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([]);
  await runSync.syncRuns();
  device.setState({ workouts: [buildSyncedRun({ startAt: getInstantDaysAgo(20) })] });

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it("finds a run after the phone's clock was a year ahead", async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  advanceDeviceClock(device, 365);
  await runSync.syncRuns();
  advanceDeviceClock(device, -365);

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it('uploads nothing when nothing changed', async () => {
  const { api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  await runSync.syncRuns();

  await runSync.syncRuns();

  expect(listUploads(api)).toHaveLength(1);
});

it('uploads only the edited run', async () => {
  const otherRun = buildSyncedRun({ id: 'b' });
  const run = buildSyncedRun({ startAt: getInstantDaysAgo(8.1) });
  const { api, device, runSync } = await launchSessionWithWorkouts([run, otherRun]);
  await runSync.syncRuns();
  device.setState({ workouts: [{ ...run, distanceMi: 4 }, otherRun] });

  await runSync.syncRuns();

  expect(listUploads(api)[1].runs).toMatchObject([{ id: 'a', distanceMi: 4 }]);
});

it('replaces a queued run with its newer version', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  interceptNextUpload(api, () => ({ status: 502 }));
  await runSync.syncRuns();
  device.setState({ workouts: [buildSyncedRun({ distanceMi: 4 })] });

  await runSync.syncRuns();

  expect(listUploads(api)[1].runs).toMatchObject([{ distanceMi: 4 }]);
});

it('uploads an undone edit whose first upload lost its response', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  await runSync.syncRuns();
  device.setState({ workouts: [buildSyncedRun({ distanceMi: 4 })] });
  interceptNextUpload(api, (handleRequest) => ({ ...handleRequest(), status: 504, data: '' }));
  await runSync.syncRuns();
  device.setState({ workouts: [buildSyncedRun()] });

  await runSync.syncRuns();

  expect(api.state.syncedRunsById.get('a').distanceMi).toBe(3.1);
});

it('keeps the distance and heart rate that a later read lacks', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  await runSync.syncRuns();
  device.setState({ workouts: [buildSyncedRun({ distanceMi: null, avgHeartRate: null })] });

  await runSync.syncRuns();

  expect(api.state.syncedRunsById.get('a')).toMatchObject({ distanceMi: 3.1, avgHeartRate: 150 });
});

it('does not delete a run that was deleted and written again under one id', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  await runSync.syncRuns();
  device.setState({ deletedWorkoutIds: ['a'] });

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it('does not upload a queued run that has been deleted', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  interceptNextUpload(api, () => ({ status: 502 }));
  await runSync.syncRuns();
  device.setState({ workouts: [], deletedWorkoutIds: ['a'] });

  await runSync.syncRuns();

  expect(listUploads(api)[1]).toEqual({ runs: [], deletedRunIds: ['a'] });
});

describe("under Health Connect's read quota", () => {
  async function launchSessionWithRecords(records) {
    const store = createHealthConnectStore(records);
    const session = await launchSessionWithWorkouts([]);
    session.adapters.healthReader = store.reader;
    return { ...session, store };
  }

  async function launchSessionWithUnreadableReplacement() {
    const session = await launchSessionWithRecords(buildRunRecords({ id: 'original' }));
    await session.runSync.syncRuns();
    Object.assign(session.store, buildRunRecords({ id: 'replacement' }), {
      deletedIds: ['original'],
      remainingAggregateCount: 0,
    });
    await session.runSync.syncRuns();
    return session;
  }

  it('continues with the workouts that the previous sync could not read', async () => {
    const { api, runSync, store } = await launchSessionWithRecords(
      buildRunRecords(
        { id: 'a', startAt: getInstantDaysAgo(15) },
        { id: 'b', startAt: getInstantDaysAgo(20) },
      ),
    );
    store.remainingAggregateCount = 2;
    await runSync.syncRuns();
    store.remainingAggregateCount = 2;

    await runSync.syncRuns();

    expect(listUploads(api)).toMatchObject([{ runs: [{ id: 'a' }] }, { runs: [{ id: 'b' }] }]);
  });

  it('holds a deletion while its replacement is unreadable', async () => {
    const { api, runSync } = await launchSessionWithUnreadableReplacement();

    await runSync.syncRuns();

    expect(listStoredRunIds(api)).toEqual(['original']);
  });

  it('sends the held deletion together with the replacement', async () => {
    const { api, runSync, store } = await launchSessionWithUnreadableReplacement();
    store.remainingAggregateCount = Infinity;

    await runSync.syncRuns();

    expect(listUploads(api)[1]).toMatchObject({
      runs: [{ id: 'replacement' }],
      deletedRunIds: ['original'],
    });
  });
});
