import { MS_PER_HOUR, MS_PER_MINUTE } from '../utils/dates';
import { queryFirstRow } from './sql';

// Every `range` is an inclusive `{fromDate, toDate}` of local dates.

const HOURS_PER_DAY = 24;
const BRISTOL_TYPE_COUNT = 7;

// Flooring through the double modulo also covers times before 1970.
const LOCAL_HOUR = `((started_at + utc_offset_minutes * ${MS_PER_MINUTE})
  % ${HOURS_PER_DAY * MS_PER_HOUR} + ${HOURS_PER_DAY * MS_PER_HOUR})
  / ${MS_PER_HOUR} % ${HOURS_PER_DAY}`;

/** Counts visits by `indexSql`, an expression from 0 to `length - 1`, or NULL to skip the visit. */
const countVisitsByIndex = async (executor, range, indexSql, length) => {
  const rows = await executor.query(
    `SELECT ${indexSql} AS bin, COUNT(*) AS visit_count FROM visits
     WHERE local_date BETWEEN ? AND ? AND bin IS NOT NULL GROUP BY bin`,
    [range.fromDate, range.toDate],
  );
  const counts = Array(length).fill(0);
  rows.forEach(row => {
    counts[row.bin] = row.visit_count;
  });
  return counts;
};

/** Returns 24 counts, by the hour on the clock where each visit started. */
export const countVisitsByHour = (executor, range) =>
  countVisitsByIndex(executor, range, LOCAL_HOUR, HOURS_PER_DAY);

/** Returns 7 counts, type 1 first. */
export const countStoolsByType = (executor, range) =>
  countVisitsByIndex(executor, range, 'bristol - 1', BRISTOL_TYPE_COUNT);

/** Skips untimed visits, whose duration is 0. With no timed visit the durations are null. */
export const summarizeDurations = async (executor, range) => {
  const row = await queryFirstRow(
    executor,
    `SELECT COUNT(*) AS timed_count, AVG(duration_sec) AS average_sec,
       MAX(duration_sec) AS longest_sec
     FROM visits WHERE local_date BETWEEN ? AND ? AND duration_sec > 0`,
    [range.fromDate, range.toDate],
  );
  return {
    timedCount: row.timed_count,
    averageSec: row.average_sec,
    longestSec: row.longest_sec,
  };
};
