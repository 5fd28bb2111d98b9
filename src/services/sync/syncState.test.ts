import AsyncStorage from '@react-native-async-storage/async-storage';
import { interceptNextUpload, listStoredRunIds } from '../../../test/support/apiRequests';
import { silenceErrorLog } from '../../../test/support/errorLog';
import {
  buildSyncedRun,
  buildSyncedRuns,
  launchSessionWithWorkouts,
} from '../../../test/support/syncFixtures';
import { INITIAL_SYNC_STATE, saveSyncState } from './syncState';

silenceErrorLog();

it.each([
  ['truncated JSON', '{"formatVersion":1,"queuedRu'],
  [
    'of another format version',
    JSON.stringify({ ...INITIAL_SYNC_STATE, formatVersion: 2, uploadedRuns: [buildSyncedRun()] }),
  ],
])('rebuilds the queue when the stored value is %s', async (_description, storedValue) => {
  const { api, runSync, storage } = await launchSessionWithWorkouts([buildSyncedRun()]);
  await storage.setItem('syncState', storedValue);

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it("rebuilds the queue when the stored value exceeds Android's row limit", async () => {
  const { api, runSync } = await launchSessionWithWorkouts([buildSyncedRun()]);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it('does not overwrite the queue after a transient storage failure', async () => {
  const { api, runSync, storage } = await launchSessionWithWorkouts([]);
  await saveSyncState(storage, { ...INITIAL_SYNC_STATE, queuedRuns: [buildSyncedRun()] });
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  await runSync.syncRuns();

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it('uploads runs when the disk is full', async () => {
  const { api, runSync, storage } = await launchSessionWithWorkouts([buildSyncedRun()]);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await runSync.syncRuns();

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it('stores 1,000 queued runs in less than 300 kB', async () => {
  const { api, runSync, storage } = await launchSessionWithWorkouts(buildSyncedRuns(1000));
  interceptNextUpload(api, () => ({ status: 502 }));

  await runSync.syncRuns();

  const storedValue = await storage.getItem('syncState');
  expect(JSON.parse(storedValue).queuedRuns).toHaveLength(1000);
  expect(Buffer.byteLength(storedValue)).toBeLessThan(300_000);
});

it('is erased on sign-out', async () => {
  const { runSync, sessionManager } = await launchSessionWithWorkouts([buildSyncedRun()]);
  await runSync.syncRuns();

  await sessionManager.signOut(sessionManager.store.getState().userSession);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
