import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { logError } from '../utils/errors';
import { clockSlice } from './clockSlice';
import { appReset } from './events';
import { FEATURES } from './features';
import { launchSlice } from './launchSlice';
import { localApi } from './localApi';
import { registerRefreshListener } from './refreshRecords';
import { screenRequestSlice } from './screenRequestSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';
import { walletSlice } from './walletSlice';

const combinedReducer = combineSlices(
  clockSlice,
  launchSlice,
  localApi,
  screenRequestSlice,
  settingsSlice,
  toastSlice,
  walletSlice,
  ...FEATURES.flatMap(feature => feature.slices ?? []),
);

const rootReducer = (state, action) =>
  combinedReducer(appReset.match(action) ? undefined : state, action);

/** Thunks and listeners receive `platform` as their extra argument. */
export const createStore = platform => {
  const listenerMiddleware = createListenerMiddleware({
    extra: platform,
    onError: error => logError('A store listener', error),
  });
  registerRefreshListener(listenerMiddleware.startListening);
  FEATURES.forEach(feature =>
    feature.registerListeners?.(listenerMiddleware.startListening),
  );

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: platform },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(
          localApi.middleware,
          FEATURES.flatMap(feature => feature.middleware ?? []),
        ),
    // By default a query's result waits for the next frame, which shows a spinner first.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
};

const stores = new WeakMap();

/**
 * Returns the only store of `platform`. Android can recreate the activity while
 * JavaScript keeps running, and a second store would duplicate every worker.
 */
export const getStore = platform => {
  if (!stores.has(platform)) {
    stores.set(platform, createStore(platform));
  }
  return stores.get(platform);
};
