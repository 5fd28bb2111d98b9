import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { openTab, pressButton, typeText } from '../../../test/support/screenActions';
import { renderApp } from '../../../test/support/testApp';

async function renderDeleteAccount(confirmation) {
  const environment = renderApp();
  await openTab('You');
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', confirmation);
  return environment;
}

it('warns that store billing continues and offers Manage membership', async () => {
  await renderDeleteAccount('');

  expect(screen.getByText('Store billing continues')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Manage membership' })).toBeOnTheScreen();
});

it.each(['', 'DELET', "DON'T DELETE"])('disables deletion for "%s"', async (confirmation) => {
  await renderDeleteAccount(confirmation);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it.each(['DELETE', ' Delete ', 'ＤＥＬＥＴＥ'])(
  'enables deletion for "%s"',
  async (confirmation) => {
    await renderDeleteAccount(confirmation);

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
  },
);

it("deletes the account on the server and erases the phone's copy", async () => {
  const { api, device } = await renderDeleteAccount('DELETE');

  await pressButton('Delete my account');

  await screen.findByText('Sign in with Apple');
  expect(api.requests).toContainEqual({ route: 'DELETE /me' });
  expect(device.getState().storedSession).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('keeps the session and shows an error when the deletion fails', async () => {
  const { api, device } = await renderDeleteAccount('DELETE');
  api.interceptors.set('DELETE /me', () => buildErrorResponse(500, 'internalError'));

  await pressButton('Delete my account');

  expect(await screen.findByText(/on our side/)).toBeOnTheScreen();
  expect(device.getState().storedSession).not.toBeNull();
});
