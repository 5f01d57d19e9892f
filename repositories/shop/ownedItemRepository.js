import { buildUpsertClause, insertRows } from '../sql';

const COLUMNS = ['item_id', 'acquired_at', 'equipped', 'updated_at'];

/** Returns every `{itemId, acquiredAt, equipped, updatedAt}`, ordered by `itemId`. */
export const listOwnedItems = async executor => {
  const rows = await executor.query(
    `SELECT ${COLUMNS.join(', ')} FROM owned_items ORDER BY item_id`,
  );
  return rows.map(row => ({
    itemId: row.item_id,
    acquiredAt: row.acquired_at,
    equipped: Boolean(row.equipped),
    updatedAt: row.updated_at,
  }));
};

export const upsertOwnedItems = (executor, ownedItems) =>
  insertRows(executor, {
    table: 'owned_items',
    columns: COLUMNS,
    rows: ownedItems.map(({ itemId, acquiredAt, equipped, updatedAt }) => [
      itemId,
      acquiredAt,
      Number(equipped),
      updatedAt,
    ]),
    conflictClause: buildUpsertClause(COLUMNS),
  });
