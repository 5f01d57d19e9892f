import {
  MIN_TREND_READING_COUNT,
  TIMES_OF_DAY,
} from '../../constants/urineRules';
import { LIGHT_BAND, URINE_SHADES } from '../../constants/urineScale';
import { getTrailingRange, listLocalDates } from '../../utils/dates';
import { listPeakIndexes } from '../insights/counts';
import { getTimeOfDay, isUsableReading } from './readings';

const getColours = readings => readings.map(reading => reading.urineColour);

/**
 * Shades are ordinal, so an even count gives the darker of the two middle
 * values and never their mean. Returns null for no `colours`.
 */
export const getMedianColour = colours =>
  [...colours].sort((first, second) => first - second)[
    Math.floor(colours.length / 2)
  ] ?? null;

/** Returns null below `MIN_TREND_READING_COUNT` colours. */
const getLightPercent = colours => {
  if (colours.length < MIN_TREND_READING_COUNT) {
    return null;
  }
  const lightCount = colours.filter(
    colour => colour <= LIGHT_BAND.maxValue,
  ).length;
  return Math.round((100 * lightCount) / colours.length);
};

const getDistribution = colours =>
  URINE_SHADES.map(({ value }) => ({
    value,
    count: colours.filter(colour => colour === value).length,
  }));

const getModes = distribution =>
  listPeakIndexes(distribution.map(({ count }) => count)).map(
    index => distribution[index].value,
  );

const getTimeOfDayMedians = readings =>
  TIMES_OF_DAY.map(timeOfDay => {
    const colours = getColours(
      readings.filter(reading => getTimeOfDay(reading) === timeOfDay),
    );
    return {
      ...timeOfDay,
      count: colours.length,
      median: getMedianColour(colours),
    };
  });

/** One `{localDate, readings}` for each of the `dayCount` days up to `endDate`, oldest first. */
export const groupReadingsByDay = (readings, { endDate, dayCount }) => {
  const readingsByDate = new Map(
    listLocalDates(getTrailingRange(endDate, dayCount)).map(localDate => [
      localDate,
      [],
    ]),
  );
  readings.forEach(reading =>
    readingsByDate.get(reading.localDate)?.push(reading),
  );
  return Array.from(readingsByDate, ([localDate, dayReadings]) => ({
    localDate,
    readings: dayReadings,
  }));
};

/**
 * The figures for the `dayCount` days up to `endDate`. `readings` are in time
 * order and also cover the preceding period, for `lightPercentChange`, which is
 * in percentage points and null unless both periods have a trend.
 */
export const calculateUrineStatistics = (readings, { endDate, dayCount }) => {
  const bothPeriods = groupReadingsByDay(readings, {
    endDate,
    dayCount: dayCount * 2,
  });
  const days = bothPeriods.slice(dayCount);
  const periodReadings = days.flatMap(day => day.readings);
  const usableReadings = periodReadings.filter(isUsableReading);
  const previousReadings = bothPeriods
    .slice(0, dayCount)
    .flatMap(day => day.readings)
    .filter(isUsableReading);

  const colours = getColours(usableReadings);
  const distribution = getDistribution(colours);
  const lightPercent = getLightPercent(colours);
  const previousLightPercent = getLightPercent(getColours(previousReadings));
  const hasTrend = lightPercent !== null;

  return {
    dayCount,
    days,
    usableCount: usableReadings.length,
    excludedCount: periodReadings.length - usableReadings.length,
    hasTrend,
    distribution,
    modes: getModes(distribution),
    lightPercent,
    lightPercentChange:
      hasTrend && previousLightPercent !== null
        ? lightPercent - previousLightPercent
        : null,
    timesOfDay: getTimeOfDayMedians(usableReadings),
  };
};
