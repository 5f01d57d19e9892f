import { leaveServer, loadSocialState } from './lifecycleThunks';
import { runtimeMiddleware } from './runtimeMiddleware';
import { registerSocialListeners } from './socialListeners';
import { socialSlice } from './socialSlice';

export const socialFeature = {
  slices: [socialSlice],
  middleware: [runtimeMiddleware],
  registerListeners: registerSocialListeners,
  loadOptionalState: loadSocialState,
  reset: { deleteData: leaveServer, dataName: 'your profile on our server' },
};
