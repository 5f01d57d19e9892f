import { readSpendableBalance } from '../../../repositories/shop/rollRepository';
import { advanceClock } from '../../../store/lifecycleThunks';
import {
  selectAllowance,
  selectOutboxItems,
} from '../../../store/social/socialSelectors';
import {
  discardOutboxItem,
  sendGift,
  sendNote,
} from '../../../store/social/socialThunks';
import { selectBalance } from '../../../store/walletSlice';
import { getRetryDelayMs } from '../../../utils/createRetryingTask';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../../utils/dates';
import {
  createFriendship,
  injectRouteFault,
  listRequests,
  restartPlatform,
} from '../../helpers/social';
import { flushTasks, launchStore } from '../../helpers/store';
import { setTime } from '../../helpers/time';

let platform, friend, store;

const queueNote = (text = 'Hello') =>
  store.dispatch(sendNote({ friend, text }));
const queueGift = amount => store.dispatch(sendGift({ friend, amount }));
const getItems = () => selectOutboxItems(store.getState());
const getBalance = () => selectBalance(store.getState());

const setOnline = isOnline => {
  platform.network.setOnline(isOnline);
  return flushTasks();
};

beforeEach(async () => {
  ({ platform, friend } = await createFriendship({
    balance: 120,
    timeZone: 'Asia/Tokyo',
  }));
  store = await launchStore(platform);
});

test('the balance drops only when the server confirms a gift', async () => {
  await setOnline(false);
  await queueGift(5);
  expect(getBalance()).toBe(120);

  await setOnline(true);
  expect(getBalance()).toBe(115);
});

test('pending rolls cannot be given again', async () => {
  ({ platform, friend } = await createFriendship({ balance: 30 }));
  store = await launchStore(platform);
  await setOnline(false);
  await queueGift(20);

  await expect(queueGift(20)).rejects.toThrow('You need 10 more rolls.');
});

test('simultaneous gifts cannot exceed the daily cap', async () => {
  await setOnline(false);
  const results = await Promise.allSettled([50, 45, 10].map(queueGift));

  expect(results[2].reason.message).toBe('You can give 5 more rolls today.');
  expect(getItems()).toHaveLength(2);
});

test.each([0, 51, 1.5, 'many', ''])(
  'a gift of %p is rejected',
  async amount => {
    await expect(queueGift(amount)).rejects.toThrow('from 1 to 50');
  },
);

test('a failed queue write releases the hold', async () => {
  platform.keyValueStore.failWhen(methodName => methodName === 'setString');

  await expect(queueGift(5)).rejects.toThrow('Simulated failure');
  expect((await readSpendableBalance(platform.database)).heldRolls).toBe(0);
});

test('queued notes count against the cap', async () => {
  await setOnline(false);
  await Promise.all(['a', 'b', 'c'].map(queueNote));

  await expect(queueNote()).rejects.toMatchObject({ code: 'note_cap' });
});

test('the note count resets at local midnight', async () => {
  await queueNote();
  await flushTasks();
  const getRemainingAt = async isoTime => {
    setTime(isoTime);
    await store.dispatch(advanceClock());
    return selectAllowance(store.getState()).remainingNotes;
  };

  expect(await getRemainingAt('2026-06-17T14:59:59Z')).toBe(2);
  expect(await getRemainingAt('2026-06-17T15:00:00Z')).toBe(3);
});

test('a note survives a restart, and carries the date of its attempt', async () => {
  await setOnline(false);
  await queueNote();
  jest.setSystemTime(Date.now() + 3 * MS_PER_DAY);
  platform = restartPlatform(platform);
  await launchStore(platform);

  expect(listRequests(platform, 'POST /notes')).toMatchObject([
    { body: { localDate: '2026-06-20' } },
  ]);
  expect(platform.http.server.tables.notes).toHaveLength(1);
});

test('a refused note keeps its text, frees its slot and is not retried', async () => {
  await friend.removeUser();
  await queueNote('Keep me');
  await flushTasks(MS_PER_HOUR);

  expect(listRequests(platform, 'POST /notes')).toHaveLength(1);
  expect(getItems()).toMatchObject([
    { text: 'Keep me', refusalMessage: expect.stringContaining('friends') },
  ]);
  expect(selectAllowance(store.getState()).remainingNotes).toBe(3);
});

test.each([429, 500, 503])(
  'status %d is retried with backoff',
  async status => {
    injectRouteFault(platform, 'POST /notes', { response: { status } });
    await queueNote();
    await flushTasks(MS_PER_MINUTE);
    const attemptCount = listRequests(platform, 'POST /notes').length;
    platform.http.clearFaults();
    await flushTasks(2 * MS_PER_MINUTE);

    expect([5, 6]).toContain(attemptCount);
    expect(await friend.api.listNotes()).toHaveLength(1);
  },
);

test('a reconnect does not cut Retry-After short', async () => {
  const response = { status: 429, headers: { 'retry-after': '60' } };
  injectRouteFault(platform, 'POST /notes', { response });
  await queueNote();
  await flushTasks();
  await setOnline(false);
  await setOnline(true);
  await flushTasks(MS_PER_MINUTE - 10);

  expect(listRequests(platform, 'POST /notes')).toHaveLength(1);
});

test('an item that the server fails on does not hold up the next', async () => {
  injectRouteFault(platform, 'POST /notes', { response: { status: 500 } });
  await queueNote();
  await queueGift(5);
  await flushTasks();

  expect(getBalance()).toBe(115);
});

test('the retry delay doubles, has jitter, and stops at 5 minutes', () => {
  expect([1, 2, 3, 2000].map(count => getRetryDelayMs(count, 1))).toEqual([
    2000, 4000, 8000, 300000,
  ]);
  expect(getRetryDelayMs(3, 0)).toBe(4000);
});

test('a gift that was never attempted can be cancelled', async () => {
  await setOnline(false);
  await queueGift(5);
  await store.dispatch(discardOutboxItem(getItems()[0].id));
  await setOnline(true);

  expect(await friend.api.listGifts()).toEqual([]);
  expect((await readSpendableBalance(platform.database)).heldRolls).toBe(0);
});

test('a gift whose outcome is unknown cannot be cancelled', async () => {
  injectRouteFault(platform, 'POST /gifts', { dropsResponse: true });
  await queueGift(5);
  await flushTasks();

  await expect(
    store.dispatch(discardOutboxItem(getItems()[0].id)),
  ).rejects.toMatchObject({ code: 'already_sent' });
});

test('a refused sign-in does not count as a refusal of the gift', async () => {
  const body = { code: 'invalid_credentials', message: 'Not recognised.' };
  platform.http.server.tables.tokens.clear();
  injectRouteFault(platform, 'POST /auth/token', {
    response: { status: 403, body },
  });
  await queueGift(5);
  await flushTasks();

  expect(getItems()).toMatchObject([{ refusalMessage: null }]);
});
