import { Linking } from 'react-native';

// Async, so that an invalid URL rejects instead of throwing synchronously.
export const linking = {
  openUrl: async url => Linking.openURL(url),
  openSystemSettings: async () => Linking.openSettings(),
};
