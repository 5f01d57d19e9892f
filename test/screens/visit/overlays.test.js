import { screen } from '@testing-library/react-native';
import { MS_PER_HOUR } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import {
  advanceTime,
  press,
  renderApp,
  setAppState,
} from '../../helpers/renderApp';
import { seedVisits } from '../../helpers/visits';

const DISMISSAL_WAIT_MS = 1000;

test('Log visit waits for an open dialog, since iOS cannot present both', async () => {
  const platform = await renderApp();
  await press('Start');
  await press('Settings');
  await press('Delete all data and reset');

  await setAppState(platform, 'background');
  jest.setSystemTime(Date.now() + 4 * MS_PER_HOUR);
  await setAppState(platform, 'active');
  await advanceTime(DISMISSAL_WAIT_MS);
  expect(screen.queryByText('Check the duration')).toBeNull();

  await press('Cancel');
  await advanceTime(DISMISSAL_WAIT_MS);
  expect(screen.getByText('Check the duration')).toBeOnTheScreen();
});

test('the blood advisory replaces the pink or red advisory', async () => {
  await renderApp();
  await press('Log without timer');
  await press('Urine');
  await press(/^Pink, brown/);
  await press(/^Pink or red/);
  await press('Done');

  await press('Tick “Blood seen”');

  expect(screen.getByText(/see a doctor about blood/)).toBeOnTheScreen();
  expect(screen.queryByText(/see a doctor urgently/)).toBeNull();
});

test('Bathroom shows one advisory, and the next after its dismissal', async () => {
  const platform = await createTestPlatform();
  await seedVisits(
    platform,
    Array.from({ length: 90 }, (_, index) => ({
      at: new Date(Date.now() - (index + 1) * 6 * MS_PER_HOUR).toISOString(),
      kind: 'both',
      bristol: 6,
      urineColour: 7,
    })),
  );
  await renderApp(platform);
  expect(screen.queryByText('Dark for three days')).toBeNull();

  await press('Dismiss: Mostly loose for three weeks');

  expect(screen.getByText('Dark for three days')).toBeOnTheScreen();
});

test('a switch has the label property that native platforms read', async () => {
  await renderApp();
  await press('Settings');

  expect(screen.getByLabelText('Hydration tips')).toHaveProp(
    'accessibilityLabel',
    'Hydration tips',
  );
});
