import {
  getVisibleText,
  openTab,
  pressButton,
  signInAsSeededRunner,
  syncNow,
} from './support/appActions';
import { advanceToNextWeek, recordWorkout } from './support/devPanel';
import { expect, test } from './support/fixtures';

test("a recorded run becomes the team's weekly result", async ({ page }) => {
  await signInAsSeededRunner(page);
  await expect(getVisibleText(page, '761.1')).toBeVisible();
  await expect(getVisibleText(page, 'Close the gap: team trails by 2.7')).toBeVisible();

  await recordWorkout(page, { distanceMi: 4, pace: '9:00' });
  await syncNow(page);
  await expect(getVisibleText(page, '770.1')).toBeVisible();
  await expect(getVisibleText(page, 'Protect the lead: ahead by 6.3')).toBeVisible();

  await advanceToNextWeek(page);
  await openTab(page, 'History');
  await pressButton(page, /770\.1 to 763\.8/);
  await expect(getVisibleText(page, 'Won by 6.3')).toBeVisible();
});
