import { isAnyOf } from '@reduxjs/toolkit';
import {
  appForegrounded,
  appLaunched,
  sessionCancelled,
  sessionFinished,
  sessionStarted,
} from '../events';
import { selectSettings } from '../settingsSlice';
import { connect, resumeSocial, startSocial } from './lifecycleThunks';
import { runtimeRequested } from './runtimeMiddleware';

const getCommands = dispatch =>
  dispatch(runtimeRequested()).connection?.commands;

/** Returns a predicate that is true when the setting `key` becomes `value`. */
const onSettingChange = (key, value) => (_, state, previousState) =>
  selectSettings(state)[key] === value &&
  selectSettings(previousState)[key] !== value;

export const registerSocialListeners = startListening => {
  startListening({
    actionCreator: appLaunched,
    effect: (_, { dispatch }) => dispatch(startSocial()),
  });
  startListening({
    predicate: onSettingChange('onboardingDone', true),
    effect: (_, { dispatch }) => dispatch(connect()),
  });
  startListening({
    actionCreator: appForegrounded,
    effect: (_, { dispatch }) => dispatch(resumeSocial()),
  });

  startListening({
    actionCreator: sessionStarted,
    effect: async ({ payload: session }, { dispatch, getState }) => {
      if (selectSettings(getState()).presenceOn) {
        await getCommands(dispatch)?.reportSitting(session);
      }
    },
  });
  const reportStood = (_, { dispatch }) => getCommands(dispatch)?.reportStood();
  startListening({
    matcher: isAnyOf(sessionFinished, sessionCancelled),
    effect: reportStood,
  });
  startListening({
    predicate: onSettingChange('presenceOn', false),
    effect: reportStood,
  });
};
