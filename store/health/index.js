import { isAnyOf } from '@reduxjs/toolkit';
import { getSymptom, needsHealthPrompt } from '../../services/health/symptoms';
import {
  appForegrounded,
  recordsChanged,
  visitSaved,
  visitUpdated,
} from '../events';
import { createUpdatePredicate } from '../listenerPredicates';
import { selectSettings } from '../settingsSlice';
import { healthSlice, promptClosed, promptQueued } from './healthSlice';
import {
  checkAuthorization,
  deleteHealthSamples,
  reconcileHealth,
} from './healthThunks';

const updatePrompt = ({ payload }, { dispatch, getState }) => {
  if (selectSettings(getState()).healthPromptOn && needsHealthPrompt(payload)) {
    dispatch(promptQueued(payload.visit));
  } else if (!getSymptom(payload.visit)) {
    dispatch(promptClosed(payload.visit.id));
  }
};

const registerListeners = startListening => {
  const addListener = (predicate, effect) =>
    startListening({
      predicate,
      effect: (action, listenerApi) =>
        listenerApi.extra.health && effect(action, listenerApi),
    });

  addListener(isAnyOf(visitSaved, visitUpdated), updatePrompt);
  addListener(
    createUpdatePredicate({ events: [appForegrounded] }),
    (_, { dispatch }) => dispatch(checkAuthorization()),
  );
  addListener(
    createUpdatePredicate({ events: [appForegrounded, recordsChanged] }),
    (_, { dispatch }) => dispatch(reconcileHealth()),
  );
};

export const healthFeature = {
  slices: [healthSlice],
  registerListeners,
  reset: {
    deleteData: deleteHealthSamples,
    dataName: 'the symptoms in Health',
  },
};
