import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { press, renderApp, waitUntilIdle } from '../../helpers/renderApp';
import { seedVisits } from '../../helpers/visits';

const HIDDEN = { includeHiddenElements: true };
const MAY_VISIT = { at: '2026-05-04T10:00:00Z' };
const JUNE_VISIT = { at: '2026-06-16T09:00:00Z' };

/** Launches the app and waits until every tab is mounted. */
const launchAndPreload = async visitOptions => {
  const platform = await createTestPlatform();
  await seedVisits(platform, visitOptions);
  await renderApp(platform);
  await waitUntilIdle();
  await waitUntilIdle();
  return platform;
};

const expectHiddenElement = label => {
  expect(screen.getByLabelText(label, HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByLabelText(label)).toBeNull();
};

test('the History tab is mounted but hidden from screen readers', async () => {
  await launchAndPreload([JUNE_VISIT]);

  expectHiddenElement(/^Visit at 09:00/);
});

test.each([
  ['History', 'the previous month', /^Visit at 10:00/],
  ['Shop', 'the rooms', /^Forest, /],
])('%s mounts %s hidden from screen readers', async (tabName, _, label) => {
  await launchAndPreload([MAY_VISIT, JUNE_VISIT]);

  await press(tabName);

  expectHiddenElement(label);
});

test('History exposes only the visits of the shown month', async () => {
  await launchAndPreload([MAY_VISIT, JUNE_VISIT]);
  await press('History');

  await press('Previous month');

  expect(screen.getByLabelText(/^Visit at 10:00/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Visit at 09:00/)).toBeNull();
});

test('a preloaded tab includes a visit saved in the sheet', async () => {
  await launchAndPreload([JUNE_VISIT]);
  await press('Log without timer');
  await press(/^Type 4,/);
  await press(/^Save/);

  await press('History');

  expect(screen.getByText('2 visits in June')).toBeOnTheScreen();
});

test('a selected day lists more visits than fit under the calendar', async () => {
  await launchAndPreload(
    [1, 2, 3, 4, 5, 6].map(hour => ({ at: `2026-06-16T0${hour}:00:00Z` })),
  );
  await press('History');

  await press(/^Tuesday 16 June/);

  expect(screen.getAllByLabelText(/^Visit at /)).toHaveLength(6);
});
