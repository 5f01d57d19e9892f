import {
  MIN_TIME_OF_DAY_READING_COUNT,
  MIN_TREND_READING_COUNT,
} from '../../constants/urineRules';
import { getUrineShade } from '../../constants/urineScale';
import { formatCount } from '../../utils/format';
import { getShadeTitle } from './readingText';

export const formatReadingCount = count => formatCount(count, 'reading');

const joinWithAnd = items =>
  items.length === 1
    ? `${items[0]}`
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;

export const describeChange = ({ lightPercentChange, dayCount }) => {
  const previousPeriod = `the previous ${dayCount} days`;
  if (lightPercentChange === null) {
    return `Too few readings in ${previousPeriod} to compare`;
  }
  if (lightPercentChange === 0) {
    return `The same as ${previousPeriod}`;
  }
  const amount = formatCount(Math.abs(lightPercentChange), 'point');
  const direction = lightPercentChange > 0 ? 'Up' : 'Down';
  return `${direction} ${amount} on ${previousPeriod}`;
};

const MAX_NAMED_MODE_COUNT = 3;

export const describeModes = ({ modes }) => {
  if (modes.length > MAX_NAMED_MODE_COUNT) {
    return 'No shade stands out';
  }
  return modes.length === 1
    ? `Most often ${getShadeTitle(modes[0])}`
    : `Most often ${joinWithAnd(modes)}, equally`;
};

/** Returns null when no reading was excluded. */
export const describeExcluded = ({ excludedCount }) =>
  excludedCount === 0
    ? null
    : `${formatCount(
        excludedCount,
        'flagged reading',
      )} left out: a tint hid the shade.`;

export const describeShortfall = ({ usableCount, dayCount }) =>
  `A trend needs ${MIN_TREND_READING_COUNT} usable readings, and the last ${dayCount} days have ${
    usableCount || 'none'
  }. Pick a colour when you log a visit.`;

export const summarizeDistribution = ({ distribution }) =>
  distribution
    .map(
      ({ value, count }) =>
        `Colour ${value}, ${getUrineShade(value).name}: ${formatReadingCount(
          count,
        )}.`,
    )
    .join(' ');

export const describeTimesOfDay = ({ timesOfDay }) => {
  const comparable = timesOfDay.filter(
    ({ count }) => count >= MIN_TIME_OF_DAY_READING_COUNT,
  );
  if (comparable.length < 2) {
    return 'Too few readings to compare times of day';
  }
  const medians = comparable.map(({ median }) => median);
  const darkestMedian = Math.max(...medians);
  if (darkestMedian === Math.min(...medians)) {
    return 'Much the same through the day';
  }
  const phrases = comparable
    .filter(({ median }) => median === darkestMedian)
    .map(({ phrase }) => phrase);
  return `Darkest ${joinWithAnd(phrases)}`;
};

export const summarizeTimesOfDay = ({ timesOfDay }) =>
  timesOfDay
    .map(({ name, median, count }) =>
      median === null
        ? `${name}: no readings.`
        : `${name}: colour ${median}, ${
            getUrineShade(median).name
          }, from ${formatReadingCount(count)}.`,
    )
    .join(' ');

export const describeDays = ({ days, usableCount, excludedCount }) => {
  const loggedDayCount = days.filter(day => day.readings.length > 0).length;
  return `${formatReadingCount(
    usableCount + excludedCount,
  )} on ${loggedDayCount} of ${days.length} days`;
};
