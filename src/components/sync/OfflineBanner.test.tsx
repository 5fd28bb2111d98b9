import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { silenceErrorLog } from '../../../test/support/errorLog';
import { advanceTime, goOffline, pressButton } from '../../../test/support/screenActions';
import { buildSyncedRun } from '../../../test/support/syncFixtures';
import { CACHE_SAVE_DELAY_MS, renderSyncedApp, restartApp } from '../../../test/support/testApp';
import { advanceDeviceClock } from '../../../test/support/testEnvironment';

silenceErrorLog();

async function syncDuringOutage(api, response) {
  api.interceptors.set('GET /home', () => response).set('GET /me', () => response);
  await pressButton(/^Sync now/);
}

it('appears when the phone loses its connection', async () => {
  const { device } = await renderSyncedApp();

  await goOffline(device);

  expect(screen.getByText('Offline, last synced 12:00 PM')).toBeOnTheScreen();
});

it('appears with the day and the cached Home on an offline start two days later', async () => {
  const app = await renderSyncedApp();
  await goOffline(app.device);
  advanceDeviceClock(app.device, 2);

  restartApp(app);

  expect(await screen.findByText('Offline, last synced Fri, Jan 8, 12:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('761.1')).toBeOnTheScreen();
});

it('counts the runs that wait to be sent', async () => {
  const { device } = await renderSyncedApp();
  await act(async () => device.setState({ isOffline: true, workouts: [buildSyncedRun()] }));

  await pressButton(/^Sync now/);

  expect(await screen.findByText('1 run waiting to be sent')).toBeOnTheScreen();
});

it.each([
  ['a 500', buildErrorResponse(500, 'internalError')],
  ["a captive portal's page", { status: 200, data: '<html>Log in</html>' }],
])('appears over the cached Home when requests get %s', async (_description, response) => {
  const { api } = await renderSyncedApp();
  await advanceTime(120_000);

  await syncDuringOutage(api, response);

  expect(await screen.findByText('Offline, last synced 12:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('761.1')).toBeOnTheScreen();
});

it('leaves the cached Home for the next launch after a failed refetch', async () => {
  const app = await renderSyncedApp();
  await syncDuringOutage(app.api, { status: 502 });
  await advanceTime(CACHE_SAVE_DELAY_MS);

  restartApp(app);

  expect(await screen.findByText('761.1')).toBeOnTheScreen();
});

it('disappears by itself when the server returns', async () => {
  const { api } = await renderSyncedApp();
  await syncDuringOutage(api, { status: 502 });
  await screen.findByText(/^Offline/);
  api.interceptors.clear();

  await advanceTime(5000);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});
