import { useHourlyValue } from './useHourlyValue';

const getTimeOfDay = hour => {
  if (hour < 5 || hour >= 20) {
    return 'night';
  }
  return hour < 7 || hour >= 18 ? 'twilight' : 'day';
};

/** Returns 'day', 'twilight' or 'night'. */
export const useTimeOfDay = () => useHourlyValue(getTimeOfDay);
