import { buildUpsertClause, insertRows, queryFirstRow } from '../sql';

const TOMBSTONE_COLUMNS = ['id', 'updated_at', 'deleted_at'];

export const upsertTombstones = (executor, tombstones) =>
  insertRows(executor, {
    table: 'visit_tombstones',
    columns: TOMBSTONE_COLUMNS,
    rows: tombstones.map(({ id, updatedAt, deletedAt }) => [
      id,
      updatedAt,
      deletedAt,
    ]),
    conflictClause: buildUpsertClause(TOMBSTONE_COLUMNS),
  });

export const findTombstone = (executor, id) =>
  queryFirstRow(
    executor,
    `SELECT id, updated_at AS updatedAt, deleted_at AS deletedAt
     FROM visit_tombstones WHERE id = ?`,
    [id],
  );

export const deleteTombstones = (executor, ids) =>
  executor.query(
    'DELETE FROM visit_tombstones WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
