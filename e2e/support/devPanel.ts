import { expect } from '@playwright/test';

async function openDevPanel(page) {
  await page.getByRole('button', { name: 'Open dev panel' }).click();
  return page.getByRole('dialog');
}

async function closeWithButton(panel, buttonName) {
  await panel.getByRole('button', { name: buttonName }).click();
  await expect(panel).toBeHidden();
}

/** Writes a workout to the fake health store. It does not sync. */
export async function recordWorkout(
  page,
  { distanceMi, pace, avgHeartRate = null, kind = 'outdoor' },
) {
  const panel = await openDevPanel(page);
  await panel.getByLabel('Miles').fill(String(distanceMi));
  await panel.getByLabel('Pace per mile').fill(pace);
  await panel.getByLabel('Heart rate').fill(String(avgHeartRate ?? ''));
  await panel.getByRole('radio', { name: kind }).click();
  await closeWithButton(panel, 'Record workout');
}

/** `groupName` is "Health access", "Network" or "Billing". */
export async function setDeviceOption(page, groupName, optionName) {
  const panel = await openDevPanel(page);
  await panel
    .getByRole('radiogroup', { name: groupName })
    .getByRole('radio', { name: optionName })
    .click();
  await closeWithButton(panel, 'Close dev panel');
}

export async function advanceToNextWeek(page) {
  await closeWithButton(await openDevPanel(page), 'Advance to next week');
}
