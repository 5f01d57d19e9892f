import notifee, { EventType } from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import { createAndroidExtensions } from '../../../platform/extensions/createAndroidExtensions';
import { addNotifeeEventHandler } from '../../../platform/reminders/notifeeEvents';
import { startSession } from '../../../services/visit/sessionService';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { setTime } from '../../helpers/time';
import { launchStore } from '../../helpers/store';
import { readSessions } from './helpers';

jest.mock('../../../platform/reminders/notifeeEvents');
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
  },
}));

let platform;
let session;

const publishSession = () =>
  platform.systemSurfaces.publishSnapshot({ session, maxDurationSec: 10800 });

const pressFinish = () => {
  const [handleEvent] = addNotifeeEventHandler.mock.lastCall;
  const [notification] = notifee.displayNotification.mock.lastCall;
  const [{ pressAction }] = notification.android.actions;
  return handleEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction },
  });
};

beforeEach(async () => {
  jest.clearAllMocks();
  platform = await createTestPlatform();
  Object.assign(platform, createAndroidExtensions(platform));
  session = await startSession(platform);
});

test('notifee accepts the chronometer, which expires at the 3-hour limit', async () => {
  setTime('2026-06-17T09:00:00Z');

  await publishSession();

  const [channel] = notifee.createChannel.mock.lastCall;
  const [{ android }] = notifee.displayNotification.mock.lastCall;
  expect(validateAndroidNotification(android)).toMatchObject({
    channelId: validateAndroidChannel(channel).id,
    ongoing: true,
    showChronometer: true,
    timestamp: session.startedAt,
    timeoutAfter: 7200000,
  });
});

test('Finish with the app killed is applied at the next launch', async () => {
  await publishSession();
  setTime('2026-06-17T08:05:00Z');
  await pressFinish();
  setTime('2026-06-17T18:00:00Z');

  await launchStore(platform);

  expect(await readSessions(platform)).toMatchObject([{ durationSec: 300 }]);
});

test('Finish removes the long-sit reminder and the notification', async () => {
  await publishSession();

  await pressFinish();

  expect(notifee.cancelNotification.mock.calls).toEqual([
    ['longSit'],
    ['sessionTimer'],
  ]);
});

test('an older snapshot does not display the timer again after Finish', async () => {
  await publishSession();
  await pressFinish();

  await publishSession();

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});
