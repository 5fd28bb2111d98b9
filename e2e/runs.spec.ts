import {
  getVisibleText,
  openTab,
  pressButton,
  signInAsSeededRunner,
  signUpNewMember,
  syncNow,
} from './support/appActions';
import { recordWorkout } from './support/devPanel';
import { expect, test } from './support/fixtures';

/** A row's accessible name ends with its distance, pace, score and tag. */
function getRunRow(page, name) {
  return page.getByRole('button', { name });
}

async function syncWorkoutsOnMyRuns(page, workouts) {
  await openTab(page, 'My Runs');
  for (const workout of workouts) {
    await recordWorkout(page, workout);
  }
  await syncNow(page);
}

test('acceptance 1: a 0.8 mi run is too short and Home has no qualifying run', async ({ page }) => {
  await signUpNewMember(page);

  await syncWorkoutsOnMyRuns(page, [{ distanceMi: 0.8, pace: '9:00' }]);

  await expect(getRunRow(page, 'Distance 0.80 mi')).toContainText('Too short');
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'No qualifying run yet')).toBeVisible();
});

test('acceptance 2: 3.1 mi at 9:00/mi scores 142.1 and is tagged best', async ({ page }) => {
  await signUpNewMember(page);

  await syncWorkoutsOnMyRuns(page, [{ distanceMi: 3.1, pace: '9:00' }]);

  await getRunRow(page, 'Distance 3.10 mi. Pace 9:00/mi. Score 142.1. Best').click();
  await expect(getVisibleText(page, 'Distance 31.0 + pace 111.1 = 142.1')).toBeVisible();
});

test('acceptance 7: 6:00/mi at 70 bpm is flagged with a reason and excluded', async ({ page }) => {
  await signUpNewMember(page);

  await syncWorkoutsOnMyRuns(page, [{ distanceMi: 3.1, pace: '6:00', avgHeartRate: 70 }]);

  await getRunRow(page, 'Pace 6:00/mi. Flagged').click();
  await expect(getVisibleText(page, 'Heart rate too low for this pace')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'No qualifying run yet')).toBeVisible();
});

test('acceptance 8: a run without heart rate scores the same as one with it', async ({ page }) => {
  await signUpNewMember(page);

  await syncWorkoutsOnMyRuns(page, [
    { distanceMi: 3.1, pace: '9:00', avgHeartRate: 150 },
    { distanceMi: 3.1, pace: '9:00', avgHeartRate: null },
  ]);

  await expect(getRunRow(page, 'Score 142.1')).toContainText(['Counted', 'Best']);
});

test("a hidden run leaves the team's total until it is counted again", async ({ page }) => {
  await signInAsSeededRunner(page);
  await syncWorkoutsOnMyRuns(page, [{ distanceMi: 4, pace: '9:00' }]);

  await getRunRow(page, 'Score 151.1. Best').click();
  await pressButton(page, 'Hide from league');
  await expect(getVisibleText(page, 'You hid this run')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getVisibleText(page, '761.1')).toBeVisible();

  await openTab(page, 'My Runs');
  await getRunRow(page, 'Distance 4.00 mi. Pace 9:00/mi. Hidden').click();
  await pressButton(page, 'Count this run again');
  await expect(getVisibleText(page, 'Your best run of the week')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getVisibleText(page, '770.1')).toBeVisible();
});
