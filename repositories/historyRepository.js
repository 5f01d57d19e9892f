import { fromDayNumber } from '../utils/dates';
import { queryFirstRow } from './sql';

/** Returns the latest local date that has a visit, or null with no visits. */
export const findLastVisitDate = async executor => {
  const row = await queryFirstRow(
    executor,
    'SELECT day_number FROM visit_days ORDER BY day_number DESC LIMIT 1',
  );
  return row && fromDayNumber(row.day_number);
};
