import {
  hasPendingDeletion,
  scheduleCopyDeletion,
} from '../../services/sync/cloudCopy';
import { getProblemCode } from '../../services/sync/syncErrors';
import { isExpectedProblem } from '../../services/sync/syncProblems';
import * as syncService from '../../services/sync/syncService';
import { logError, UserError } from '../../utils/errors';
import { refreshRecords } from '../refreshRecords';
import { selectSettings, updateSettings } from '../settingsSlice';
import {
  selectIsSyncEnabled,
  syncEnded,
  syncFailed,
  syncStarted,
  syncStatusChanged,
} from './syncSlice';

export const loadSyncStatus = () => async (dispatch, _, platform) => {
  const lastSyncedAt = await syncService.loadLastSyncedAt(platform);
  dispatch(syncStatusChanged({ lastSyncedAt }));
};

const reportFailure = error => dispatch => {
  const problemCode = getProblemCode(error) ?? 'failed';
  if (!isExpectedProblem(problemCode)) {
    logError('Sync', error);
  }
  const retryAfterSec = error.userInfo?.CKRetryAfter ?? 0;
  dispatch(syncFailed({ problemCode, retryAfterSec }));
};

/** Does nothing while sync is off. A failure is reported in the state. */
export const runSync =
  ({ shouldRelink } = {}) =>
  async (dispatch, getState, platform) => {
    const isCancelled = () => !selectIsSyncEnabled(getState());
    if (!platform.cloudKit || isCancelled()) {
      return;
    }
    let hasChanges = false;
    dispatch(syncStarted());
    try {
      const result = await syncService.syncRecords(platform, {
        shouldRelink,
        isCancelled,
        onRecordsChanged: () => {
          hasChanges = true;
        },
      });
      dispatch(syncStatusChanged({ ...result, problemCode: null }));
    } catch (error) {
      if (!isCancelled() && error.code !== 'cancelled') {
        dispatch(reportFailure(error));
      }
    }
    dispatch(syncEnded());
    if (hasChanges) {
      await dispatch(refreshRecords());
    }
  };

/** Returns false if iCloud could not be reached to complete a deletion. */
export const completeDeletions = () => async (dispatch, _, platform) => {
  let isComplete = true;
  try {
    await syncService.completePendingDeletions(platform);
  } catch (error) {
    isComplete = false;
    if (!isExpectedProblem(error.code)) {
      logError('Deleting the iCloud copy', error);
    }
  }
  const isDeletionPending = await hasPendingDeletion(platform);
  dispatch(syncStatusChanged({ isDeletionPending }));
  return isComplete;
};

export const turnOffSync = () => (dispatch, getState) => {
  if (selectSettings(getState()).syncOn) {
    dispatch(updateSettings({ syncOn: false }));
  }
  dispatch(syncStatusChanged({ problemCode: null }));
};

export const turnOnSync = () => async dispatch => {
  if (!(await dispatch(completeDeletions()))) {
    throw new UserError(
      'deletion_pending',
      'Sync can be turned on once your old iCloud copy is deleted. Go online, check that you’re signed in, and try again.',
    );
  }
  dispatch(updateSettings({ syncOn: true }));
};

/** Cancels a running sync. The next launch deletes the copy, without blocking. */
export const deleteCloudCopy = () => async (dispatch, _, platform) => {
  if (platform.cloudKit) {
    dispatch(turnOffSync());
    await scheduleCopyDeletion(platform);
  }
};
