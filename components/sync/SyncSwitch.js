import { useDispatch } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSetting } from '../../hooks/useSettings';
import { turnOffSync, turnOnSync } from '../../store/sync/syncThunks';
import { FieldError } from '../common/FieldError';
import { SwitchRow } from '../common/SwitchRow';

export const SyncSwitch = () => {
  const dispatch = useDispatch();
  const { cloudKit } = usePlatform();
  const syncOn = useSetting('syncOn');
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
          description={
            syncOn
              ? 'Turning this off keeps your records, both here and in iCloud.'
              : 'Keeps your visits, rolls and collection in your own iCloud, encrypted.'
          }
          value={syncOn}
          disabled={isBusy}
          onChange={run}
        />
        <FieldError message={error} />
      </>
    )
  );
};
