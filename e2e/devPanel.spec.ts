import {
  getVisibleText,
  openTab,
  pressButton,
  signInAsSeededRunner,
  signUpNewMember,
} from './support/appActions';
import { setDeviceOption } from './support/devPanel';
import { expect, test } from './support/fixtures';

test("the billing control applies to the signed-in user after another user's purchase", async ({
  page,
}) => {
  await signUpNewMember(page);
  await openTab(page, 'You');
  await pressButton(page, 'Sign out');
  await signInAsSeededRunner(page);

  await setDeviceOption(page, 'Billing', 'expired');

  await expect(getVisibleText(page, 'Your membership has ended')).toBeVisible();
});
