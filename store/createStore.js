import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { logError } from '../utils/errors';
import { clockSlice } from './clockSlice';
import { launchSlice } from './launchSlice';
import { localApi } from './localApi';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';
import { sessionSlice } from './visit/sessionSlice';
import { registerVisitListeners } from './visit/visitThunks';
import { walletSlice } from './walletSlice';

const rootReducer = combineSlices(
  clockSlice,
  launchSlice,
  localApi,
  sessionSlice,
  settingsSlice,
  toastSlice,
  walletSlice,
);

const LISTENER_REGISTRATIONS = [registerVisitListeners];

/** Thunks and listeners receive `platform` as their extra argument. */
export const createStore = platform => {
  const listenerMiddleware = createListenerMiddleware({
    extra: platform,
    onError: error => logError('A store listener', error),
  });
  LISTENER_REGISTRATIONS.forEach(registerListeners =>
    registerListeners(listenerMiddleware.startListening),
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
        .concat(localApi.middleware),
  });
};
