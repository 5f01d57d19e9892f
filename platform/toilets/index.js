import { Platform } from 'react-native';
import releaseConfig from '../../release.config.json';
import { location } from './location';

/** Requires react-native-maps on first render, to keep it out of the launch. */
const LazyMapView = props => {
  const { NativeMapView } = require('./NativeMapView');
  return <NativeMapView {...props} />;
};

/** `MapView` is null on Android without an API key, where Google Maps crashes. */
export const createToiletsAdapters = (settings = releaseConfig) => ({
  location,
  MapView:
    Platform.OS === 'android' && !settings.androidMapsApiKey
      ? null
      : LazyMapView,
});
