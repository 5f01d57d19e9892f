import {
  findPreviousReading,
  listReadings,
} from '../../repositories/visit/urineRepository';
import { getTrailingRange } from '../../utils/dates';
import { DARK_RUN_WINDOW_DAY_COUNT, hasDarkRun } from './darkRun';
import { calculateUrineStatistics } from './statistics';

export const loadPreviousReading = ({ database }, visit) =>
  findPreviousReading(database, visit);

export const loadDayReadings = ({ database }, localDate) =>
  listReadings(database, { fromDate: localDate, toDate: localDate });

/** Reads only `period`, `{endDate, dayCount}`, and the one before it. */
export const loadUrineStatistics = async ({ database }, period) =>
  calculateUrineStatistics(
    await listReadings(
      database,
      getTrailingRange(period.endDate, period.dayCount * 2),
    ),
    period,
  );

/** `dates` is `{today, dismissedDate}`. */
export const isDarkUrineAdvisoryDue = async ({ database }, dates) =>
  hasDarkRun(
    await listReadings(
      database,
      getTrailingRange(dates.today, DARK_RUN_WINDOW_DAY_COUNT),
    ),
    dates,
  );
