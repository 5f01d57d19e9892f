import {
  readBackupStatus,
  saveBackupStatus,
} from '../../services/backup/backupStatus';
import * as restoreService from '../../services/backup/restoreBackup';
import { describeRestoreResult } from '../../services/backup/restoreText';
import { getLocalDate } from '../../utils/dates';
import { logFailure } from '../../utils/errors';
import { refreshRecords } from '../refreshRecords';
import { settingsLoaded } from '../settingsSlice';
import { toastShown } from '../toastSlice';
import { backupStatusLoaded } from './backupSlice';

export const loadBackupStatus = () => (dispatch, _, platform) => {
  dispatch(backupStatusLoaded(readBackupStatus(platform)));
};

const updateBackupStatus = changes => (dispatch, _, platform) => {
  dispatch(backupStatusLoaded(saveBackupStatus(platform, changes)));
};

export const recordBackup = () => (dispatch, _, platform) => {
  dispatch(
    updateBackupStatus({ lastBackupDate: getLocalDate(platform.locale) }),
  );
  dispatch(toastShown({ message: 'Backup saved' }));
};

export const dismissBackupSuggestion = () =>
  updateBackupStatus({ isSuggestionDone: true });

export const restoreBackup =
  (backup, onProgress) => async (dispatch, _, platform) => {
    const { settings, visitCounts } = await restoreService.restoreBackup(
      platform,
      backup,
      onProgress,
    );
    dispatch(settingsLoaded(settings));
    await dispatch(refreshRecords());
    // The restore is committed, so it must not be reported as failed.
    await logFailure('Dismissing the backup suggestion', () =>
      dispatch(dismissBackupSuggestion()),
    );
    dispatch(toastShown({ message: describeRestoreResult(visitCounts) }));
  };
