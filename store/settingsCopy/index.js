import { saveSettingsCopy } from '../../services/settingsService';
import { createUpdatePredicate } from '../listenerPredicates';
import { selectSettings } from '../settingsSlice';

export const settingsCopyFeature = {
  registerListeners: startListening =>
    startListening({
      predicate: createUpdatePredicate({ selectors: [selectSettings] }),
      effect: (_, { getState, extra: platform }) =>
        saveSettingsCopy(platform, selectSettings(getState())),
    }),
};
