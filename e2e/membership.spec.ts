import {
  getVisibleText,
  openTab,
  pressButton,
  signUpNewMember,
  signUpNewRunner,
} from './support/appActions';
import { expect, test } from './support/fixtures';

const AFTER_TRIAL_END = '2027-03-09T17:00:00Z';

const getHomeTab = (page) => page.getByRole('tab', { name: 'Home' });

async function expireTrial(page, server) {
  await server.advanceClock(AFTER_TRIAL_END);
  await page.reload();
}

test('acceptance 11: starting the trial sets the state trial and trialEndsAt two months ahead', async ({
  page,
}) => {
  await signUpNewRunner(page);
  const entitlementResponse = page.waitForResponse('**/me/entitlement');

  await pressButton(page, 'Start trial');

  expect(await (await entitlementResponse).json()).toMatchObject({
    membershipState: 'trial',
    // The server's clock has been running since the fixture set it to 17:00.
    trialEndsAt: expect.stringMatching(/^2027-03-08T17:0/),
  });
  await openTab(page, 'You');
  await expect(getVisibleText(page, 'Free trial until March 8, 2027')).toBeVisible();
});

test('returns to Membership when the trial expires', async ({ page, server }) => {
  await signUpNewMember(page);

  await expireTrial(page, server);

  await expect(getVisibleText(page, 'Your membership has ended')).toBeVisible();
  await expect(getHomeTab(page)).toBeHidden();
});

test('reopens the league when an expired runner subscribes', async ({ page, server }) => {
  await signUpNewMember(page);
  await expireTrial(page, server);

  await pressButton(page, 'Subscribe');

  await expect(getHomeTab(page)).toBeVisible();
});

test("restores the phone's subscription to a new account", async ({ page }) => {
  await signUpNewMember(page);
  await openTab(page, 'You');
  await pressButton(page, 'Sign out');
  await signUpNewRunner(page, 'Alex');

  await pressButton(page, 'Restore');

  await expect(getHomeTab(page)).toBeVisible();
});
