import { getVisibleText, openTab, pressButton, signInAsSeededRunner } from './support/appActions';
import { advanceToNextWeek, setDeviceOption } from './support/devPanel';
import { expect, test } from './support/fixtures';

/** The Apple button always presents Sam's identity, so this replaces it in the request. */
async function signInAsTeammate(page) {
  await page.route('**/auth/session', (route) =>
    route.fallback({ postData: { ...route.request().postDataJSON(), identityToken: 'demo-maya' } }),
  );
  await pressButton(page, 'Sign in with Apple');
}

async function saveDisplayName(page, displayName) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await pressButton(page, 'Save');
}

async function openFromYouTab(page, buttonName) {
  await openTab(page, 'You');
  await pressButton(page, buttonName);
}

async function showNextWeekHome(page) {
  await pressButton(page, 'Back');
  await advanceToNextWeek(page);
  await openTab(page, 'Home');
}

test('a runner who denies health access can finish onboarding', async ({ page }) => {
  await setDeviceOption(page, 'Health access', 'denied');
  await pressButton(page, 'Sign in with Google');
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, "Runs can't be counted")).toBeVisible();

  await pressButton(page, 'Continue without runs');
  await saveDisplayName(page, 'Robin');
  await pressButton(page, 'Start trial');

  await openTab(page, 'You');
  await expect(getVisibleText(page, 'Not connected')).toBeVisible();
});

test('onboarding resumes where it stopped after a restart', async ({ page }) => {
  await pressButton(page, 'Sign in with Google');
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'Step 2 of 3')).toBeVisible();

  await page.reload();
  await saveDisplayName(page, 'Robin');
  await expect(getVisibleText(page, 'Step 3 of 3')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Start trial' })).toBeVisible();
});

test('kilometers change distances and paces, but not scores', async ({ page }) => {
  await signInAsSeededRunner(page);
  await openFromYouTab(page, 'Edit profile');

  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await pressButton(page, 'Save');

  await openTab(page, 'My Runs');
  await expect(
    page.getByRole('button', { name: /4\.99 km.*5:36\/km.*142\.1/ }).first(),
  ).toBeVisible();
});

test('a name with a bidirectional override is refused beside the field', async ({ page }) => {
  await signInAsSeededRunner(page);
  await openFromYouTab(page, 'Edit profile');

  await saveDisplayName(page, 'Sam\u202Eevil');

  await expect(getVisibleText(page, /invisible control character/)).toBeVisible();
});

test('acceptance 12: deleting the account removes the user and runs, and empties the slot', async ({
  page,
}) => {
  await signInAsSeededRunner(page);
  await openFromYouTab(page, 'Delete account');

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await pressButton(page, 'Delete my account');

  // The same Apple identity now starts a new account.
  await pressButton(page, 'Sign in with Apple');
  await pressButton(page, 'Continue');
  await saveDisplayName(page, 'Sam');
  await pressButton(page, 'Start trial');
  await openTab(page, 'My Runs');
  await expect(getVisibleText(page, 'No runs yet')).toBeVisible();

  await openFromYouTab(page, 'Sign out');
  await signInAsTeammate(page);
  await pressButton(page, /^Matchup/);
  await expect(page.getByRole('button', { name: 'Maya (you)' })).toBeVisible();
  await expect(getVisibleText(page, 'Empty slot')).toHaveCount(1);
  await expect(getVisibleText(page, 'Sam')).toBeHidden();
});

test("a break takes the runner off next week's team, and I'm back returns them", async ({
  page,
}) => {
  await signInAsSeededRunner(page);

  await openFromYouTab(page, /^Take a break\./);
  await pressButton(page, 'Take a break');
  await expect(getVisibleText(page, 'Your break starts Monday, January 11.')).toBeVisible();
  await showNextWeekHome(page);
  await expect(getVisibleText(page, "You're on a break")).toBeVisible();
  await expect(getVisibleText(page, 'Matchup')).toBeHidden();

  await openFromYouTab(page, /^Take a break\./);
  await pressButton(page, "I'm back");
  await expect(getVisibleText(page, /in line for a team from Monday, January 18/)).toBeVisible();
  await showNextWeekHome(page);
  await expect(getVisibleText(page, 'Matchup')).toBeVisible();
});
