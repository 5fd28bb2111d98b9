import {
  buildDistance,
  buildHeartRate,
  buildRunRecords,
  buildSegment,
  createHealthConnectStore,
  STRAVA_PACKAGE,
} from '../support/fakeHealthConnect';
import { createServerMember, syncToServer } from '../support/serverFixtures';
import { buildSyncedRuns } from '../support/syncFixtures';

it('scores 4,988.9664 m in 1,674 s as 142.1', async () => {
  const runs = await syncToServer(createHealthConnectStore(buildRunRecords({})));

  expect(runs).toMatchObject([
    { distanceMi: 3.1, rawScore: 142.1, status: 'counted', isBest: true },
  ]);
});

it("scores only the distance of the session's own origin", async () => {
  const store = createHealthConnectStore(
    buildRunRecords({ elapsedSec: 1500, distanceMeters: 5000 }),
  );
  store.distances.push(
    buildDistance({ elapsedSec: 1500, distanceMeters: 4900, dataOrigin: STRAVA_PACKAGE }),
  );

  const runs = await syncToServer(store);

  expect(runs).toMatchObject([{ distanceMi: 3.106856, rawScore: 155.3 }]);
});

it.each([
  [56, [{ type: 'outdoor', rawScore: 130 }]],
  [57, [{ type: 'treadmill', rawScore: 130 }]],
  [79, []],
])('imports exercise type %i as %j', async (exerciseType, expectedRuns) => {
  const records = buildRunRecords({ exerciseType, elapsedSec: 1800, distanceMeters: 3 * 1609.344 });

  expect(await syncToServer(createHealthConnectStore(records))).toMatchObject(expectedRuns);
});

it('scores the duration without a pause segment', async () => {
  const pause = buildSegment(39, { startAt: '2027-01-06T12:10:00Z', elapsedSec: 300 });
  const records = buildRunRecords({ elapsedSec: 1974, segments: [pause] });

  expect(await syncToServer(createHealthConnectStore(records))).toMatchObject([
    { rawScore: 142.1 },
  ]);
});

it.each([
  [3, { status: 'ineligible', statusReason: 'manualEntry' }],
  [0, { status: 'counted' }],
])('stores recordingMethod %i as %j', async (recordingMethod, expectedRun) => {
  const runs = await syncToServer(createHealthConnectStore(buildRunRecords({ recordingMethod })));

  expect(runs).toMatchObject([expectedRun]);
});

it('counts a run whose BPM_AVG is 0, with no heart rate', async () => {
  const runs = await syncToServer(createHealthConnectStore(buildRunRecords({})));

  expect(runs).toMatchObject([{ status: 'counted', avgHeartRate: null }]);
});

it('flags a run when a heart rate of 70 arrives for an unchanged session', async () => {
  const store = createHealthConnectStore(buildRunRecords({}));
  const member = await createServerMember(store);
  await member.runSync.syncRuns();
  store.heartRates = [buildHeartRate({ beatsPerMinute: 70 })];

  await member.runSync.syncRuns();

  expect(await member.listRuns()).toMatchObject([{ status: 'flagged', avgHeartRate: 70 }]);
});

it('stores 1,000 workouts in five batches', async () => {
  const records = buildRunRecords(
    ...buildSyncedRuns(1000).map(({ id, startAt }) => ({ id, startAt })),
  );
  const member = await createServerMember(createHealthConnectStore(records));

  await member.runSync.syncRuns();

  expect(member.sendUpload).toHaveBeenCalledTimes(5);
  expect(await member.listRuns()).toHaveLength(1000);
}, 120_000);
