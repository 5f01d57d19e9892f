import {
  countBloodVisits,
  countReadingsByColour,
  countUrineFlags,
} from '../../repositories/insights/statisticsRepository';
import { findFirstVisitDate } from '../../repositories/visit/visitDayRepository';
import { loadDailyCounts, loadPatterns } from '../insights/insightsQueries';
import { getPeriodRange } from './reportPeriod';

const countLongestRun = days => {
  let runDayCount = 0;
  return days.reduce((longestDayCount, day) => {
    runDayCount = day.visitCount > 0 ? runDayCount + 1 : 0;
    return Math.max(longestDayCount, runDayCount);
  }, 0);
};

/** Returns the figures of a shareable card. They include no notes, flags or blood. */
export const loadReportSummary = async (platform, { period, today }) => {
  const range = getPeriodRange(period);
  const { days, visitCount, trackedDayCount } = await loadDailyCounts(
    platform,
    range,
  );
  const futureDays = days.filter(
    day => day.localDate > today && day.visitCount === 0,
  );
  return {
    period,
    today,
    days,
    visitCount,
    trackedDayCount: Math.max(1, trackedDayCount - futureDays.length),
    loggedDayCount: days.filter(day => day.visitCount > 0).length,
    bestStreakDayCount: countLongestRun(days),
    firstVisitDate: await findFirstVisitDate(platform.database),
    ...(await loadPatterns(platform, range)),
  };
};

/** Adds the figures that only the doctor's PDF shows. */
export const loadDoctorSummary = async (platform, { period, today }) => {
  const { database } = platform;
  const range = getPeriodRange(period);
  return {
    ...(await loadReportSummary(platform, { period, today })),
    colourCounts: await countReadingsByColour(database, range),
    flagCounts: await countUrineFlags(database, range),
    bloodVisitCount: await countBloodVisits(database, range),
  };
};
