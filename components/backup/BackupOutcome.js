import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { ActionStatus } from './ActionStatus';

const QUESTION = 'Did you save the backup?';

/** The progress, error or follow-up question of `useSaveBackup`. */
export const BackupOutcome = ({ action }) => {
  useAnnouncement(action.needsConfirmation ? QUESTION : null);
  return (
    <>
      <ActionStatus label="Preparing your backup" action={action} />
      {action.needsConfirmation && (
        <Notice
          icon="help-circle"
          title={QUESTION}
          message="Your phone doesn’t tell Twoply whether the file arrived."
        >
          <TextButton title="Yes, it’s saved" onPress={action.confirmSaved} />
          <TextButton title="Not yet" onPress={action.denySaved} />
        </Notice>
      )}
    </>
  );
};
