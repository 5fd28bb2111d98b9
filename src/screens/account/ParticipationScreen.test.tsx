import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildUser } from '../../../dev/inMemoryApi/seedData';
import { openTab, pressButton } from '../../../test/support/screenActions';
import { renderApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';

async function renderParticipation(user = buildUser()) {
  const environment = renderApp(createTestEnvironment({ apiState: { user } }));
  await openTab('You');
  await pressButton(/^Take a break\./);
  return environment;
}

it('states the effective date', async () => {
  await renderParticipation();

  expect(await screen.findByText('Starts Monday, January 11')).toBeOnTheScreen();
});

it('states that billing continues', async () => {
  await renderParticipation();

  expect(await screen.findByText('Billing continues')).toBeOnTheScreen();
});

it('shows the later date when the server has opened a week since the last fetch', async () => {
  const { api } = renderApp();
  await openTab('You');
  api.state.user.nextAssignmentWeekId = '2027-01-18';

  await pressButton(/^Take a break\./);

  expect(await screen.findByText('Starts Monday, January 18')).toBeOnTheScreen();
});

it('pauses participation', async () => {
  const { api } = await renderParticipation();

  await pressButton('Take a break');

  await screen.findByText('Your break starts Monday, January 11.');
  expect(api.state.user.isParticipationPaused).toBe(true);
});

it('resumes participation', async () => {
  const { api } = await renderParticipation(buildUser({ isParticipationPaused: true }));

  await pressButton("I'm back");

  await screen.findByText(/in line for a team from Monday, January 11/);
  expect(api.state.user.isParticipationPaused).toBe(false);
});

it('shows an error and offers the same action when the change fails', async () => {
  const { api } = await renderParticipation();
  api.interceptors.set('PUT /me/participation', () => buildErrorResponse(500, 'internalError'));

  await pressButton('Take a break');

  expect(await screen.findByText(/on our side/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take a break' })).toBeEnabled();
});
