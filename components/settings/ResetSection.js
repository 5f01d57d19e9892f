import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteAllData } from '../../store/resetThunks';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { SettingsSection } from './SettingsSection';

const RESET_MESSAGE =
  'Your visits, rolls, collection, friends and settings will be deleted for good. This can’t be undone.';
const APPLE_DATA_MESSAGE =
  'The iCloud copy that this phone syncs with, and the symptoms that Twoply added to Health, are deleted too.';

export const ResetSection = () => {
  const { cloudKit } = usePlatform();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isBusy, error, clearError } = useAsyncAction(
    () => dispatch(deleteAllData()),
    'Not everything could be deleted. Try again to finish.',
  );

  const closeDialog = () => {
    if (!isBusy) {
      clearError();
      setIsConfirming(false);
    }
  };

  return (
    <SettingsSection>
      <LinkRow
        icon="delete-outline"
        color="danger"
        title="Delete all data and reset"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete all data?"
          message={
            cloudKit ? `${RESET_MESSAGE} ${APPLE_DATA_MESSAGE}` : RESET_MESSAGE
          }
          confirmTitle="Delete everything"
          isBusy={isBusy}
          error={error}
          onConfirm={run}
          onCancel={closeDialog}
        >
          <Notice
            tone="warning"
            message="This doesn’t cancel a membership. Cancel it in your store’s subscription settings."
          />
        </ConfirmDialog>
      )}
    </SettingsSection>
  );
};
