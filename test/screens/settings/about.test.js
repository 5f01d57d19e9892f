import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { press } from '../../helpers/renderApp';
import { openSettings } from './helpers';

test.each([
  ['Privacy', /rounded to about 100 m/],
  ['Medical disclaimer', /isn’t medical advice/],
  ['Sources and credits', /OpenStreetMap contributors/],
])('%s opens from Settings', async (label, expectedText) => {
  await openSettings();

  await press(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the support row is absent when no address is configured', async () => {
  await openSettings();

  expect(screen.queryByLabelText('Contact support')).toBeNull();
});

test('the support row writes to the configured address', async () => {
  const platform = await createTestPlatform();
  platform.config.supportEmail = 'support@example.com';
  await openSettings(platform);

  await press('Contact support');

  expect(platform.linking.openedUrls).toEqual([
    'mailto:support@example.com?subject=Twoply%201.0.0',
  ]);
});
