import { Platform } from 'react-native';
import { locale } from '../locale';
import { NativeExtensionsIOS } from '../specs/NativeExtensionsIOS';
import { createAndroidExtensions } from './createAndroidExtensions';
import { createIncomingLinks } from './createIncomingLinks';
import { createIosExtensions } from './createIosExtensions';

/** docs/extensions.md describes each adapter. */
export const createExtensionsAdapters = keyValueStore => {
  const { subscribe, emitLink } = createIncomingLinks();
  return {
    incomingLinks: { subscribe },
    ...(Platform.OS === 'ios'
      ? createIosExtensions(NativeExtensionsIOS)
      : createAndroidExtensions({ keyValueStore, locale, emitLink })),
  };
};
