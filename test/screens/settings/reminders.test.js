import { act, screen } from '@testing-library/react-native';
import { readSettings } from '../../../repositories/settingsRepository';
import { SYSTEM_SETTINGS_URL } from '../../fakes/createFakeLinking';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import {
  advanceTime,
  enterText,
  killApp,
  press,
  renderApp,
  setAppState,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { setTime } from '../../helpers/time';
import { createNotifyingPlatform, openSettings, toggleSwitch } from './helpers';

silenceWarnings();

const startWithFiveMinuteReminder = async () => {
  const platform = await openSettings();
  await toggleSwitch('Long sit', true);
  await press('Remind me sooner');
  await press('Remind me sooner');
  await press('Back');
  await press('Start');
  return platform.notifications;
};

test('Acceptance check 3: the long-sit notification arrives after 5 minutes', async () => {
  const notifications = await startWithFiveMinuteReminder();

  await advanceTime(299000);
  expect(notifications.listDelivered()).toEqual([]);
  await advanceTime(1000);

  expect(notifications.listDelivered()).toMatchObject([{ id: 'longSit' }]);
});

test('Acceptance check 3: no notification arrives after finishing before 5 minutes', async () => {
  const notifications = await startWithFiveMinuteReminder();
  await advanceTime(240000);

  await press('Finish');
  await advanceTime(120000);

  expect(notifications.listDelivered()).toEqual([]);
  expect(notifications.listScheduled()).toEqual([]);
});

test.each([
  [5, 'Remind me sooner'],
  [60, 'Remind me later'],
])('the long-sit delay stops at %i minutes', async (longSitMin, label) => {
  await openSettings(
    await createNotifyingPlatform({ remindLongSit: true, longSitMin }),
  );

  expect(screen.getByLabelText(label)).toBeDisabled();
});

test('changing the time moves the missed-day reminder', async () => {
  const { notifications } = await openSettings();
  await toggleSwitch('Missed day', true);

  await enterText('Missed day reminder time', '21:30');

  expect(notifications.listScheduled()[0].timestamp).toBe(
    Date.parse('2026-06-17T21:30:00Z'),
  );
});

test('tapping the long-sit reminder opens the timer', async () => {
  const notifications = await startWithFiveMinuteReminder();
  await press('Settings');

  act(() => notifications.tapNotification('longSit'));
  await waitUntilIdle();

  expect(screen.getByLabelText('Finish')).toBeOnTheScreen();
});

test('a missed-day tap that launches the app opens Add past visit on that day', async () => {
  const platform = await renderApp(
    await createNotifyingPlatform({ remindMissedDay: true }),
  );
  killApp();
  setTime('2026-06-18T07:00:00Z');
  const restartedPlatform = {
    ...platform,
    notifications: (await createNotifyingPlatform()).notifications,
  };

  restartedPlatform.notifications.tapNotification('missedDay.2026-06-17');
  await renderApp(restartedPlatform);
  await waitUntilIdle();

  expect(screen.getByText('Add past visit')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('2026-06-17')).toBeOnTheScreen();
});

test('a denied permission leaves the switch off and links to the system settings', async () => {
  const platform = await createTestPlatform();
  platform.notifications.setPermission('denied');
  await openSettings(platform);

  await toggleSwitch('Missed day', true);
  await press('Open phone settings');

  expect(readSettings(platform.keyValueStore).remindMissedDay).toBe(false);
  expect(platform.linking.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
});

test('a revoked permission turns the reminders off on return, and says so', async () => {
  const platform = await openSettings(
    await createNotifyingPlatform({ remindMissedDay: true }),
  );

  platform.notifications.setPermission('denied');
  await setAppState(platform, 'active');

  expect(readSettings(platform.keyValueStore).remindMissedDay).toBe(false);
  expect(platform.notifications.listScheduled()).toEqual([]);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('the exact-alarm setting is offered until it is allowed', async () => {
  const platform = await createNotifyingPlatform({ remindLongSit: true });
  platform.notifications.setExactAlarmAllowed(false);
  await openSettings(platform);

  await press('Allow alarms');
  await setAppState(platform, 'active');

  expect(screen.queryByText('Reminders may arrive late')).toBeNull();
});

test('a scheduling failure is shown and can be retried', async () => {
  const { notifications } = await openSettings();
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error());
  await toggleSwitch('Missed day', true);

  await press('Try updating reminders again');

  expect(notifications.listScheduled()).toHaveLength(29);
});
