const toDayNumber = column => `unixepoch(${column}) / 86400`;

const COUNT_NEW_VISIT = `
  INSERT INTO visit_days (day_number, visit_count)
  VALUES (${toDayNumber('NEW.local_date')}, 1)
  ON CONFLICT (day_number) DO UPDATE SET visit_count = visit_count + 1;`;

const DISCOUNT_OLD_VISIT = `
  UPDATE visit_days SET visit_count = visit_count - 1
  WHERE day_number = ${toDayNumber('OLD.local_date')};
  DELETE FROM visit_days
  WHERE day_number = ${toDayNumber('OLD.local_date')} AND visit_count = 0;`;

export const CREATE_VISIT_LOG = [
  `CREATE TABLE visits (
    id TEXT PRIMARY KEY NOT NULL,
    started_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    duration_sec INTEGER NOT NULL CHECK (duration_sec BETWEEN 0 AND 10800),
    kind TEXT NOT NULL CHECK (kind IN ('stool', 'urine', 'both')),
    bristol INTEGER CHECK (bristol BETWEEN 1 AND 7),
    urine_colour INTEGER CHECK (urine_colour BETWEEN 1 AND 8),
    urine_flags TEXT NOT NULL,
    feeling TEXT,
    blood_seen INTEGER NOT NULL,
    note TEXT NOT NULL,
    scrolling_app TEXT,
    is_backfilled INTEGER NOT NULL,
    health_written TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX visits_by_local_date ON visits (local_date, started_at)',
  'CREATE INDEX visits_by_started_at ON visits (started_at)',
  'CREATE INDEX visits_by_created_at ON visits (created_at)',
  `CREATE INDEX visits_with_scrolling_app ON visits (created_at, scrolling_app)
   WHERE scrolling_app IS NOT NULL`,

  `CREATE TABLE visit_tombstones (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER NOT NULL
  )`,

  // One row per day with a visit, so that streaks never scan the visits.
  `CREATE TABLE visit_days (
    day_number INTEGER PRIMARY KEY,
    visit_count INTEGER NOT NULL
  )`,
  `CREATE TRIGGER count_inserted_visit AFTER INSERT ON visits
   BEGIN ${COUNT_NEW_VISIT} END`,
  `CREATE TRIGGER count_deleted_visit AFTER DELETE ON visits
   BEGIN ${DISCOUNT_OLD_VISIT} END`,
  `CREATE TRIGGER count_moved_visit AFTER UPDATE OF local_date ON visits
   WHEN OLD.local_date <> NEW.local_date
   BEGIN ${DISCOUNT_OLD_VISIT} ${COUNT_NEW_VISIT} END`,

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    started_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('running', 'finished')),
    duration_sec INTEGER,
    needs_review INTEGER NOT NULL
  )`,
  `CREATE UNIQUE INDEX one_running_session ON sessions (state)
   WHERE state = 'running'`,

  `CREATE TABLE roll_transactions (
    id TEXT PRIMARY KEY NOT NULL,
    amount INTEGER NOT NULL,
    reason TEXT NOT NULL,
    ref_id TEXT,
    at INTEGER NOT NULL,
    local_date TEXT NOT NULL
  )`,
  `CREATE INDEX roll_transactions_by_reason
   ON roll_transactions (reason, local_date)`,

  // A single row that always equals SUM(roll_transactions.amount).
  'CREATE TABLE roll_balance (balance INTEGER NOT NULL)',
  'INSERT INTO roll_balance (balance) VALUES (0)',
  `CREATE TRIGGER sum_inserted_rolls AFTER INSERT ON roll_transactions
   BEGIN UPDATE roll_balance SET balance = balance + NEW.amount; END`,
  `CREATE TRIGGER sum_deleted_rolls AFTER DELETE ON roll_transactions
   BEGIN UPDATE roll_balance SET balance = balance - OLD.amount; END`,
  `CREATE TRIGGER sum_updated_rolls AFTER UPDATE OF amount ON roll_transactions
   BEGIN
     UPDATE roll_balance SET balance = balance - OLD.amount + NEW.amount;
   END`,
];
