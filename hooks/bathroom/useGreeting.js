import { useHourlyValue } from './useHourlyValue';

const getGreeting = hour => {
  if (hour < 5) {
    return 'Up late?';
  }
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
};

export const useGreeting = () => useHourlyValue(getGreeting);
