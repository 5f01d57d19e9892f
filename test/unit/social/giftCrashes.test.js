import {
  readBalance,
  readSpendableBalance,
} from '../../../repositories/shop/rollRepository';
import { selectOutboxItems } from '../../../store/social/socialSelectors';
import { refreshSocial, sendGift } from '../../../store/social/socialThunks';
import { selectBalance } from '../../../store/walletSlice';
import { MS_PER_MINUTE } from '../../../utils/dates';
import { silenceWarnings } from '../../helpers/logging';
import { createFriendship, restartPlatform } from '../../helpers/social';
import { flushTasks, launchStore } from '../../helpers/store';
import { createCrashingPlatform } from './createCrashingPlatform';

silenceWarnings();

/**
 * Runs `runAction(store, friendship)` with a crash at step 0, 1, 2 and so on,
 * until a run finishes. Returns the outcome of each run after a restart.
 */
const crashAtEachStep = async runAction => {
  const outcomes = [];
  for (let crashIndex = 0; ; crashIndex++) {
    const friendship = await createFriendship({ balance: 20 });
    const { platform, friend } = friendship;
    const crashingPlatform = createCrashingPlatform(platform, crashIndex);
    const store = await launchStore(crashingPlatform);
    crashingPlatform.startCountingSteps();
    const result = await runAction(store, friendship);
    await flushTasks();

    const restartedStore = await launchStore(restartPlatform(platform));
    outcomes.push({
      result,
      ...(await readSpendableBalance(platform.database)),
      shownBalance: selectBalance(restartedStore.getState()),
      queuedCount: selectOutboxItems(restartedStore.getState()).length,
      friendGifts: (await friend.api.listGifts()).map(({ amount }) => amount),
      serverGiftCount: platform.http.server.tables.gifts.length,
    });
    if (!crashingPlatform.hasCrashed()) {
      return outcomes;
    }
  }
};

const sendFiveRolls = (store, { friend }) =>
  store.dispatch(sendGift({ friend, amount: 5 })).then(
    () => 'queued',
    () => 'failed',
  );

const buildOutcome = (rollCount, rest) => ({
  spendableRolls: rollCount,
  shownBalance: rollCount,
  heldRolls: 0,
  queuedCount: 0,
  ...rest,
});

test('a crash at any step of sending moves the rolls once, or not at all', async () => {
  const outcomes = await crashAtEachStep(sendFiveRolls);

  expect(new Set(outcomes.map(({ result }) => result)).size).toBe(2);
  for (const outcome of outcomes) {
    expect(outcome).toMatchObject(
      outcome.result === 'queued'
        ? buildOutcome(15, { friendGifts: [5] })
        : buildOutcome(20, { friendGifts: [] }),
    );
  }
});

test('a crash at any step of a refused gift returns the rolls', async () => {
  const outcomes = await crashAtEachStep(async (store, friendship) => {
    await friendship.friend.removeUser();
    return sendFiveRolls(store, friendship);
  });

  expect(outcomes.length).toBeGreaterThan(6);
  for (const outcome of outcomes) {
    expect(outcome).toMatchObject({ spendableRolls: 20, friendGifts: [] });
  }
});

test('a crash at any step of receiving credits each gift once', async () => {
  const outcomes = await crashAtEachStep(async (store, { friend }) => {
    await friend.sendRolls(5);
    await friend.sendRolls(7);
    await store.dispatch(refreshSocial());
  });

  expect(outcomes.length).toBeGreaterThan(10);
  for (const outcome of outcomes) {
    expect(outcome).toMatchObject(buildOutcome(32, { serverGiftCount: 0 }));
  }
});

describe.each([
  ['request', { dropsRequest: true }],
  ['response', { dropsResponse: true }],
])('with a lost %s', (_, fault) => {
  const runWithFault = async (pathPattern, runAction) => {
    const friendship = await createFriendship({ balance: 20 });
    const { platform } = friendship;
    const store = await launchStore(platform);
    let faultCount = 0;
    platform.http.injectFaults(
      ({ method, path }) =>
        pathPattern.test(`${method} ${path}`) && faultCount++ === 0 && fault,
    );
    await runAction(store, friendship);
    await flushTasks(MS_PER_MINUTE);
    expect(faultCount).toBeGreaterThan(0);
    return {
      balance: await readBalance(platform.database),
      serverGifts: platform.http.server.tables.gifts,
    };
  };

  test('a gift is sent once', async () => {
    expect(await runWithFault(/^POST \/gifts$/, sendFiveRolls)).toMatchObject({
      balance: 15,
      serverGifts: [{ amount: 5 }],
    });
  });

  test.each([/^GET \/gifts$/, /claim$/])(
    'on %s, a gift is credited once',
    async pathPattern => {
      const outcome = await runWithFault(
        pathPattern,
        async (store, { friend }) => {
          await friend.sendRolls(5);
          await store.dispatch(refreshSocial());
        },
      );
      expect(outcome).toEqual({ balance: 25, serverGifts: [] });
    },
  );
});
