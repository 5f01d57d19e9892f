import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifications } from '../../../platform/reminders/createNotifications';
import { registerNotifeeEvents } from '../../../platform/reminders/notifeeEvents';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, the alarm type is %s', async (setting, alarmType) => {
  notifee.getNotificationSettings.mockResolvedValue({
    android: { alarm: AndroidNotificationSetting[setting] },
  });

  await createNotifications().schedule({ id: 'longSit', timestamp: 1 });

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager).toEqual({ type: AlarmType[alarmType] });
});

test('a tap in the background reaches a listener that subscribes later', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  registerNotifeeEvents();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({
    type: EventType.PRESS,
    detail: { notification: { id: 'longSit' } },
  });
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ id: 'longSit' }]]);
});

describe('on Android', () => {
  const notification = { id: 'longSit' };

  const listTapsOnSubscription = async notifications => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToTaps(listener);
    await jest.advanceTimersByTimeAsync(0);
    unsubscribe();
    return listener.mock.calls.flat();
  };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getInitialNotification.mockResolvedValue({ notification });
  });

  afterEach(() => jest.restoreAllMocks());

  test('the tap that launched the app is delivered once', async () => {
    const notifications = createNotifications();

    expect(await listTapsOnSubscription(notifications)).toEqual([notification]);
    expect(await listTapsOnSubscription(notifications)).toEqual([]);
  });

  test('a tap in the running app is not replayed to a new activity', async () => {
    const notifications = createNotifications();
    registerNotifeeEvents();
    const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
    await handleEvent({ type: EventType.PRESS, detail: { notification } });

    expect(await listTapsOnSubscription(notifications)).toEqual([notification]);
    expect(await listTapsOnSubscription(notifications)).toEqual([]);
  });
});
