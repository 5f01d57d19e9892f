import {
  countStoolsByType,
  countVisitsByHour,
  summarizeDurations,
} from '../../repositories/insights/statisticsRepository';
import {
  countBestStreak,
  countCurrentStreak,
  findFirstVisitDate,
  listVisitDays,
} from '../../repositories/visit/visitDayRepository';
import { listLocalDates } from '../../utils/dates';
import { sumCounts } from './counts';

/**
 * Returns one `{localDate, visitCount}` for every day of `range`, and their
 * total. `trackedDayCount` leaves out the days before the first visit ever, so
 * that a new user's daily average is not diluted.
 */
export const loadDailyCounts = async ({ database }, range) => {
  const countsByDate = new Map(
    (await listVisitDays(database, range)).map(day => [
      day.localDate,
      day.visitCount,
    ]),
  );
  const firstVisitDate = await findFirstVisitDate(database);
  const days = listLocalDates(range).map(localDate => ({
    localDate,
    visitCount: countsByDate.get(localDate) ?? 0,
  }));
  return {
    days,
    visitCount: sumCounts([...countsByDate.values()]),
    trackedDayCount: days.filter(
      day => firstVisitDate !== null && day.localDate >= firstVisitDate,
    ).length,
  };
};

export const loadStreaks = async ({ database }, today) => ({
  currentDayCount: await countCurrentStreak(database, today),
  bestDayCount: await countBestStreak(database),
});

/** Returns the figures of `range` that only members see. */
export const loadPatterns = async ({ database }, range) => ({
  hourCounts: await countVisitsByHour(database, range),
  bristolCounts: await countStoolsByType(database, range),
  durations: await summarizeDurations(database, range),
});
