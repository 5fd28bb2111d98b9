import { expect } from '@playwright/test';

/** Screens under the top one stay mounted, so a text query must ignore hidden matches. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function syncNow(page) {
  await pressButton(page, /^Sync now/);
}

export async function signInAsSeededRunner(page) {
  await pressButton(page, 'Sign in with Apple');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Creates an account, grants health access and saves a profile. Ends on Membership. */
export async function signUpNewRunner(page, displayName = 'Robin') {
  await pressButton(page, 'Sign in with Google');
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await pressButton(page, 'Save');
}

/** Ends on Home, waiting for a team. */
export async function signUpNewMember(page, displayName?: string) {
  await signUpNewRunner(page, displayName);
  await pressButton(page, 'Start trial');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Captures the app without the dev panel's bar, after its animations have ended. */
export async function saveScreenshot(page, path) {
  const styleElement = await page.addStyleTag({
    content: '[aria-label="Open dev panel"] { display: none }',
  });
  await page.waitForTimeout(1000);
  await page.screenshot({ path });
  await styleElement.evaluate((element) => element.remove());
}
