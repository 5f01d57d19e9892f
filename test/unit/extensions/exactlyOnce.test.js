import fc from 'fast-check';
import { createDraftFields } from '../../../services/visit/visitDraft';
import { advanceClock } from '../../../store/lifecycleThunks';
import { selectOpenDraft } from '../../../store/visit/sessionSlice';
import {
  cancelSession,
  startSession,
} from '../../../store/visit/sessionThunks';
import { deleteVisit, saveVisit } from '../../../store/visit/visitThunks';
import { selectBalance } from '../../../store/walletSlice';
import { MS_PER_MINUTE } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { setTime, TEST_START_TIME } from '../../helpers/time';
import { listAllVisits } from '../../helpers/visits';
import { launchStore } from '../../helpers/store';
import { queueCommand, readSessions } from './helpers';

let platform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

silenceWarnings();

/** Runs `performActions` with the queue applied but not acknowledged, then relaunches. */
const replayAfter = async performActions => {
  const removeEntry = jest
    .spyOn(platform.commandQueue, 'removeEntry')
    .mockResolvedValue();
  await performActions(await launchStore(platform));
  removeEntry.mockRestore();
  return launchStore(platform);
};

test('a replayed log command does not restore its deleted visit', async () => {
  platform.commandQueue.appendCommand({ type: 'log', bristol: 4 });

  const store = await replayAfter(async ({ dispatch }) => {
    const [visit] = await listAllVisits(platform);
    await dispatch(deleteVisit(visit.id));
  });

  expect(await listAllVisits(platform)).toEqual([]);
  expect(selectBalance(store.getState())).toBe(10);
});

test('a replayed Start does not restart its cancelled session', async () => {
  platform.commandQueue.appendCommand({ type: 'start' });

  await replayAfter(({ dispatch }) => dispatch(cancelSession()));

  expect(await readSessions(platform)).toEqual([]);
});

test('a replayed Start and Finish do not reopen their saved visit', async () => {
  queueCommand(platform, '2026-06-17T08:00:00Z', { type: 'start' });
  queueCommand(platform, '2026-06-17T08:05:00Z', { type: 'finish' });

  await replayAfter(({ dispatch, getState }) => {
    const draft = selectOpenDraft(getState());
    const fields = { ...createDraftFields(draft, 'stool'), bristol: 4 };
    return dispatch(saveVisit({ draft, fields }));
  });

  expect(await readSessions(platform)).toEqual([]);
  expect(await listAllVisits(platform)).toMatchObject([{ durationSec: 300 }]);
});

test('a replayed Finish that had no session does not end a later one', async () => {
  platform.commandQueue.appendCommand({ type: 'finish' });

  await replayAfter(({ dispatch }) => dispatch(startSession()));

  expect(await readSessions(platform)).toMatchObject([{ state: 'running' }]);
});

test('a failed write keeps the Finish and postpones the 3-hour limit', async () => {
  queueCommand(platform, '2026-06-17T08:00:00Z', { type: 'start' });
  queueCommand(platform, '2026-06-17T08:05:00Z', { type: 'finish' });
  setTime('2026-06-17T18:00:00Z');
  let receiptCount = 0;
  platform.database.failWhen(
    sql => sql.includes('INTO command_receipts') && ++receiptCount > 1,
  );
  const store = await launchStore(platform);

  platform.database.stopFailing();
  await store.dispatch(advanceClock());

  expect(await readSessions(platform)).toMatchObject([{ durationSec: 300 }]);
});

const drainCommands = async (commands, failingStepIndex) => {
  setTime(TEST_START_TIME);
  const device = await createTestPlatform();
  for (const { gapMinutes, type } of commands) {
    jest.setSystemTime(Date.now() + gapMinutes * MS_PER_MINUTE);
    device.commandQueue.appendCommand({ type, bristol: 4 });
  }
  const { removeEntry } = device.commandQueue;
  let stepIndex = 0;
  // Every step from the failing one onwards fails, as after a kill.
  const isKilled = () => stepIndex++ >= failingStepIndex;
  device.database.failWhen(
    sql => /^(INSERT|DELETE|COMMIT)/.test(sql) && isKilled(),
  );
  device.commandQueue.removeEntry = key =>
    isKilled() ? Promise.reject(new Error('Killed.')) : removeEntry(key);
  await launchStore(device);
  device.database.stopFailing();
  device.commandQueue.removeEntry = removeEntry;

  const store = await launchStore(device);
  const records = [
    ...(await readSessions(device)),
    ...(await listAllVisits(device)),
  ];
  return {
    records: records.map(({ id, ...fields }) => fields),
    balance: selectBalance(store.getState()),
  };
};

test('a kill at any step gives the same records as an uninterrupted drain', async () => {
  const command = fc.record({
    type: fc.constantFrom('start', 'finish', 'log'),
    gapMinutes: fc.constantFrom(1, 5, 200),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(command, { minLength: 2, maxLength: 6 }),
      fc.nat(20),
      async (commands, failingStepIndex) => {
        expect(await drainCommands(commands, failingStepIndex)).toEqual(
          await drainCommands(commands, Infinity),
        );
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});
