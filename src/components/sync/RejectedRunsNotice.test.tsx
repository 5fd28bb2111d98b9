import { screen } from '@testing-library/react-native';
import { rejectUploadsOf } from '../../../test/support/apiRequests';
import { pressButton } from '../../../test/support/screenActions';
import { buildSyncedRun } from '../../../test/support/syncFixtures';
import { renderSyncedApp, restartApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';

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
