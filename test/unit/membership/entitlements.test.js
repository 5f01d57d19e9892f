import { WEEKLY_PLAN } from '../../../constants/membership';
import { createStore } from '../../../store/createStore';
import { appReset } from '../../../store/events';
import {
  advanceClock,
  launchApp,
  resumeApp,
} from '../../../store/lifecycleThunks';
import { selectIsMember } from '../../../store/membership';
import {
  purchaseMembership,
  refreshEntitlement,
} from '../../../store/membership/membershipThunks';
import { updateSettings } from '../../../store/settingsSlice';
import { MS_PER_DAY } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { grantMembership } from '../../helpers/membership';

let platform;
let store;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getIsMember = () => selectIsMember(store.getState());

const dispatchAndFlush = async action => {
  await store.dispatch(action);
  await flushPromises();
};

const launchStore = () => {
  store = createStore(platform);
  return dispatchAndFlush(launchApp());
};

const advanceClockTo = timestamp => {
  jest.setSystemTime(timestamp);
  return dispatchAndFlush(advanceClock());
};

beforeEach(async () => {
  platform = await createTestPlatform();
});

test('entitlements are read at launch', async () => {
  platform.billing.grantEntitlement();

  await launchStore();

  expect(getIsMember()).toBe(true);
});

test('entitlements are read on foreground', async () => {
  platform.billing.grantEntitlement();
  platform.billing.setReachable(false);
  await launchStore();
  platform.billing.setReachable(true);

  await dispatchAndFlush(resumeApp());

  expect(getIsMember()).toBe(true);
});

test('the store is not asked until onboarding is done', async () => {
  platform = await createTestPlatform({ settings: { onboardingDone: false } });
  const getEntitlements = jest.spyOn(platform.billing, 'getEntitlements');
  await launchStore();
  await dispatchAndFlush(resumeApp());
  expect(getEntitlements).not.toHaveBeenCalled();

  await dispatchAndFlush(updateSettings({ onboardingDone: true }));

  expect(getEntitlements).toHaveBeenCalledTimes(1);
});

test('offline, a member stays one until the known expiry', async () => {
  const { expiresAt } = platform.billing.grantEntitlement();
  await launchStore();
  platform.billing.setReachable(false);
  await launchStore();

  await advanceClockTo(expiresAt - 1);
  expect(getIsMember()).toBe(true);

  await advanceClockTo(expiresAt);
  expect(getIsMember()).toBe(false);
});

test('a store that reports no entitlement ends membership, also for later offline launches', async () => {
  grantMembership(platform);
  platform.billing.lapseEntitlement();
  await launchStore();
  platform.billing.setReachable(false);

  await launchStore();

  expect(getIsMember()).toBe(false);
});

test('the store is asked for a renewal when the known expiry passes', async () => {
  const entitlement = platform.billing.grantEntitlement();
  await launchStore();
  platform.billing.getEntitlements = async () => [
    { ...entitlement, expiresAt: entitlement.expiresAt + MS_PER_DAY },
  ];

  await advanceClockTo(entitlement.expiresAt);

  expect(getIsMember()).toBe(true);
});

test('an entitlement to another product is not membership', async () => {
  platform.billing.grantEntitlement({
    productId: 'app.twoply.other',
    expiresAt: Date.now() + MS_PER_DAY,
  });

  await launchStore();

  expect(getIsMember()).toBe(false);
});

test('a purchase counts when the read after it fails', async () => {
  await launchStore();
  platform.billing.getEntitlements = () =>
    Promise.reject(new Error('Timeout.'));

  await dispatchAndFlush(purchaseMembership(WEEKLY_PLAN.productId));

  expect(getIsMember()).toBe(true);
});

test('a slow read that started before a purchase does not undo it', async () => {
  await launchStore();
  let resolveRead;
  jest.spyOn(platform.billing, 'getEntitlements').mockReturnValueOnce(
    new Promise(resolve => {
      resolveRead = resolve;
    }),
  );
  store.dispatch(refreshEntitlement());
  await dispatchAndFlush(purchaseMembership(WEEKLY_PLAN.productId));

  resolveRead([]);
  await flushPromises();

  expect(getIsMember()).toBe(true);
});

test('a reset stops the transaction subscription until the next launch', async () => {
  await launchStore();
  await dispatchAndFlush(appReset());

  platform.billing.grantEntitlement();
  await flushPromises();
  expect(getIsMember()).toBe(false);

  await dispatchAndFlush(launchApp());
  expect(getIsMember()).toBe(true);
});
