import { screen, waitFor } from '@testing-library/react-native';
import { goOffline, pressButton } from '../../../test/support/screenActions';
import { renderHome } from '../../../test/support/testApp';

const TITLE = 'Recap: week of Dec 28';

function renderRecap(overrides = {}, homeOverrides = {}) {
  return renderHome({
    ...homeOverrides,
    recap: {
      weekId: '2026-12-28',
      result: 'win',
      teamName: 'Harbor Hares',
      teamTotal: 759.3,
      opponentName: 'Canal Swifts',
      opponentTotal: 748,
      bestRaw: 145,
      baselineDifference: 6,
      mostImproved: { displayName: 'Maya', isSelf: false, baselineDifference: 8.8 },
      handicap: 49,
      nextHandicap: 48,
      monthRecord: { winCount: 2, lossCount: 1, tieCount: 0 },
      ...overrides,
    },
  });
}

it.each([
  ['Harbor Hares beat Canal Swifts', {}],
  ['Canal Swifts took this one', { result: 'loss' }],
  ['A tie with Canal Swifts', { result: 'tie' }],
  ['A week without an opponent', { result: null, opponentName: null, opponentTotal: null }],
  ['759.3 to 748.0', {}],
  ['Your best run scored 145.0, which is 6.0 above your baseline.', {}],
  ['Your best run scored 145.0, right on your baseline.', { baselineDifference: 0 }],
  [
    'Your best run scored 145.0, which is 4.0 below your baseline. Easier weeks are part of running.',
    { baselineDifference: -4 },
  ],
  ['Your best run scored 145.0 and started your baseline.', { baselineDifference: null }],
  ['A week off never counts against your baseline.', { bestRaw: 0, baselineDifference: null }],
  ['Most improved: Maya, +8.8 on baseline.', {}],
  [
    'Most improved: a teammate, +8.8 on baseline.',
    { mostImproved: { displayName: null, isSelf: false, baselineDifference: 8.8 } },
  ],
  [
    'You were the most improved on your team.',
    { mostImproved: { displayName: 'Sam', isSelf: true, baselineDifference: 6 } },
  ],
  ['Your handicap goes from 49 to 48.', {}],
  ['Your handicap stays at 48.', { handicap: 48 }],
  ['The month for Harbor Hares: 2 won, 1 lost, 0 tied.', {}],
])('reads "%s"', async (expectedText, overrides) => {
  await renderRecap(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('omits the handicap while it stays at 0', async () => {
  await renderRecap({ handicap: 0, nextHandicap: 0 });

  expect(screen.queryByText(/^Your handicap/)).not.toBeOnTheScreen();
});

it('is absent when the cached week has ended', async () => {
  await renderRecap({}, { runDeadlineAt: '2027-01-04T05:00:00Z' });

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('comes after the status', async () => {
  await renderRecap();

  const headings = screen.getAllByText(/^(Recap|Close the gap)/);

  expect(headings.at(1)).toHaveTextContent(TITLE);
});

it("opens that week's matchup", async () => {
  await renderRecap();

  await pressButton('See the final scores');

  expect(await screen.findByText('Week of Dec 28')).toBeOnTheScreen();
});

it('disappears and is dismissed on the server', async () => {
  const { api } = await renderRecap();

  await pressButton('Dismiss recap');

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
  expect(api.state.home.recap).toBeNull();
});

it('returns with an error when the dismissal fails', async () => {
  const { device } = await renderRecap();
  await goOffline(device);

  await pressButton('Dismiss recap');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach Relay Five/);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
