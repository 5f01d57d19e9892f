import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUses24HourClock } from '../store/clockSlice';
import { toLocalTime } from '../utils/dates';
import { formatDayName, formatLocalTime } from '../utils/format';
import { useToday } from './useToday';

/** Returns formatters that follow the phone's clock format and today's date. */
export const useFormatters = () => {
  const uses24HourClock = useSelector(selectUses24HourClock);
  const today = useToday();

  return useMemo(() => {
    const formatTime = localTime => formatLocalTime(localTime, uses24HourClock);
    return {
      formatTime,
      formatStartTime: ({ startedAt, utcOffsetMinutes }) =>
        formatTime(toLocalTime(startedAt, utcOffsetMinutes)),
      formatDay: localDate => formatDayName(localDate, today),
    };
  }, [today, uses24HourClock]);
};
