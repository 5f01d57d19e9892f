import { updateSettings } from '../../../store/settingsSlice';
import {
  cancelSession,
  finishSession,
  startSession,
} from '../../../store/visit/sessionThunks';
import { MS_PER_MINUTE } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { listRequests, restartPlatform } from '../../helpers/social';
import { flushTasks, launchStore } from '../../helpers/store';

let platform, store;

const dispatchInOrder = async (...thunks) => {
  for (const thunk of thunks) {
    await store.dispatch(thunk);
    await flushTasks();
  }
};

const listSentStates = () =>
  listRequests(platform, 'POST /presence').map(({ body }) => body.state);

beforeEach(async () => {
  platform = await createTestPlatform();
  store = await launchStore(platform);
});

test.each([
  ['Finish', finishSession()],
  ['Cancel', cancelSession()],
  ['turning the switch off', updateSettings({ presenceOn: false })],
])('%s sends "stood"', async (_, thunk) => {
  await dispatchInOrder(startSession(), thunk);
  expect(listSentStates()).toEqual(['sitting', 'stood']);
});

test('nothing is sent while the switch is off', async () => {
  await dispatchInOrder(
    updateSettings({ presenceOn: false }),
    startSession(),
    finishSession(),
  );
  expect(listSentStates()).toEqual([]);
});

test('a slow "sitting" does not arrive after "stood"', async () => {
  platform.http.injectFaults(
    ({ body }) => body?.state === 'sitting' && { requestDelayMs: 5000 },
  );
  await dispatchInOrder(startSession(), finishSession());
  await flushTasks(6000);

  expect((await platform.http.get('/presence/count')).data.sittingCount).toBe(
    0,
  );
});

test('a session that is replayed long after its start sends nothing', async () => {
  const startedAt = Date.now() - 10 * MS_PER_MINUTE;
  await dispatchInOrder(startSession({ startedAt }), finishSession());
  expect(listSentStates()).toEqual([]);
});

test('a session that resumes after a restart sends only "stood"', async () => {
  await dispatchInOrder(startSession());
  platform = restartPlatform(platform);
  store = await launchStore(platform);
  await dispatchInOrder(finishSession());
  expect(listSentStates()).toEqual(['stood']);
});

test('presence that fails offline is not sent later', async () => {
  platform.network.setOnline(false);
  await dispatchInOrder(startSession());
  platform.network.setOnline(true);
  await flushTasks(MS_PER_MINUTE);
  expect(listSentStates()).toEqual([]);
});
