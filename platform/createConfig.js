import { NativeModules } from 'react-native';
import { version } from '../app.json';
import releaseConfig from '../release.config.json';

const DEVELOPMENT_API_PORT = 8000;
const HTTP_HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^/:]+)/;

/** Returns null when the bundle was loaded from a file instead of Metro. */
const getDevelopmentApiUrl = () => {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const metroHost = scriptURL?.match(HTTP_HOST_PATTERN)?.[1];
  return metroHost ? `http://${metroHost}:${DEVELOPMENT_API_PORT}` : null;
};

/** A value is null where `settings` leaves it empty. */
export const createConfig = (settings = releaseConfig) => ({
  apiUrl: settings.apiUrl || (__DEV__ ? getDevelopmentApiUrl() : null),
  supportEmail: settings.supportEmail || null,
  privacyUrl: settings.privacyUrl || null,
  termsUrl: settings.termsUrl || null,
  appVersion: version,
});
