import { formatCount, formatDuration, formatInteger } from '../../utils/format';
import { listPeakIndexes } from '../insights/counts';
import { formatDailyAverage, formatHour } from '../insights/insightsText';
import { formatPeriod, getPeriodUnit } from './reportPeriod';

const describeHighlight = ({ hourCounts, loggedDayCount }, uses24HourClock) => {
  const peakHours = listPeakIndexes(hourCounts);
  const loggedDays = `${formatCount(loggedDayCount, 'day')} logged`;
  return peakHours.length === 1
    ? `${loggedDays} · busiest at ${formatHour(peakHours[0], uses24HourClock)}`
    : loggedDays;
};

/** Returns every text on the card of `summary`, which must have a visit. */
export const getCardText = (summary, uses24HourClock) => {
  const { period, visitCount, bestStreakDayCount, durations } = summary;
  return {
    kicker: `My ${getPeriodUnit(period)} on the loo`,
    title: formatPeriod(period),
    total: formatInteger(visitCount),
    totalUnit: visitCount === 1 ? 'visit' : 'visits',
    figures: [
      { value: formatDailyAverage(summary), label: 'a day' },
      { value: formatCount(bestStreakDayCount, 'day'), label: 'best streak' },
      durations.timedCount > 0 && {
        value: formatDuration(durations.averageSec),
        label: 'on average',
      },
    ].filter(Boolean),
    highlight: describeHighlight(summary, uses24HourClock),
  };
};

export const getCardLabel = ({ title, total, totalUnit, figures, highlight }) =>
  [
    `Card for ${title}: ${total} ${totalUnit}`,
    ...figures.map(({ value, label }) => `${value} ${label}`),
    highlight,
  ].join('. ');
