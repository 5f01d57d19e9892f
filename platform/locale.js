import {
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import { NativeSystemCalendar } from './specs/NativeSystemCalendar';

/** Every method reads the current system setting; nothing is cached. */
export const locale = {
  // Date#getTimezoneOffset is stale after a time zone change: Hermes caches the
  // zone and React Native never resets that cache.
  getUtcOffsetMinutes: timestampMs =>
    NativeSystemCalendar.getUtcOffsetMinutes(timestampMs),
  getFirstWeekday: () => NativeSystemCalendar.getFirstWeekday(),
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
};
