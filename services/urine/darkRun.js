import {
  DARK_RUN_DAY_COUNT,
  MIN_DARK_DAY_READING_COUNT,
  MORNING,
} from '../../constants/urineRules';
import { DARK_BAND } from '../../constants/urineScale';
import { getReadingHour, isUsableReading } from './readings';
import { groupReadingsByDay } from './statistics';

/** The days that `hasDarkRun` reads: a run ending yesterday, plus today. */
export const DARK_RUN_WINDOW_DAY_COUNT = DARK_RUN_DAY_COUNT + 1;

const isAssessableDay = ({ readings }) =>
  readings.length >= MIN_DARK_DAY_READING_COUNT &&
  readings.some(reading => getReadingHour(reading) >= MORNING.endHour);

const isDarkDay = day =>
  isAssessableDay(day) &&
  day.readings.filter(reading => reading.urineColour >= DARK_BAND.minValue)
    .length >
    day.readings.length / 2;

/**
 * Whether the last `DARK_RUN_DAY_COUNT` days were all dark. The run ends
 * yesterday until `today` has enough readings to assess. Days up to and
 * including `dismissedDate` (null if never dismissed) do not count.
 */
export const hasDarkRun = (readings, { today, dismissedDate }) => {
  const days = groupReadingsByDay(readings.filter(isUsableReading), {
    endDate: today,
    dayCount: DARK_RUN_WINDOW_DAY_COUNT,
  });
  const run = isAssessableDay(days[days.length - 1])
    ? days.slice(1)
    : days.slice(0, -1);
  return (
    run.every(isDarkDay) &&
    (dismissedDate === null || run[0].localDate > dismissedDate)
  );
};
