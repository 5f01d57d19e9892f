import { isAnyOf } from '@reduxjs/toolkit';
import { getSymptom, needsHealthPrompt } from '../../services/health/symptoms';
import {
  appForegrounded,
  appLaunched,
  recordsChanged,
  visitSaved,
  visitUpdated,
} from '../events';
import { selectSettings } from '../settingsSlice';
import { healthSlice, promptClosed, promptQueued } from './healthSlice';
import {
  checkAuthorization,
  deleteHealthSamples,
  reconcileHealth,
} from './healthThunks';

const registerListeners = startListening => {
  const addListener = (events, effect) =>
    startListening({
      matcher: isAnyOf(...events),
      effect: ({ payload }, { dispatch, getState, extra: { health } }) => {
        const settings = selectSettings(getState());
        return health && settings.onboardingDone
          ? effect({ payload, dispatch, settings })
          : undefined;
      },
    });

  addListener([visitSaved, visitUpdated], ({ payload, dispatch, settings }) => {
    if (settings.healthPromptOn && needsHealthPrompt(payload)) {
      dispatch(promptQueued(payload.visit));
    } else if (!getSymptom(payload.visit)) {
      dispatch(promptClosed(payload.visit.id));
    }
  });
  addListener([appLaunched, appForegrounded], ({ dispatch }) =>
    dispatch(checkAuthorization()),
  );
  addListener([appLaunched, appForegrounded, recordsChanged], ({ dispatch }) =>
    dispatch(reconcileHealth()),
  );
};

export const healthFeature = {
  slices: [healthSlice],
  registerListeners,
  prepareReset: deleteHealthSamples,
};
