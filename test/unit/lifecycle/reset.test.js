import { DEFAULT_SETTINGS } from '../../../constants/settings';
import { FEATURES } from '../../../store/features';
import { resumeApp } from '../../../store/lifecycleThunks';
import { deleteAllData } from '../../../store/resetThunks';
import { selectSettings } from '../../../store/settingsSlice';
import { refreshSocial } from '../../../store/social/socialThunks';
import { runSync } from '../../../store/sync/syncThunks';
import {
  draftClosed,
  selectOpenDraft,
} from '../../../store/visit/sessionSlice';
import {
  finishSession,
  startSession,
} from '../../../store/visit/sessionThunks';
import { MS_PER_HOUR } from '../../../utils/dates';
import { createFakeHealth } from '../../fakes/health/createFakeHealth';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { flushTasks, launchStore } from '../../helpers/store';
import { listAllVisits, logVisit } from '../../helpers/visits';

let platform, store;

const deleteAll = async () => {
  await store.dispatch(deleteAllData());
  await flushTasks(MS_PER_HOUR);
};

/** Starts every kind of work just before the next call of `adapter[methodName]`. */
const startWorkBefore = (adapter, methodName) => {
  const method = adapter[methodName];
  jest.spyOn(adapter, methodName).mockImplementationOnce(async (...args) => {
    platform.commandQueue.appendCommand({ type: 'log', bristol: 4 });
    store.dispatch(refreshSocial());
    store.dispatch(resumeApp());
    await flushTasks();
    return method(...args);
  });
};

const expectNothingLeft = async () => {
  expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
  expect(await listAllVisits(platform)).toEqual([]);
  expect(platform.http.server.tables.profiles.size).toBe(0);
  expect(platform.push.isRegistered()).toBe(false);
  expect(platform.cloudKit.server.exportState().zones).toEqual({});
  expect(platform.systemSurfaces.getSnapshot()).toBeNull();
  expect(platform.notifications.listScheduled()).toEqual([]);
  expect(platform.secureStore.getEntries()).toEqual({});
};

silenceWarnings();
beforeEach(async () => {
  platform = await createTestPlatform({
    health: createFakeHealth(),
    settings: { syncOn: true, remindMissedDay: true },
  });
  await platform.notifications.requestPermission();
  await logVisit(platform);
  store = await launchStore(platform);
});

test.each([
  ['systemSurfaces', 'clearAll'],
  ['database', 'deleteDatabase'],
  ['secureStore', 'clear'],
  ['appLock', 'removeItem'],
])(
  'work that starts before %s.%s leaves nothing',
  async (adapterName, methodName) => {
    startWorkBefore(platform[adapterName], methodName);
    await deleteAll();

    await expectNothingLeft();
  },
);

test('the order of the features does not matter', async () => {
  FEATURES.reverse();
  await deleteAll().finally(() => FEATURES.reverse());

  await expectNothingLeft();
});

test('after a failed wipe, the reminders, widgets and connection resume', async () => {
  jest
    .spyOn(platform.database, 'deleteDatabase')
    .mockRejectedValueOnce(new Error('Simulated failure.'));
  await expect(deleteAll()).rejects.toThrow('Simulated');
  await flushTasks();

  expect(platform.notifications.listScheduled()).not.toEqual([]);
  expect(platform.systemSurfaces.getSnapshot().summary.visitCount).toBe(1);
  expect(platform.push.isRegistered()).toBe(true);
});

test('a step that keeps failing blocks only the first attempt', async () => {
  platform.database.failWhen(sql => sql.includes('AS accountId'));
  await expect(deleteAll()).rejects.toThrow('your iCloud copy');
  await deleteAll();

  expect(await listAllVisits(platform)).toEqual([]);
});

test('a failed attempt does not open an unsaved session', async () => {
  await store.dispatch(startSession());
  await store.dispatch(finishSession());
  store.dispatch(draftClosed());
  platform.secureStore.failWhen(methodName => methodName === 'getItem');
  await expect(deleteAll()).rejects.toMatchObject({ code: 'reset_incomplete' });

  expect(selectOpenDraft(store.getState())).toBeNull();
});

test('an upload that is in flight does not outlive the deletion', async () => {
  await logVisit(platform);
  platform.cloudKit.interceptOnce(
    'saveRecords',
    () => new Promise(resolve => setTimeout(resolve, 5000)),
  );
  store.dispatch(runSync());
  await flushTasks();
  await deleteAll();

  await expectNothingLeft();
});
