import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildNewUser, SEED_NOW } from '../../../dev/inMemoryApi/seedData';
import { emitAppState, pressButton } from '../../../test/support/screenActions';
import { renderApp, restartApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';

const STORE_NAME = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';

function renderConsent(healthAccess = 'notRequested') {
  return renderApp(
    createTestEnvironment({ apiState: { user: buildNewUser() }, deviceState: { healthAccess } }),
  );
}

it("names the platform's health store in the title", async () => {
  renderConsent();

  expect(await screen.findByText(`Count your runs from ${STORE_NAME}`)).toBeOnTheScreen();
});

it('records consent and opens Profile Setup when access is granted', async () => {
  const { api } = renderConsent();

  await pressButton('Continue');

  await screen.findByText('Set up your profile');
  expect(api.state.user).toMatchObject({ healthConsentAt: SEED_NOW, healthLinked: true });
});

it('neither prompts nor records consent when the runner declines', async () => {
  const { api, device } = renderConsent();

  await pressButton('Not now');
  await pressButton('Continue without runs');

  await screen.findByText('Set up your profile');
  expect(device.getState().healthAccess).toBe('notRequested');
  expect(api.state.user.healthConsentAt).toBeNull();
});

it('returns a runner who declined to the disclosure', async () => {
  renderConsent();
  await pressButton('Not now');

  await pressButton(`Connect ${STORE_NAME}`);

  expect(screen.getByText('What other runners see')).toBeOnTheScreen();
});

it('offers the system settings when access is denied', async () => {
  renderConsent('denied');

  await pressButton('Continue');

  expect(await screen.findByText("Runs can't be counted")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('claims no denial when the store merely shows no workouts', async () => {
  renderConsent('noWorkoutsVisible');

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: `Open ${STORE_NAME}` })).toBeOnTheScreen();
  expect(screen.queryByText(/denied|is off/)).toBeNull();
});

it('opens Profile Setup when the runner returns from the settings with access', async () => {
  const { device } = renderConsent('denied');
  await pressButton('Continue');
  await screen.findByText("Runs can't be counted");

  device.setState({ healthAccess: 'granted' });
  await emitAppState('active');

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('stays on the step with an error when the consent cannot be saved', async () => {
  const { api } = renderConsent();
  api.interceptors.set('PUT /me/health-access', () => buildErrorResponse(500, 'internalError'));

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/on our side/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('resumes at Profile Setup after a restart, also when the runner declined', async () => {
  const environment = renderConsent();
  await pressButton('Not now');
  await pressButton('Continue without runs');
  await screen.findByText('Set up your profile');

  restartApp(environment);

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});
