import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { RefreshControl } from 'react-native';
import { buildHome } from '../../../dev/inMemoryApi/seedData';
import { advanceTime, goOffline, pressButton } from '../../../test/support/screenActions';
import {
  CACHE_SAVE_DELAY_MS,
  renderApp,
  renderAppWithFailingRoute,
  renderAppWithPendingRoute,
  renderHome,
} from '../../../test/support/testApp';

const STATUS = 'Close the gap: team trails by 2.7';
const IN_TWO_MINUTES = '2027-01-08T17:02:00Z';

const WAITING_HOME = {
  status: { kind: 'waitingForTeam', pointDifference: null },
  team: null,
  opponent: null,
  margin: null,
  runTargets: [],
};

async function cacheHomeAndQuit() {
  const app = await renderHome();
  await advanceTime(CACHE_SAVE_DELAY_MS);
  screen.unmount();
  return app;
}

describe('with a matchup', () => {
  it('summarizes the matchup for screen readers', async () => {
    await renderHome();

    expect(screen.getByLabelText(/^Matchup/)).toHaveAccessibleName(
      'Matchup: Harbor Hares 761.1. Ridge Foxes 763.8. Behind by 2.7. 4 of 4 scoring runs are in. 2d 12h to Monday close',
    );
  });

  it.each([
    ['America/New_York', '2027-01-11T05:00:00Z', 'Run by Sun 11:59 PM · Sync by Mon 7:00 AM'],
    ['Asia/Tokyo', '2027-01-10T15:00:00Z', 'Run by Sun 11:59 PM · Sync by Mon 9:00 PM'],
  ])('states both deadlines in %s', async (timeZone, runDeadlineAt, expectedText) => {
    await renderHome({ runDeadlineAt }, { timeZone });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the raw score, handicap and adjusted score of the best run', async () => {
    await renderHome();

    expect(screen.getByLabelText('Raw score: 142.1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Handicap: +48')).toBeOnTheScreen();
    expect(screen.getByLabelText('Adjusted: 190.1')).toBeOnTheScreen();
  });

  it('opens Run Detail from the best run', async () => {
    await renderHome();

    await pressButton('3.10 mi at 9:00/mi');

    expect(await screen.findByText('Hide from league')).toBeOnTheScreen();
  });

  it('marks the baseline week', async () => {
    await renderHome({ baselineWeek: 2 });

    expect(screen.getByText('Baseline week 2 of 3')).toBeOnTheScreen();
  });

  it('shows the team and its total when there is no opponent', async () => {
    await renderHome({ opponent: null, margin: null });

    expect(screen.getByLabelText(/^Matchup/)).toHaveTextContent(/761\.1No opponent this week/);
  });

  it("opens the previous week's matchup until it is final", async () => {
    await renderHome({ previousWeek: { weekId: '2026-12-28', closesAt: IN_TWO_MINUTES } });

    await pressButton(/^Last week isn't final yet/);

    expect(await screen.findByText('Week of Dec 28')).toBeOnTheScreen();
  });

  it('mentions a break that has not started yet', async () => {
    await renderHome({ isParticipationPaused: true });

    expect(screen.getByText('Your break is coming up')).toBeOnTheScreen();
  });
});

describe('without a team', () => {
  it('states the earliest and the latest start on a team', async () => {
    await renderHome(WAITING_HOME);

    expect(screen.getByText('Waiting for team')).toBeOnTheScreen();
    expect(
      screen.getByText(
        "Your next chance is Monday, January 11. If teams are full then, you'll join one by the first Monday of the following month.",
      ),
    ).toBeOnTheScreen();
  });

  it("states the start date once the runner is on next week's roster", async () => {
    await renderHome({
      ...WAITING_HOME,
      nextTeamWeekId: '2027-01-11',
      nextAssignmentWeekId: '2027-01-18',
    });

    expect(screen.getByText('Your week together starts on Monday, January 11.')).toBeOnTheScreen();
  });

  it('says that no run has qualified yet', async () => {
    await renderHome({ ...WAITING_HOME, bestRun: null });

    expect(screen.getByText('No qualifying run yet')).toBeOnTheScreen();
  });

  it('shows the best run', async () => {
    await renderHome(WAITING_HOME);

    expect(screen.getByLabelText('Raw score: 142.1')).toBeOnTheScreen();
  });

  it('marks the baseline week', async () => {
    await renderHome({ ...WAITING_HOME, baselineWeek: 1 });

    expect(screen.getByText('Baseline week 1 of 3')).toBeOnTheScreen();
  });

  it('does not ask a runner on a break to run', async () => {
    await renderHome({ ...WAITING_HOME, bestRun: null, isParticipationPaused: true });

    expect(screen.getByText("You're on a break")).toBeOnTheScreen();
    expect(screen.queryByText('No qualifying run yet')).not.toBeOnTheScreen();
  });

  it('links a runner on a break to Participation', async () => {
    const pausedState = { isParticipationPaused: true };
    await renderHome({ ...WAITING_HOME, ...pausedState }, pausedState);

    await pressButton('Manage your break');

    expect(await screen.findByLabelText("I'm back")).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a skeleton until the first response', async () => {
    renderAppWithPendingRoute('GET /home');
    await screen.findByLabelText(/^Sync now/);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const { api } = renderAppWithFailingRoute('GET /home');
    await screen.findByText("Couldn't load this");
    api.interceptors.clear();

    await pressButton('Try again');

    expect(await screen.findByText(STATUS)).toBeOnTheScreen();
  });

  it('draws the cached Home before any response', async () => {
    const environment = await cacheHomeAndQuit();
    environment.adapters.httpAdapter = () => new Promise(() => {});

    renderApp(environment);

    expect(await screen.findByText(STATUS)).toBeOnTheScreen();
  });

  it('refetches on launch even when the cache was saved seconds ago', async () => {
    const environment = await cacheHomeAndQuit();
    environment.api.state.home.status = { kind: 'protectLead', pointDifference: 5 };

    renderApp(environment);

    expect(await screen.findByText('Protect the lead: ahead by 5.0')).toBeOnTheScreen();
  });

  it('keeps the cached Home under the offline banner', async () => {
    const environment = await cacheHomeAndQuit();
    environment.device.setState({ isOffline: true });

    renderApp(environment);

    expect(await screen.findByText(/^Offline, last synced/)).toBeOnTheScreen();
    expect(screen.getByText(STATUS)).toBeOnTheScreen();
  });

  it('refetches on pull to refresh', async () => {
    const { api } = await renderHome();
    api.state.home.status = { kind: 'protectLead', pointDifference: 5 };

    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Protect the lead: ahead by 5.0')).toBeOnTheScreen();
  });
});

describe('as time passes', () => {
  it('rerenders only the countdown on a tick', async () => {
    await renderHome({ runDeadlineAt: '2027-01-08T17:01:10Z' });
    await advanceTime(CACHE_SAVE_DELAY_MS);
    // A rerendered element receives a new props object.
    const previousProps = new Set(screen.getAllByText(/./).map((element) => element.props));

    await advanceTime(20_000);

    const rerenderedTexts = screen
      .getAllByText(/./)
      .filter((element) => !previousProps.has(element.props))
      .map((element) => element.props.children);
    expect(rerenderedTexts).toEqual(['1m to Monday close']);
  });

  it('loads the new week when the run deadline passes', async () => {
    const { api } = await renderHome({ runDeadlineAt: IN_TWO_MINUTES });
    api.state.home = buildHome({ weekId: '2027-01-11' });

    await advanceTime(2 * millisecondsInMinute);

    expect(await screen.findByText('Week of Jan 11')).toBeOnTheScreen();
  });

  it('refetches after the previous week closes until the server has made it final', async () => {
    const previousWeek = { weekId: '2026-12-28', closesAt: IN_TWO_MINUTES };
    const { api } = await renderHome({ previousWeek });
    await advanceTime(3 * millisecondsInMinute);
    api.state.home.previousWeek = null;

    await advanceTime(millisecondsInMinute);

    expect(screen.queryByText("Last week isn't final yet")).not.toBeOnTheScreen();
  });

  it('replaces the status with a notice when the week ends offline', async () => {
    const { device } = await renderHome({ runDeadlineAt: IN_TWO_MINUTES });
    await goOffline(device);

    await advanceTime(3 * millisecondsInMinute);

    expect(screen.getByText('This week has ended')).toBeOnTheScreen();
    expect(screen.queryByText(STATUS)).not.toBeOnTheScreen();
  });
});
