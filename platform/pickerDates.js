import { locale } from './locale';

const MINUTE_MS = 60_000;

// Neither is skipped or repeated by a clock change, in any time zone.
const ANCHOR_DATE = '2020-01-15';
const ANCHOR_TIME = '12:00';

const getOffsetMs = timestampMs =>
  locale.getUtcOffsetMinutes(timestampMs) * MINUTE_MS;

/** Returns the Date that the system picker displays as the wall-clock `value`. */
export const toPickerDate = (mode, value) => {
  const wallClockMs = Date.parse(
    mode === 'date'
      ? `${value}T${ANCHOR_TIME}:00Z`
      : `${ANCHOR_DATE}T${value}:00Z`,
  );
  const estimatedTimestampMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimatedTimestampMs));
};

/** Returns 'YYYY-MM-DD' or 'HH:mm' in the system time zone. */
export const fromPickerDate = (mode, date) => {
  const timestampMs = date.getTime();
  const isoText = new Date(
    timestampMs + getOffsetMs(timestampMs),
  ).toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
};
