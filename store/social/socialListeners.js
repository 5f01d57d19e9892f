import { isAnyOf } from '@reduxjs/toolkit';
import {
  appForegrounded,
  appLaunched,
  sessionCancelled,
  sessionFinished,
  sessionStarted,
} from '../events';
import { selectIsEnabled } from '../launchSlice';
import { createRisingPredicate } from '../listenerPredicates';
import { selectSettings } from '../settingsSlice';
import { ensureConnection, resumeSocial, startSocial } from './lifecycleThunks';
import { getCommands } from './runtimeMiddleware';

export const registerSocialListeners = startListening => {
  startListening({
    actionCreator: appLaunched,
    effect: (_, { dispatch }) => dispatch(startSocial()),
  });
  startListening({
    predicate: createRisingPredicate(selectIsEnabled),
    effect: (_, { dispatch }) => dispatch(ensureConnection()),
  });
  startListening({
    actionCreator: appForegrounded,
    effect: (_, { dispatch }) => dispatch(resumeSocial()),
  });

  startListening({
    actionCreator: sessionStarted,
    effect: async ({ payload: session }, { dispatch, getState }) => {
      if (selectSettings(getState()).presenceOn) {
        await dispatch(getCommands())?.reportSitting(session);
      }
    },
  });
  const reportStood = (_, { dispatch }) =>
    dispatch(getCommands())?.reportStood();
  startListening({
    matcher: isAnyOf(sessionFinished, sessionCancelled),
    effect: reportStood,
  });
  startListening({
    predicate: createRisingPredicate(
      state => !selectSettings(state).presenceOn,
    ),
    effect: reportStood,
  });
};
