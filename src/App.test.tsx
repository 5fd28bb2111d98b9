import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { buildErrorResponse } from '../dev/inMemoryApi/inMemoryApi';
import { buildNewUser } from '../dev/inMemoryApi/seedData';
import { advanceTime, pressButton } from '../test/support/screenActions';
import { CACHE_SAVE_DELAY_MS, renderApp, restartApp } from '../test/support/testApp';
import { createTestEnvironment } from '../test/support/testEnvironment';
import { useAppearanceStore } from './stores/appearanceStore';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(async () => {
  jest.mocked(SplashScreen.hide).mockClear();
  await useAppearanceStore.persist.rehydrate();
});

function createPendingPromise() {
  return new Promise(() => undefined);
}

async function renderWithFailedUserRequest() {
  const environment = createTestEnvironment();
  environment.api.interceptors.set('GET /me', () => buildErrorResponse(500, 'internalError'));
  renderApp(environment);
  await screen.findByText("Couldn't load this");
  return environment;
}

it('replaces the splash screen with the tabs for a member with a stored session', async () => {
  renderApp();

  await screen.findByLabelText('My Runs');

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('keeps the splash screen, and shows no Welcome, until the stored session is read', async () => {
  const environment = createTestEnvironment();
  environment.adapters.tokenStorage.readSession = createPendingPromise;

  renderApp(environment);
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.queryByText('Sign in with Apple')).toBeNull();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('keeps the splash screen until the stored appearance is read', async () => {
  useAppearanceStore.setState({ isRestored: false });

  renderApp(createTestEnvironment({ deviceState: { storedSession: null } }));
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('replaces the splash screen with a spinner while the first user request is pending', async () => {
  const environment = createTestEnvironment();
  environment.api.interceptors.set('GET /me', createPendingPromise);

  renderApp(environment);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('refetches a recently cached user at launch', async () => {
  const environment = renderApp(createTestEnvironment({ apiState: { user: buildNewUser() } }));
  await screen.findByText('Step 1 of 3');
  await advanceTime(CACHE_SAVE_DELAY_MS);
  environment.api.state.user.displayName = 'Robin';

  restartApp(environment);

  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
});

it('retries a failed user request when no user is cached', async () => {
  const { api } = await renderWithFailedUserRequest();
  api.interceptors.clear();

  await pressButton('Try again');

  // The timeout ends before the automatic retry, so only the button can have loaded the user.
  expect(await screen.findByLabelText('My Runs', {}, { timeout: 1000 })).toBeOnTheScreen();
});

it('offers sign-out when the user request fails and no user is cached', async () => {
  await renderWithFailedUserRequest();

  await pressButton('Sign out');

  expect(await screen.findByText('Sign in with Apple')).toBeOnTheScreen();
});

it('recovers through the root error boundary when the stored session is unreadable', async () => {
  const environment = createTestEnvironment();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest
    .spyOn(environment.adapters.tokenStorage, 'readSession')
    .mockRejectedValueOnce(new Error('The keychain is locked'));
  renderApp(environment);

  await pressButton('Try again');

  expect(await screen.findByLabelText('My Runs')).toBeOnTheScreen();
});
