import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from '@notifee/react-native';
import {
  COMMAND_TYPES,
  LINK_PREFIX,
  TIMER_NOTIFICATION,
} from '../../constants/extensions';
import { LONG_SIT_REMINDER } from '../../constants/reminders';
import { createStoredCommandQueue } from '../../repositories/extensions/createStoredCommandQueue';
import { colors } from '../../theme';
import { MS_PER_SECOND } from '../../utils/dates';
import { OPEN_APP_PRESS_ACTION } from '../androidPressAction';
import { addNotifeeEventHandler } from '../reminders/notifeeEvents';

const { id, title, channel, finishActionId } = TIMER_NOTIFICATION;

const displayTimer = async (session, remainingMs) => {
  // Silent, but not of low importance, which Android hides on the lock screen.
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    id,
    title,
    data: { sessionId: session.id },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.accent,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      timestamp: session.startedAt,
      timeoutAfter: remainingMs,
      pressAction: OPEN_APP_PRESS_ACTION,
      actions: [{ title: 'Finish', pressAction: { id: finishActionId } }],
    },
  });
};

/** The ongoing notification, whose Finish also works in a headless task. */
export const createAndroidExtensions = ({
  keyValueStore,
  locale,
  emitLink,
}) => {
  const commandQueue = createStoredCommandQueue(keyValueStore, locale);

  addNotifeeEventHandler(async ({ type, detail }) => {
    if (detail.notification?.id !== id) {
      return;
    }
    if (type === EventType.PRESS) {
      emitLink(`${LINK_PREFIX}bathroom`);
    } else if (
      type === EventType.ACTION_PRESS &&
      detail.pressAction.id === finishActionId
    ) {
      // Stored first: if the write fails, the notification stays for a retry.
      commandQueue.appendCommand({
        type: COMMAND_TYPES.finish,
        sessionId: detail.notification.data?.sessionId,
      });
      await notifee.cancelNotification(LONG_SIT_REMINDER.id);
      await notifee.cancelNotification(id);
    }
  });

  const publishSnapshot = async ({ session, maxDurationSec }) => {
    const hasQueuedFinish = (await commandQueue.listEntries()).length > 0;
    const remainingMs = session
      ? session.startedAt + maxDurationSec * MS_PER_SECOND - Date.now()
      : 0;
    await (remainingMs > 0 && !hasQueuedFinish
      ? displayTimer(session, remainingMs)
      : notifee.cancelNotification(id));
  };

  const clearAll = async () => {
    commandQueue.clear();
    await notifee.cancelNotification(id);
  };

  return {
    commandQueue,
    systemSurfaces: { hasLiveActivity: false, publishSnapshot, clearAll },
  };
};
