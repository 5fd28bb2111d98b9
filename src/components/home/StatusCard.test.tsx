import { screen } from '@testing-library/react-native';
import { buildHome } from '../../../dev/inMemoryApi/seedData';
import { renderHome } from '../../../test/support/testApp';

const KILOMETERS_PER_MILE = 1.609344;
const NO_RUN_HOME = { status: { kind: 'noQualifyingRun', pointDifference: null }, bestRun: null };

function buildTarget(overrides = {}) {
  return {
    kind: 'usual',
    distanceMi: 3,
    paceSecPerMi: 545,
    pointGain: 188.1,
    takesLead: false,
    ...overrides,
  };
}

it.each([
  ['improveBestRun', 5.7, 'Improve your best run: +5.7 points would lift the team'],
  ['closeGap', 2.7, 'Close the gap: team trails by 2.7'],
  ['protectLead', 12, 'Protect the lead: ahead by 12.0'],
])('states the %s status', async (kind, pointDifference, expectedText) => {
  await renderHome({ status: { kind, pointDifference } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('states the noQualifyingRun status', async () => {
  await renderHome(NO_RUN_HOME);

  expect(screen.getByText('No qualifying run yet')).toBeOnTheScreen();
});

it('offers a farther and a faster run that take the lead', async () => {
  await renderHome();

  expect(screen.getByText('Either run would take the lead:')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^A bit farther: 3\.4 mi at 9:00\/mi/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^A bit faster: 3\.1 mi at 8:47\/mi/)).toBeOnTheScreen();
});

it('shows a target in kilometers exactly as the server chose it', async () => {
  const target = buildTarget({
    distanceMi: 5.5 / KILOMETERS_PER_MILE,
    paceSecPerMi: 335 * KILOMETERS_PER_MILE,
  });

  await renderHome({ runTargets: [target] }, { units: 'km' });

  expect(screen.getByText('5.5 km at 5:35/km')).toBeOnTheScreen();
});

it.each([
  ['usual', 'Your usual run: 3.0 mi at 9:05/mi adds 188.1 points for the team'],
  ['firstMile', 'A short, easy run: 3.0 mi at 9:05/mi adds 188.1 points for the team'],
])('shows what the %s target would add', async (kind, expectedLabel) => {
  await renderHome({ ...NO_RUN_HOME, runTargets: [buildTarget({ kind })] });

  expect(screen.getByLabelText(expectedLabel)).toHaveTextContent(/\+188\.1/);
});

it('promises the lead only for the target that takes it', async () => {
  const runTargets = [buildTarget(), buildTarget({ kind: 'faster', takesLead: true })];

  await renderHome({ ...NO_RUN_HOME, runTargets });

  expect(screen.getByText('This run would take the lead:')).toBeOnTheScreen();
});

it('gives another reason to run when the target would add no points', async () => {
  await renderHome({ ...NO_RUN_HOME, runTargets: [buildTarget({ pointGain: 0 })] });

  expect(screen.getByText(/a run still builds your baseline/)).toBeOnTheScreen();
  expect(screen.queryByText('+0.0')).not.toBeOnTheScreen();
});

it.each([
  ['fourthRunner', 'Your team needs a fourth runner.'],
  ['moreRunners', /^Your team needs more runners/],
  ['teammateRun', /^A teammate has yet to run/],
  ['sharedImprovement', /^Better runs from a few of you/],
  ['outOfReach', /^This gap is too big to chase safely/],
])('says what would help when teamNeed is %s', async (teamNeed, expectedText) => {
  await renderHome({ runTargets: [], teamNeed });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('invites a runner without a run to be the fourth runner', async () => {
  await renderHome({ ...NO_RUN_HOME, runTargets: [buildTarget()], teamNeed: 'fourthRunner' });

  expect(screen.getByText(/fourth runner, and it could be you/)).toBeOnTheScreen();
});

it('qualifies a lead over an opponent with fewer scoring runs', async () => {
  await renderHome({
    status: { kind: 'protectLead', pointDifference: 12 },
    margin: 12,
    opponent: { ...buildHome().opponent, scoringRunCount: 3 },
    runTargets: [],
  });

  expect(screen.getByText(/^The other team has 3 of 4 scoring runs/)).toBeOnTheScreen();
});
