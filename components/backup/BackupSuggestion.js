import { useDispatch, useSelector } from 'react-redux';
import { useSaveBackup } from '../../hooks/backup/useSaveBackup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasReachedSuggestionCountQuery } from '../../store/backup/backupApi';
import { selectCanSuggestBackup } from '../../store/backup/backupSlice';
import { dismissBackupSuggestion } from '../../store/backup/backupThunks';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { BackupOutcome } from './BackupOutcome';

/** Stays until it is dismissed or a backup is made, and never returns. */
export const BackupSuggestion = () => {
  const dispatch = useDispatch();
  const canSuggest = useSelector(selectCanSuggestBackup);
  const { data: hasReachedCount } = useHasReachedSuggestionCountQuery(
    undefined,
    { skip: !canSuggest },
  );
  const backupAction = useSaveBackup();
  const dismissal = useAsyncAction(
    () => dispatch(dismissBackupSuggestion()),
    'That couldn’t be saved. Try again.',
  );

  if (!canSuggest || !hasReachedCount) {
    return null;
  }
  return (
    <>
      {!backupAction.needsConfirmation && (
        <Notice
          icon="content-save"
          title="Keep your history safe"
          message="Your visits are only on this phone, and its own backups leave them out."
          onDismiss={dismissal.run}
        >
          <TextButton title="Save a backup" onPress={backupAction.run} />
        </Notice>
      )}
      <BackupOutcome action={backupAction} />
      <FieldError message={dismissal.error} />
    </>
  );
};
