import { tzOffset } from '@date-fns/tz';

export const createFakeLocale = ({
  timeZone = 'UTC',
  firstWeekday = 1,
  uses24HourClock = true,
  usesMetricSystem = true,
} = {}) => {
  let currentTimeZone = timeZone;
  return {
    getUtcOffsetMinutes: timestamp =>
      tzOffset(currentTimeZone, new Date(timestamp)),
    getTimeZone: () => currentTimeZone,
    getFirstWeekday: () => firstWeekday,
    uses24HourClock: () => uses24HourClock,
    usesMetricSystem: () => usesMetricSystem,
    setTimeZone: nextTimeZone => {
      currentTimeZone = nextTimeZone;
    },
  };
};
