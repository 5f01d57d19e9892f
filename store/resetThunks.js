import { openStorage } from '../services/launchService';
import { wipeStorage } from '../services/resetService';
import { logError } from '../utils/errors';
import { appReset } from './events';
import { FEATURES } from './features';
import { launchApp } from './lifecycleThunks';
import { localApi } from './localApi';
import { refreshRecords } from './refreshRecords';
import { loadSessions } from './visit/sessionThunks';

const listQueryApis = () =>
  [localApi, ...FEATURES.flatMap(feature => feature.slices ?? [])].filter(
    slice => slice.util?.resetApiState,
  );

/** Keeps the app usable, and showing what is left, after a partial wipe. */
const reloadRecords = () => async (dispatch, _, platform) => {
  try {
    await openStorage(platform);
    await dispatch(loadSessions());
    await dispatch(refreshRecords());
  } catch (error) {
    logError('Reloading after a failed reset', error);
  }
};

/** Wipes the app and relaunches it. Rejects on failure, and can be retried. */
export const deleteAllData = () => async (dispatch, _, platform) => {
  try {
    for (const { prepareReset } of FEATURES) {
      if (prepareReset) {
        await dispatch(prepareReset());
      }
    }
    await wipeStorage(platform);
  } catch (error) {
    await dispatch(reloadRecords());
    throw error;
  }
  dispatch(appReset());
  listQueryApis().forEach(api => dispatch(api.util.resetApiState()));
  await dispatch(launchApp());
};
