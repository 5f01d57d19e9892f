import { createStore } from '../../store/createStore';
import { launchApp } from '../../store/lifecycleThunks';

/** Runs the promises that are ready, and the timers due within `durationMs`. */
export const flushTasks = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Launches a new store with no screens, as a cold start does, and lets it settle. */
export const launchStore = async platform => {
  const store = createStore(platform);
  await store.dispatch(launchApp());
  await flushTasks();
  return store;
};
