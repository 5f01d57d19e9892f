import {
  findFirstVisitDate,
  findLastVisitDate,
  listVisitDays,
} from '../../repositories/visit/visitDayRepository';
import { listVisits } from '../../repositories/visit/visitRepository';
import { getMonthRange, toMonth } from '../../utils/months';
import { summarizeDays } from './daySummary';

/** Loads one month ('YYYY-MM'). The two dates bound the whole history, and are null when it is empty. */
export const loadHistoryMonth = async ({ database }, month) => {
  const visits = await listVisits(database, getMonthRange(month));
  return {
    days: summarizeDays(visits),
    visitCount: visits.length,
    firstVisitDate: await findFirstVisitDate(database),
    lastVisitDate: await findLastVisitDate(database),
  };
};

/** Maps each month of `year` that has a visit to its visit count. */
export const loadMonthlyCounts = async ({ database }, year) => {
  const days = await listVisitDays(database, {
    fromDate: `${year}-01-01`,
    toDate: `${year}-12-31`,
  });
  const countsByMonth = {};
  for (const { localDate, visitCount } of days) {
    const month = toMonth(localDate);
    countsByMonth[month] = (countsByMonth[month] ?? 0) + visitCount;
  }
  return countsByMonth;
};
