import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/inMemoryApi/inMemoryApi';
import { buildRun, buildUser } from '../../../dev/inMemoryApi/seedData';
import { silenceErrorLog } from '../../../test/support/errorLog';
import {
  buildExcludedRun,
  buildRunWithoutDistance,
  renderMyRuns,
  restartOfflineOnMyRuns,
  RUN_ROW_LABEL,
} from '../../../test/support/runFixtures';
import { advanceTime, goOffline, openTab, pressButton } from '../../../test/support/screenActions';
import {
  renderAppWithFailingRoute,
  renderAppWithPendingRoute,
} from '../../../test/support/testApp';

const ARITHMETIC = 'Distance 31.0 + pace 111.1 = 142.1';
const HOME_BEST_RUN_LABEL = '3.10 mi at 9:00/mi';

silenceErrorLog();

async function renderRunDetail(run = buildRun(), userOverrides = {}) {
  const app = await renderMyRuns({ runs: [run], user: buildUser(userOverrides) });
  await pressButton(RUN_ROW_LABEL);
  await advanceTime(10);
  return app;
}

describe("a run's fields", () => {
  it("shows the start in the profile's time zone", async () => {
    await renderRunDetail();

    expect(screen.getByText('January 6, 2027 · 7:00 AM')).toBeOnTheScreen();
  });

  it('shows the distance, time, pace and heart rate', async () => {
    await renderRunDetail();

    expect(screen.getByLabelText('Distance: 3.10 mi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 27:54')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pace: 9:00/mi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg heart rate: 150 bpm')).toBeOnTheScreen();
  });

  it('omits an absent heart rate', async () => {
    await renderRunDetail(buildRun({ avgHeartRate: null }));

    expect(screen.queryByText('Avg heart rate')).not.toBeOnTheScreen();
  });

  it('shows the source app', async () => {
    await renderRunDetail(buildRun({ sourceName: 'Strava' }));

    expect(screen.getByText('From Strava')).toBeOnTheScreen();
  });

  it('names the health store when sourceName is empty', async () => {
    await renderRunDetail(buildRun({ sourceName: '' }));

    expect(screen.getByText(/^From (Apple Health|Health Connect)$/)).toBeOnTheScreen();
  });

  it('converts distance and pace to kilometers and keeps the arithmetic', async () => {
    await renderRunDetail(buildRun(), { units: 'km' });

    expect(screen.getByLabelText('Distance: 4.99 km')).toHaveTextContent('4.99km');
    expect(screen.getByText('5:36/km')).toBeOnTheScreen();
    expect(screen.getByText(ARITHMETIC)).toBeOnTheScreen();
  });

  it('opens the scoring guide', async () => {
    await renderRunDetail();

    await pressButton('How scoring works');

    expect(await screen.findByText('Every run gets a raw score')).toBeOnTheScreen();
  });
});

describe('the explanation', () => {
  it.each([
    ['the best run', buildRun(), /^Its raw score is your score for the week/],
    ['another counted run', buildRun({ isBest: false }), /^Only your best run/],
    ['tooShort', buildExcludedRun('tooShort'), /at least one mile.*Go a little farther/],
    ['hidden', buildExcludedRun('hidden'), /can be counted again/],
    ['lowHeartRate', buildExcludedRun('flagged', 'lowHeartRate'), /10:00\/mi.*Check the fit/],
    ['duplicate', buildExcludedRun('ineligible', 'duplicate'), /saved more than once/],
    ['manualEntry', buildExcludedRun('ineligible', 'manualEntry'), /^Typed-in runs don't count/],
    ['noDistance', buildRunWithoutDistance(), /recorded it share distance with/],
    ['paceOutOfRange', buildExcludedRun('ineligible', 'paceOutOfRange'), /3:00\/mi and 20:00\/mi/],
    ['weekFinal', buildExcludedRun('ineligible', 'weekFinal'), /by Mon 7:00 AM at the latest/],
    ['an unknown reason', buildExcludedRun('ineligible', 'futureReason'), /^Update Relay Five/],
  ])('covers %s', async (_, run, expectedText) => {
    await renderRunDetail(run);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('states the pace limits per kilometer', async () => {
    await renderRunDetail(buildExcludedRun('ineligible', 'paceOutOfRange'), { units: 'km' });

    expect(screen.getByText(/1:52\/km and 12:26\/km/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it("shows the list's copy before its own request completes", async () => {
    renderAppWithPendingRoute('GET /runs/:id');
    await openTab('My Runs');

    await pressButton(RUN_ROW_LABEL);

    expect(screen.getByText(ARITHMETIC)).toBeOnTheScreen();
  });

  it("shows the list's copy after an offline restart", async () => {
    await restartOfflineOnMyRuns(await renderMyRuns());

    await pressButton(RUN_ROW_LABEL);
    await advanceTime(1000);

    expect(screen.getByText(ARITHMETIC)).toBeOnTheScreen();
  });

  it("prefers the list's copy to an older copy of its own", async () => {
    const app = await renderRunDetail();
    await pressButton('Back');
    app.api.state.runs = [buildExcludedRun('flagged', 'lowHeartRate')];
    await pressButton(/^Sync now/);
    await screen.findByText('Flagged');
    await goOffline(app.device);

    await pressButton(RUN_ROW_LABEL);

    expect(screen.getByText('Heart rate too low for this pace')).toBeOnTheScreen();
  });

  it('shows a skeleton while a run that is not cached loads', async () => {
    renderAppWithPendingRoute('GET /runs/:id');

    await pressButton(HOME_BEST_RUN_LABEL);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the run when a failed request is retried', async () => {
    const { api } = renderAppWithFailingRoute('GET /runs/:id');
    await pressButton(HOME_BEST_RUN_LABEL);
    await screen.findByText("Couldn't load this");
    api.interceptors.clear();

    await pressButton('Try again');

    expect(await screen.findByText(ARITHMETIC)).toBeOnTheScreen();
  });

  it('says when a cached run has been deleted', async () => {
    const { api } = await renderMyRuns();
    await screen.findByLabelText(RUN_ROW_LABEL);
    api.state.runs = [];

    await pressButton(RUN_ROW_LABEL);

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  });
});

describe('hiding', () => {
  it('hides the run', async () => {
    await renderRunDetail();

    await pressButton('Hide from league');

    expect(await screen.findByText('You hid this run')).toBeOnTheScreen();
  });

  it('shows the hidden tag in the list afterwards', async () => {
    await renderRunDetail();
    await pressButton('Hide from league');

    await pressButton('Back');

    expect(await screen.findByLabelText(/\. Hidden$/)).toBeOnTheScreen();
  });

  it('counts a hidden run again', async () => {
    await renderRunDetail(buildExcludedRun('hidden'));

    await pressButton('Count this run again');

    expect(await screen.findByText('This run qualifies')).toBeOnTheScreen();
  });

  it('reports the failure and keeps the run counted when offline', async () => {
    const { device } = await renderRunDetail();
    await goOffline(device);

    await pressButton('Hide from league');

    expect(await screen.findByText(/^Can't reach Relay Five/)).toBeOnTheScreen();
    expect(screen.getByText('Your best run of the week')).toBeOnTheScreen();
  });

  it('reports that the server has already closed the week', async () => {
    const { api } = await renderRunDetail();
    api.interceptors.set('POST /runs/:id/hide', () => buildErrorResponse(409, 'weekClosed'));

    await pressButton('Hide from league');

    expect(await screen.findByText(/^That week has closed/)).toBeOnTheScreen();
  });

  it('is not offered for a duplicate', async () => {
    await renderRunDetail(buildExcludedRun('ineligible', 'duplicate'));

    expect(screen.queryByLabelText('Hide from league')).not.toBeOnTheScreen();
  });

  it.each([
    ['Hide from league', 'counted'],
    ['Count this run again', 'hidden'],
  ])('removes "%s" when closesAt passes', async (buttonLabel, status) => {
    await renderRunDetail(buildRun({ status, isBest: false, closesAt: '2027-01-08T17:01:00Z' }));
    const button = screen.getByLabelText(buttonLabel);

    await advanceTime(70_000);

    expect(button).not.toBeOnTheScreen();
  });
});
