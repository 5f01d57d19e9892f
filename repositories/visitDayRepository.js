import { fromDayNumber, toDayNumber } from '../utils/dates';
import { queryFirstRow } from './sql';

/** Returns `{localDate, visitCount}` for each day in the range that has a visit. */
export const listVisitDays = async (executor, { fromDate, toDate }) => {
  const rows = await executor.query(
    `SELECT day_number, visit_count FROM visit_days
     WHERE day_number BETWEEN ? AND ? ORDER BY day_number`,
    [toDayNumber(fromDate), toDayNumber(toDate)],
  );
  return rows.map(row => ({
    localDate: fromDayNumber(row.day_number),
    visitCount: row.visit_count,
  }));
};

/** Returns the local date of the earliest visit, or null with no visits. */
export const findFirstVisitDate = async executor => {
  const row = await queryFirstRow(
    executor,
    'SELECT day_number FROM visit_days ORDER BY day_number LIMIT 1',
  );
  return row && fromDayNumber(row.day_number);
};

/** Counts the consecutive days with a visit that end today or yesterday. */
export const countCurrentStreak = async (executor, today) => {
  const row = await queryFirstRow(
    executor,
    `SELECT last_day.day_number + 1 - (
       SELECT day.day_number FROM visit_days AS day
       WHERE day.day_number <= last_day.day_number AND NOT EXISTS (
         SELECT 1 FROM visit_days WHERE day_number = day.day_number - 1
       )
       ORDER BY day.day_number DESC LIMIT 1
     ) AS streak
     FROM visit_days AS last_day
     WHERE last_day.day_number BETWEEN ? AND ?
     ORDER BY last_day.day_number DESC LIMIT 1`,
    [toDayNumber(today) - 1, toDayNumber(today)],
  );
  return row?.streak ?? 0;
};
