import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { AxiosError } from 'axios';
import { buildErrorResponse } from '../../dev/inMemoryApi/inMemoryApi';
import { fetchHome } from '../../src/services/api/leagueApi';
import { queryKeys } from '../../src/services/queryCache';
import { silenceErrorLog } from '../support/errorLog';
import { buildWorkout, createHealthKitStore } from '../support/fakeHealthKit';
import { createServerMember, sendHttpRequest } from '../support/serverFixtures';
import { launchSession } from '../support/syncFixtures';

silenceErrorLog();

let store;
let member;
let cachedHome;
let rejectBlockedCall;

// The server holds one run. The health store has since replaced it and gained another.
beforeEach(async () => {
  store = createHealthKitStore([buildWorkout({ uuid: 'original' })]);
  member = await createServerMember(store);
  await member.runSync.syncRuns();
  cachedHome = member.queryClient.setQueryData(queryKeys.home, await fetchHome(member.http));
  store.workouts = [
    buildWorkout({ uuid: 'new', startAt: '2027-01-07T12:00:00Z' }),
    buildWorkout({ uuid: 'replacement' }),
  ];
  store.deletedIds = ['original'];
});

async function expectRecoveryAfterRestart() {
  await persistQueryClientSave({ queryClient: member.queryClient, ...member.persistOptions });
  member.dispose();
  // After a 401, this simulates the same user's next sign-in.
  await member.adapters.tokenStorage.writeSession(member.storedSession);
  const { queryClient, persistOptions, runSync } = await launchSession(member.adapters);
  await persistQueryClientRestore({ queryClient, ...persistOptions });

  await runSync.syncRuns();

  expect(await member.listRuns()).toMatchObject([
    { id: 'new', status: 'counted' },
    { id: 'replacement', status: 'counted' },
  ]);
  expect(runSync.store.getState().syncState).toMatchObject({
    queuedRuns: [],
    queuedDeletionIds: [],
  });
  expect(queryClient.getQueryData(queryKeys.home)).toEqual(cachedHome);
}

function respondWith(response) {
  return async (config) => ({ headers: {}, config, ...response });
}

it.each([
  ['a timeout', () => Promise.reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED))],
  ['a 401', respondWith(buildErrorResponse(401, 'unauthenticated'))],
  ['a 403', respondWith(buildErrorResponse(403, 'membershipRequired'))],
  ['a 429', respondWith(buildErrorResponse(429, 'rateLimited'))],
  ['a 500', respondWith(buildErrorResponse(500, 'internalError'))],
  ["a captive portal's HTML 200", respondWith({ status: 200, data: '<html>Log in</html>' })],
  ["a captive portal's JSON 200", respondWith({ status: 200, data: '{"captive":true}' })],
  ["a proxy's HTML 400", respondWith({ status: 400, data: '<html>Bad Request</html>' })],
  [
    'a response that is lost after the commit',
    (request) =>
      sendHttpRequest(request).then(() => Promise.reject(new AxiosError('Network Error'))),
  ],
])('stores each run once and keeps the cache after %s', async (_faultName, sendFaultyUpload) => {
  member.sendUpload.mockImplementationOnce(sendFaultyUpload);

  await member.runSync.syncRuns();

  expect(member.runSync.store.getState().syncState.queuedRuns).toHaveLength(2);
  // The stored queue is now the only copy of the changes.
  store.workouts = [];
  await expectRecoveryAfterRestart();
});

/** Resolves once call `callNumber` of the method is reached. That call then stays pending. */
function blockCall(object, methodName, callNumber, phase) {
  const originalMethod = object[methodName];
  let callCount = 0;
  return new Promise((resolve) => {
    object[methodName] = async (...parameters) => {
      callCount += 1;
      if (callCount !== callNumber) {
        return originalMethod(...parameters);
      }
      resolve(phase === 'after' ? await originalMethod(...parameters) : undefined);
      return new Promise((_resolve, reject) => {
        rejectBlockedCall = () => reject(new Error('The app was killed'));
      });
    };
  });
}

describe.each(['before', 'after'])('when the app is killed %s', (phase) => {
  it.each([
    ['the access check', () => blockCall(store.reader, 'getAccess', 1, phase)],
    ['the health read', () => blockCall(store.reader, 'readWorkouts', 1, phase)],
    ['the queue write', () => blockCall(member.storage, 'setItem', 1, phase)],
    ['the upload', () => blockCall(member.http, 'post', 1, phase)],
    ['the dequeue write', () => blockCall(member.storage, 'setItem', 2, phase)],
    ['the write of lastSyncedAt', () => blockCall(member.storage, 'setItem', 3, phase)],
  ])('%s, it stores each run once and keeps the cache', async (_stepName, blockStep) => {
    const stepReached = blockStep();

    const blockedSync = member.runSync.syncRuns();
    await stepReached;

    await expectRecoveryAfterRestart();
    rejectBlockedCall();
    await blockedSync;
  });
});
