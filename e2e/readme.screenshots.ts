import {
  getVisibleText,
  openTab,
  pressButton,
  saveScreenshot,
  signInAsSeededRunner,
} from './support/appActions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => signInAsSeededRunner(page));

test('Home', async ({ page }) => {
  await expect(getVisibleText(page, 'Close the gap: team trails by 2.7')).toBeVisible();
  await saveScreenshot(page, 'docs/screenshots/home.png');
});

test('Matchup', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, /^Matchup/);
  await expect(getVisibleText(page, 'Priya')).toBeVisible();
  await saveScreenshot(page, 'docs/screenshots/matchup.png');
});

test('My Runs', async ({ page }) => {
  await openTab(page, 'My Runs');
  await expect(getVisibleText(page, 'Flagged')).toBeVisible();
  await saveScreenshot(page, 'docs/screenshots/my-runs.png');
});

test('History', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'Your baseline')).toBeVisible();
  await saveScreenshot(page, 'docs/screenshots/history.png');
});
