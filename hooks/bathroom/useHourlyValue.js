import { useSelector } from 'react-redux';
import { selectNow, selectUtcOffsetMinutes } from '../../store/clockSlice';
import { toLocalHour } from '../../utils/dates';

/** Returns `getValue(localHour)`, and re-renders only when that result changes. */
export const useHourlyValue = getValue =>
  useSelector(state =>
    getValue(toLocalHour(selectNow(state), selectUtcOffsetMinutes(state))),
  );
