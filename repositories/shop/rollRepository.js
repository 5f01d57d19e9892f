import { defineRecord } from '../keyValueRecord';
import { insertRows, queryFirstRow } from '../sql';

/** The wallet as last computed from the roll transactions; shown at launch. */
export const walletRecord = defineRecord('wallet', {
  balance: 0,
  lastAwardDate: null,
  awardsToday: 0,
});

/** Skips a transaction whose id is already stored. */
export const insertRollTransactions = (executor, rollTransactions) =>
  insertRows(executor, {
    table: 'roll_transactions',
    columns: ['id', 'amount', 'reason', 'ref_id', 'at', 'local_date'],
    rows: rollTransactions.map(
      ({ id, amount, reason, refId, at, localDate }) => [
        id,
        amount,
        reason,
        refId,
        at,
        localDate,
      ],
    ),
    conflictClause: 'ON CONFLICT (id) DO NOTHING',
  });

export const findRollTransaction = (executor, id) =>
  queryFirstRow(
    executor,
    `SELECT id, amount, reason, ref_id AS refId, at, local_date AS localDate
     FROM roll_transactions WHERE id = ?`,
    [id],
  );

export const readBalance = async executor =>
  (await queryFirstRow(executor, 'SELECT balance FROM roll_balance')).balance;

export const countAwards = async (executor, localDate) => {
  const row = await queryFirstRow(
    executor,
    `SELECT COUNT(*) AS award_count FROM roll_transactions
     WHERE reason = 'visit' AND local_date = ?`,
    [localDate],
  );
  return row.award_count;
};

export const findLastAwardDate = async executor => {
  const row = await queryFirstRow(
    executor,
    `SELECT MAX(local_date) AS local_date FROM roll_transactions
     WHERE reason = 'visit'`,
  );
  return row.local_date;
};

/** Skips a hold whose id is already stored. */
export const insertRollHold = (executor, { id, amount }) =>
  executor.query(
    'INSERT INTO roll_holds (id, amount) VALUES (?, ?) ON CONFLICT (id) DO NOTHING',
    [id, amount],
  );

export const deleteRollHold = (executor, id) =>
  executor.query('DELETE FROM roll_holds WHERE id = ?', [id]);

/** Returns every `{id, amount}`. */
export const listRollHolds = executor =>
  executor.query('SELECT id, amount FROM roll_holds');

/** Returns `{spendableRolls, heldRolls}`: the balance less its holds, and the holds. */
export const readSpendableBalance = executor =>
  queryFirstRow(
    executor,
    `SELECT balance - held AS spendableRolls, held AS heldRolls
     FROM roll_balance, (SELECT COALESCE(SUM(amount), 0) AS held FROM roll_holds)`,
  );
