import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

const ERROR_CODES = { denied: 1, unavailable: 2, timeout: 3 };
const POSITION_OPTIONS = {
  timeout: 12000,
  maximumAge: 30000,
  distanceFilter: 0,
};

/** Approximate access is enough, and asking again would prompt for precise access. */
const requestAndroidPermission = async canPrompt => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const isGranted = () => PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
  if (canPrompt && !(await isGranted())) {
    await PermissionsAndroid.requestMultiple([
      ACCESS_COARSE_LOCATION,
      ACCESS_FINE_LOCATION,
    ]);
  }
  return isGranted();
};

const readPosition = enableHighAccuracy =>
  new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      { ...POSITION_OPTIONS, enableHighAccuracy },
    ),
  );

/** Network positioning is quick and works indoors. GPS also works offline. */
const readPositionWithFallback = () =>
  readPosition(false).catch(error =>
    error.code === ERROR_CODES.timeout
      ? readPosition(true).catch(() => Promise.reject(error))
      : Promise.reject(error),
  );

// iOS reports disabled Location Services as a denial.
const getFailureStatus = ({ code }) => {
  if (code === ERROR_CODES.denied) {
    return 'denied';
  }
  return code === ERROR_CODES.unavailable && Platform.OS === 'android'
    ? 'servicesOff'
    : 'unavailable';
};

export const location = {
  /**
   * Resolves to `{status: 'found', position}`, or to the status 'denied',
   * 'servicesOff' or 'unavailable'. `canPrompt` applies to Android only; iOS
   * prompts only while the permission is undetermined.
   */
  getPosition: async ({ canPrompt }) => {
    const isAndroid = Platform.OS === 'android';
    try {
      Geolocation.setRNConfiguration({
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        locationProvider: 'android',
        skipPermissionRequests: isAndroid,
      });
      if (isAndroid && !(await requestAndroidPermission(canPrompt))) {
        return { status: 'denied' };
      }
      return { status: 'found', position: await readPositionWithFallback() };
    } catch (error) {
      return { status: getFailureStatus(error) };
    }
  },

  /** Opens the phone's location switch. Only Android reports 'servicesOff'. */
  openServiceSettings: async () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
