import { ISLAND_SKINS } from '../../../constants/islandSkins';
import { deleteAllData } from '../../../store/resetThunks';
import { updateSettings } from '../../../store/settingsSlice';
import {
  cancelSession,
  finishSession,
  startSession,
} from '../../../store/visit/sessionThunks';
import { toDayNumber } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { grantMembership } from '../../helpers/membership';
import { seedVisits } from '../../helpers/visits';
import { flushTasks, launchStore } from '../../helpers/store';

const TODAY = toDayNumber('2026-06-17');

let platform;

const readSnapshot = async () => {
  await flushTasks();
  return platform.systemSurfaces.getSnapshot();
};

beforeEach(async () => {
  platform = await createTestPlatform();
});

test('the summary has the count, the streak and the last visit, and no details', async () => {
  await seedVisits(platform, [
    { at: '2026-06-16T07:00:00Z' },
    { at: '2026-06-17T07:00:00Z', note: 'Private' },
  ]);

  await launchStore(platform);

  expect((await readSnapshot()).summary).toEqual({
    dayNumber: TODAY,
    visitCount: 1,
    streak: 2,
    streakEndDayNumber: TODAY,
    lastVisitEndedAt: Date.parse('2026-06-17T07:03:00Z'),
  });
});

test('with no visit today, the streak ends yesterday', async () => {
  await seedVisits(platform, [{ at: '2026-06-16T07:00:00Z' }]);

  await launchStore(platform);

  expect((await readSnapshot()).summary).toMatchObject({
    visitCount: 0,
    streak: 1,
    streakEndDayNumber: TODAY - 1,
  });
});

test('turning the lock on removes the summary', async () => {
  const store = await launchStore(platform);

  store.dispatch(updateSettings({ lockOn: true }));

  expect((await readSnapshot()).summary).toBeNull();
});

test('a session that was running at launch is published', async () => {
  await (await launchStore(platform)).dispatch(startSession());
  await flushTasks();
  await platform.systemSurfaces.clearAll();

  await launchStore(platform);

  expect((await readSnapshot()).session).toMatchObject({
    startedAt: Date.now(),
  });
});

test.each([
  ['Finish', finishSession],
  ['Cancel', cancelSession],
])('%s removes the session', async (_, createThunk) => {
  const store = await launchStore(platform);
  await store.dispatch(startSession());
  expect((await readSnapshot()).session).not.toBeNull();

  await store.dispatch(createThunk());

  expect((await readSnapshot()).session).toBeNull();
});

test('"Delete all data" removes the snapshot', async () => {
  const store = await launchStore(platform);
  await store.dispatch(startSession());

  await store.dispatch(deleteAllData());

  expect(await readSnapshot()).toBeNull();
});

test('the long-sit delay is published only while the reminder is on', async () => {
  platform.notifications.setPermission('granted');
  const store = await launchStore(platform);
  expect((await readSnapshot()).longSitReminder.delayMinutes).toBeNull();

  store.dispatch(updateSettings({ remindLongSit: true, longSitMin: 5 }));

  expect((await readSnapshot()).longSitReminder.delayMinutes).toBe(5);
});

test('a member skin is published with its expiry and the default to revert to', async () => {
  const expiresAt = Date.parse('2026-06-20T00:00:00Z');
  grantMembership(platform, { expiresAt });
  const store = await launchStore(platform);

  store.dispatch(updateSettings({ islandSkin: ISLAND_SKINS[3].id }));

  expect(await readSnapshot()).toMatchObject({
    appearance: { accentColor: ISLAND_SKINS[0].accentColor },
    membership: {
      expiresAt,
      appearance: { accentColor: ISLAND_SKINS[3].accentColor },
    },
  });
});
