import { createStoredCommandQueue } from '../../../repositories/extensions/createStoredCommandQueue';
import { createBufferedEmitter } from '../../../utils/createBufferedEmitter';
import { createFakeKeyValueStore } from '../createFakeKeyValueStore';
import { createFakeLocale } from '../createFakeLocale';

/**
 * Acts as an iPhone. `commandQueue.appendCommand` stands for a Shortcut, and
 * `keyValueStore` for the App Group, which wiping the app's storage leaves intact.
 */
export const createExtensionsFakes = ({
  keyValueStore = createFakeKeyValueStore(),
  locale = createFakeLocale(),
} = {}) => {
  const commandQueue = createStoredCommandQueue(keyValueStore, locale);
  const linkEmitter = createBufferedEmitter();
  let publishedSnapshot = null;

  return {
    commandQueue,
    systemSurfaces: {
      hasLiveActivity: true,
      publishSnapshot: async snapshot => {
        publishedSnapshot = snapshot;
      },
      clearAll: async () => {
        publishedSnapshot = null;
        commandQueue.clear();
      },
      getSnapshot: () => publishedSnapshot,
    },
    incomingLinks: {
      subscribe: linkEmitter.subscribe,
      emitLink: linkEmitter.emit,
    },
  };
};
