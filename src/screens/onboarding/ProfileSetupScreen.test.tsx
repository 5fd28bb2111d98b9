import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildNewUser } from '../../../dev/inMemoryApi/seedData';
import { pressButton, typeText } from '../../../test/support/screenActions';
import { renderApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

async function renderProfileSetup(measurementSystem = 'us') {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem }]);
  const environment = renderApp(createTestEnvironment({ apiState: { user: buildNewUser() } }));
  await pressButton('Continue');
  await typeText('Display name', 'Robin');
  return environment;
}

async function saveProfile() {
  await pressButton('Save');
  await screen.findByText('Step 3 of 3');
}

it("saves the name with the device's time zone", async () => {
  const { api } = await renderProfileSetup();

  await saveProfile();

  expect(api.state.user).toMatchObject({ displayName: 'Robin', timeZone: 'Europe/Berlin' });
});

it.each([
  ['metric', 'Kilometers'],
  ['us', 'Miles'],
  ['uk', 'Miles'],
])('defaults a device with %s measurements to %s', async (measurementSystem, expectedUnits) => {
  await renderProfileSetup(measurementSystem);

  expect(screen.getByRole('radio', { name: expectedUnits })).toBeChecked();
});

it.each([
  ['Jose\u0301', '4/24'],
  [' 李明 ', '2/24'],
  ['Ana   Li', '6/24'],
  ['🏃🏽‍♀️🇧🇷', '2/24'],
])('counts "%s" as %s', async (displayName, expectedCounter) => {
  await renderProfileSetup();

  await typeText('Display name', displayName);

  expect(await screen.findByText(expectedCounter)).toBeOnTheScreen();
});

it("replaces the field's hint with the server's name error", async () => {
  const { api } = await renderProfileSetup();
  api.interceptors.set('PUT /me', () => buildErrorResponse(400, 'displayNameTooShort'));

  await pressButton('Save');

  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
  expect(screen.queryByText('Teammates and opponents see this name.')).toBeNull();
});

it('clears the name error when the name is edited', async () => {
  const { api } = await renderProfileSetup();
  api.interceptors.set('PUT /me', () => buildErrorResponse(400, 'displayNameTooLong'));
  await pressButton('Save');
  await screen.findByText('Use 24 characters or fewer.');

  await typeText('Display name', 'Rob');

  await waitFor(() => expect(screen.queryByText('Use 24 characters or fewer.')).toBeNull());
});

it('keeps the typed name when the save fails', async () => {
  const { api } = await renderProfileSetup();
  api.interceptors.set('PUT /me', () => buildErrorResponse(500, 'internalError'));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/on our side/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Robin');
});

it('saves a time zone picked from the search results', async () => {
  const { api } = await renderProfileSetup();
  await pressButton(/^Time zone/);
  await typeText('Search by city or country', 'sao paulo');

  fireEvent.press(screen.getByRole('radio', { name: /Paulo, Brazil/ }));
  await saveProfile();

  expect(api.state.user.timeZone).toBe('America/Sao_Paulo');
});

it('suggests another search when no time zone matches', async () => {
  await renderProfileSetup();
  await pressButton(/^Time zone/);

  await typeText('Search by city or country', 'Atlantis');

  expect(screen.getByText('Try your country or the nearest large city.')).toBeOnTheScreen();
});
