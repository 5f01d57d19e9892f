import { toTimestamp } from '../../../utils/dates';

/** A reading at the local `dateTime`, 'YYYY-MM-DD HH:mm'. */
export const createReading = (
  dateTime,
  urineColour,
  urineFlags = [],
  utcOffsetMinutes = 0,
) => {
  const [localDate, time] = dateTime.split(' ');
  return {
    id: dateTime,
    startedAt: toTimestamp(localDate, time, utcOffsetMinutes),
    utcOffsetMinutes,
    localDate,
    urineColour,
    urineFlags,
  };
};

/** One reading per element of `colours` on `localDate`, a minute apart from 13:00. */
export const createAfternoonReadings = (localDate, colours, urineFlags) =>
  colours.map((colour, index) =>
    createReading(
      `${localDate} 13:${String(index).padStart(2, '0')}`,
      colour,
      urineFlags,
    ),
  );
