// Requeuing gives a new `sequence`, so a write during an upload stays queued.
const createQueueTriggers = (table, recordName, condition = '1') =>
  ['INSERT', 'UPDATE'].map(
    operation =>
      `CREATE TRIGGER queue_${table}_${operation.toLowerCase()}
       AFTER ${operation} ON ${table}
       WHEN ${condition} AND EXISTS (SELECT 1 FROM sync_link)
       BEGIN
         DELETE FROM sync_queue WHERE record_name = ${recordName};
         INSERT INTO sync_queue (record_name) VALUES (${recordName});
       END`,
  );

export const CREATE_SYNC_QUEUE = [
  // The iCloud copy that this database syncs with. Empty until the first sync.
  `CREATE TABLE sync_link (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    account_id TEXT NOT NULL,
    copy_id TEXT NOT NULL,
    change_token TEXT,
    last_synced_at INTEGER
  )`,

  // The records that may differ between this database and iCloud.
  `CREATE TABLE sync_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    record_name TEXT NOT NULL UNIQUE
  )`,
  ...createQueueTriggers('visits', "'visit:' || NEW.id"),
  ...createQueueTriggers('visit_tombstones', "'visit:' || NEW.id"),
  ...createQueueTriggers('owned_items', "'item:' || NEW.item_id"),
  ...createQueueTriggers(
    'roll_transactions',
    "'roll:' || NEW.id",
    "NEW.reason <> 'adjustment'",
  ),
];
