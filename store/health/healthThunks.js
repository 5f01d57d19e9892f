import * as healthService from '../../services/health/healthService';
import { getSymptom } from '../../services/health/symptoms';
import { refreshRecords } from '../refreshRecords';
import { selectSettings, updateSettings } from '../settingsSlice';
import { toastShown } from '../toastSlice';
import { denialChanged, promptClosed, promptsCleared } from './healthSlice';

const applyAuthorization = isAuthorized => dispatch => {
  dispatch(updateSettings({ healthOn: isAuthorized }));
  dispatch(denialChanged(!isAuthorized));
};

export const reconcileHealth = () => async (dispatch, _, platform) => {
  let isVisitChanged = false;
  try {
    await healthService.reconcileSamples(platform, () => {
      isVisitChanged = true;
    });
  } finally {
    if (isVisitChanged) {
      await dispatch(refreshRecords());
    }
  }
};

/** Turns the switch off if access was revoked outside the app. */
export const checkAuthorization = () => (dispatch, getState, platform) => {
  if (healthService.listAuthorizedSymptoms(platform).length > 0) {
    dispatch(denialChanged(false));
  } else if (selectSettings(getState()).healthOn) {
    dispatch(applyAuthorization(false));
  }
};

export const setHealthOn = isOn => async (dispatch, _, platform) => {
  if (isOn) {
    const symptoms = await healthService.requestHealthAccess(platform);
    dispatch(applyAuthorization(symptoms.length > 0));
  } else {
    dispatch(updateSettings({ healthOn: false }));
  }
};

export const confirmPrompt = visit => async (dispatch, _, platform) => {
  const symptom = getSymptom(visit);
  const symptoms = await healthService.requestHealthAccess(platform);
  const isAuthorized = symptoms.includes(symptom);
  dispatch(applyAuthorization(isAuthorized));
  if (!isAuthorized) {
    dispatch(promptClosed(visit.id));
    dispatch(
      toastShown({
        tone: 'error',
        message: `Not added. Allow Twoply to write ${symptom} in the Health app first.`,
      }),
    );
    return;
  }
  await healthService.addSymptom(platform, { visitId: visit.id, symptom });
  dispatch(promptClosed(visit.id));
  dispatch(toastShown({ message: 'Added to Health' }));
  await dispatch(refreshRecords());
};

export const disablePrompts = () => dispatch => {
  dispatch(updateSettings({ healthPromptOn: false }));
  dispatch(promptsCleared());
  dispatch(toastShown({ message: 'You can turn this back on in Settings.' }));
};

export const deleteHealthSamples = () => async (_, __, platform) => {
  if (platform.health) {
    await healthService.deleteAllSamples(platform);
  }
};
