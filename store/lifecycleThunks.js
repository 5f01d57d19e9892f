import { openStorage } from '../services/launchService';
import { getUserMessage, logError } from '../utils/errors';
import { selectToday, updateClock } from './clockSlice';
import { appForegrounded, appLaunched } from './events';
import { applyQueuedCommands } from './extensions/extensionThunks';
import { FEATURES } from './features';
import { launchFailed, selectLaunch } from './launchSlice';
import { settingsLoaded } from './settingsSlice';
import { finishExpiredSession } from './visit/sessionThunks';
import { refreshWallet, walletLoaded } from './walletSlice';

/** A queued Finish has the true duration, so the 3-hour limit waits for it. */
const reconcileSession = () => async dispatch => {
  if (await dispatch(applyQueuedCommands())) {
    await dispatch(finishExpiredSession());
  }
};

export const launchApp = () => async (dispatch, _, platform) => {
  try {
    dispatch(updateClock());
    const { settings, wallet } = await openStorage(platform);
    dispatch(settingsLoaded(settings));
    dispatch(walletLoaded(wallet));
    for (const { loadState } of FEATURES) {
      if (loadState) {
        await dispatch(loadState());
      }
    }
    await dispatch(reconcileSession());
    dispatch(appLaunched());
    await dispatch(refreshWallet());
  } catch (error) {
    logError('Launch', error);
    dispatch(launchFailed(getUserMessage(error, null)));
  }
};

/** Applies the passage of time: a new day, queued commands and the 3-hour limit. */
export const advanceClock = () => async (dispatch, getState) => {
  try {
    const previousDate = selectToday(getState());
    dispatch(updateClock());
    if (selectToday(getState()) !== previousDate) {
      await dispatch(refreshWallet());
    }
    await dispatch(reconcileSession());
  } catch (error) {
    logError('Advancing the clock', error);
  }
};

export const resumeApp = () => async (dispatch, getState) => {
  const { status } = selectLaunch(getState());
  if (status === 'failed') {
    await dispatch(launchApp());
  } else if (status === 'ready') {
    await dispatch(advanceClock());
    dispatch(appForegrounded());
  }
};
