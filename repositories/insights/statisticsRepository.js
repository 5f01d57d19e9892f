import { BRISTOL_TYPES } from '../../constants/bristol';
import { URINE_SHADES } from '../../constants/urineScale';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/dates';
import { queryFirstRow } from '../sql';

// Every `range` is an inclusive `{fromDate, toDate}` of local dates.

const HOURS_PER_DAY = 24;

// Flooring through the double modulo also covers times before 1970.
const LOCAL_HOUR = `((started_at + utc_offset_minutes * ${MS_PER_MINUTE})
  % ${MS_PER_DAY} + ${MS_PER_DAY})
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
  countVisitsByIndex(executor, range, 'bristol - 1', BRISTOL_TYPES.length);

/** Returns 8 counts, colour 1 first. They include flagged readings. */
export const countReadingsByColour = (executor, range) =>
  countVisitsByIndex(executor, range, 'urine_colour - 1', URINE_SHADES.length);

export const countBloodVisits = async (executor, range) =>
  (await countVisitsByIndex(executor, range, 'blood_seen', 2))[1];

/** Returns `{flag, readingCount}` for each urine flag that occurs, most frequent first. */
export const countUrineFlags = (executor, range) =>
  executor.query(
    `SELECT flags.value AS flag, COUNT(*) AS readingCount
     FROM visits, json_each(visits.urine_flags) AS flags
     WHERE local_date BETWEEN ? AND ? GROUP BY flag ORDER BY readingCount DESC, flag`,
    [range.fromDate, range.toDate],
  );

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
