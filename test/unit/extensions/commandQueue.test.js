import { createExtensionsFakes } from '../../fakes/extensions';
import { createFakeLocale } from '../../fakes/createFakeLocale';
import { advanceClock, resumeApp } from '../../../store/lifecycleThunks';
import { deleteAllData } from '../../../store/resetThunks';
import { updateSettings } from '../../../store/settingsSlice';
import { selectRunningSession } from '../../../store/visit/sessionSlice';
import { startSession } from '../../../store/visit/sessionThunks';
import { selectBalance } from '../../../store/walletSlice';
import { createId } from '../../../utils/ids';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { setTime } from '../../helpers/time';
import { listAllVisits, logVisits } from '../../helpers/visits';
import { flushTasks, launchStore } from '../../helpers/store';
import { queueCommand, readSessions } from './helpers';

const START = { type: 'start' };
const FINISH = { type: 'finish' };
const LOG = { type: 'log', bristol: 4 };

let platform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

silenceWarnings();

test('Start at 08:00 and Finish at 08:05, opened at 18:00, lasts 300 s', async () => {
  queueCommand(platform, '2026-06-17T08:00:00Z', START);
  queueCommand(platform, '2026-06-17T08:05:00Z', FINISH);
  setTime('2026-06-17T18:00:00Z');

  await launchStore(platform);

  expect(await readSessions(platform)).toMatchObject([
    {
      startedAt: Date.parse('2026-06-17T08:00:00Z'),
      durationSec: 300,
      needsReview: false,
    },
  ]);
  expect(await platform.commandQueue.listEntries()).toEqual([]);
});

test.each([
  ['on foreground', resumeApp],
  ['on the minute tick', advanceClock],
])(
  'a Finish that was not signalled precedes the 3-hour limit %s',
  async (_, createThunk) => {
    jest.spyOn(platform.commandQueue, 'subscribe').mockReturnValue(() => {});
    const store = await launchStore(platform);
    await store.dispatch(startSession());
    queueCommand(platform, '2026-06-17T08:05:00Z', FINISH);
    setTime('2026-06-17T18:00:00Z');

    await store.dispatch(createThunk());

    expect(await readSessions(platform)).toMatchObject([{ durationSec: 300 }]);
  },
);

test('a signalled command is applied at once', async () => {
  const store = await launchStore(platform);

  platform.commandQueue.appendCommand(START);
  await flushTasks();

  expect(selectRunningSession(store.getState())).not.toBeNull();
});

test('a signalled command goes to the latest store when an earlier one is alive', async () => {
  await launchStore(platform);
  const store = await launchStore(platform);

  platform.commandQueue.appendCommand(START);
  await flushTasks();

  expect(selectRunningSession(store.getState())).not.toBeNull();
});

test('a Start finishes an expired session first', async () => {
  queueCommand(platform, '2026-06-17T08:00:00Z', START);
  queueCommand(platform, '2026-06-17T12:00:00Z', START);

  await launchStore(platform);

  expect(await readSessions(platform)).toMatchObject([
    { state: 'finished', durationSec: 10800, needsReview: true },
    { state: 'running', startedAt: Date.parse('2026-06-17T12:00:00Z') },
  ]);
});

test('a Start during a session is ignored, however late it is drained', async () => {
  queueCommand(platform, '2026-06-17T08:00:00Z', START);
  queueCommand(platform, '2026-06-17T08:01:00Z', START);
  queueCommand(platform, '2026-06-17T08:05:00Z', FINISH);
  setTime('2026-06-17T18:00:00Z');

  await launchStore(platform);

  expect(await readSessions(platform)).toMatchObject([{ durationSec: 300 }]);
});

test('a Finish does not end a session that started after it', async () => {
  const store = await launchStore(platform);
  await store.dispatch(startSession());

  platform.commandQueue.appendCommand({
    ...FINISH,
    occurredAt: Date.now() - 1,
  });
  await flushTasks();

  expect(await readSessions(platform)).toMatchObject([{ state: 'running' }]);
});

test('a Finish ends its own session after the clock was set back', async () => {
  const sessionId = createId();
  queueCommand(platform, '2026-06-17T08:00:00Z', {
    ...START,
    commandId: sessionId,
  });
  queueCommand(platform, '2026-06-17T07:00:00Z', { ...FINISH, sessionId });

  await launchStore(platform);

  expect(await readSessions(platform)).toMatchObject([
    { state: 'finished', durationSec: 0 },
  ]);
});

test('a log command saves an untimed visit at the time that it occurred', async () => {
  queueCommand(platform, '2026-06-17T23:50:00Z', { ...LOG, bristol: 6 });
  setTime('2026-06-19T09:00:00Z');

  const store = await launchStore(platform);

  expect(await listAllVisits(platform)).toMatchObject([
    {
      startedAt: Date.parse('2026-06-17T23:50:00Z'),
      localDate: '2026-06-17',
      durationSec: 0,
      kind: 'stool',
      bristol: 6,
      isBackfilled: false,
    },
  ]);
  expect(selectBalance(store.getState())).toBe(10);
});

test('a log command counts against the cap of the day on which it occurred', async () => {
  await logVisits(platform, 7);
  queueCommand(platform, '2026-06-17T20:00:00Z', LOG);
  queueCommand(platform, '2026-06-17T21:00:00Z', LOG);
  setTime('2026-06-18T09:00:00Z');

  const store = await launchStore(platform);

  expect(await listAllVisits(platform)).toHaveLength(9);
  expect(selectBalance(store.getState())).toBe(80);
});

test('a command keeps the time zone in which it occurred', async () => {
  Object.assign(
    platform,
    createExtensionsFakes({
      locale: createFakeLocale({ timeZone: 'Asia/Tokyo' }),
    }),
  );
  queueCommand(platform, '2026-06-17T20:00:00Z', LOG);

  await launchStore(platform);

  expect(await listAllVisits(platform)).toMatchObject([
    { localDate: '2026-06-18', utcOffsetMinutes: 540 },
  ]);
});

test.each([
  ['truncated JSON', '{"type":"lo'],
  ['null', 'null'],
  ['an unknown type', { type: 'delete' }],
  ['a Bristol type of 8', { ...LOG, bristol: 8 }],
  ['no id', { ...LOG, commandId: null }],
  ['a negative time', { ...LOG, occurredAt: -1 }],
])('a command with %s is dropped and blocks nothing', async (_, malformed) => {
  const { appendJson, appendCommand, listEntries } = platform.commandQueue;
  (typeof malformed === 'string' ? appendJson : appendCommand)(malformed);
  appendCommand({ ...LOG, bristol: 3 });

  await launchStore(platform);

  expect(await listAllVisits(platform)).toMatchObject([{ bristol: 3 }]);
  expect(await listEntries()).toEqual([]);
});

test('a command from before onboarding is never applied', async () => {
  platform = await createTestPlatform({ settings: { onboardingDone: false } });
  platform.commandQueue.appendCommand(LOG);
  const store = await launchStore(platform);

  store.dispatch(updateSettings({ onboardingDone: true }));
  await store.dispatch(advanceClock());

  expect(await listAllVisits(platform)).toEqual([]);
});

test('a command that is queued during "Delete all data" does not survive it', async () => {
  const store = await launchStore(platform);
  jest.spyOn(platform.appLock, 'removeItem').mockImplementation(async () => {
    platform.commandQueue.appendCommand(LOG);
  });

  await store.dispatch(deleteAllData());
  await flushTasks();
  store.dispatch(updateSettings({ onboardingDone: true }));
  await store.dispatch(advanceClock());

  expect(await listAllVisits(platform)).toEqual([]);
});
