import { openApp, pressButton, selectOption } from '../helpers/app';
import { expect, test } from '../helpers/fixtures';

const STEP_COUNT = 10;

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

const getStrip = page => page.getByRole('radiogroup', { name: 'Urine colour' });
const getSelectedShade = page =>
  getStrip(page).getByRole('radio', { checked: true });

/** Moves one finger from `start` to `end`, each `{x, y}`, with real touch events. */
const dragFinger = async (page, start, end) => {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    await sendTouch('touchMove', [
      {
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      },
    ]);
  }
  await sendTouch('touchEnd', []);
};

/** Returns the centre of the column of shade `colour`, once it has stopped moving. */
const getColumnCentre = async (page, colour) => {
  const column = getStrip(page)
    .getByRole('radio')
    .nth(colour - 1);
  await column.click({ trial: true });
  const { x, y, width, height } = await column.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Log without timer');
  await selectOption(page, 'Urine');
});

test('a finger drag selects a shade without scrolling the sheet', async ({
  page,
}) => {
  const start = await getColumnCentre(page, 1);
  const end = await getColumnCentre(page, 6);
  const stripBox = await getStrip(page).boundingBox();
  await dragFinger(page, start, { x: end.x, y: end.y - 30 });
  await expect(getSelectedShade(page)).toHaveAccessibleName(/^Colour 6,/);
  expect(await getStrip(page).boundingBox()).toEqual(stripBox);
});

test('a mouse drag selects the shade under its release', async ({ page }) => {
  const start = await getColumnCentre(page, 2);
  const end = await getColumnCentre(page, 7);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: STEP_COUNT });
  await page.mouse.up();
  await expect(getSelectedShade(page)).toHaveAccessibleName(/^Colour 7,/);
});

test('a vertical swipe on the vials scrolls the sheet and selects nothing', async ({
  page,
}) => {
  const start = await getColumnCentre(page, 4);
  const { y: initialTop } = await getStrip(page).boundingBox();
  await dragFinger(page, start, { x: start.x + 4, y: start.y - 100 });
  await expect
    .poll(async () => (await getStrip(page).boundingBox()).y)
    .toBeLessThan(initialTop - 40);
  await expect(getSelectedShade(page)).toHaveCount(0);
});

test('a tap on a band label selects the shade above it', async ({ page }) => {
  const { x } = await getColumnCentre(page, 5);
  const { y, height } = await getStrip(page).boundingBox();
  await page.touchscreen.tap(x, y + height - 10);
  await expect(getSelectedShade(page)).toHaveAccessibleName(/^Colour 5,/);
});

test('a shade and flag survive the guide and reach Bathroom', async ({
  page,
}) => {
  await selectOption(page, /^Colour 3,/);
  await pressButton(page, /^Pink, brown/);
  await page.getByRole('checkbox', { name: /^Cloudy/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Urine colour guide');
  await pressButton(page, 'Close Urine colour guide');
  await pressButton(page, /^Save/);
  await expect(
    page.getByLabel('Today’s urine colours: 3 (cloudy)'),
  ).toBeVisible();
});
