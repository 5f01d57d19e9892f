// A month is a wall-clock value with no time zone: 'YYYY-MM'.
import { addLocalDays } from './dates';
import { formatLocalDate } from './format';

export const MONTHS_PER_YEAR = 12;

export const toMonth = localDate => localDate.slice(0, 7);

export const toDayOfMonth = localDate => Number(localDate.slice(8));

/** Accepts a month or a local date. */
export const toYear = month => Number(month.slice(0, 4));

export const addMonths = (month, monthCount) => {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return toMonth(date.toISOString());
};

export const listMonths = year =>
  Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(`${year}-01`, index),
  );

/** Returns the first and last local dates of `month`. */
export const getMonthRange = month => ({
  fromDate: `${month}-01`,
  toDate: addLocalDays(`${addMonths(month, 1)}-01`, -1),
});

/** Formats `month` with a date-fns `pattern`. */
export const formatMonth = (month, pattern = 'MMMM yyyy') =>
  formatLocalDate(`${month}-01`, pattern);
