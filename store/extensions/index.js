import { registerExtensionListeners } from './extensionListeners';
import { clearExtensions } from './extensionThunks';

export const extensionsFeature = {
  registerListeners: registerExtensionListeners,
  prepareReset: clearExtensions,
};
