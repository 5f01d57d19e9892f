import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { REMINDER_CHANNEL } from '../../constants/reminders';
import { createBufferedEmitter } from '../../utils/createBufferedEmitter';
import { logError } from '../../utils/errors';
import { OPEN_APP_PRESS_ACTION } from '../androidPressAction';
import { addNotifeeEventHandler } from './notifeeEvents';

const isAuthorized = async ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(REMINDER_CHANNEL.id));

const canScheduleExactly = async () => {
  const { android } = await notifee.getNotificationSettings();
  return android?.alarm !== AndroidNotificationSetting.DISABLED;
};

const scheduleNotification = async ({ id, title, body, timestamp }) => {
  await notifee.createChannel({
    ...REMINDER_CHANNEL,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Android drops an exact alarm that the user has not allowed.
  const alarmType = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: REMINDER_CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: OPEN_APP_PRESS_ACTION,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    },
  );
};

/** Local notifications. docs/reminders.md describes each method. */
export const createNotifications = () => {
  const tapEmitter = createBufferedEmitter();
  const tappedIds = new Set();

  const emitTap = ({ id }) => {
    tappedIds.add(id);
    tapEmitter.emit({ id });
  };

  addNotifeeEventHandler(({ type, detail }) => {
    if (type === EventType.PRESS && detail.notification) {
      emitTap(detail.notification);
    }
  });

  // iOS reports the tap that launched the app as a PRESS event. Android returns
  // the latest tap to the next activity, even if it was delivered to an earlier one.
  const emitLaunchTap = async () => {
    const launch =
      Platform.OS === 'android' && (await notifee.getInitialNotification());
    if (launch && !tappedIds.has(launch.notification.id)) {
      emitTap(launch.notification);
    }
  };

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    schedule: scheduleNotification,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToTaps: listener => {
      emitLaunchTap().catch(error => logError('Reading the launch tap', error));
      return tapEmitter.subscribe(listener);
    },
  };
};
