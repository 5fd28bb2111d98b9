import {
  getVisibleText,
  openTab,
  pressButton,
  signInAsSeededRunner,
  syncNow,
} from './support/appActions';
import { advanceToNextWeek, recordWorkout } from './support/devPanel';
import { expect, test } from './support/fixtures';

for (const targetName of ['A bit farther', 'A bit faster']) {
  test(`running the "${targetName}" target as displayed takes the lead`, async ({ page }) => {
    await signInAsSeededRunner(page);
    await expect(getVisibleText(page, 'Close the gap: team trails by 2.7')).toBeVisible();
    const targetText = await page.getByLabel(targetName).textContent();
    const [, distanceMi, pace] = /([\d.]+) mi at ([\d:]+)\/mi/.exec(targetText);

    await recordWorkout(page, { distanceMi, pace });
    await syncNow(page);

    await expect(getVisibleText(page, /^Protect the lead: ahead by/)).toBeVisible();
  });
}

test('Home shows the recap after the week is final', async ({ page }) => {
  await signInAsSeededRunner(page);

  await advanceToNextWeek(page);

  await expect(getVisibleText(page, 'Recap: week of Jan 4')).toBeVisible();
  await expect(getVisibleText(page, '761.1 to 763.8')).toBeVisible();
  await expect(
    getVisibleText(page, 'Your best run scored 142.1, which is 2.1 above your baseline.'),
  ).toBeVisible();
});

test('a dismissed recap stays dismissed on the server', async ({ page, server }) => {
  const sam = await server.signIn('demo-sam');
  await signInAsSeededRunner(page);

  await pressButton(page, 'Dismiss recap');

  await expect(getVisibleText(page, /^Recap/)).toBeHidden();
  await expect.poll(() => sam.sendRequest('GET', '/home')).toMatchObject({ recap: null });
});

test("a runner who pauses on Sunday after 09:00 UTC plays the next week's matchup", async ({
  page,
  server,
}) => {
  await server.advanceClock('2027-01-10T15:00:00Z');
  await page.reload();
  await signInAsSeededRunner(page);
  await openTab(page, 'You');
  await pressButton(page, /^Take a break\./);

  await pressButton(page, 'Take a break');

  await expect(getVisibleText(page, 'Your break starts Monday, January 18.')).toBeVisible();
  await server.advanceClock('2027-01-12T15:00:00Z');
  await page.reload();
  await expect(getVisibleText(page, 'Week of Jan 11')).toBeVisible();
  await expect(getVisibleText(page, 'Your break is coming up')).toBeVisible();
});

test('a reported name is hidden from the reporter, and its score stays', async ({ page }) => {
  await signInAsSeededRunner(page);
  await pressButton(page, /^Matchup/);

  await pressButton(page, /^Kofi/);
  await pressButton(page, 'Report name');
  await pressButton(page, 'Report');

  await expect(page.getByRole('button', { name: /^Name hidden/ })).toContainText('191.8');
  await expect(getVisibleText(page, 'Kofi')).toBeHidden();
});
