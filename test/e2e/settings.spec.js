import {
  expectBalance,
  getButton,
  openApp,
  pressButton,
  restartApp,
} from './helpers/app';
import { expect, test } from './helpers/fixtures';

test('deleting all data leads through onboarding to an empty app', async ({
  page,
}) => {
  await openApp(page, 'demo');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all data and reset');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Welcome to Twoply')).toBeVisible();

  await restartApp(page);
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await expect(page.getByText('A diary, not a doctor')).toBeInViewport();
  await pressButton(page, 'Get started');

  await expectBalance(page, 0);
});

test('keyboard focus cannot leave the lock cover', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Lock with Face ID' }).click();
  await page.evaluate(() =>
    window.twoply.platform.appLock.setOptions({ outcome: 'cancelled' }),
  );
  await restartApp(page);
  const unlockButton = getButton(page, 'Unlock with Face ID');
  await unlockButton.focus();

  await page.keyboard.press('Tab');

  await expect(unlockButton).toBeFocused();
});
