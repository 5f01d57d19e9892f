import { listRollHolds } from '../../../repositories/shop/rollRepository';
import { holdGiftRolls } from '../../../services/social/giftLedger';
import { createUntimedDraft } from '../../../services/visit/visitDraft';
import { getStore } from '../../../store/createStore';
import { selectLaunch } from '../../../store/launchSlice';
import { launchApp, resumeApp } from '../../../store/lifecycleThunks';
import { selectIsLocked } from '../../../store/security/lockSlice';
import { selectSettings, updateSettings } from '../../../store/settingsSlice';
import {
  draftPostponed,
  selectUnsavedDrafts,
} from '../../../store/visit/sessionSlice';
import { selectBalance } from '../../../store/walletSlice';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { flushTasks, launchStore } from '../../helpers/store';
import { listAllVisits, logVisit } from '../../helpers/visits';

const OPTIONAL_KEYS = [
  'entitlement',
  'backupStatus',
  'socialCache',
  'socialOutbox',
];

let platform;

const getStatus = store => selectLaunch(store.getState()).status;

silenceWarnings();
beforeEach(async () => {
  platform = await createTestPlatform();
});

describe('when Android recreates the activity', () => {
  const mountApp = async () => {
    await getStore(platform).dispatch(launchApp());
    await flushTasks();
  };

  test('no second connection is opened', async () => {
    const registerDevice = jest.spyOn(platform.push, 'registerDevice');
    await mountApp();
    await mountApp();

    expect(registerDevice).toHaveBeenCalledTimes(1);
  });

  test('a half-filled draft is kept', async () => {
    await mountApp();
    const draft = createUntimedDraft(platform.locale);
    getStore(platform).dispatch(draftPostponed(draft));
    await mountApp();

    expect(selectUnsavedDrafts(getStore(platform).getState())).toEqual([draft]);
  });
});

describe('in the background', () => {
  beforeEach(() => platform.appState.setState('background'));

  test('the lock stays on without prompting', async () => {
    platform = await createTestPlatform({
      appState: platform.appState,
      settings: { lockOn: true },
    });
    const store = await launchStore(platform);

    expect(selectIsLocked(store.getState())).toBe(true);
    expect(platform.appLock.getStatus().promptCount).toBe(0);
  });

  test('a failed launch is retried on foreground, with its queued command', async () => {
    platform.commandQueue.appendCommand({ type: 'log', bristol: 4 });
    platform.database.failWhen(() => true);
    const store = await launchStore(platform);
    expect(getStatus(store)).toBe('failed');

    platform.database.stopFailing();
    platform.appState.setState('active');
    await store.dispatch(resumeApp());

    expect(getStatus(store)).toBe('ready');
    expect(await listAllVisits(platform)).toHaveLength(1);
  });
});

test.each([
  ['emptied', keyValueStore => keyValueStore.clear()],
  ['malformed', keyValueStore => keyValueStore.setString('settings', '{"lo')],
])(
  '%s settings are restored, with the lock still on',
  async (_, damageStore) => {
    const firstStore = await launchStore(platform);
    firstStore.dispatch(updateSettings({ lockOn: true, longSitMin: 25 }));
    await flushTasks();
    damageStore(platform.keyValueStore);

    const store = await launchStore(platform);

    expect(selectSettings(store.getState())).toMatchObject({
      onboardingDone: true,
      lockOn: true,
      longSitMin: 25,
    });
  },
);

test.each(['wallet', ...OPTIONAL_KEYS])(
  'a malformed "%s" record does not block the launch',
  async key => {
    await logVisit(platform);
    platform.keyValueStore.setString(key, '{"cut');
    const store = await launchStore(platform);

    expect(getStatus(store)).toBe('ready');
    expect(selectBalance(store.getState())).toBe(10);
  },
);

test.each(OPTIONAL_KEYS)(
  'a failed read of "%s" does not block the launch',
  async key => {
    platform.keyValueStore.failWhen((_, failedKey) => failedKey === key);

    expect(getStatus(await launchStore(platform))).toBe('ready');
  },
);

test('rolls held for a gift are released when the outbox is lost', async () => {
  await logVisit(platform);
  await launchStore(platform);
  await holdGiftRolls(platform, { id: 'lost-gift', amount: 10 });
  platform.keyValueStore.clear();
  await launchStore(platform);

  expect(await listRollHolds(platform.database)).toEqual([]);
});
