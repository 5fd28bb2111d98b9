import { screen } from '@testing-library/react-native';
import { renderSyncedApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { buildSyncedRun, rejectUploadsOf } from '../../../test/sync/syncSessions';
import { createTestEnvironment } from '../../../test/testEnvironment';

function renderAppWithRejection(code) {
  const environment = createTestEnvironment({ deviceState: { workouts: [buildSyncedRun()] } });
  rejectUploadsOf(environment.api, 'a', code);
  return renderSyncedApp(environment);
}

it.each([
  ['endBeforeStart', /^Wed, Jan 6: It ends before it starts/],
  ['codeOfANewerServer', /^Wed, Jan 6: We couldn't accept its details/],
])('gives the day and the reason for %s', async (code, expectedText) => {
  await renderAppWithRejection(code);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('stays dismissed after a restart', async () => {
  const app = await renderAppWithRejection('endBeforeStart');
  await pressButton('Got it');

  restartApp(app);
  await screen.findByText(/^Synced/);

  expect(screen.queryByText("1 run couldn't be added")).toBeNull();
});
