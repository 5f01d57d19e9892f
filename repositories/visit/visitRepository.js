import { buildUpsertClause, insertRows, queryFirstRow } from '../sql';

const VISIT_COLUMNS = [
  'id',
  'started_at',
  'utc_offset_minutes',
  'local_date',
  'duration_sec',
  'kind',
  'bristol',
  'urine_colour',
  'urine_flags',
  'feeling',
  'blood_seen',
  'note',
  'scrolling_app',
  'is_backfilled',
  'health_written',
  'created_at',
  'updated_at',
];

const toColumnValues = visit => [
  visit.id,
  visit.startedAt,
  visit.utcOffsetMinutes,
  visit.localDate,
  visit.durationSec,
  visit.kind,
  visit.bristol,
  visit.urineColour,
  JSON.stringify(visit.urineFlags),
  visit.feeling,
  Number(visit.bloodSeen),
  visit.note,
  visit.scrollingApp,
  Number(visit.isBackfilled),
  visit.healthWritten,
  visit.createdAt,
  visit.updatedAt,
];

export const toVisit = row => ({
  id: row.id,
  startedAt: row.started_at,
  utcOffsetMinutes: row.utc_offset_minutes,
  localDate: row.local_date,
  durationSec: row.duration_sec,
  kind: row.kind,
  bristol: row.bristol,
  urineColour: row.urine_colour,
  urineFlags: JSON.parse(row.urine_flags),
  feeling: row.feeling,
  bloodSeen: row.blood_seen === 1,
  note: row.note,
  scrollingApp: row.scrolling_app,
  isBackfilled: row.is_backfilled === 1,
  healthWritten: row.health_written,
  createdAt: row.created_at,
  updatedAt: row.updated_at,
});

const queryVisit = async (executor, clause, params) => {
  const row = await queryFirstRow(
    executor,
    `SELECT * FROM visits ${clause} LIMIT 1`,
    params,
  );
  return row && toVisit(row);
};

export const upsertVisits = (executor, visits) =>
  insertRows(executor, {
    table: 'visits',
    columns: VISIT_COLUMNS,
    rows: visits.map(toColumnValues),
    conflictClause: buildUpsertClause(VISIT_COLUMNS),
  });

export const deleteVisits = (executor, ids) =>
  executor.query(
    'DELETE FROM visits WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );

export const findVisit = (executor, id) =>
  queryVisit(executor, 'WHERE id = ?', [id]);

export const findLatestVisit = executor =>
  queryVisit(executor, 'ORDER BY started_at DESC');

export const findLastCreatedVisit = executor =>
  queryVisit(executor, 'ORDER BY created_at DESC');

/** Returns the visits in an inclusive range of local dates, oldest first. */
export const listVisits = async (executor, { fromDate, toDate }) => {
  const rows = await executor.query(
    `SELECT * FROM visits WHERE local_date BETWEEN ? AND ?
     ORDER BY local_date, started_at`,
    [fromDate, toDate],
  );
  return rows.map(toVisit);
};

/** Returns the apps named in the last 200 visits that name one, latest first. */
export const listRecentScrollingApps = async executor => {
  const rows = await executor.query(
    `SELECT scrolling_app FROM (
       SELECT scrolling_app, created_at FROM visits
       WHERE scrolling_app IS NOT NULL ORDER BY created_at DESC LIMIT 200
     ) GROUP BY scrolling_app ORDER BY MAX(created_at) DESC`,
  );
  return rows.map(row => row.scrolling_app);
};
