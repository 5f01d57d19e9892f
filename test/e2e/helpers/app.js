import { expect } from '@playwright/test';

const waitForLaunch = page => page.waitForFunction(() => window.twoply);

/** Opens the app with its storage reset to `scenario`. */
export const openApp = async (page, scenario = 'empty') => {
  await page.goto(`/?scenario=${scenario}`);
  await waitForLaunch(page);
};

export const restartApp = async page => {
  await page.reload();
  await waitForLaunch(page);
};

/** `name` is the whole accessible name, or a regular expression. */
export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const selectOption = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const expectBalance = (page, rollCount) =>
  expect(
    page.getByRole('img', {
      name: `${rollCount.toLocaleString('en-GB')} rolls`,
      exact: true,
    }),
  ).toBeVisible();

/** `operation` is 'read' or 'write'. */
export const setStorageFailing = (page, operation, isFailing) =>
  page.evaluate(
    args => window.twoply.platform.storageFaults.setFailing(...args),
    [operation, isFailing],
  );
