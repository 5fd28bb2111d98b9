import { addSeconds, subHours } from 'date-fns';
import {
  getVisibleText,
  openTab,
  pressButton,
  signInAsSeededRunner,
  syncNow,
} from './support/appActions';
import { advanceToNextWeek, recordWorkout } from './support/devPanel';
import { expect, test } from './support/fixtures';

const FRIDAYS = [
  '2027-01-08T17:00:00Z',
  '2027-01-15T17:00:00Z',
  '2027-01-22T17:00:00Z',
  '2027-01-29T17:00:00Z',
];

/** Replaces the demo league with one team of newcomers. The Apple button signs in as Sam. */
async function createNewTeam(server) {
  await server.resetData('empty', '2027-01-01T17:00:00Z');
  const members = [];
  for (const displayName of ['Sam', 'Maya', 'Priya', 'Tom', 'Jo']) {
    members.push(await server.createMember(displayName, `demo-${displayName.toLowerCase()}`));
  }
  await server.advanceClock(FRIDAYS[0]);
  return members;
}

/** The pace is 10:00/mi, so the raw score is 100 plus 10 a mile. */
async function syncRun(member, distanceMi, now) {
  const startAt = subHours(now, 3);
  const durationSec = distanceMi * 600;
  const run = {
    id: `run-${now}`,
    startAt,
    endAt: addSeconds(startAt, durationSec),
    type: 'outdoor',
    distanceMi,
    durationSec,
    avgHeartRate: 150,
    isManualEntry: false,
    sourceName: 'Workout',
  };
  await member.sendRequest('POST', '/runs/sync', { runs: [run] });
}

/** Gives the member a best raw score of 150 in each week, and ends in the week after them. */
async function completeBaselineWeeks(server, member, weekCount) {
  for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
    await syncRun(member, 5, FRIDAYS[weekIndex]);
    await server.advanceClock(FRIDAYS[weekIndex + 1]);
  }
}

async function reloadAndSignIn(page) {
  await page.reload();
  await signInAsSeededRunner(page);
}

async function openFinalMatchup(page, weekLabel) {
  await openTab(page, 'History');
  await pressButton(page, weekLabel);
  await expect(getVisibleText(page, 'Final')).toBeVisible();
}

function getRosterRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}\\b`) });
}

test('acceptance 3: only the higher raw score of two qualifying runs is used', async ({
  page,
  server,
}) => {
  await createNewTeam(server);
  await reloadAndSignIn(page);
  await recordWorkout(page, { distanceMi: 3.1, pace: '9:00' });
  await recordWorkout(page, { distanceMi: 2, pace: '10:00' });
  await syncNow(page);
  await openTab(page, 'My Runs');
  await expect(getVisibleText(page, '120.0')).toBeVisible();

  await openTab(page, 'Home');
  await pressButton(page, /^Matchup/);

  await expect(getRosterRow(page, 'Sam')).toHaveAccessibleName(/Raw 142\.1 .* Adjusted 142\.1/);
});

test('acceptance 4: a runner in baseline week 2 has handicap 0 and the label', async ({
  page,
  server,
}) => {
  const [sam] = await createNewTeam(server);
  await completeBaselineWeeks(server, sam, 1);
  await syncRun(sam, 4, FRIDAYS[1]);
  await reloadAndSignIn(page);

  await pressButton(page, /^Matchup/);

  await expect(getRosterRow(page, 'Sam')).toContainText('Raw 140.0 · Handicap 0');
  await expect(getRosterRow(page, 'Sam')).toContainText('Baseline week 2 of 3');
});

test('acceptance 5: baseline 150 and best raw 160 give handicap 40 and adjusted 200', async ({
  page,
  server,
}) => {
  const [sam] = await createNewTeam(server);
  await completeBaselineWeeks(server, sam, 3);
  await syncRun(sam, 6, FRIDAYS[3]);
  await reloadAndSignIn(page);

  await advanceToNextWeek(page);
  await openFinalMatchup(page, /^Week of Jan 25/);

  await expect(getRosterRow(page, 'Sam')).toContainText('Raw 160.0 · Handicap +40');
  await expect(getRosterRow(page, 'Sam')).toContainText('200.0');
});

test('acceptance 6: the total of a team with one absent runner is the sum of the other four', async ({
  page,
  server,
}) => {
  const [sam, maya, priya, tom] = await createNewTeam(server);
  await syncRun(sam, 2, FRIDAYS[0]);
  await syncRun(maya, 3, FRIDAYS[0]);
  await syncRun(priya, 4, FRIDAYS[0]);
  await syncRun(tom, 5, FRIDAYS[0]);
  await reloadAndSignIn(page);

  await advanceToNextWeek(page);
  await openFinalMatchup(page, /^Week of Jan 4/);

  const expectedTotal = 120 + 130 + 140 + 150;
  await expect(getVisibleText(page, expectedTotal.toFixed(1))).toBeVisible();
  await expect(getRosterRow(page, 'Jo')).toHaveAccessibleName(
    /No qualifying run.*Not among the best four/,
  );
});
