import {
  expectBalance,
  openApp,
  pressButton,
  restartApp,
  setStorageFailing,
} from './helpers/app';
import { expect, test } from './helpers/fixtures';

const DEMO_BALANCE = 380;

test('a scenario leaves the URL and its data survives a restart', async ({
  page,
}) => {
  await openApp(page, 'demo');
  await expect(page).toHaveURL('/');

  await restartApp(page);

  await expectBalance(page, DEMO_BALANCE);
});

test('an unknown scenario is reported and erases nothing', async ({ page }) => {
  await openApp(page, 'demo');

  await page.goto('/?scenario=dmeo');
  await expect(page.getByText('Unknown scenario "dmeo"')).toBeVisible();

  await page.goto('/');
  await expectBalance(page, DEMO_BALANCE);
});

test('unreadable storage shows the recovery screen and keeps the records', async ({
  page,
}) => {
  await openApp(page, 'demo');
  await setStorageFailing(page, 'read', true);
  await restartApp(page);
  await expect(page.getByText('Your records couldn’t be opened')).toBeVisible();

  await setStorageFailing(page, 'read', false);
  await pressButton(page, 'Try again');

  await expectBalance(page, DEMO_BALANCE);
});

test('a wide window has controls that act on the framed app', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?scenario=empty');
  const appFrame = page.frameLocator('iframe');
  await expectBalance(appFrame, 0);

  await pressButton(page, 'Three months');

  await expectBalance(appFrame, DEMO_BALANCE);
});

test('the preview can reach the API', async ({ page }) => {
  await openApp(page);

  const body = await page.evaluate(async () => {
    const { apiUrl } = window.twoply.platform.config;
    return (await fetch(`${apiUrl}/health`)).json();
  });

  expect(body).toEqual({ status: 'ok' });
});
