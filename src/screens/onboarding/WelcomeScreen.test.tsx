import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { pressButton } from '../../../test/support/screenActions';
import { renderApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

function renderWelcome(deviceState = {}) {
  return renderApp(createTestEnvironment({ deviceState: { storedSession: null, ...deviceState } }));
}

it('takes a returning runner to the tabs', async () => {
  renderWelcome();

  await pressButton('Sign in with Apple');

  expect(await screen.findByLabelText('My Runs')).toBeOnTheScreen();
});

it('takes a new runner to the health consent', async () => {
  renderWelcome();

  await pressButton('Sign in with Google');

  expect(await screen.findByText(/^Count your runs from/)).toBeOnTheScreen();
});

it('marks the pressed button busy and disables the other during sign-in', async () => {
  const { api } = renderWelcome();
  api.interceptors.set('POST /auth/session', () => new Promise(() => undefined));

  await pressButton('Sign in with Apple');

  expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeDisabled();
});

it('shows an inline error when the server refuses the identity token', async () => {
  const { api } = renderWelcome();
  api.interceptors.set('POST /auth/session', () => buildErrorResponse(401, 'invalidIdentityToken'));

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't confirm your sign-in/);
});

it('retries a failed sign-in with the same provider', async () => {
  const { api, device } = renderWelcome({ isOffline: true });
  await pressButton('Sign in with Google');
  await screen.findByText(/^Can't reach Relay Five/);
  device.setState({ isOffline: false });

  await pressButton('Try again');

  await screen.findByText('Step 1 of 3');
  expect(api.requests[0].body).toMatchObject({ provider: 'google' });
});

it("shows no error when the runner cancels on the provider's page", async () => {
  const { adapters } = renderWelcome();
  jest.spyOn(adapters.identityProvider, 'requestIdentity').mockResolvedValue(null);

  await pressButton('Sign in with Apple');

  await waitFor(() => expect(screen.getByLabelText('Sign in with Apple')).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
});

it('explains the sign-out after an expired session', async () => {
  const { api } = renderApp();

  api.interceptors.set('GET /me', () => buildErrorResponse(401, 'unauthenticated'));

  expect(await screen.findByText(/^Your session has ended. Sign in again/)).toBeOnTheScreen();
});

it("opens the server's privacy page", async () => {
  renderWelcome();

  fireEvent.press(await screen.findByRole('link', { name: 'Privacy Policy' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://api.test/privacy');
});
