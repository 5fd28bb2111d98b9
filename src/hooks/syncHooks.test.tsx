import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildHome, buildUser } from '../../dev/inMemoryApi/seedData';
import {
  interceptNextUpload,
  listRequestBodies,
  listStoredRunIds,
} from '../../test/support/apiRequests';
import { silenceErrorLog } from '../../test/support/errorLog';
import {
  advanceTime,
  emitAppState,
  goOffline,
  goOnline,
  pressButton,
} from '../../test/support/screenActions';
import { buildSyncedRun } from '../../test/support/syncFixtures';
import { renderApp, renderSyncedApp, restartApp } from '../../test/support/testApp';
import { createTestEnvironment } from '../../test/support/testEnvironment';
import { queryKeys } from '../services/queryCache';

silenceErrorLog();

describe('on launch', () => {
  it('uploads a new run', async () => {
    const { api } = await renderSyncedApp(
      createTestEnvironment({ deviceState: { workouts: [buildSyncedRun()] } }),
    );

    expect(listStoredRunIds(api)).toEqual(['a']);
  });

  it('requests the user and Home once each when there is nothing to upload', async () => {
    const app = await renderSyncedApp(
      createTestEnvironment({ deviceState: { workouts: [buildSyncedRun()] } }),
    );
    await advanceTime(60_000);
    app.api.requests.length = 0;

    restartApp(app);
    await screen.findByText(/^Synced/);
    await advanceTime(2000);

    expect(app.api.requests.map(({ route }) => route).sort()).toEqual(['GET /home', 'GET /me']);
  });

  it('shows the result of an upload that ends during the first Home request', async () => {
    const environment = createTestEnvironment({ deviceState: { workouts: [buildSyncedRun()] } });
    const { api } = environment;
    api.interceptors.set(
      'GET /home',
      (handleRequest) => new Promise((resolve) => setTimeout(resolve, 1000, handleRequest())),
    );
    interceptNextUpload(api, async (handleRequest) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      api.state.home = buildHome({ team: { ...api.state.home.team, total: 770.5 } });
      return handleRequest();
    });

    renderApp(environment);

    expect(await screen.findByText('770.5')).toBeOnTheScreen();
  });
});

describe.each([
  [
    'a return from the background',
    async () => {
      await emitAppState('background');
      await emitAppState('active');
    },
  ],
  [
    'a reconnection',
    async (device) => {
      await goOffline(device);
      await goOnline(device);
    },
  ],
  [
    'a pull to refresh',
    () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh()),
  ],
  ['a press of Sync now', () => pressButton(/^Sync now/)],
])('%s', (_triggerName, triggerSync) => {
  it('uploads a new run', async () => {
    const { api, device } = await renderSyncedApp();
    device.setState({ workouts: [buildSyncedRun()] });

    await triggerSync(device);

    await waitFor(() => expect(listStoredRunIds(api)).toEqual(['a']));
  });

  it('refetches Home although nothing is uploaded', async () => {
    const { api, device } = await renderSyncedApp();

    await triggerSync(device);

    expect(listRequestBodies(api, 'GET /home')).toHaveLength(2);
  });
});

describe('Sync now', () => {
  it('uploads a run whose upload failed, without waiting for the retry', async () => {
    const { api, device } = await renderSyncedApp();
    device.setState({ workouts: [buildSyncedRun()] });
    interceptNextUpload(api, () => ({ status: 502 }));
    await pressButton(/^Sync now/);

    await pressButton(/^Sync now/);

    expect(listStoredRunIds(api)).toEqual(['a']);
    expect(screen.getByText('Synced 12:00 PM')).toBeOnTheScreen();
  });

  it('keeps the last sync time when the Home request fails after the upload step', async () => {
    const { api } = await renderSyncedApp();
    await advanceTime(120_000);
    api.interceptors.set(
      'GET /home',
      () => new Promise((resolve) => setTimeout(resolve, 1000, { status: 504 })),
    );

    await pressButton(/^Sync now/);
    await advanceTime(1000);

    expect(screen.getByText('Offline, last synced 12:00 PM')).toBeOnTheScreen();
  });
});

it('does not refetch Home when a system sheet closes', async () => {
  const { api } = await renderSyncedApp();

  await emitAppState('inactive');
  await emitAppState('active');

  expect(listRequestBodies(api, 'GET /home')).toHaveLength(1);
});

it.each([
  ['consent', { healthConsentAt: null }],
  ['a membership', { membershipState: 'none' }],
])('uploads as soon as the user has %s', async (_requirement, userOverrides) => {
  const { api, sessionManager } = renderApp(
    createTestEnvironment({
      apiState: { user: buildUser(userOverrides) },
      deviceState: { workouts: [buildSyncedRun()] },
    }),
  );
  await screen.findAllByRole('button');
  const { queryClient } = sessionManager.store.getState().userSession;
  api.state.user = buildUser();

  await act(async () => queryClient.setQueryData(queryKeys.user, buildUser()));

  await waitFor(() => expect(listStoredRunIds(api)).toEqual(['a']));
});
