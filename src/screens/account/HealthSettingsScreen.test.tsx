import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildRun, buildUser } from '../../../dev/inMemoryApi/seedData';
import { openTab, pressButton } from '../../../test/support/screenActions';
import { renderApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';

async function renderHealthSettings(options = {}) {
  const environment = renderApp(createTestEnvironment(options));
  await openTab('You');
  await pressButton(/^(Apple Health|Health Connect)\./);
  return environment;
}

function renderWithoutConsent() {
  return renderHealthSettings({
    apiState: { user: buildUser({ healthConsentAt: null, healthLinked: false }) },
    deviceState: { workouts: [buildRun()] },
  });
}

it('shows the date of the consent', async () => {
  await renderHealthSettings();

  expect(await screen.findByText(/your runs on November 20, 2026/)).toBeOnTheScreen();
});

it('says that runs count without heart-rate access', async () => {
  await renderHealthSettings({ deviceState: { healthAccess: 'grantedWithoutHeartRate' } });

  expect(await screen.findByText(/Your runs count all the same/)).toBeOnTheScreen();
});

it('uploads nothing before consent', async () => {
  const { api } = await renderWithoutConsent();

  await screen.findByText("Runs can't be counted");

  expect(api.state.syncedRunsById.size).toBe(0);
});

it('uploads recorded runs once consent is given', async () => {
  const { api } = await renderWithoutConsent();

  await pressButton('Continue');

  await waitFor(() => expect([...api.state.syncedRunsById.keys()]).toEqual(['reference-run']));
});

it('withdraws consent after a confirmation', async () => {
  const { api } = await renderHealthSettings();
  await pressButton('Stop sharing runs');

  await pressButton('Stop sharing');

  await screen.findByText("Runs can't be counted");
  expect(api.state.user).toMatchObject({ healthConsentAt: null, healthLinked: false });
});

it('shows a failed withdrawal in the dialog', async () => {
  const { api } = await renderHealthSettings();
  api.interceptors.set('PUT /me/health-access', () => buildErrorResponse(500, 'internalError'));
  await pressButton('Stop sharing runs');

  await pressButton('Stop sharing');

  expect(await screen.findByText(/on our side/)).toBeOnTheScreen();
});

it('reconnects revoked access through the system settings', async () => {
  await renderHealthSettings({ deviceState: { healthAccess: 'denied' } });

  await pressButton('Open settings');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});
