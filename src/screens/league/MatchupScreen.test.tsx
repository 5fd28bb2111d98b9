import { screen } from '@testing-library/react-native';
import { buildMatchup, buildSlot } from '../../../dev/inMemoryApi/seedData';
import { goOffline, pressButton } from '../../../test/support/screenActions';
import {
  renderAppWithFailingRoute,
  renderAppWithPendingRoute,
  renderHome,
} from '../../../test/support/testApp';

async function renderMatchup(overrides = {}) {
  const app = await renderHome();
  app.api.state.matchups = [buildMatchup(overrides)];
  await pressButton(/^Matchup/);
  await screen.findAllByText('Best four count');
  return app;
}

/** The remaining slots are empty. */
function buildTeam(slots) {
  return {
    ...buildMatchup().team,
    slots: Array.from({ length: 5 }, (_, index) => slots[index] ?? null),
  };
}

describe('totals', () => {
  it('shows both totals', async () => {
    await renderMatchup();

    expect(screen.getByLabelText('Harbor Hares 761.1. Ridge Foxes 763.8')).toBeOnTheScreen();
  });

  it.each([
    ['open', 2.7, 'Ahead by 2.7'],
    ['open', -2.7, 'Behind by 2.7'],
    ['final', 2.7, 'Won by 2.7'],
    ['final', -2.7, 'Lost by 2.7'],
    ['final', 0, 'Tied'],
  ])('describes weekState %s with margin %d as "%s"', async (weekState, margin, expectedText) => {
    await renderMatchup({ weekState, margin });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('projects the totals in whole points', async () => {
    await renderMatchup({ projection: { teamTotal: 771.2, opponentTotal: 763.8 } });

    expect(screen.getByText('If everyone runs their usual: 771 to 764')).toBeOnTheScreen();
  });

  it('projects tenths when whole points would look like a tie', async () => {
    await renderMatchup({ projection: { teamTotal: 764.2, opponentTotal: 763.8 } });

    expect(screen.getByText('If everyone runs their usual: 764.2 to 763.8')).toBeOnTheScreen();
  });

  it('states the sync deadline while the week is closing', async () => {
    await renderMatchup({ weekState: 'closing' });

    expect(screen.getByText('Runs must sync by Mon 7:00 AM to count.')).toBeOnTheScreen();
  });

  it('shows one roster when there is no opponent', async () => {
    await renderMatchup({ opponent: null, margin: null, result: null, projection: null });

    expect(screen.getByText('No opponent this week')).toBeOnTheScreen();
    expect(screen.getAllByText('Best four count')).toHaveLength(1);
  });
});

describe('rosters', () => {
  it("reads a runner's raw score, handicap and adjusted score", async () => {
    await renderMatchup();

    expect(screen.getByLabelText(/^Sam/)).toHaveAccessibleName(
      'Sam (you). Raw 142.1 · Handicap +48. Adjusted 190.1. Counts toward the total',
    );
  });

  it('marks four counting scores on each team', async () => {
    await renderMatchup();

    expect(screen.getAllByLabelText(/Counts toward the total$/)).toHaveLength(8);
  });

  it('lists the highest score first and empty slots last', async () => {
    const team = buildTeam([
      null,
      buildSlot({ displayName: 'Jo', bestRaw: 0, adjusted: 0 }),
      buildSlot({ displayName: 'Maya' }),
    ]);

    await renderMatchup({ team });

    const names = screen.getAllByText(/^(Jo|Maya|Empty slot)$/).map(({ props }) => props.children);
    expect(names).toEqual(['Maya', 'Jo', 'Empty slot', 'Empty slot', 'Empty slot']);
  });

  it('labels a runner in a baseline week', async () => {
    await renderMatchup({ team: buildTeam([buildSlot({ baselineWeek: 2, handicap: 0 })]) });

    expect(screen.getByLabelText(/^Sam/)).toHaveTextContent(/Handicap 0Baseline week 2 of 3/);
  });

  it.each([
    ['open', 'No qualifying run yet'],
    ['final', 'No qualifying run'],
  ])('describes a runner without a run when the week is %s', async (weekState, expectedText) => {
    await renderMatchup({ weekState });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('uses a whole emoji as the initial', async () => {
    await renderMatchup({ team: buildTeam([buildSlot({ displayName: '🏃🏽‍♀️ Zoe' })]) });

    expect(screen.getByText('🏃🏽‍♀️')).toBeOnTheScreen();
  });
});

describe('reporting a name', () => {
  async function openReportDialog(rowLabel) {
    await pressButton(rowLabel);
    await pressButton('Report name');
  }

  it('hides the name after confirmation', async () => {
    await renderMatchup();
    await openReportDialog(/^Kofi/);

    await pressButton('Report');

    expect(await screen.findByText('Name hidden')).toBeOnTheScreen();
    expect(screen.queryByText('Kofi')).not.toBeOnTheScreen();
  });

  it('sends the slot index, which differs from the row index', async () => {
    const team = buildTeam([null, null, buildSlot({ displayName: 'Maya' })]);
    const { api } = await renderMatchup({ team });
    await openReportDialog(/^Maya/);

    await pressButton('Report');

    await screen.findByText('Name hidden');
    expect(api.requests).toContainEqual({
      route: 'POST /matchup/:weekId/reports',
      body: { teamId: team.id, slotIndex: 2 },
    });
  });

  it('sends nothing when cancelled', async () => {
    const { api } = await renderMatchup();
    await openReportDialog(/^Kofi/);

    await pressButton('Cancel');

    expect(screen.queryByText('Report “Kofi”?')).not.toBeOnTheScreen();
    expect(api.requests.map(({ route }) => route)).not.toContain('POST /matchup/:weekId/reports');
  });

  it('shows a failure in the dialog', async () => {
    const { device } = await renderMatchup();
    await openReportDialog(/^Kofi/);
    await goOffline(device);

    await pressButton('Report');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach Relay Five/);
  });

  it.each([
    ["the runner's own name", { isSelf: true }, /^Sam/],
    ['a name that is already reported', { displayName: null }, /^Name hidden/],
  ])('is not offered for %s', async (_description, slotOverrides, rowLabel) => {
    await renderMatchup({ team: buildTeam([buildSlot(slotOverrides)]) });

    await pressButton(rowLabel);

    expect(screen.getByLabelText(rowLabel)).toBeExpanded();
    expect(screen.queryByLabelText('Report name')).not.toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a skeleton until the first response', async () => {
    renderAppWithPendingRoute('GET /matchup/:weekId');

    await pressButton(/^Matchup/);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const { api } = renderAppWithFailingRoute('GET /matchup/:weekId');
    await pressButton(/^Matchup/);
    await screen.findByText("Couldn't load this");
    api.interceptors.clear();

    await pressButton('Try again');

    expect(await screen.findByText('Behind by 2.7')).toBeOnTheScreen();
  });

  it('explains a 404', async () => {
    const { api } = await renderHome();
    api.state.matchups = [];

    await pressButton(/^Matchup/);

    expect(await screen.findByText('No matchup for this week')).toBeOnTheScreen();
  });

  it('keeps the rosters under the offline banner', async () => {
    const { device } = await renderMatchup();

    await goOffline(device);

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Kofi')).toBeOnTheScreen();
  });
});
