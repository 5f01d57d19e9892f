import { openStorage } from '../services/launchService';
import { wipeStorage } from '../services/resetService';
import { loadSessions } from '../services/visit/sessionService';
import { logError, logFailure, UserError } from '../utils/errors';
import { appReset, resetFailed, resetStarted } from './events';
import { FEATURES } from './features';
import { resetWarningShown, selectLaunch } from './launchSlice';
import { launchApp } from './lifecycleThunks';
import { localApi } from './localApi';
import { refreshRecords } from './refreshRecords';
import { toastShown } from './toastSlice';
import { sessionsLoaded } from './visit/sessionSlice';

/** Runs every feature's step. Resolves to the `dataName` of each one that failed. */
const deleteExternalData = () => async dispatch => {
  const steps = FEATURES.flatMap(({ reset }) => reset ?? []);
  const failedNames = [];
  for (const { deleteData, dataName } of steps) {
    try {
      await dispatch(deleteData());
    } catch (error) {
      logError('A reset step', error);
      failedNames.push(dataName);
    }
  }
  return failedNames;
};

/** A step that keeps failing must not block the wipe, but the user is told first. */
const requireWarningShown = failedNames => (dispatch, getState) => {
  const { warnedDataNames } = selectLaunch(getState());
  if (failedNames.some(name => !warnedDataNames.includes(name))) {
    dispatch(resetWarningShown(failedNames));
    throw new UserError(
      'reset_incomplete',
      `Twoply couldn’t delete ${failedNames.join(
        ' or ',
      )}. Try again. If that still fails, this phone is wiped anyway.`,
    );
  }
};

/** Keeps the app usable, and showing what is left, after a partial wipe. */
const reloadRecords = () => async (dispatch, _, platform) => {
  await openStorage(platform);
  // Reloading sessions that survived would open Log Visit over the dialog.
  if ((await loadSessions(platform)).length === 0) {
    dispatch(sessionsLoaded([]));
  }
  await dispatch(refreshRecords());
};

/** Wipes the app and relaunches it. Rejects on failure, and can be retried. */
export const deleteAllData = () => async (dispatch, _, platform) => {
  dispatch(resetStarted());
  const failedNames = await dispatch(deleteExternalData());
  try {
    dispatch(requireWarningShown(failedNames));
    await wipeStorage(platform);
  } catch (error) {
    await logFailure('Reloading after a failed reset', () =>
      dispatch(reloadRecords()),
    );
    dispatch(resetFailed());
    throw error;
  }
  dispatch(appReset());
  dispatch(localApi.util.resetApiState());
  await dispatch(launchApp());
  if (failedNames.length > 0) {
    const message = `This phone is wiped, but Twoply couldn’t delete ${failedNames.join(
      ' or ',
    )}.`;
    dispatch(toastShown({ tone: 'error', message }));
  }
};
