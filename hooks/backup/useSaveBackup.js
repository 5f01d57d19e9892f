import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { shareBackup } from '../../services/backup/writeBackup';
import { recordBackup } from '../../store/backup/backupThunks';
import { useAsyncAction } from '../useAsyncAction';
import { useProgressAction } from './useProgressAction';

/** `needsConfirmation` is true when the share sheet did not report an outcome. */
export const useSaveBackup = () => {
  const platform = usePlatform();
  const dispatch = useDispatch();
  const [needsConfirmation, setNeedsConfirmation] = useState(false);

  const confirmation = useAsyncAction(() => {
    dispatch(recordBackup());
    setNeedsConfirmation(false);
  }, 'Your backup is saved, but today’s date couldn’t be noted here.');

  const backup = useProgressAction(async onProgress => {
    setNeedsConfirmation(false);
    confirmation.clearError();
    const outcome = await shareBackup(platform, onProgress);
    if (outcome === 'shared') {
      await confirmation.run();
    }
    setNeedsConfirmation(outcome === 'unknown');
  }, 'The backup couldn’t be saved. Check that your phone has free storage, then try again.');

  return {
    ...backup,
    error: backup.error ?? confirmation.error,
    needsConfirmation,
    confirmSaved: confirmation.run,
    denySaved: () => setNeedsConfirmation(false),
  };
};
