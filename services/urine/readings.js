import { hasHiddenShade } from '../../constants/urineFlags';
import { MORNING, TIMES_OF_DAY } from '../../constants/urineRules';
import { toLocalHour } from '../../utils/dates';

/**
 * @typedef {object} Reading The fields of a visit that has a urine colour.
 * @property {string} id
 * @property {number} startedAt Milliseconds since the epoch.
 * @property {number} utcOffsetMinutes
 * @property {string} localDate 'YYYY-MM-DD'.
 * @property {number} urineColour
 * @property {string[]} urineFlags
 */

/** Whether the shade of `reading` says anything about hydration. */
export const isUsableReading = reading => !hasHiddenShade(reading.urineFlags);

export const getReadingHour = reading =>
  toLocalHour(reading.startedAt, reading.utcOffsetMinutes);

export const getTimeOfDay = reading => {
  const hour = getReadingHour(reading);
  return TIMES_OF_DAY.find(({ startHour, endHour }) =>
    startHour < endHour
      ? hour >= startHour && hour < endHour
      : hour >= startHour || hour < endHour,
  );
};

/** Whether `reading` is in the morning and `previousReading`, which may be null, was not in the same one. */
export const isFirstMorningReading = (reading, previousReading) =>
  getTimeOfDay(reading) === MORNING &&
  !(
    previousReading?.localDate === reading.localDate &&
    getTimeOfDay(previousReading) === MORNING
  );
