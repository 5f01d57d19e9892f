import { useSelector } from 'react-redux';
import { selectNow, selectUtcOffsetMinutes } from '../../store/clockSlice';
import { toLocalHour } from '../../utils/dates';

const getGreeting = hour => {
  if (hour < 5) {
    return 'Up late?';
  }
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
};

export const useGreeting = () =>
  useSelector(state =>
    getGreeting(toLocalHour(selectNow(state), selectUtcOffsetMinutes(state))),
  );
