import { useDispatch } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { useProgressAction } from '../../hooks/backup/useProgressAction';
import { describeRestorePreview } from '../../services/backup/restoreText';
import { restoreBackup } from '../../store/backup/backupThunks';
import { formatLocalDate } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ActionStatus } from './ActionStatus';
import { BackupCounts } from './BackupCounts';

/** Previews a result of `pickBackup`. It cannot be closed while it restores. */
export const RestoreDialog = ({ backup, onClose }) => {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const { createdDate, visitCounts, ...counts } = backup.summary;
  const action = useProgressAction(async onProgress => {
    await dispatch(restoreBackup(backup, onProgress));
    haptics.playSuccess();
    onClose();
  }, 'The backup couldn’t be restored, and nothing was changed. Check that your phone has free storage, then try again.');

  const closeIfIdle = () => {
    if (!action.isBusy) {
      onClose();
    }
  };

  return (
    <Dialog
      title="Restore this backup?"
      message={`Saved on ${formatLocalDate(createdDate)}`}
      onClose={closeIfIdle}
    >
      <BackupCounts {...counts} />
      <AppText>{describeRestorePreview(visitCounts)}</AppText>
      <AppText variant="caption" color="textMuted">
        Later edits and deletions on this phone are kept. The backup’s settings
        replace yours, except for sync, Health and the lock.
      </AppText>
      <ActionStatus label="Restoring" action={action} />
      <Button title="Restore" isBusy={action.isBusy} onPress={action.run} />
      {!action.isBusy && (
        <Button title="Cancel" variant="secondary" onPress={onClose} />
      )}
    </Dialog>
  );
};
