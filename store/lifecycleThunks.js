import { openStorage } from '../services/launchService';
import { getUserMessage, logError, logFailure } from '../utils/errors';
import { runExclusively } from '../utils/runExclusively';
import { selectToday, updateClock } from './clockSlice';
import { appForegrounded, appLaunched } from './events';
import { applyQueuedCommands } from './extensions/extensionThunks';
import { FEATURES } from './features';
import { launchFailed, selectIsLaunched, selectLaunch } from './launchSlice';
import { settingsLoaded } from './settingsSlice';
import { finishExpiredSession } from './visit/sessionThunks';
import { refreshWallet, walletLoaded } from './walletSlice';

/** A queued Finish has the true duration, so the 3-hour limit waits for it. */
const reconcileSession = () => async dispatch => {
  if (await dispatch(applyQueuedCommands())) {
    await dispatch(finishExpiredSession());
  }
};

const loadFeatureState = () => async dispatch => {
  for (const { loadState, loadOptionalState } of FEATURES) {
    if (loadState) {
      await dispatch(loadState());
    }
    if (loadOptionalState) {
      await logFailure('Loading optional state', () =>
        dispatch(loadOptionalState()),
      );
    }
  }
};

const startFromStorage = () => async (dispatch, _, platform) => {
  try {
    dispatch(updateClock());
    const { settings, wallet } = await openStorage(platform);
    dispatch(settingsLoaded(settings));
    dispatch(walletLoaded(wallet));
    await dispatch(loadFeatureState());
    await dispatch(reconcileSession());
  } catch (error) {
    logError('Launch', error);
    dispatch(launchFailed(getUserMessage(error, null)));
    return;
  }
  dispatch(appLaunched());
  await dispatch(refreshWallet());
};

/** Applies the passage of time: a new day, queued commands and the 3-hour limit. */
export const advanceClock = () => (dispatch, getState) =>
  logFailure('Advancing the clock', async () => {
    const previousDate = selectToday(getState());
    dispatch(updateClock());
    if (selectToday(getState()) !== previousDate) {
      await dispatch(refreshWallet());
    }
    await dispatch(reconcileSession());
  });

/** A store that outlived its Android activity keeps its state, such as drafts. */
export const launchApp = () => (dispatch, getState) =>
  // `getState` identifies the store, whose launches must not overlap.
  runExclusively(getState, async () => {
    if (selectIsLaunched(getState())) {
      await dispatch(advanceClock());
      dispatch(appLaunched());
      dispatch(appForegrounded());
    } else {
      await dispatch(startFromStorage());
    }
  });

/** Also retries a failed launch, since storage can be unreadable on a locked phone. */
export const resumeApp = () => async (dispatch, getState) => {
  const { status } = selectLaunch(getState());
  if (status === 'failed') {
    await dispatch(launchApp());
  } else if (status === 'ready') {
    await dispatch(advanceClock());
    dispatch(appForegrounded());
  }
};
