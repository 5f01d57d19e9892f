import {
  openApp,
  openTab,
  pressButton,
  restartApp,
  selectOption,
} from './helpers/app';
import { expect, test } from './helpers/fixtures';

test('a purchase and a membership survive a reload', async ({ page }) => {
  await openApp(page, 'demo');
  await openTab(page, 'Shop');
  await selectOption(page, 'Decorations');
  await selectOption(page, 'Candle, 80 rolls');
  await pressButton(page, 'Buy Candle for 80 rolls');
  await selectOption(page, /^Disco ball/);
  await pressButton(page, 'Become a member');
  await pressButton(page, /^Subscribe/);
  await pressButton(page, 'Continue');

  await restartApp(page);
  await openTab(page, 'Shop');
  await selectOption(page, 'Decorations');
  await selectOption(page, /^Disco ball/);
  await pressButton(page, /^Buy Disco ball/);

  await expect(
    page.getByRole('radio', { name: 'Candle, Equipped' }),
  ).toBeVisible();
  await expect(page.getByText(/You need \d+ more rolls/)).toBeVisible();
});
