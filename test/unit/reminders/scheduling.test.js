import { createStore } from '../../../store/createStore';
import { advanceClock, launchApp } from '../../../store/lifecycleThunks';
import { refreshRecords } from '../../../store/refreshRecords';
import { updateSettings } from '../../../store/settingsSlice';
import {
  cancelSession,
  finishSession,
  startSession,
} from '../../../store/visit/sessionThunks';
import { deleteVisit } from '../../../store/visit/visitThunks';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { setTime } from '../../helpers/time';
import { logVisit } from '../../helpers/visits';

const launchStore = async (settings, timeZone) => {
  const platform = await createTestPlatform({ settings, timeZone });
  platform.notifications.setPermission('granted');
  const store = createStore(platform);
  const runAction = async action => {
    await store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  };
  await runAction(launchApp());
  return { platform, notifications: platform.notifications, runAction };
};

const listTimes = notifications =>
  notifications
    .listScheduled()
    .map(({ timestamp }) => new Date(timestamp).toISOString().slice(0, 16));

describe('missed day', () => {
  const SETTINGS = { remindMissedDay: true };

  test('fires every day for four weeks while the app is not opened', async () => {
    const { notifications } = await launchStore(SETTINGS);

    setTime('2026-07-15T08:00:00Z');

    expect(notifications.listDelivered()).toHaveLength(28);
  });

  test('a visit removes today’s reminder, and deleting it restores that', async () => {
    const { platform, notifications, runAction } = await launchStore(SETTINGS);

    const { visit } = await logVisit(platform);
    await runAction(refreshRecords());
    expect(listTimes(notifications)[0]).toBe('2026-06-18T20:00');
    await runAction(deleteVisit(visit.id));

    expect(listTimes(notifications)[0]).toBe('2026-06-17T20:00');
  });

  test('a visit dismisses today’s delivered reminder', async () => {
    const { platform, notifications, runAction } = await launchStore(SETTINGS);
    setTime('2026-06-17T21:00:00Z');
    expect(notifications.listDelivered()).toHaveLength(1);

    await logVisit(platform);
    await runAction(refreshRecords());

    expect(notifications.listDelivered()).toEqual([]);
  });

  test('a time that has passed starts tomorrow', async () => {
    const { notifications, runAction } = await launchStore(SETTINGS);

    await runAction(updateSettings({ remindTime: '07:00' }));

    expect(listTimes(notifications)[0]).toBe('2026-06-18T07:00');
  });

  test('follows a change of time zone', async () => {
    const { platform, notifications, runAction } = await launchStore(SETTINGS);

    platform.locale.setTimeZone('Asia/Tokyo');
    await runAction(advanceClock());

    expect(listTimes(notifications)[0]).toBe('2026-06-17T11:00');
  });

  test('keeps its wall-clock time across a clock change', async () => {
    setTime('2026-10-24T08:00:00Z');

    const { notifications } = await launchStore(SETTINGS, 'Europe/London');

    expect(listTimes(notifications).slice(0, 2)).toEqual([
      '2026-10-24T19:00',
      '2026-10-25T20:00',
    ]);
  });

  test('turning it off cancels only its own notifications', async () => {
    const { notifications, runAction } = await launchStore(SETTINGS);
    await notifications.schedule({ id: 'other', timestamp: Date.now() + 1000 });

    await runAction(updateSettings({ remindMissedDay: false }));

    expect(await notifications.listScheduledIds()).toEqual(['other']);
  });

  test('is scheduled again only when its trigger changes', async () => {
    const { notifications, runAction } = await launchStore(SETTINGS);
    const scheduleSpy = jest.spyOn(notifications, 'schedule');

    await runAction(refreshRecords());
    expect(scheduleSpy).not.toHaveBeenCalled();
    notifications.setExactAlarmAllowed(false);
    await runAction(refreshRecords());

    expect(scheduleSpy).toHaveBeenCalledTimes(29);
  });
});

describe('long sit', () => {
  const SETTINGS = { remindLongSit: true };

  test('is not scheduled while its switch is off', async () => {
    const { notifications, runAction } = await launchStore({});

    await runAction(startSession());

    expect(notifications.listScheduled()).toEqual([]);
  });

  test('is due 15 minutes after the start, until the session is cancelled', async () => {
    const { notifications, runAction } = await launchStore(SETTINGS);

    await runAction(startSession());
    expect(listTimes(notifications)).toEqual(['2026-06-17T08:15']);
    await runAction(cancelSession());

    expect(notifications.listScheduled()).toEqual([]);
  });

  test('finishing at once leaves nothing scheduled', async () => {
    const { notifications, runAction } = await launchStore(SETTINGS);

    await runAction(async dispatch => {
      await dispatch(startSession());
      await dispatch(finishSession());
    });

    expect(notifications.listScheduled()).toEqual([]);
  });
});
