import { createSlice } from '@reduxjs/toolkit';
import { INITIAL_BACKUP_STATUS } from '../../services/backup/backupStatus';

export const backupSlice = createSlice({
  name: 'backup',
  initialState: INITIAL_BACKUP_STATUS,
  reducers: { backupStatusLoaded: (_, { payload }) => payload },
});

export const { backupStatusLoaded } = backupSlice.actions;

export const selectLastBackupDate = state => state.backup.lastBackupDate;

export const selectCanSuggestBackup = ({ backup, settings }) =>
  !backup.isSuggestionDone && !backup.lastBackupDate && !settings.syncOn;
