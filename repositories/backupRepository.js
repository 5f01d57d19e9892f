import { defineRecord } from './keyValueRecord';

export const INITIAL_BACKUP_STATUS = {
  lastBackupDate: null,
  isSuggestionDone: false,
};

export const backupStatusRecord = defineRecord(
  'backupStatus',
  INITIAL_BACKUP_STATUS,
);
