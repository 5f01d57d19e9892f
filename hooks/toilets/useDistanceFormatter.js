import { usePlatform } from '../../context/PlatformContext';
import { formatDistance } from '../../services/toilets/toiletText';

/** Returns a function that formats metres in the phone's measurement system. */
export const useDistanceFormatter = () => {
  const { locale } = usePlatform();
  return metres => formatDistance(metres, locale.usesMetricSystem());
};
