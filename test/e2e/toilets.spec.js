import { getButton, openApp, pressButton, restartApp } from './helpers/app';
import { expect, test } from './helpers/fixtures';

const openToilets = page => pressButton(page, 'Toilets nearby');

const setLocationStatus = (page, status) =>
  page.evaluate(changes => window.twoply.platform.location.setState(changes), {
    status,
  });

test('lists the starter places and keeps them for offline use', async ({
  page,
}) => {
  const stationRow = getButton(page, /^Tokyo Station, .* Approximate$/);
  await openApp(page);
  await openToilets(page);
  await expect(stationRow).toBeVisible();

  await page.route('**/toilets?*', route => route.abort());
  await restartApp(page);
  await openToilets(page);

  await expect(page.getByText(/Showing your last search/)).toBeVisible();
  await expect(stationRow).toBeVisible();
});

test.describe('in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('Acceptance check 12: denied location explains itself, and the map can be searched', async ({
    page,
  }) => {
    await openApp(page);
    await setLocationStatus(page, 'denied');
    await openToilets(page);
    await expect(page.getByText(/needs your location/)).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();

    const map = page.getByRole('group', { name: 'Map' });
    await map.dragTo(map, {
      sourcePosition: { x: 100, y: 100 },
      targetPosition: { x: 100, y: 260 },
    });
    await pressButton(page, 'Search this area');

    await expect(
      getButton(page, /^Directions to/).first(),
    ).toHaveAccessibleName(/King's Cross/);
  });
});
