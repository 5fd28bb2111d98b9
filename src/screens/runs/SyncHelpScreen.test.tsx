import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import {
  interceptNextUpload,
  listStoredRunIds,
  rejectUploadsOf,
} from '../../../test/support/apiRequests';
import { silenceErrorLog } from '../../../test/support/errorLog';
import { openTab, pressButton } from '../../../test/support/screenActions';
import { buildSyncedRun } from '../../../test/support/syncFixtures';
import { renderSyncedApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';

const STORE_NAME = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';

silenceErrorLog();

async function openSyncHelp() {
  await openTab('You');
  await pressButton(/^Where's my run\?/);
}

async function renderSyncHelp() {
  const app = await renderSyncedApp();
  await openSyncHelp();
  return app;
}

it('shows the access state, the last sync and the unsent runs', async () => {
  await renderSyncHelp();

  expect(screen.getByLabelText(`${STORE_NAME}: Connected`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last sync: 12:00 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Runs waiting to be sent: 0')).toBeOnTheScreen();
});

it('opens from the reconnect card and shows the denial', async () => {
  await renderSyncedApp(createTestEnvironment({ deviceState: { healthAccess: 'denied' } }));

  await pressButton("Where's my run?");

  expect(await screen.findByLabelText(`${STORE_NAME}: Access is off`)).toBeOnTheScreen();
});

it('uploads a new run on Sync now', async () => {
  const { api, device } = await renderSyncHelp();
  device.setState({ workouts: [buildSyncedRun()] });

  await pressButton('Sync now');

  expect(listStoredRunIds(api)).toEqual(['a']);
});

it('says why a run is still unsent', async () => {
  const { api, device } = await renderSyncHelp();
  device.setState({ workouts: [buildSyncedRun()] });
  interceptNextUpload(api, () => buildErrorResponse(429, 'rateLimited'));

  await pressButton('Sync now');

  expect(screen.getByLabelText('Runs waiting to be sent: 1')).toBeOnTheScreen();
  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();
});

it('says so when the health store cannot be read', async () => {
  const { adapters } = await renderSyncHelp();
  jest.spyOn(adapters.healthReader, 'readWorkouts').mockRejectedValue(new Error('Code=6'));

  await pressButton('Sync now');

  expect(screen.getByText(`We couldn't read ${STORE_NAME}`, { exact: false })).toBeOnTheScreen();
});

it('counts unreadable workouts', async () => {
  const { adapters } = await renderSyncHelp();
  jest.spyOn(adapters.healthReader, 'readWorkouts').mockResolvedValue({
    runs: [],
    deletedWorkoutIds: [],
    unreadableWorkoutIds: ['a', 'b'],
    nextChangeToken: null,
  });

  await pressButton('Sync now');

  expect(screen.getByText(/^We couldn't read 2 workouts/)).toBeOnTheScreen();
});

it('lists a rejection that was dismissed on Home', async () => {
  const environment = createTestEnvironment({ deviceState: { workouts: [buildSyncedRun()] } });
  rejectUploadsOf(environment.api, 'a', 'invalidDuration');
  await renderSyncedApp(environment);
  await pressButton('Got it');

  await openSyncHelp();

  expect(screen.getByText("1 run couldn't be added")).toBeOnTheScreen();
});

it("shows a running app's steps for this phone's health store", async () => {
  await renderSyncHelp();

  await pressButton('Garmin Connect');

  expect(screen.getByText(/^In Garmin Connect/)).toHaveTextContent(STORE_NAME, { exact: false });
});
