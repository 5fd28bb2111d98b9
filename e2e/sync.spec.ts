import { getVisibleText, pressButton, signInAsSeededRunner, syncNow } from './support/appActions';
import { recordWorkout, setDeviceOption } from './support/devPanel';
import { expect, test } from './support/fixtures';

const OFFLINE_BANNER_TEXT = /^Offline, last synced 12:0\d\sPM$/;
const BETTER_RUN = { distanceMi: 4, pace: '9:00' };

test.beforeEach(async ({ page }) => {
  await signInAsSeededRunner(page);
  await expect(getVisibleText(page, '761.1')).toBeVisible();
  await expect(getVisibleText(page, /^Synced /)).toBeVisible();
  // The query cache is stored at most once a second.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('761.1'));
});

test('acceptance 9: an offline start shows cached data, and sync follows the reconnection', async ({
  page,
}) => {
  await setDeviceOption(page, 'Network', 'offline');
  await recordWorkout(page, BETTER_RUN);

  await page.reload();
  await expect(getVisibleText(page, OFFLINE_BANNER_TEXT)).toBeVisible();
  await expect(getVisibleText(page, '1 run waiting to be sent')).toBeVisible();
  await expect(getVisibleText(page, '761.1')).toBeVisible();

  await setDeviceOption(page, 'Network', 'online');
  await expect(getVisibleText(page, '770.1')).toBeVisible();
  await expect(getVisibleText(page, /^Offline, /)).toBeHidden();
});

test('acceptance 10: denied health access shows a reconnect card that opens the settings', async ({
  page,
}) => {
  await setDeviceOption(page, 'Health access', 'denied');
  await recordWorkout(page, BETTER_RUN);

  await page.reload();
  await expect(getVisibleText(page, "Runs can't be counted")).toBeVisible();
  await expect(getVisibleText(page, 'Not synced')).toBeVisible();
  await expect(getVisibleText(page, '761.1')).toBeVisible();

  // The fake health store grants access when its settings are opened.
  await pressButton(page, 'Open settings');
  await expect(getVisibleText(page, '770.1')).toBeVisible();
  await expect(getVisibleText(page, "Runs can't be counted")).toBeHidden();
});

test('a run is uploaded without any action when the server returns from an outage', async ({
  page,
}) => {
  const apiPathPattern = /\/(me|home|runs\/sync)$/;
  await recordWorkout(page, BETTER_RUN);
  await page.route(apiPathPattern, (route) => route.abort());
  await syncNow(page);
  await expect(getVisibleText(page, '1 run waiting to be sent')).toBeVisible();

  await page.unroute(apiPathPattern);

  await expect(getVisibleText(page, '770.1')).toBeVisible();
  await expect(getVisibleText(page, /^Offline, /)).toBeHidden();
});
