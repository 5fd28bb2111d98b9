import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../dev/inMemoryApi/seedData';
import { listStoredRunIds } from '../../../test/support/apiRequests';
import { silenceErrorLog } from '../../../test/support/errorLog';
import {
  buildWorkout,
  createHealthKitStore,
  LOCKED_PHONE_ERROR,
} from '../../../test/support/fakeHealthKit';
import { advanceTime, pressButton } from '../../../test/support/screenActions';
import { buildSyncedRun } from '../../../test/support/syncFixtures';
import { renderSyncedApp } from '../../../test/support/testApp';
import { createTestEnvironment } from '../../../test/support/testEnvironment';

const CARD_TITLE_PATTERN = /Runs can't be counted|We can't see any workouts/;

silenceErrorLog();

function renderAppWithAccess(healthAccess) {
  return renderSyncedApp(
    createTestEnvironment({ deviceState: { healthAccess, workouts: [buildSyncedRun()] } }),
  );
}

it.each(['granted', 'grantedWithoutHeartRate'])('is absent for %s', async (healthAccess) => {
  await renderAppWithAccess(healthAccess);

  expect(screen.queryByText(CARD_TITLE_PATTERN)).toBeNull();
});

it.each([
  ['denied', 'Open settings'],
  ['partlyGranted', 'Open settings'],
  ['noWorkoutsVisible', /^Open .*Health/],
  ['updateRequired', /^Update .*Health/],
  ['unavailable', /^Get .*Health/],
])('opens the system page for %s', async (healthAccess, buttonName) => {
  const { adapters } = await renderAppWithAccess(healthAccess);
  const openSettings = jest.spyOn(adapters.healthReader, 'openSettings');

  await pressButton(buttonName);

  expect(openSettings).toHaveBeenCalledWith(healthAccess);
});

it('does not claim a denial when no workouts are visible', async () => {
  await renderAppWithAccess('noWorkoutsVisible');

  expect(screen.getByText(CARD_TITLE_PATTERN)).toHaveTextContent("We can't see any workouts");
});

it('says so when the system page does not open', async () => {
  const { adapters } = await renderAppWithAccess('denied');
  jest.spyOn(adapters.healthReader, 'openSettings').mockRejectedValue(new Error('No activity'));

  await pressButton('Open settings');

  expect(await screen.findByText(/^That didn't open/)).toBeOnTheScreen();
});

it('shows the permission prompt on a new phone, and then syncs', async () => {
  const { api } = await renderAppWithAccess('notRequested');

  await pressButton(/^Connect /);

  await waitFor(() => expect(listStoredRunIds(api)).toEqual(['a']));
  expect(screen.queryByText(CARD_TITLE_PATTERN)).toBeNull();
});

it('leads to the consent screen, not to the prompt, without consent', async () => {
  const user = buildUser({ healthConsentAt: null, healthLinked: false });
  const { adapters } = await renderSyncedApp(createTestEnvironment({ apiState: { user } }));
  const requestAccess = jest.spyOn(adapters.healthReader, 'requestAccess');

  await pressButton(/^Connect /);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(requestAccess).not.toHaveBeenCalled();
});

describe('after a query that a locked iPhone rejected', () => {
  let api;

  beforeEach(async () => {
    const store = createHealthKitStore([buildWorkout({ uuid: 'original' })]);
    const environment = createTestEnvironment();
    environment.adapters.healthReader = store.reader;
    ({ api } = await renderSyncedApp(environment));
    Object.assign(store, { workouts: [buildWorkout()], deletedIds: ['original'] });
    store.library.queryWorkoutSamples.mockRejectedValueOnce(LOCKED_PHONE_ERROR);
    await pressButton(/^Sync now/);
    await screen.findByText('Not synced');
  });

  it('is absent', () => {
    expect(screen.queryByText(CARD_TITLE_PATTERN)).toBeNull();
  });

  it("keeps Home's data", () => {
    expect(screen.getByText('761.1')).toBeOnTheScreen();
  });

  it('imports the run and the deletion after the anchor on the retry', async () => {
    await advanceTime(5000);

    expect(listStoredRunIds(api)).toEqual(['reference']);
  });
});
