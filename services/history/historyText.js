import { getBristolType } from '../../constants/bristol';
import { getUrineFlag } from '../../constants/urineFlags';
import { getUrineShade } from '../../constants/urineScale';
import { getFeelingLabel } from '../../constants/visit';
import {
  formatCount,
  formatDuration,
  formatLocalDate,
} from '../../utils/format';

const joinParts = (parts, separator = ', ') =>
  parts.filter(Boolean).join(separator);

const listWarnings = ({ urineFlags, bloodSeen }) => [
  ...urineFlags.map(value => getUrineFlag(value)?.name),
  bloodSeen && 'Blood seen',
];

export const formatVisitCount = visitCount =>
  visitCount === 0 ? 'No visits' : formatCount(visitCount, 'visit');

export const formatVisitDuration = durationSec =>
  durationSec === 0 ? 'Not timed' : formatDuration(durationSec);

/** Returns "Type 4 · Smooth and soft", "Colour 3 · Light yellow" or both. `separator` precedes each name. */
export const listVisitTitles = ({ bristol, urineColour }, separator = ' · ') =>
  [
    bristol && `Type ${bristol}${separator}${getBristolType(bristol).name}`,
    urineColour &&
      `Colour ${urineColour}${separator}${getUrineShade(urineColour).name}`,
  ].filter(Boolean);

/** Returns "3 min 42 s" and "Great", omitting a feeling that was not recorded. */
export const listVisitFacts = ({ durationSec, feeling }) =>
  [
    formatVisitDuration(durationSec),
    feeling && getFeelingLabel(feeling),
  ].filter(Boolean);

/** Returns the accessible name of a list row. `startTime` is already formatted. */
export const getVisitLabel = (visit, startTime) =>
  joinParts([
    `Visit at ${startTime}`,
    ...listVisitTitles(visit, ', '),
    ...listVisitFacts(visit),
    ...listWarnings(visit),
    visit.note && 'Has a note',
  ]);

/** Returns the accessible name of a calendar day. `day` is its summary, if it has visits. */
export const getDayLabel = ({ localDate, day, isToday, isLoaded }) =>
  joinParts([
    isToday && 'Today',
    formatLocalDate(localDate, 'EEEE d MMMM'),
    isLoaded && formatVisitCount(day?.visits.length ?? 0),
    day?.stoolCount && `${day.stoolCount} with stool`,
    day?.medianColour && `Typical urine colour ${day.medianColour}`,
    ...(day ? listWarnings(day) : []),
  ]);

/** Returns "UTC", "UTC+5:30" or "UTC−6". */
export const formatUtcOffset = offsetMinutes => {
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const sign = offsetMinutes > 0 ? '+' : '−';
  return joinParts(
    [`UTC${sign}${hours}`, minutes && String(minutes).padStart(2, '0')],
    ':',
  );
};
