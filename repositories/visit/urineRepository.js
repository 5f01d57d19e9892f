import { queryFirstRow } from '../sql';
import { toVisit } from './visitRepository';

/** Returns a `Reading` for each visit with a urine colour in an inclusive range of local dates, oldest first. */
export const listReadings = async (executor, { fromDate, toDate }) => {
  const rows = await executor.query(
    `SELECT id, started_at, utc_offset_minutes, local_date, urine_colour, urine_flags
     FROM visits WHERE local_date BETWEEN ? AND ? AND urine_colour IS NOT NULL
     ORDER BY local_date, started_at`,
    [fromDate, toDate],
  );
  return rows.map(row => ({
    id: row.id,
    startedAt: row.started_at,
    utcOffsetMinutes: row.utc_offset_minutes,
    localDate: row.local_date,
    urineColour: row.urine_colour,
    urineFlags: JSON.parse(row.urine_flags),
  }));
};

/** Returns the last visit with a urine colour before `startedAt`, other than `id`, or null. */
export const findPreviousReading = async (
  executor,
  { startedAt, id = null },
) => {
  const row = await queryFirstRow(
    executor,
    `SELECT * FROM visits
     WHERE started_at < ? AND urine_colour IS NOT NULL AND id IS NOT ?
     ORDER BY started_at DESC LIMIT 1`,
    [startedAt, id],
  );
  return row && toVisit(row);
};
