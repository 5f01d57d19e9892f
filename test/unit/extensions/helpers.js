import { listSessions } from '../../../repositories/visit/sessionRepository';
import { createStore } from '../../../store/createStore';
import { launchApp } from '../../../store/lifecycleThunks';
import { setTime } from '../../helpers/time';

export const flushListeners = () => jest.advanceTimersByTimeAsync(0);

/** Launches a new store on `platform`, as a cold start does. */
export const launchStore = async platform => {
  const store = createStore(platform);
  await store.dispatch(launchApp());
  await flushListeners();
  return store;
};

/** Queues a command at `isoTime`, and leaves the clock there. */
export const queueCommand = (platform, isoTime, fields) => {
  setTime(isoTime);
  platform.commandQueue.appendCommand(fields);
};

export const readSessions = ({ database }) => listSessions(database);
