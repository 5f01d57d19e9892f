import { addLocalDays, listLocalDates } from '../../utils/dates';
import { getMonthRange, toMonth, toYear } from '../../utils/months';

const DAYS_PER_WEEK = 7;
const MIN_PICKER_YEAR_COUNT = 12;
const PICKER_COLUMN_COUNT = 3;

/**
 * Returns the weeks that overlap `month`, each as seven local dates starting on
 * `firstWeekday` (0 is Sunday). The first and last can include adjacent months.
 */
export const listCalendarWeeks = (month, firstWeekday) => {
  const { fromDate, toDate } = getMonthRange(month);
  const leadingDayCount =
    (new Date(fromDate).getUTCDay() - firstWeekday + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  return listLocalDates({
    fromDate: addLocalDays(fromDate, -leadingDayCount),
    toDate,
  })
    .filter((_, index) => index % DAYS_PER_WEEK === 0)
    .map(weekStart =>
      listLocalDates({
        fromDate: weekStart,
        toDate: addLocalDays(weekStart, DAYS_PER_WEEK - 1),
      }),
    );
};

/**
 * Returns the latest month that the calendar opens. `lastVisitDate` can be null,
 * or later than `today` after westward travel or a clock change.
 */
export const getMaxMonth = (today, lastVisitDate) =>
  toMonth(lastVisitDate > today ? lastVisitDate : today);

/** Returns the years from `maxMonth` back to `firstVisitDate` or earlier, in whole rows of the picker. */
export const listPickerYears = (maxMonth, firstVisitDate) => {
  const maxYear = toYear(maxMonth);
  const yearCount = Math.max(
    MIN_PICKER_YEAR_COUNT,
    maxYear - toYear(firstVisitDate) + 1,
  );
  return Array.from(
    {
      length: Math.ceil(yearCount / PICKER_COLUMN_COUNT) * PICKER_COLUMN_COUNT,
    },
    (_, index) => maxYear - index,
  );
};
