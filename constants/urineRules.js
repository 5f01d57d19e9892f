/** Usable readings needed before a period is shown as a trend. */
export const MIN_TREND_READING_COUNT = 5;

/** Usable readings needed before one time of day is compared with another. */
export const MIN_TIME_OF_DAY_READING_COUNT = 3;

/** Local hours, from `startHour` up to but excluding `endHour`. Night wraps past midnight. */
export const TIMES_OF_DAY = [
  { name: 'Morning', phrase: 'in the morning', startHour: 5, endHour: 12 },
  { name: 'Afternoon', phrase: 'in the afternoon', startHour: 12, endHour: 17 },
  { name: 'Evening', phrase: 'in the evening', startHour: 17, endHour: 22 },
  { name: 'Night', phrase: 'at night', startHour: 22, endHour: 5 },
];

export const [MORNING] = TIMES_OF_DAY;

/** Consecutive dark days that raise the doctor advisory. */
export const DARK_RUN_DAY_COUNT = 3;

/** Usable readings that a day needs before it can count as dark. */
export const MIN_DARK_DAY_READING_COUNT = 2;
