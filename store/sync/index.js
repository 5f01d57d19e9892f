import { registerSyncListeners } from './syncListeners';
import { syncSlice } from './syncSlice';
import { deleteCloudCopy, loadSyncStatus } from './syncThunks';

export const syncFeature = {
  slices: [syncSlice],
  registerListeners: registerSyncListeners,
  loadOptionalState: loadSyncStatus,
  reset: { deleteData: deleteCloudCopy, dataName: 'your iCloud copy' },
};
