import { screen } from '@testing-library/react-native';
import { goOffline, openTab, pressButton } from '../../../test/support/screenActions';
import {
  renderAppWithFailingRoute,
  renderAppWithPendingRoute,
  renderHome,
} from '../../../test/support/testApp';

async function openScoringGuide() {
  await pressButton(/^How scoring works/);
  await screen.findByText('Every run gets a raw score');
}

it("uses the runner's own baseline and handicap", async () => {
  await renderHome();

  await openScoringGuide();

  expect(screen.getByLabelText('Baseline: 140.0')).toBeOnTheScreen();
  expect(screen.getByText('Best run 142.1 + handicap 48 = 190.1')).toBeOnTheScreen();
});

it('shows a newcomer their baseline week instead of a baseline', async () => {
  await renderHome({ baseline: null, baselineWeek: 1, handicap: 0, bestRun: null });

  await openScoringGuide();

  expect(screen.getByLabelText('Baseline: –')).toBeOnTheScreen();
  expect(screen.getByText('Baseline week 1 of 3')).toBeOnTheScreen();
});

it.each([
  ['mi', '3.1 mi at 9:00/mi scores 31.0 + 111.1 = 142.1'],
  ['km', '5 km at 5:50/km scores 31.1 + 106.5 = 137.6'],
])('gives the example in %s', async (units, expectedText) => {
  await renderHome({}, { units });

  await openScoringGuide();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens offline with the cached scores', async () => {
  const { device } = await renderHome();
  await goOffline(device);

  await openScoringGuide();

  expect(screen.getByLabelText('Baseline: 140.0')).toBeOnTheScreen();
});

it("shows the rules while the runner's scores load", async () => {
  renderAppWithPendingRoute('GET /home');
  await openTab('You');

  await openScoringGuide();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it("retries a failed request for the runner's scores", async () => {
  const { api } = renderAppWithFailingRoute('GET /home');
  await openTab('You');
  await openScoringGuide();
  await screen.findByText("Couldn't load this");
  api.interceptors.clear();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Baseline: 140.0')).toBeOnTheScreen();
});
