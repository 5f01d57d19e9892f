import { act, screen } from '@testing-library/react-native';
import { readSettings } from '../../../repositories/settingsRepository';
import { syncRecords } from '../../../services/sync/syncService';
import { createNativeError } from '../../fakes/createNativeError';
import { DEFAULT_ACCOUNT_ID as ACCOUNT } from '../../fakes/sync/createFakeCloudKit';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import {
  advanceTime,
  killApp,
  press,
  renderApp,
  setAppState,
  waitUntilIdle,
} from '../../helpers/renderApp';
import { createLinkedDevices, syncDevices } from '../../helpers/sync';
import { listAllVisits, logVisit } from '../../helpers/visits';
import { toggleSwitch } from '../settings/helpers';

const SYNC_SWITCH = 'iCloud sync';

const turnOnSync = () => toggleSwitch(SYNC_SWITCH, true);

const openLastOnboardingPage = async () => {
  await press('Next');
  await press('Next');
};

const deleteAllData = async () => {
  await press('Settings');
  await press('Delete all data and reset');
  await press('Delete everything');
};

const countCloudVisits = (server, accountId = ACCOUNT) =>
  server
    .fetchChanges(accountId, null)
    .records.filter(({ name }) => name.startsWith('visit:')).length;

test('nothing is sent until sync is turned on', async () => {
  const platform = await createTestPlatform();
  await logVisit(platform);
  await renderApp(platform);
  await press('Settings');
  expect(platform.cloudKit.server.hasZone(ACCOUNT)).toBe(false);

  await turnOnSync();

  expect(countCloudVisits(platform.cloudKit.server)).toBe(1);
  expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
});

test('the onboarding switch syncs only once onboarding is done', async () => {
  const { cloudKit } = await renderApp(
    await createTestPlatform({ settings: { onboardingDone: false } }),
  );
  await openLastOnboardingPage();
  await turnOnSync();
  expect(cloudKit.server.hasZone(ACCOUNT)).toBe(false);

  await press('Get started');
  expect(cloudKit.server.hasZone(ACCOUNT)).toBe(true);
});

test('a phone without iCloud has no settings for it', async () => {
  await renderApp(await createTestPlatform({ cloudKit: null }));
  await press('Settings');

  expect(screen.queryByLabelText(SYNC_SWITCH)).toBeNull();
});

describe('with two linked devices', () => {
  let server, first, second;

  beforeEach(async () => {
    ({ server, first, second } = await createLinkedDevices());
    await logVisit(first);
    await syncDevices(first, second);
  });

  test('the other device’s visit appears on returning to the app', async () => {
    await renderApp(first);
    await setAppState(first, 'background');
    await logVisit(second);
    await syncRecords(second);
    await setAppState(first, 'active');

    expect(screen.getByLabelText('2 visits today')).toBeOnTheScreen();
  });

  test('a saved visit is uploaded shortly afterwards', async () => {
    await renderApp(first);
    for (const label of ['Start', 'Finish', /^Type 4,/, /^Save/]) {
      await press(label);
    }
    await advanceTime(3000);

    expect(countCloudVisits(server)).toBe(2);
  });

  test.each([
    ['You’re offline', () => first.cloudKit.setOffline(true)],
    ['Not signed in to iCloud', () => first.cloudKit.setAccount(null)],
    ['Your iCloud storage is full', () => server.setMaxRecordCount(0)],
  ])('Sync now reports “%s”', async (title, causeProblem) => {
    await renderApp(first);
    await press('Settings');
    await logVisit(first);
    causeProblem();
    await press('Sync now');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(await listAllVisits(first)).toHaveLength(2);
  });

  test('Sync now is busy, not dimmed, during a sync', async () => {
    await renderApp(first);
    await press('Settings');
    first.cloudKit.interceptOnce('fetchChanges', () => new Promise(() => {}));

    await press('Sync now');

    expect(screen.getByLabelText('Sync now')).toBeBusy();
    expect(screen.getByLabelText('Sync now')).toBeEnabled();
  });

  test('a throttled sync is retried after the delay that iCloud asks for', async () => {
    await logVisit(first);
    first.cloudKit.interceptOnce('saveRecords', () => {
      throw createNativeError('unavailable', { CKRetryAfter: 90 });
    });
    await renderApp(first);
    await advanceTime(80000);
    expect(countCloudVisits(server)).toBe(1);

    await advanceTime(10000);
    expect(countCloudVisits(server)).toBe(2);
  });

  test('a new account gets nothing until the user agrees', async () => {
    first.cloudKit.setAccount('account-2');
    await renderApp(first);
    expect(server.hasZone('account-2')).toBe(false);
    expect(screen.getByLabelText('1 visit today')).toBeOnTheScreen();

    await press('Sync with this account');
    expect(countCloudVisits(server, 'account-2')).toBe(1);
  });

  test('after delete-all, the other device asks before uploading again', async () => {
    await renderApp(first);
    await deleteAllData();
    killApp();
    await renderApp(second);
    expect(server.hasZone(ACCOUNT)).toBe(false);

    await press('Upload them again');
    expect(countCloudVisits(server)).toBe(1);
  });

  test('declining to upload again turns sync off and keeps the records', async () => {
    server.deleteZone(ACCOUNT);
    await renderApp(second);
    await press('Turn off sync');
    killApp();
    await renderApp(second);

    expect(screen.queryByText('Your iCloud copy was deleted')).toBeNull();
    expect(server.hasZone(ACCOUNT)).toBe(false);
    expect(await listAllVisits(second)).toHaveLength(1);
  });

  test('an offline delete-all blocks sync until the copy is deleted', async () => {
    first.cloudKit.setOffline(true);
    await renderApp(first);
    await deleteAllData();
    await openLastOnboardingPage();
    await turnOnSync();
    expect(readSettings(first.keyValueStore).syncOn).toBe(false);
    expect(screen.getByText(/^Sync can be turned on once/)).toBeOnTheScreen();

    killApp();
    first.cloudKit.setOffline(false);
    await renderApp(first);
    expect(server.hasZone(ACCOUNT)).toBe(false);
  });

  test('a download that ends after delete-all restores nothing', async () => {
    await logVisit(second);
    await syncRecords(second);
    let resumeRequest;
    first.cloudKit.interceptOnce(
      'fetchChanges',
      () =>
        new Promise(resolve => {
          resumeRequest = resolve;
        }),
    );
    await renderApp(first);
    await deleteAllData();
    await act(async () => resumeRequest());
    await waitUntilIdle();

    expect(await listAllVisits(first)).toEqual([]);
    expect(server.hasZone(ACCOUNT)).toBe(false);
  });
});
