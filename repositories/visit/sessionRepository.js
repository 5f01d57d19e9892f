import { buildUpsertClause, insertRows } from '../sql';

const SESSION_COLUMNS = [
  'id',
  'started_at',
  'utc_offset_minutes',
  'state',
  'duration_sec',
  'needs_review',
];

const toSession = row => ({
  id: row.id,
  startedAt: row.started_at,
  utcOffsetMinutes: row.utc_offset_minutes,
  state: row.state,
  durationSec: row.duration_sec,
  needsReview: row.needs_review === 1,
});

/** Returns the running session and the finished, unsaved ones, oldest first. */
export const listSessions = async executor => {
  const rows = await executor.query(
    'SELECT * FROM sessions ORDER BY started_at',
  );
  return rows.map(toSession);
};

export const findRunningSession = async executor =>
  (await listSessions(executor)).find(({ state }) => state === 'running') ??
  null;

export const upsertSession = (executor, session) =>
  insertRows(executor, {
    table: 'sessions',
    columns: SESSION_COLUMNS,
    rows: [
      [
        session.id,
        session.startedAt,
        session.utcOffsetMinutes,
        session.state,
        session.durationSec,
        Number(session.needsReview),
      ],
    ],
    conflictClause: buildUpsertClause(SESSION_COLUMNS),
  });

export const deleteSession = (executor, id) =>
  executor.query('DELETE FROM sessions WHERE id = ?', [id]);
