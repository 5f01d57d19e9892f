import { useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { pickBackup } from '../../services/backup/restoreBackup';
import { shareCsv } from '../../services/backup/writeCsv';
import { useProgressAction } from './useProgressAction';
import { useSaveBackup } from './useSaveBackup';

export const useDataActions = () => {
  const platform = usePlatform();
  const [pickedBackup, setPickedBackup] = useState(null);

  const backupAction = useSaveBackup();
  const pickAction = useProgressAction(
    async onProgress => setPickedBackup(await pickBackup(platform, onProgress)),
    'That file couldn’t be opened. If it is in cloud storage, download it first. Nothing was changed.',
  );
  const csvAction = useProgressAction(
    onProgress => shareCsv(platform, onProgress),
    'The spreadsheet couldn’t be saved. Check that your phone has free storage, then try again.',
  );

  return {
    backupAction,
    pickAction,
    csvAction,
    isBusy: backupAction.isBusy || pickAction.isBusy || csvAction.isBusy,
    pickedBackup,
    closeBackup: () => setPickedBackup(null),
  };
};
