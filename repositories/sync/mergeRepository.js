import { queryFirstRow } from '../sql';
import { toVisit } from '../visit/visitRepository';

const PAGE_SIZE = 500;

// The tables that backup and sync carry. `orderColumn` must be indexed.
const COLLECTIONS = {
  visits: {
    table: 'visits',
    selectList: '*',
    orderColumn: 'started_at',
    toRecord: toVisit,
  },
  tombstones: {
    table: 'visit_tombstones',
    selectList: 'id, updated_at AS updatedAt, deleted_at AS deletedAt',
  },
  rollTransactions: {
    table: 'roll_transactions',
    selectList:
      'id, amount, reason, ref_id AS refId, at, local_date AS localDate',
  },
};

const toRecords = (collectionName, rows) => {
  const { toRecord = row => row } = COLLECTIONS[collectionName];
  return rows.map(({ page_key, row_id, ...row }) => toRecord(row));
};

/** `collectionName` is 'visits', 'tombstones' or 'rollTransactions'. */
export const findRecordsByIds = async (executor, collectionName, ids) => {
  const { table, selectList } = COLLECTIONS[collectionName];
  const rows = await executor.query(
    `SELECT ${selectList} FROM ${table}
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return toRecords(collectionName, rows);
};

/** Stops counting at `maxCount`; -1 is SQLite's value for no limit. */
export const countRecords = async (executor, collectionName, maxCount = -1) => {
  const row = await queryFirstRow(
    executor,
    `SELECT COUNT(*) AS record_count
     FROM (SELECT 1 FROM ${COLLECTIONS[collectionName].table} LIMIT ?)`,
    [maxCount],
  );
  return row.record_count;
};

/** Awaits `handlePage(records)` for each page. Visits come oldest first. */
export const forEachRecordPage = async (
  executor,
  collectionName,
  handlePage,
) => {
  const {
    table,
    selectList,
    orderColumn = 'rowid',
  } = COLLECTIONS[collectionName];
  let lastRow = { page_key: -1, row_id: -1 };
  while (lastRow) {
    const rows = await executor.query(
      `SELECT ${selectList}, ${orderColumn} AS page_key, rowid AS row_id
       FROM ${table} WHERE (${orderColumn}, rowid) > (?, ?)
       ORDER BY ${orderColumn}, rowid LIMIT ${PAGE_SIZE}`,
      [lastRow.page_key, lastRow.row_id],
    );
    if (rows.length > 0) {
      await handlePage(toRecords(collectionName, rows));
    }
    lastRow = rows[PAGE_SIZE - 1];
  }
};

export const deleteRollTransactions = (executor, ids) =>
  executor.query(
    'DELETE FROM roll_transactions WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );

/**
 * Replays the roll transactions in time order, without the adjustment and with
 * credits first at equal times. Returns `{balance, at, localDate}` where the
 * running balance is lowest, or null if it is never negative.
 */
export const findLowestOverdraft = executor =>
  queryFirstRow(
    executor,
    `SELECT balance, at, local_date AS localDate FROM (
       SELECT id, at, local_date,
         SUM(amount) OVER (ORDER BY at, amount DESC, id ROWS UNBOUNDED PRECEDING)
           AS balance
       FROM roll_transactions WHERE reason <> 'adjustment'
     ) WHERE balance < 0 ORDER BY balance, at, id LIMIT 1`,
  );

/** Returns the latest `at` of any roll transaction, or 0 with none. */
export const findLatestRollTime = async executor =>
  (
    await queryFirstRow(
      executor,
      'SELECT COALESCE(MAX(at), 0) AS at FROM roll_transactions',
    )
  ).at;
