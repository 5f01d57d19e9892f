import { queryFirstRow } from '../sql';

/** Returns `{accountId, copyId, changeToken, lastSyncedAt}`, or null. */
export const findSyncLink = executor =>
  queryFirstRow(
    executor,
    `SELECT account_id AS accountId, copy_id AS copyId,
       change_token AS changeToken, last_synced_at AS lastSyncedAt
     FROM sync_link`,
  );

/** Links the database to an iCloud copy, and queues every record for it. */
export const replaceSyncLink = async (transaction, { accountId, copyId }) => {
  await transaction.query(
    'REPLACE INTO sync_link (id, account_id, copy_id) VALUES (1, ?, ?)',
    [accountId, copyId],
  );
  await transaction.query('DELETE FROM sync_queue');
  // Rolls precede items, so that another device sees a payment before its item.
  await transaction.query(
    `INSERT OR IGNORE INTO sync_queue (record_name)
     SELECT 'roll:' || id FROM roll_transactions WHERE reason <> 'adjustment'
     UNION ALL SELECT 'item:' || item_id FROM owned_items
     UNION ALL SELECT 'visit:' || id FROM visit_tombstones
     UNION ALL SELECT 'visit:' || id FROM visits`,
  );
};

export const updateChangeToken = (executor, changeToken) =>
  executor.query('UPDATE sync_link SET change_token = ?', [changeToken]);

export const updateLastSyncedAt = (executor, lastSyncedAt) =>
  executor.query('UPDATE sync_link SET last_synced_at = ?', [lastSyncedAt]);

/** Returns up to `limit` of `{sequence, name}`, in the order of queuing. */
export const listQueueEntries = (executor, { afterSequence = 0, limit }) =>
  executor.query(
    `SELECT sequence, record_name AS name FROM sync_queue
     WHERE sequence > ? ORDER BY sequence LIMIT ?`,
    [afterSequence, limit],
  );

export const enqueueNames = (executor, names) =>
  executor.query(
    'INSERT OR IGNORE INTO sync_queue (record_name) SELECT value FROM json_each(?)',
    [JSON.stringify(names)],
  );

export const dequeueNames = (executor, names) =>
  executor.query(
    'DELETE FROM sync_queue WHERE record_name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(names)],
  );

/** Keeps a record that was queued again after `entries` were read. */
export const dequeueEntries = (executor, entries) =>
  executor.query(
    'DELETE FROM sync_queue WHERE sequence IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.map(({ sequence }) => sequence))],
  );
