/** A purchase reads the latest `at`, which would otherwise scan every transaction. */
export const INDEX_ROLL_TIMES = [
  'CREATE INDEX roll_transactions_by_time ON roll_transactions (at)',
];
