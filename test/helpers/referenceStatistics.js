import {
  addLocalDays,
  listLocalDates,
  toDayNumber,
  toLocalHour,
} from '../../utils/dates';

const countStreakEndingOn = (dayNumbers, lastDayNumber) => {
  let dayCount = 0;
  while (dayNumbers.has(lastDayNumber - dayCount)) {
    dayCount++;
  }
  return dayCount;
};

/** The Insights figures for `range`, which ends today, from a plain scan of every visit and no SQL. */
export const calculateReferenceStatistics = (visits, range) => {
  const { fromDate, toDate: today } = range;
  const countsByDate = new Map();
  const hourCounts = Array(24).fill(0);
  const bristolCounts = Array(7).fill(0);
  const timedDurations = [];

  for (const visit of visits) {
    countsByDate.set(
      visit.localDate,
      (countsByDate.get(visit.localDate) ?? 0) + 1,
    );
    if (visit.localDate >= fromDate && visit.localDate <= today) {
      hourCounts[toLocalHour(visit.startedAt, visit.utcOffsetMinutes)]++;
      if (visit.bristol !== null) {
        bristolCounts[visit.bristol - 1]++;
      }
      if (visit.durationSec > 0) {
        timedDurations.push(visit.durationSec);
      }
    }
  }

  const dayNumbers = new Set([...countsByDate.keys()].map(toDayNumber));
  const streakLengths = [...dayNumbers]
    .filter(dayNumber => !dayNumbers.has(dayNumber + 1))
    .map(dayNumber => countStreakEndingOn(dayNumbers, dayNumber));
  const timedCount = timedDurations.length;

  return {
    days: listLocalDates(range).map(localDate => ({
      localDate,
      visitCount: countsByDate.get(localDate) ?? 0,
    })),
    hourCounts,
    bristolCounts,
    durations: {
      timedCount,
      averageSec: timedCount
        ? timedDurations.reduce((sum, value) => sum + value) / timedCount
        : null,
      longestSec: timedCount ? Math.max(...timedDurations) : null,
    },
    currentDayCount:
      countStreakEndingOn(dayNumbers, toDayNumber(today)) ||
      countStreakEndingOn(dayNumbers, toDayNumber(addLocalDays(today, -1))),
    bestDayCount: Math.max(0, ...streakLengths),
  };
};
