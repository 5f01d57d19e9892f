import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettings } from '../../hooks/useSettings';
import { selectSyncStatus } from '../../store/sync/syncSlice';
import { turnOffSync, turnOnSync } from '../../store/sync/syncThunks';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';

export const SyncSwitch = () => {
  const dispatch = useDispatch();
  const { cloudKit } = usePlatform();
  const { syncOn } = useSettings();
  const { isDeletionPending } = useSelector(selectSyncStatus);
  const { run, isBusy, error } = useAsyncAction(
    isOn => dispatch(isOn ? turnOnSync() : turnOffSync()),
    'That setting couldn’t be saved. Try again.',
  );

  return (
    cloudKit && (
      <>
        <SwitchRow
          icon="cloud-outline"
          title="iCloud sync"
          description="Keeps your visits, rolls and collection in your own iCloud, encrypted."
          value={syncOn}
          disabled={isBusy}
          onChange={run}
        />
        <FieldError message={error} />
        {isDeletionPending && (
          <Notice
            icon="cloud-clock-outline"
            title="Your old iCloud copy isn’t deleted yet"
            message="It will be when you open Twoply online, signed in to the same iCloud account."
          />
        )}
      </>
    )
  );
};
