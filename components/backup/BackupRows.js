import { useSelector } from 'react-redux';
import { MAX_BACKUP_MEGABYTES } from '../../constants/backup';
import { useDataActions } from '../../hooks/backup/useDataActions';
import { selectLastBackupDate } from '../../store/backup/backupSlice';
import { formatLocalDate } from '../../utils/format';
import { LinkRow } from '../common/LinkRow';
import { ActionStatus } from './ActionStatus';
import { BackupOutcome } from './BackupOutcome';
import { RestoreDialog } from './RestoreDialog';

export const BackupRows = () => {
  const lastBackupDate = useSelector(selectLastBackupDate);
  const {
    backupAction,
    pickAction,
    csvAction,
    isBusy,
    pickedBackup,
    closeBackup,
  } = useDataActions();

  return (
    <>
      <LinkRow
        icon="content-save-outline"
        title="Save a backup"
        description={
          lastBackupDate
            ? `Last backup: ${formatLocalDate(lastBackupDate)}`
            : 'No backup yet'
        }
        disabled={isBusy}
        onPress={backupAction.run}
      />
      <BackupOutcome action={backupAction} />
      <LinkRow
        icon="backup-restore"
        title="Restore a backup"
        description={`From a file of up to ${MAX_BACKUP_MEGABYTES} MB`}
        disabled={isBusy}
        onPress={pickAction.run}
      />
      <ActionStatus label="Checking the backup" action={pickAction} />
      <LinkRow
        icon="table-large"
        title="Export visits as CSV"
        description="Opens in a spreadsheet"
        disabled={isBusy}
        onPress={csvAction.run}
      />
      <ActionStatus label="Preparing your spreadsheet" action={csvAction} />
      {pickedBackup && (
        <RestoreDialog backup={pickedBackup} onClose={closeBackup} />
      )}
    </>
  );
};
