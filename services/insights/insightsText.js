import { BRISTOL_TYPES } from '../../constants/bristol';
import {
  formatCount,
  formatDuration,
  formatLocalDate,
} from '../../utils/format';
import { formatVisitCount } from '../history/historyText';
import { countStoolsInGroup, listPeakIndexes, sumCounts } from './counts';

// Each `describe` function returns the text props of a `ChartCard`.

const MAX_NAMED_PEAK_COUNT = 2;

/** Returns "08:00" or "8 am". */
export const formatHour = (hour, uses24HourClock) =>
  uses24HourClock
    ? `${String(hour).padStart(2, '0')}:00`
    : `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;

/** Returns "2" or "2.4". `dailyCounts` must have a visit. */
export const formatDailyAverage = ({ visitCount, trackedDayCount }) => {
  const average = visitCount / trackedDayCount;
  return String(
    Number(average < 0.1 ? average.toPrecision(1) : average.toFixed(1)),
  );
};

export const describeDailyCounts = dailyCounts => {
  const { days, visitCount, trackedDayCount } = dailyCounts;
  if (visitCount === 0) {
    return {
      finding: `No visits in the last ${days.length} days`,
      details: ['Log a visit and it will appear here.'],
    };
  }
  const average = formatDailyAverage(dailyCounts);
  const period =
    trackedDayCount < days.length
      ? `your first ${
          trackedDayCount === 1 ? 'day' : `${trackedDayCount} days`
        }`
      : `${days.length} days`;
  return {
    figure: average,
    finding: average === '1' ? 'visit a day' : 'visits a day',
    details: [`${formatVisitCount(visitCount)} in ${period}`],
    summary: days
      .map(
        day =>
          `${formatLocalDate(day.localDate, 'EEEE d MMMM')}: ${formatVisitCount(
            day.visitCount,
          )}.`,
      )
      .join(' '),
  };
};

export const describeHours = (hourCounts, uses24HourClock) => {
  const visitCount = sumCounts(hourCounts);
  if (visitCount === 0) {
    return {
      finding: 'No visits in this period',
      details: ['Your busiest hour will appear here.'],
    };
  }
  const toText = hour => formatHour(hour, uses24HourClock);
  const peakHours = listPeakIndexes(hourCounts);
  const share = `${hourCounts[peakHours[0]]} of ${formatVisitCount(
    visitCount,
  )}`;
  const summary = hourCounts
    .flatMap((count, hour) =>
      count > 0 ? `From ${toText(hour)}: ${formatVisitCount(count)}.` : [],
    )
    .join(' ');
  if (peakHours.length > 1) {
    return {
      finding:
        peakHours.length > MAX_NAMED_PEAK_COUNT
          ? 'No hour stands out'
          : `${peakHours.map(toText).join(' and ')} are your busiest hours`,
      details: [`${peakHours.length} hours each had ${share}`],
      summary,
    };
  }
  return {
    figure: toText(peakHours[0]),
    finding:
      visitCount === 1
        ? 'is the hour of your one visit'
        : 'is your busiest hour',
    details: visitCount === 1 ? [] : [`${share} started in that hour`],
    summary,
  };
};

const describePeakTypes = peakTypes => {
  if (peakTypes.length > MAX_NAMED_PEAK_COUNT) {
    return 'and no type stands out';
  }
  const [{ value, name }] = peakTypes;
  return peakTypes.length === 1
    ? `most often type ${value} · ${name}`
    : `most often types ${peakTypes.map(type => type.value).join(' and ')}`;
};

export const describeBristolCounts = bristolCounts => {
  const stoolCount = sumCounts(bristolCounts);
  if (stoolCount === 0) {
    return {
      finding: 'No stools in this period',
      details: ['Log one to see where it sits on the Bristol scale.'],
    };
  }
  const peakTypes = listPeakIndexes(bristolCounts).map(
    index => BRISTOL_TYPES[index],
  );
  const [{ value, name }] = peakTypes;
  const summary = BRISTOL_TYPES.map(
    (type, index) =>
      `Type ${type.value}, ${type.name}: ${formatCount(
        bristolCounts[index],
        'stool',
      )}.`,
  ).join(' ');
  if (stoolCount === 1) {
    return {
      figure: `Type ${value}`,
      finding: name.toLowerCase(),
      details: ['One stool so far, which is too few for a pattern.'],
      summary,
    };
  }
  const idealShare = countStoolsInGroup(bristolCounts, 'ideal') / stoolCount;
  return {
    figure: `${Math.round(100 * idealShare)}%`,
    finding: 'in the ideal range',
    details: [
      `${formatCount(stoolCount, 'stool')}, ${describePeakTypes(peakTypes)}`,
    ],
    summary,
  };
};

export const describeDurations = ({ timedCount, averageSec, longestSec }) => {
  if (timedCount === 0) {
    return {
      finding: 'No timed visits in this period',
      details: ['Tap Start when you sit down, and the time is counted.'],
    };
  }
  return {
    figure: formatDuration(averageSec),
    finding: timedCount === 1 ? 'for your one timed visit' : 'on average',
    details:
      timedCount === 1
        ? []
        : [`From ${formatCount(timedCount, 'timed visit')}`],
    summary: `Average ${formatDuration(averageSec)}. Longest ${formatDuration(
      longestSec,
    )}.`,
  };
};

export const describeStreaks = ({ currentDayCount, bestDayCount }) => {
  if (bestDayCount === 0) {
    return {
      finding: 'No streak yet',
      details: ['Log a visit each day to build one.'],
    };
  }
  const bestText = formatCount(bestDayCount, 'day');
  const currentText = formatCount(currentDayCount, 'day');
  const summary = `Current streak ${currentText}. Best streak ${bestText}.`;
  if (currentDayCount === 0) {
    return {
      finding: 'No streak running',
      details: ['Log a visit today to start a new one.'],
      summary,
    };
  }
  return {
    figure: currentText,
    finding: currentDayCount === 1 ? 'so far' : 'in a row',
    details: [
      currentDayCount === bestDayCount
        ? 'This is your best streak.'
        : `${formatCount(
            bestDayCount - currentDayCount,
            'more day',
          )} to match your best`,
    ],
    summary,
  };
};
