import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});
