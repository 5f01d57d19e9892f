import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { App } from '../../App';
import { PlatformContext } from '../../context/PlatformContext';
import { createStore } from '../../store/createStore';
import { launchApp } from '../../store/lifecycleThunks';
import { createTestPlatform } from './createTestPlatform';

const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 7;

/** Advances the fake clock, running timers and the promises that they start. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets queries, renders and transitions finish. Advances the clock by 700 ms. */
export const waitUntilIdle = async () => {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await advanceTime(SETTLE_STEP_MS);
  }
};

/** Launches the whole app. Call it again with the same platform to restart it. */
export const renderApp = async givenPlatform => {
  const platform = givenPlatform ?? (await createTestPlatform());
  // A copy has its own store, as a new process does.
  render(<App platform={{ ...platform }} />);
  await waitUntilIdle();
  return platform;
};

/** Discards the running app and its memory, as when the system kills it. */
export const killApp = () => {
  screen.unmount();
  // Clearing the timers also resets the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
};

/** Renders one component with a launched store, and without navigation. */
export const renderComponent = async (element, givenPlatform) => {
  const platform = givenPlatform ?? (await createTestPlatform());
  const store = createStore(platform);
  await store.dispatch(launchApp());
  const Providers = ({ children }) => (
    <PlatformContext value={platform}>
      <Provider store={store}>{children}</Provider>
    </PlatformContext>
  );
  render(element, { wrapper: Providers });
  await waitUntilIdle();
  return { platform, store };
};

/** Presses the control whose accessible name is `label`, then waits. */
export const press = async label => {
  fireEvent.press(screen.getByLabelText(label));
  await waitUntilIdle();
};

/** Replaces the text of the field whose accessible name is `label`, then waits. */
export const enterText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
};

export const setAppState = async (platform, state) => {
  await act(async () => platform.appState.setState(state));
  await waitUntilIdle();
};
