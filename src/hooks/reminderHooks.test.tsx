import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildHome } from '../../dev/inMemoryApi/seedData';
import { emitAppState, openTab, pressButton } from '../../test/support/screenActions';
import { renderApp, renderSyncedApp, restartApp } from '../../test/support/testApp';
import { createTestEnvironment } from '../../test/support/testEnvironment';

const OFFER_TITLE = 'Never miss a week';

function listReminderIds(device) {
  return device.getState().reminders.map(({ id }) => id);
}

async function toggleReminders() {
  fireEvent.press(await screen.findByRole('switch', { name: 'Reminders' }));
}

async function renderWithReminders(apiState = {}) {
  const environment = renderApp(createTestEnvironment({ apiState }));
  await openTab('You');
  await toggleReminders();
  await waitFor(() => expect(listReminderIds(environment.device)).toContain('sync:2027-01-04'));
  return environment;
}

function renderWithRefusedPermission() {
  const environment = renderApp();
  jest.spyOn(environment.adapters.reminderScheduler, 'requestPermission').mockResolvedValue(false);
  return environment;
}

describe('the offer on Home', () => {
  it('is absent before a run has counted', async () => {
    const status = { kind: 'noQualifyingRun', pointDifference: null };
    renderApp(createTestEnvironment({ apiState: { home: buildHome({ status, bestRun: null }) } }));

    await screen.findByText('No qualifying run yet');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('schedules reminders when accepted', async () => {
    const { device } = renderApp();

    await pressButton('Turn on reminders');

    await waitFor(() => expect(listReminderIds(device)).toContain('sync:2027-01-04'));
  });

  it('stays declined after a restart', async () => {
    const environment = await renderSyncedApp();
    await pressButton('No thanks');
    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());

    restartApp(environment);

    await screen.findByText(/^Close the gap/);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('points to the system settings when the permission is refused', async () => {
    renderWithRefusedPermission();

    await pressButton('Turn on reminders');

    expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });
});

describe('scheduled reminders', () => {
  it('start when the runner returns from the settings with permission', async () => {
    const { device } = renderWithRefusedPermission();
    await openTab('You');
    await toggleReminders();
    await pressButton('Allow notifications');
    await waitFor(() => expect(device.getState().hasNotificationPermission).toBe(true));

    await emitAppState('active');

    await waitFor(() => expect(listReminderIds(device)).toContain('sync:2027-01-04'));
  });

  it("lose this Saturday's entry when a sync finds a counted run", async () => {
    const { api, device } = await renderWithReminders({ home: buildHome({ bestRun: null }) });
    expect(listReminderIds(device)).toContain('run:2027-01-04');
    api.state.home = buildHome();

    await emitAppState('background');
    await emitAppState('active');

    await waitFor(() => expect(listReminderIds(device)).not.toContain('run:2027-01-04'));
  });

  it('are cancelled by the switch on You', async () => {
    const { device } = await renderWithReminders();

    await toggleReminders();

    await waitFor(() => expect(listReminderIds(device)).toEqual([]));
  });

  it('are cancelled on sign-out', async () => {
    const { device } = await renderWithReminders();

    await pressButton('Sign out');

    await screen.findByText('Sign in with Apple');
    expect(listReminderIds(device)).toEqual([]);
  });
});
