import {
  expectBalance,
  getButton,
  openApp,
  openTab,
  pressButton,
  restartApp,
  selectOption,
  setStorageFailing,
} from './helpers/app';
import { expect, test } from './helpers/fixtures';
import {
  getVisitRows,
  saveVisit,
  selectStoolType,
  timeVisit,
} from './helpers/visits';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2026-06-17T08:00:00+01:00' });
  await openApp(page);
});

test('Acceptance check 1: a fresh install has no visits and no rolls', async ({
  page,
}) => {
  await openTab(page, 'History');

  await expect(page.getByText(/No visits yet/)).toBeVisible();
  await expectBalance(page, 0);
});

test('Acceptance check 2: a timed visit is in History after a restart', async ({
  page,
}) => {
  await timeVisit(page, 65);
  await selectStoolType(page, 4);
  await saveVisit(page);

  await restartApp(page);
  await openTab(page, 'History');

  await expect(getVisitRows(page)).toHaveAccessibleName(
    /^Visit at 08:00.*Type 4.*1 min \d+ s/,
  );
  await expectBalance(page, 10);
});

test('Acceptance check 5: a past visit is listed and earns no rolls', async ({
  page,
}) => {
  await openTab(page, 'History');
  await pressButton(page, /past visit/i);
  await page.getByLabel('Date', { exact: true }).fill('2026-06-16');
  await page.getByLabel('Time', { exact: true }).fill('21:30');
  await selectOption(page, 'Urine');
  await selectOption(page, /^Colour 3,/);
  await saveVisit(page);

  await expect(
    page.getByRole('radio', { name: /16 June.*1 visit/ }),
  ).toBeVisible();
  await expect(getVisitRows(page)).toHaveAccessibleName(/^Visit at 21:30/);
  await expectBalance(page, 0);
});

test('a running timer resumes after a restart', async ({ page }) => {
  await pressButton(page, 'Start');
  await getButton(page, 'Finish').waitFor();
  await page.clock.fastForward('04:00');

  await restartApp(page);

  await expect(page.getByRole('timer')).toHaveText(/^04:\d\d$/);
});

test('a retry after a failed Save gives one visit and one award', async ({
  page,
}) => {
  await timeVisit(page, 65);
  await selectStoolType(page, 4);
  await setStorageFailing(page, 'write', true);
  await pressButton(page, /^Save/);
  await expect(page.getByText(/couldn’t be saved/)).toBeVisible();

  await setStorageFailing(page, 'write', false);
  await saveVisit(page);

  await openTab(page, 'History');
  await expect(getVisitRows(page)).toHaveCount(1);
  await expectBalance(page, 10);
});

test('the focused note stays visible when the keyboard shortens the sheet', async ({
  page,
}) => {
  await pressButton(page, 'Log without timer');
  await pressButton(page, 'Note and scrolling app');
  const noteField = page.getByLabel('Note', { exact: true });
  await noteField.click();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(noteField).toBeInViewport({ ratio: 1 });
});

test('ticking Blood seen scrolls its advisory into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'Log without timer');

  await page.getByRole('checkbox', { name: 'Blood seen' }).click();

  await expect(page.getByText(/you see large clots/)).toBeInViewport({
    ratio: 1,
  });
});

test('the timing fields open in view in a scrolled sheet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'Log without timer');
  await getButton(page, 'Discard this visit').scrollIntoViewIfNeeded();

  await pressButton(page, /^Edit time/);

  await expect(page.getByLabel('Minutes')).toBeInViewport();
});
