import { registerSyncListeners } from './syncListeners';
import { syncSlice } from './syncSlice';
import { loadSyncStatus, prepareSyncReset } from './syncThunks';

export const syncFeature = {
  slices: [syncSlice],
  registerListeners: registerSyncListeners,
  loadState: loadSyncStatus,
  prepareReset: prepareSyncReset,
};
