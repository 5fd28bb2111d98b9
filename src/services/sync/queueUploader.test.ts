import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import {
  interceptNextUpload,
  listStoredRunIds,
  listUploads,
  rejectUploadsOf,
} from '../../../test/support/apiRequests';
import { silenceErrorLog } from '../../../test/support/errorLog';
import {
  buildSyncedRun,
  buildSyncedRuns,
  launchSessionWithWorkouts,
} from '../../../test/support/syncFixtures';
import { queryKeys } from '../queryCache';

silenceErrorLog();

function getSyncState(runSync) {
  return runSync.store.getState().syncState;
}

it('uploads batches of at most 200 runs, newest first', async () => {
  const runs = buildSyncedRuns(450);
  const { api, runSync } = await launchSessionWithWorkouts([...runs].reverse());

  await runSync.syncRuns();

  expect(listUploads(api).map((upload) => upload.runs)).toEqual([
    runs.slice(0, 200),
    runs.slice(200, 400),
    runs.slice(400),
  ]);
});

it('sends a deletion only after every queued run', async () => {
  const { api, device, runSync } = await launchSessionWithWorkouts(buildSyncedRuns(201));
  device.setState({ deletedWorkoutIds: ['original'] });

  await runSync.syncRuns();

  expect(listUploads(api).map((upload) => upload.deletedRunIds)).toEqual([[], ['original']]);
});

it('does not resend a stored batch when a later one fails', async () => {
  const { api, runSync } = await launchSessionWithWorkouts(buildSyncedRuns(201));
  api.interceptors.set('POST /runs/sync', (handleRequest) =>
    listUploads(api).length === 2 ? { status: 502 } : handleRequest(),
  );
  await runSync.syncRuns();

  await runSync.syncRuns();

  expect(listUploads(api).map((upload) => upload.runs.length)).toEqual([200, 1, 1]);
});

it('stops between batches when consent is withdrawn', async () => {
  const { api, queryClient, runSync } = await launchSessionWithWorkouts(buildSyncedRuns(201));
  interceptNextUpload(api, (handleRequest) => {
    queryClient.setQueryData(queryKeys.user, { ...api.state.user, healthConsentAt: null });
    return handleRequest();
  });

  await runSync.syncRuns();

  expect(listUploads(api)).toHaveLength(1);
});

it('isolates the one run for which the server rejects a batch with 400', async () => {
  const runs = buildSyncedRuns(200);
  const invalidRunId = runs[77].id;
  const { api, runSync } = await launchSessionWithWorkouts(runs);
  api.interceptors.set('POST /runs/sync', (handleRequest) =>
    api.requests.at(-1).body.runs.some(({ id }) => id === invalidRunId)
      ? buildErrorResponse(400, 'invalidRequest')
      : handleRequest(),
  );

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toHaveLength(199);
  expect(getSyncState(runSync).rejections).toMatchObject([
    { id: invalidRunId, code: 'invalidRequest' },
  ]);
  expect(listUploads(api).length).toBeLessThan(30);
});

it('does not resend an unchanged run that was rejected with invalidDuration', async () => {
  const { api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  rejectUploadsOf(api, 'a', 'invalidDuration');
  await runSync.syncRuns();

  await runSync.syncRuns();

  expect(listUploads(api)).toHaveLength(1);
});

it.each([
  ['invalidDuration', 'is corrected', { durationSec: 1700 }],
  ['endInFuture', 'is unchanged', {}],
  ['tooManyRuns', 'is unchanged', {}],
])('stores a run rejected with %s when it %s', async (code, _condition, correction) => {
  const { api, device, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  rejectUploadsOf(api, 'a', code);
  await runSync.syncRuns();
  api.interceptors.clear();
  device.setState({ workouts: [buildSyncedRun(correction)] });

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
  expect(getSyncState(runSync).rejections).toEqual([]);
});

it('keeps a repeated rejection dismissed', async () => {
  const { api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  rejectUploadsOf(api, 'a', 'endInFuture');
  await runSync.syncRuns();
  await runSync.dismissRejections();

  await runSync.syncRuns();

  expect(getSyncState(runSync).rejections).toMatchObject([{ id: 'a', isDismissed: true }]);
});
