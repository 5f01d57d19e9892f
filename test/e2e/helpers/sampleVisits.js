// `buildVisit` options, dated for the default time of the screen states.

const createVisits = (visitCount, getOptions) =>
  Array.from({ length: visitCount }, (_, index) => getOptions(index));

const toJuneTime = (day, hour, minute = 0) =>
  new Date(Date.UTC(2026, 5, day, hour - 1, minute)).toISOString();

export const LONGEST_NOTE = 'Curry last night 🌶️ and two coffees before work. '
  .repeat(11)
  .slice(0, 500);

export const LONGEST_APP_NAME = 'Wordsmith Daily Crossword Plus';

export const FULLEST_VISIT = {
  at: toJuneTime(17, 12, 48),
  kind: 'both',
  bristol: 7,
  urineColour: 8,
  urineFlags: ['pinkRed', 'cloudy', 'foamy'],
  durationSec: 10799,
  feeling: 'strained',
  bloodSeen: true,
  note: LONGEST_NOTE,
  scrollingApp: LONGEST_APP_NAME,
  healthWritten: 'diarrhea',
  isBackfilled: true,
};

export const TWENTY_VISITS_TODAY = createVisits(20, index => ({
  at: toJuneTime(17, 2, index * 31),
  urineColour: (index % 8) + 1,
}));

export const THIRTY_DAILY_VISITS = createVisits(30, index => ({
  at: toJuneTime(17 - index, 8),
}));

/** Raises both the lasting change advisory and the dark urine advisory. */
export const ADVISORY_VISITS = createVisits(72, index => ({
  at: toJuneTime(17 - Math.floor(index / 3), 7 + 3 * (index % 3)),
  kind: 'both',
  bristol: 6,
  urineColour: 7,
}));
