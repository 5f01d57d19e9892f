import { deleteExpiredFiles } from '../../services/files/temporaryFiles';
import { appLaunched } from '../events';
import { backupSlice } from './backupSlice';
import { loadBackupStatus } from './backupThunks';

export const backupFeature = {
  slices: [backupSlice],
  registerListeners: startListening =>
    startListening({
      actionCreator: appLaunched,
      effect: (_, { extra: platform }) => deleteExpiredFiles(platform),
    }),
  loadOptionalState: loadBackupStatus,
};
