import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildUser } from '../../../dev/inMemoryApi/seedData';
import {
  interceptNextUpload,
  listRequestBodies,
  listStoredRunIds,
  listUploads,
} from '../../../test/support/apiRequests';
import { silenceErrorLog } from '../../../test/support/errorLog';
import { buildSyncedRun, launchSessionWithWorkouts } from '../../../test/support/syncFixtures';

const SERVER_ERROR = buildErrorResponse(500, 'internalError');

silenceErrorLog();
beforeEach(() => jest.useFakeTimers());

it.each([
  ['consent', { healthConsentAt: null }],
  ['a membership', { membershipState: 'expired' }],
])('does not touch the health store without %s', async (_requirement, userOverrides) => {
  const { adapters, api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()], {
    user: buildUser(userOverrides),
  });
  const getAccess = jest.spyOn(adapters.healthReader, 'getAccess');

  await runSync.syncRuns();

  expect(getAccess).not.toHaveBeenCalled();
  expect(listUploads(api)).toEqual([]);
});

it('retries an unreadable workout after 5 seconds', async () => {
  const { adapters, api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  jest.spyOn(adapters.healthReader, 'readWorkouts').mockResolvedValueOnce({
    runs: [],
    deletedWorkoutIds: [],
    unreadableWorkoutIds: ['a'],
    nextChangeToken: null,
  });
  await runSync.syncRuns();

  await jest.advanceTimersByTimeAsync(5000);

  expect(listStoredRunIds(api)).toEqual(['a']);
});

describe('during a sync', () => {
  async function launchSessionDuringUpload() {
    const session = await launchSessionWithWorkouts([buildSyncedRun()]);
    interceptNextUpload(
      session.api,
      (handleRequest) => new Promise((resolve) => setTimeout(() => resolve(handleRequest()), 1000)),
    );
    void session.runSync.syncRuns();
    await jest.advanceTimersByTimeAsync(500);
    return session;
  }

  it('uploads an edit after the older version that is in flight', async () => {
    const { api, device, runSync } = await launchSessionDuringUpload();
    device.setState({ workouts: [buildSyncedRun({ distanceMi: 4 })] });

    void runSync.syncRuns();
    await jest.advanceTimersByTimeAsync(500);

    expect(api.state.syncedRunsById.get('a').distanceMi).toBe(4);
  });

  it('combines several requests into one further sync', async () => {
    const { adapters, runSync } = await launchSessionDuringUpload();
    const readWorkouts = jest.spyOn(adapters.healthReader, 'readWorkouts');

    void Promise.all([runSync.syncRuns(), runSync.syncNow(), runSync.syncRuns()]);
    await jest.advanceTimersByTimeAsync(500);

    expect(readWorkouts).toHaveBeenCalledTimes(1);
  });
});

describe('after a failed upload', () => {
  it('retries after 5, 10 and 20 seconds', async () => {
    const { api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
    const startMs = Date.now();
    const uploadTimesMs = [];
    api.interceptors.set('POST /runs/sync', () => {
      uploadTimesMs.push(Date.now() - startMs);
      return SERVER_ERROR;
    });

    await runSync.syncRuns();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(uploadTimesMs).toEqual([0, 5_000, 15_000, 35_000]);
  });

  it.each([
    [59_000, []],
    [60_000, ['a']],
  ])(
    'with Retry-After: 60 and a manual sync, the run ids stored after %i ms are %j',
    async (elapsedMs, expectedIds) => {
      const { api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
      interceptNextUpload(api, () => ({
        ...buildErrorResponse(429, 'rateLimited'),
        headers: { 'retry-after': '60' },
      }));
      await runSync.syncRuns();

      await runSync.syncNow();
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(listStoredRunIds(api)).toEqual(expectedIds);
    },
  );

  it.each([
    ['fails', () => Promise.reject(new Error('Code=6'))],
    ['reports a denial', () => Promise.resolve('denied')],
    ['times out', () => new Promise(() => undefined)],
  ])('uploads the queue when the health store %s', async (_behavior, getAccess) => {
    const { adapters, api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
    interceptNextUpload(api, () => SERVER_ERROR);
    await runSync.syncRuns();
    adapters.healthReader.getAccess = getAccess;

    await jest.advanceTimersByTimeAsync(125_000);

    expect(listStoredRunIds(api)).toEqual(['a']);
  });

  it('does not retry after sign-out', async () => {
    const { api, runSync, sessionManager } = await launchSessionWithWorkouts([buildSyncedRun()]);
    interceptNextUpload(api, () => SERVER_ERROR);
    await runSync.syncRuns();

    await sessionManager.signOut(sessionManager.store.getState().userSession);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listUploads(api)).toHaveLength(1);
  });
});

describe('after the session expired with a queued run', () => {
  let session;

  beforeEach(async () => {
    session = await launchSessionWithWorkouts([buildSyncedRun()]);
    interceptNextUpload(session.api, () => buildErrorResponse(401, 'unauthenticated'));
    await session.runSync.syncRuns();
    session.device.setState({ workouts: [] });
  });

  async function signInAndSync() {
    await session.sessionManager.signIn('apple');
    await session.sessionManager.store.getState().userSession.runSync.syncRuns();
  }

  it('requires a sign-in', () => {
    expect(session.sessionManager.store.getState().status).toBe('expired');
  });

  it('uploads the run when the same user signs in', async () => {
    await signInAndSync();

    expect(listStoredRunIds(session.api)).toEqual(['a']);
  });

  it('does not upload the run for another user', async () => {
    session.api.state.user = buildUser({ id: 'another-user' });

    await signInAndSync();

    expect(listStoredRunIds(session.api)).toEqual([]);
  });
});

it.each([
  [true, 'denied', [{ healthLinked: false }]],
  [false, 'grantedWithoutHeartRate', [{ healthLinked: true }]],
  [true, 'granted', []],
])(
  'with healthLinked %s and access %s, sends the updates %j',
  async (healthLinked, healthAccess, expectedUpdates) => {
    const { api, device, runSync } = await launchSessionWithWorkouts([], {
      user: buildUser({ healthLinked }),
    });
    device.setState({ healthAccess });

    await runSync.syncRuns();

    expect(listRequestBodies(api, 'PUT /me/health-access')).toEqual(expectedUpdates);
  },
);
