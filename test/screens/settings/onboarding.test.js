import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { DEFAULT_SETTINGS } from '../../../constants/settings';
import { readSettings } from '../../../repositories/settingsRepository';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { killApp, press, renderApp } from '../../helpers/renderApp';
import { toggleSwitch } from './helpers';

const launchFirstTime = async () =>
  renderApp(await createTestPlatform({ settings: { onboardingDone: false } }));

const openLastPage = async () => {
  const platform = await launchFirstTime();
  await press('Next');
  await press('Next');
  return platform;
};

test('finishing asks for no permission, leaves every option off and is remembered', async () => {
  const platform = await openLastPage();
  expect(screen.getByText(/isn’t medical advice/)).toBeOnTheScreen();

  await press('Get started');
  killApp();
  await renderApp(platform);

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  expect(platform.notifications.getPermission()).toBe('undetermined');
  expect(readSettings(platform.keyValueStore)).toEqual({
    ...DEFAULT_SETTINGS,
    onboardingDone: true,
  });
});

test('a swipe turns to the privacy page', async () => {
  await launchFirstTime();

  fireEvent.scroll(screen.getByTestId('onboarding-pager'), {
    nativeEvent: { contentOffset: { x: Dimensions.get('window').width, y: 0 } },
  });

  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('What our server receives')).toBeOnTheScreen();
  expect(screen.queryByText('Welcome to Twoply')).toBeNull();
});

test('the notifications switch schedules reminders only once onboarding is done', async () => {
  const { notifications } = await openLastPage();

  await toggleSwitch('Notifications', true);
  expect(notifications.listScheduled()).toEqual([]);
  await press('Get started');

  expect(notifications.listScheduled()[0].id).toBe('missedDay.2026-06-17');
});
