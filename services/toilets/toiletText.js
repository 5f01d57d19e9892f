import { MS_PER_MINUTE } from '../../utils/dates';
import { formatAge, formatCount, formatInteger } from '../../utils/format';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
/** 80 m a minute, on a route about a quarter longer than the straight line. */
const STRAIGHT_METRES_PER_MINUTE = 65;
const MAX_WALKING_MINUTES = 60;

const roundToTens = value => Math.max(10, Math.round(value / 10) * 10);

const formatLargeUnit = value =>
  value < 10
    ? String(Number(value.toFixed(1)))
    : formatInteger(Math.round(value));

/** Returns "240 m" and "1.2 km", or "790 ft" and "0.7 mi". */
export const formatDistance = (metres, usesMetricSystem) => {
  const [smallValue, smallUnit, largeValue, largeUnit] = usesMetricSystem
    ? [roundToTens(metres), 'm', metres / 1000, 'km']
    : [
        roundToTens(metres / METRES_PER_FOOT),
        'ft',
        metres / METRES_PER_MILE,
        'mi',
      ];
  return smallValue < 1000
    ? `${smallValue} ${smallUnit}`
    : `${formatLargeUnit(largeValue)} ${largeUnit}`;
};

/** Returns "4 min walk", or null beyond an hour. */
export const formatWalkingTime = metres => {
  const minutes = Math.max(1, Math.round(metres / STRAIGHT_METRES_PER_MINUTE));
  return minutes <= MAX_WALKING_MINUTES ? `${minutes} min walk` : null;
};

export const formatResultAge = ageMs =>
  ageMs < MS_PER_MINUTE ? 'just now' : `${formatAge(ageMs)} ago`;

export const getToiletName = toilet => toilet.name ?? 'Public toilet';

/** Returns `{icon, text, color}` for each attribute that is known. */
export const getToiletFacts = ({
  approximate,
  accessible,
  fee,
  openingHours,
}) =>
  [
    approximate && {
      icon: 'map-marker-radius',
      text: 'Approximate',
      color: 'warning',
    },
    accessible === true && {
      icon: 'wheelchair-accessibility',
      text: 'Accessible',
      color: 'link',
    },
    accessible === false && {
      icon: 'cancel',
      text: 'Not accessible',
      color: 'textSecondary',
    },
    fee === false && {
      icon: 'check-circle-outline',
      text: 'Free',
      color: 'link',
    },
    fee === true && { icon: 'cash', text: 'Fee', color: 'textSecondary' },
    openingHours && {
      icon: 'clock-outline',
      text: openingHours === '24/7' ? 'Open 24 hours' : openingHours,
      color: 'textSecondary',
    },
  ].filter(Boolean);

/** Returns the progress of a search, or the size and age of its result. */
export const getSearchSummary = (
  { location, search },
  toiletCount,
  ageText,
) => {
  if (search.status === 'loading') {
    return 'Searching…';
  }
  if (location.status === 'locating') {
    return 'Finding your location…';
  }
  if (!ageText) {
    return null;
  }
  return toiletCount > 0
    ? `${formatCount(toiletCount, 'toilet')} · updated ${ageText}`
    : `Updated ${ageText}`;
};
