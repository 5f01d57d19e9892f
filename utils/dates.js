// A timestamp is milliseconds since the epoch. A local date ('YYYY-MM-DD') and a
// local time ('HH:mm') are wall-clock values with no time zone.

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const toWallClock = (timestamp, utcOffsetMinutes) =>
  new Date(timestamp + utcOffsetMinutes * MS_PER_MINUTE);

export const toLocalDate = (timestamp, utcOffsetMinutes) =>
  toWallClock(timestamp, utcOffsetMinutes).toISOString().slice(0, 10);

export const toLocalTime = (timestamp, utcOffsetMinutes) =>
  toWallClock(timestamp, utcOffsetMinutes).toISOString().slice(11, 16);

export const toLocalHour = (timestamp, utcOffsetMinutes) =>
  toWallClock(timestamp, utcOffsetMinutes).getUTCHours();

/** Returns the local date of `timestamp` in the phone's time zone. */
export const getLocalDate = (locale, timestamp = Date.now()) =>
  toLocalDate(timestamp, locale.getUtcOffsetMinutes(timestamp));

/** Returns the number of days from 1970-01-01 to `localDate`. */
export const toDayNumber = localDate => Date.parse(localDate) / MS_PER_DAY;

export const fromDayNumber = dayNumber =>
  toLocalDate(dayNumber * MS_PER_DAY, 0);

export const addLocalDays = (localDate, dayCount) =>
  fromDayNumber(toDayNumber(localDate) + dayCount);

/** Returns every local date from `fromDate` to `toDate`, inclusive. */
export const listLocalDates = ({ fromDate, toDate }) =>
  Array.from(
    { length: toDayNumber(toDate) - toDayNumber(fromDate) + 1 },
    (_, index) => addLocalDays(fromDate, index),
  );

/** Returns the inclusive range of `dayCount` days that ends on `toDate`. */
export const getTrailingRange = (toDate, dayCount) => ({
  fromDate: addLocalDays(toDate, 1 - dayCount),
  toDate,
});

export const toTimestamp = (localDate, localTime, utcOffsetMinutes) =>
  Date.parse(`${localDate}T${localTime}:00Z`) -
  utcOffsetMinutes * MS_PER_MINUTE;

/**
 * Returns the timestamp of a wall-clock time in the phone's time zone. A time
 * that occurs twice resolves to the first; a skipped time moves forward.
 */
export const resolveTimestamp = (locale, localDate, localTime) => {
  const estimate = toTimestamp(localDate, localTime, 0);
  const offsets = [estimate - MS_PER_DAY, estimate + MS_PER_DAY].map(
    timestamp => locale.getUtcOffsetMinutes(timestamp),
  );
  const validOffset = offsets.find(
    offset =>
      locale.getUtcOffsetMinutes(toTimestamp(localDate, localTime, offset)) ===
      offset,
  );
  return toTimestamp(localDate, localTime, validOffset ?? offsets[0]);
};
