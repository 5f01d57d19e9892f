// A report's period is a month, 'YYYY-MM', or a year, 'YYYY'.
import {
  addMonths,
  formatMonth,
  getMonthRange,
  toMonth,
  toYear,
} from '../../utils/months';

export const isYearPeriod = period => !period.includes('-');

export const getPeriodUnit = period =>
  isYearPeriod(period) ? 'year' : 'month';

/** Returns the period of `unit`, 'month' or 'year', that contains a local date or a month. */
export const toPeriod = (localDate, unit) =>
  unit === 'year' ? String(toYear(localDate)) : toMonth(localDate);

export const addPeriods = (period, periodCount) =>
  isYearPeriod(period)
    ? String(Number(period) + periodCount)
    : addMonths(period, periodCount);

export const getPeriodRange = period =>
  isYearPeriod(period)
    ? { fromDate: `${period}-01-01`, toDate: `${period}-12-31` }
    : getMonthRange(period);

export const formatPeriod = period =>
  isYearPeriod(period) ? period : formatMonth(period);
