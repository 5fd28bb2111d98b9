import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildRun, buildUser } from '../../../dev/inMemoryApi/seedData';
import { openTab, pressButton } from '../../../test/support/screenActions';
import { renderApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';
import { useAppearanceStore } from '../../stores/appearanceStore';
import { darkPalette } from '../../theme';

beforeEach(() => useAppearanceStore.setState({ appearance: 'automatic' }));

async function renderYou(options = {}) {
  const environment = renderApp(createTestEnvironment(options));
  await openTab('You');
  return environment;
}

async function renderYouWithUnsentRun() {
  const environment = createTestEnvironment({ deviceState: { workouts: [buildRun()] } });
  environment.api.interceptors.set('POST /runs/sync', () =>
    buildErrorResponse(500, 'internalError'),
  );
  renderApp(environment);
  await waitFor(() =>
    expect(environment.api.requests.map(({ route }) => route)).toContain('POST /runs/sync'),
  );
  await openTab('You');
  return environment;
}

it.each([
  ['granted', 'Connected'],
  ['denied', 'Not connected'],
  ['noWorkoutsVisible', 'No workouts visible'],
])('shows health access %s as "%s"', async (healthAccess, expectedStatus) => {
  await renderYou({ deviceState: { healthAccess } });

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

it("shows the trial's end in the profile's time zone", async () => {
  const user = buildUser({ membershipState: 'trial', trialEndsAt: '2027-03-09T02:00:00Z' });

  await renderYou({ apiState: { user } });

  expect(await screen.findByText('Free trial until March 8, 2027')).toBeOnTheScreen();
});

it("opens the store's subscription page", async () => {
  const { adapters } = await renderYou();
  const openManagement = jest.spyOn(adapters.billing, 'openManagement');

  await pressButton(/^Manage membership/);

  await waitFor(() => expect(openManagement).toHaveBeenCalledTimes(1));
});

it("shows an error when the store's subscription page does not open", async () => {
  const { adapters } = await renderYou();
  jest.spyOn(adapters.billing, 'openManagement').mockRejectedValue(new Error('No store app'));

  await pressButton(/^Manage membership/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't open the store/);
});

it('applies the dark appearance', async () => {
  await renderYou();

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Sam')).toHaveStyle({ color: darkPalette.textPrimary });
});

it("erases the session and the runner's stored data on sign-out", async () => {
  const { device } = await renderYou();

  await pressButton('Sign out');

  await screen.findByText('Sign in with Apple');
  expect(device.getState().storedSession).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['appearance']);
});

it('warns instead of signing out while a run is unsent', async () => {
  const { device } = await renderYouWithUnsentRun();

  await pressButton('Sign out');

  expect(screen.getByText(/^1 run hasn't been sent yet/)).toBeOnTheScreen();
  expect(device.getState().storedSession).not.toBeNull();
});

it('signs out after the runner confirms the warning', async () => {
  await renderYouWithUnsentRun();
  await pressButton('Sign out');

  await pressButton('Sign out anyway');

  expect(await screen.findByText('Sign in with Apple')).toBeOnTheScreen();
});
