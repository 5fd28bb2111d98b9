import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, typeText } from '../../../test/support/screenActions';
import { renderApp } from '../../../test/support/testApp';

async function renderEditProfile() {
  const environment = renderApp();
  await openTab('You');
  await pressButton('Edit profile');
  return environment;
}

it('shows the saved profile on You', async () => {
  await renderEditProfile();
  await typeText('Display name', "O'Neil");
  fireEvent.press(screen.getByRole('radio', { name: 'Kilometers' }));

  await pressButton('Save');

  expect(await screen.findByText("O'Neil")).toBeOnTheScreen();
  expect(screen.getByText('Kilometers · Eastern Time')).toBeOnTheScreen();
});

it('goes back without a question when nothing has changed', async () => {
  await renderEditProfile();

  await pressButton('Back');

  expect(await screen.findByText('Signed in with Apple')).toBeOnTheScreen();
});

it('keeps the typed name when the runner chooses to keep editing', async () => {
  await renderEditProfile();
  await typeText('Display name', 'Samira');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Samira');
});

it('leaves the profile unchanged when the runner discards the changes', async () => {
  const { api } = await renderEditProfile();
  await typeText('Display name', 'Samira');
  await pressButton('Back');

  await pressButton('Discard');

  await screen.findByText('Signed in with Apple');
  expect(api.state.user.displayName).toBe('Sam');
});
