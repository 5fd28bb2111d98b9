import { screen } from '@testing-library/react-native';
import { renderApp } from '../test/renderApp';

it('opens the tabs for a member with a stored session', async () => {
  renderApp();

  expect(await screen.findByLabelText('My Runs')).toBeOnTheScreen();
});
