import { loadSocialState, prepareSocialReset } from './lifecycleThunks';
import { runtimeMiddleware } from './runtimeMiddleware';
import { registerSocialListeners } from './socialListeners';
import { socialSlice } from './socialSlice';

export const socialFeature = {
  slices: [socialSlice],
  middleware: [runtimeMiddleware],
  registerListeners: registerSocialListeners,
  loadState: loadSocialState,
  prepareReset: prepareSocialReset,
};
