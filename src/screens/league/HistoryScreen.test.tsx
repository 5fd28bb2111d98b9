import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';
import { buildHistoryWeek } from '../../../dev/inMemoryApi/seedData';
import { advanceTime, goOffline, openTab, pressButton } from '../../../test/support/screenActions';
import {
  renderAppWithFailingRoute,
  renderAppWithPendingRoute,
  renderHome,
} from '../../../test/support/testApp';

async function renderHistory(historyWeeks) {
  const app = await renderHome();
  app.api.state.historyWeeks = historyWeeks;
  await openTab('History');
  await screen.findByText(/past weeks/i);
  return app;
}

/** Consecutive weeks, newest first. The baseline rises by 0.5 a week to 140 on 2026-12-28. */
function buildWeeks(weekCount) {
  return Array.from({ length: weekCount }, (_, index) =>
    buildHistoryWeek({
      weekId: new Date(Date.parse('2026-12-28') - index * millisecondsInWeek)
        .toISOString()
        .slice(0, 10),
      baseline: 140 - index * 0.5,
    }),
  );
}

describe('the baseline card', () => {
  it('says how the baseline starts when no week has one', async () => {
    await renderHistory([buildHistoryWeek({ bestRaw: 0, adjusted: 0, baseline: null })]);

    expect(screen.getByText(/^Your baseline starts with your first week/)).toBeOnTheScreen();
  });

  it('shows a single baseline without a chart', async () => {
    await renderHistory(buildWeeks(1));

    expect(screen.getByText('140.0')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Baseline trend/)).not.toBeOnTheScreen();
  });

  it('states the change since the first point', async () => {
    await renderHistory(buildWeeks(6));

    expect(screen.getByText('+2.5 in 5 weeks')).toBeOnTheScreen();
  });

  it('summarizes the chart for screen readers', async () => {
    await renderHistory(buildWeeks(6));

    expect(screen.getByLabelText(/^Baseline trend/)).toHaveAccessibleName(
      'Baseline trend from 137.5 on Nov 23 to 140.0 on Dec 28',
    );
  });
});

describe('a week', () => {
  it.each([
    ['with an opponent', {}, 'vs Ridge Foxes. Lost. 761.1 to 763.8. Your score 190.1'],
    [
      'without a run',
      { bestRaw: 0, adjusted: 0 },
      'vs Ridge Foxes. Lost. 761.1 to 763.8. Week off',
    ],
    [
      'without an opponent',
      { result: null, opponentName: null, opponentTotal: null },
      'No opponent. Team total 761.1. Your score 190.1',
    ],
    [
      'without a team',
      { result: null, opponentName: null, opponentTotal: null, teamTotal: null },
      'No team. Your score 190.1',
    ],
  ])('is described %s', async (_description, overrides, expectedLabel) => {
    await renderHistory([buildHistoryWeek(overrides)]);

    expect(screen.getByLabelText(`Week of Dec 28. ${expectedLabel}`)).toBeOnTheScreen();
  });

  it("states its year when that differs from the latest week's", async () => {
    await renderHistory([buildHistoryWeek({ weekId: '2027-01-04' }), buildHistoryWeek()]);

    expect(screen.getByLabelText(/^Week of Jan 4\./)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Week of Dec 28, 2026\./)).toBeOnTheScreen();
  });

  it('opens its final matchup', async () => {
    await renderHistory(buildWeeks(1));

    await pressButton(/^Week of Dec 28/);

    expect(await screen.findByText('Lost by 2.7')).toBeOnTheScreen();
  });

  it('cannot be opened without a team', async () => {
    await renderHistory([buildHistoryWeek({ teamTotal: null })]);

    expect(screen.getByLabelText(/^Week of Dec 28/)).toBeDisabled();
  });
});

describe('a long history', () => {
  async function renderFiveYears() {
    const { api } = await renderHome();
    const data = { weeks: buildWeeks(260), nextCursor: null };
    api.interceptors.set('GET /history', () => ({ status: 200, data }));
    await openTab('History');
    await screen.findByText('Past weeks');
  }

  it('extends the trend with the page that loads at the end of the list', async () => {
    await renderHistory(buildWeeks(30));

    fireEvent(screen.getByText('Past weeks'), 'endReached');

    expect(await screen.findByText('+14.5 in 29 weeks')).toBeOnTheScreen();
  });

  it('mounts only a window of rows', async () => {
    await renderFiveYears();

    expect(screen.getAllByText('Your score').length).toBeLessThan(30);
  });

  it('charts only the latest 52 weeks', async () => {
    await renderFiveYears();

    expect(screen.getByText('+25.5 in 51 weeks')).toBeOnTheScreen();
  });

  it("includes the year in the trend's dates", async () => {
    await renderFiveYears();

    expect(screen.getByLabelText(/Jan 5, 2026 to 140\.0 on Dec 28, 2026$/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a skeleton until the first response', async () => {
    renderAppWithPendingRoute('GET /history');

    await openTab('History');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says when the first result will appear', async () => {
    await renderHistory([]);

    expect(screen.getByText(/after your first week closes/)).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const { api } = renderAppWithFailingRoute('GET /history');
    await openTab('History');
    await screen.findByText("Couldn't load this");
    api.interceptors.clear();

    await pressButton('Try again');

    expect(await screen.findByText('vs Ridge Foxes')).toBeOnTheScreen();
  });

  it('keeps the weeks under the offline banner', async () => {
    const { device } = await renderHistory(buildWeeks(1));

    await goOffline(device);

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('vs Ridge Foxes')).toBeOnTheScreen();
  });

  it('shows a week that closed while another tab was open', async () => {
    const { api } = await renderHistory([]);
    await openTab('Home');
    await advanceTime(60_000);
    api.state.historyWeeks = buildWeeks(1);

    await openTab('History');

    expect(await screen.findByText('vs Ridge Foxes')).toBeOnTheScreen();
  });
});
