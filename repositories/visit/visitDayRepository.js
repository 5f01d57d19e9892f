import { fromDayNumber, toDayNumber } from '../../utils/dates';
import { queryFirstRow } from '../sql';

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

/** Returns the latest local date that has a visit, or null with no visits. */
export const findLastVisitDate = async executor => {
  const row = await queryFirstRow(
    executor,
    'SELECT day_number FROM visit_days ORDER BY day_number DESC LIMIT 1',
  );
  return row && fromDayNumber(row.day_number);
};

/** Counts the consecutive days with a visit that end today or yesterday. */
export const countCurrentStreak = async (executor, today) => {
  const todayNumber = toDayNumber(today);
  const row = await queryFirstRow(
    executor,
    `SELECT first_day, last_day FROM streaks WHERE first_day <= ?
     ORDER BY first_day DESC LIMIT 1`,
    [todayNumber],
  );
  return row && row.last_day >= todayNumber - 1
    ? Math.min(row.last_day, todayNumber) - row.first_day + 1
    : 0;
};

/** Counts the days of the longest streak in the whole history. */
export const countBestStreak = async executor => {
  const row = await queryFirstRow(
    executor,
    `SELECT last_day - first_day + 1 AS day_count FROM streaks
     ORDER BY last_day - first_day DESC LIMIT 1`,
  );
  return row?.day_count ?? 0;
};
