import { defineRecord } from './keyValueRecord';
import { queryFirstRow } from './sql';
import { listVisits, toVisit } from './visitRepository';

/** The local date on which the dark urine advisory was last dismissed. */
export const advisoryDismissalRecord = defineRecord(
  'darkUrineAdvisoryDismissedDate',
  null,
);

/** Returns the visits with a urine colour in an inclusive range of local dates, oldest first. */
export const listReadings = async (executor, range) =>
  (await listVisits(executor, range)).filter(
    visit => visit.urineColour !== null,
  );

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
