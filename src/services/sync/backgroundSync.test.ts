import { screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { listStoredRunIds } from '../../../test/support/apiRequests';
import { silenceErrorLog } from '../../../test/support/errorLog';
import {
  buildWorkout,
  createHealthKitStore,
  LOCKED_PHONE_ERROR,
} from '../../../test/support/fakeHealthKit';
import { renderApp, renderSyncedApp } from '../../../test/support/testApp';
import { advanceDeviceClock, createTestEnvironment } from '../../../test/support/testEnvironment';
import { refreshReminders } from '../reminders/reminderService';
import { createSessionManager } from '../sessionManager';
import { registerBackgroundSync } from './backgroundSync';

jest.mock('../reminders/reminderService');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));

silenceErrorLog();
afterEach(() => {
  AppState.currentState = 'active';
});

function launchInBackground({ adapters, api } = createTestEnvironment()) {
  AppState.currentState = 'background';
  const { reader, library } = createHealthKitStore([buildWorkout()]);
  adapters.healthReader = reader;
  const sessionManager = createSessionManager(adapters);
  registerBackgroundSync(adapters, sessionManager);
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall;
  return { adapters, api, library, runTask, sessionManager, taskName };
}

it('registers the task that it defines', () => {
  const { taskName } = launchInBackground();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

it('uploads runs while no screen is mounted', async () => {
  const { api, runTask } = launchInBackground();

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(listStoredRunIds(api)).toEqual(['reference']);
});

it('uploads runs when HealthKit reports a change', async () => {
  const { api, library } = launchInBackground();
  await waitFor(() => expect(library.subscribeToChanges).toHaveBeenCalled());
  const [typeIdentifier, reportChange] = library.subscribeToChanges.mock.lastCall;

  reportChange({ typeIdentifier });

  await waitFor(() => expect(listStoredRunIds(api)).toEqual(['reference']));
});

it('refreshes the reminders only after a sync that uploaded a run', async () => {
  const { runTask } = launchInBackground();
  jest.mocked(refreshReminders).mockClear();

  await runTask();
  await runTask();

  expect(refreshReminders).toHaveBeenCalledTimes(1);
});

it('uses the session that the screens opened', async () => {
  const { runTask, sessionManager } = launchInBackground();
  await sessionManager.restoreSession();
  const { runSync } = sessionManager.store.getState().userSession;

  await runTask();

  expect(runSync.store.getState().syncState.uploadedRuns).toHaveLength(1);
});

it('reads nothing while signed out', async () => {
  const { library, runTask } = launchInBackground(
    createTestEnvironment({ deviceState: { storedSession: null } }),
  );

  await runTask();

  expect(library.queryWorkoutSamples).not.toHaveBeenCalled();
});

it('reads nothing when consent cannot be confirmed', async () => {
  const { library, runTask } = launchInBackground(
    createTestEnvironment({ deviceState: { isOffline: true } }),
  );

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(library.queryWorkoutSamples).not.toHaveBeenCalled();
});

it('keeps the session and healthLinked on a locked phone', async () => {
  const { api, library, runTask, sessionManager } = launchInBackground();
  library.queryWorkoutSamples.mockRejectedValue(LOCKED_PHONE_ERROR);

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(sessionManager.store.getState().status).toBe('signedIn');
  expect(api.state.user.healthLinked).toBe(true);
});

it('does not sign out when the keychain is locked', async () => {
  const { adapters, runTask, sessionManager } = launchInBackground();
  jest
    .spyOn(adapters.tokenStorage, 'readSession')
    .mockRejectedValue(new Error('User interaction is not allowed'));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(sessionManager.store.getState().status).toBe('restoring');
});

it.each([
  ['online', false],
  ['offline', true],
])('keeps the stored Home and its sync time after an %s launch', async (_network, isOffline) => {
  const app = await renderSyncedApp();
  screen.unmount();
  advanceDeviceClock(app.device, 2);
  app.device.setState({ isOffline });

  await launchInBackground(app).runTask();

  app.device.setState({ isOffline: true });
  renderApp(app);
  expect(await screen.findByText('761.1')).toBeOnTheScreen();
  expect(await screen.findByText('Offline, last synced Fri, Jan 8, 12:00 PM')).toBeOnTheScreen();
});
