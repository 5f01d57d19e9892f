import { registerExtensionListeners } from './extensionListeners';
import { clearExtensions } from './extensionThunks';

export const extensionsFeature = {
  registerListeners: registerExtensionListeners,
  reset: { deleteData: clearExtensions, dataName: 'the widgets’ data' },
};
