const WHOLE_NUMBER = /^\s*\d*\s*$/;

/** Returns the seconds for the typed parts, or NaN. An empty part counts as 0. */
export const parseDuration = ({ minutes, seconds }) =>
  WHOLE_NUMBER.test(minutes) && WHOLE_NUMBER.test(seconds)
    ? Number(minutes) * 60 + Number(seconds)
    : NaN;

/** Returns the text of the minutes and seconds inputs; both are empty for 0. */
export const splitDuration = durationSec =>
  durationSec > 0
    ? {
        minutes: String(Math.floor(durationSec / 60)),
        seconds: String(durationSec % 60),
      }
    : { minutes: '', seconds: '' };
