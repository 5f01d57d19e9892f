import { Platform } from 'react-native';
import { createKeyValueStore } from '../createKeyValueStore';
import { locale } from '../locale';
import { NativeExtensionsIOS } from '../specs/NativeExtensionsIOS';
import { createAndroidExtensions } from './createAndroidExtensions';
import { createIncomingLinks } from './createIncomingLinks';
import { createIosExtensions } from './createIosExtensions';

/** docs/extensions.md describes each adapter. */
export const createExtensionsAdapters = () => {
  const { subscribe, emitLink } = createIncomingLinks();
  return {
    incomingLinks: { subscribe },
    ...(Platform.OS === 'ios'
      ? createIosExtensions(NativeExtensionsIOS)
      : createAndroidExtensions({
          keyValueStore: createKeyValueStore(),
          locale,
          emitLink,
        })),
  };
};
