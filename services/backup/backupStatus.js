import { BACKUP_SUGGESTION_VISIT_COUNT } from '../../constants/backup';
import {
  backupStatusRecord,
  INITIAL_BACKUP_STATUS,
} from '../../repositories/backupRepository';
import { countRecords } from '../../repositories/sync/mergeRepository';

export { INITIAL_BACKUP_STATUS };

export const readBackupStatus = ({ keyValueStore }) =>
  backupStatusRecord.read(keyValueStore);

/** Stores `changes` over the saved status and returns the result. */
export const saveBackupStatus = (platform, changes) => {
  const status = { ...readBackupStatus(platform), ...changes };
  backupStatusRecord.write(platform.keyValueStore, status);
  return status;
};

export const hasReachedSuggestionCount = async ({ database }) =>
  (await countRecords(database, 'visits', BACKUP_SUGGESTION_VISIT_COUNT)) ===
  BACKUP_SUGGESTION_VISIT_COUNT;
