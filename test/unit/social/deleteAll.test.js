import { readBalance } from '../../../repositories/shop/rollRepository';
import { deleteAllData } from '../../../store/resetThunks';
import { updateSettings } from '../../../store/settingsSlice';
import { selectProfile } from '../../../store/social/socialSelectors';
import {
  refreshSocial,
  renameProfile,
  sendGift,
} from '../../../store/social/socialThunks';
import { MS_PER_DAY } from '../../../utils/dates';
import { silenceWarnings } from '../../helpers/logging';
import { createFriendship, restartPlatform } from '../../helpers/social';
import { flushTasks, launchStore } from '../../helpers/store';

let platform, user, friend, store;

const deleteAll = async () => {
  await store.dispatch(deleteAllData());
  await flushTasks();
};

const isUserOnServer = () =>
  platform.http.server.tables.profiles.has(user.anonymousId);

beforeEach(async () => {
  ({ platform, user, friend } = await createFriendship({ balance: 20 }));
  store = await launchStore(platform);
});

test('it leaves the server, keeps nothing, and then sends nothing', async () => {
  await deleteAll();
  const requestCount = platform.http.requests.length;
  await flushTasks(MS_PER_DAY);

  expect(isUserOnServer()).toBe(false);
  expect(platform.secureStore.getEntries()).toEqual({});
  expect(platform.push.isRegistered()).toBe(false);
  expect(platform.http.requests).toHaveLength(requestCount);
});

test('offline, it keeps only the credentials and leaves on reconnect', async () => {
  platform.network.setOnline(false);
  await deleteAll();
  expect(Object.keys(platform.secureStore.getEntries())).toEqual([
    'pendingDeletion.socialIdentities',
  ]);

  platform.network.setOnline(true);
  await flushTasks();
  expect(isUserOnServer()).toBe(false);
  expect(platform.secureStore.getEntries()).toEqual({});
});

test('offline, it leaves at a later launch', async () => {
  platform.network.setOnline(false);
  await deleteAll();
  await launchStore(restartPlatform(platform));

  expect(isUserOnServer()).toBe(false);
});

test('responses that are in flight write nothing after the wipe', async () => {
  await friend.sendRolls(5);
  await friend.sendNote('Hello');
  platform.http.injectFaults(() => ({ responseDelayMs: 5000 }));
  store.dispatch(renameProfile('New name')).catch(() => {});
  store.dispatch(refreshSocial());
  await store.dispatch(sendGift({ friend, amount: 5 }));
  await flushTasks();
  await deleteAll();
  const entries = platform.keyValueStore.getEntries();
  await flushTasks(MS_PER_DAY);

  expect(platform.keyValueStore.getEntries()).toEqual(entries);
  expect(Object.keys(entries).join()).not.toContain('social');
  expect(await readBalance(platform.database)).toBe(0);
  expect(platform.secureStore.getEntries()).toEqual({});
});

test('onboarding again creates a new profile', async () => {
  await deleteAll();
  store.dispatch(updateSettings({ onboardingDone: true }));
  await flushTasks();

  expect(selectProfile(store.getState()).anonymousId).not.toBe(
    user.anonymousId,
  );
});

describe('with an unreadable identity', () => {
  silenceWarnings();
  beforeEach(() => platform.secureStore.failWhen(name => name === 'getItem'));

  test('the first attempt fails, so that a retry can still leave', async () => {
    await expect(deleteAll()).rejects.toThrow('your profile');
    platform.secureStore.stopFailing();
    await deleteAll();

    expect(isUserOnServer()).toBe(false);
  });

  test('the second attempt wipes the phone regardless', async () => {
    await expect(deleteAll()).rejects.toThrow('your profile');
    await deleteAll();

    expect(await readBalance(platform.database)).toBe(0);
  });
});
