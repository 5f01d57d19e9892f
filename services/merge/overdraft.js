import {
  deleteRollTransactions,
  findLatestRollTime,
  findLowestOverdraft,
} from '../../repositories/sync/mergeRepository';
import {
  findRollTransaction,
  insertRollTransactions,
} from '../../repositories/shop/rollRepository';
import { compareRollTransactions } from './versionOrder';

const ADJUSTMENT_ID = 'adjustment:overdraft';

export const isAdjustment = ({ reason }) => reason === 'adjustment';

export const findAdjustment = executor =>
  findRollTransaction(executor, ADJUSTMENT_ID);

/**
 * Returns the `at` for a new debit: never before the credits that fund it, even
 * if the clock was set back, so that a replay does not see an overdraft.
 */
export const getDebitTime = async transaction =>
  Math.max(Date.now(), await findLatestRollTime(transaction));

/**
 * Sets the one adjustment to the amount that lifts the lowest point of the
 * running balance to 0, or removes it. It depends only on the other roll
 * transactions, so every device derives the same one, and it shrinks again when
 * the credits that funded a purchase arrive late. Returns whether it changed.
 */
export const reconcileOverdraft = async transaction => {
  const storedAdjustment = await findAdjustment(transaction);
  const overdraft = await findLowestOverdraft(transaction);
  await deleteRollTransactions(transaction, [ADJUSTMENT_ID]);
  if (!overdraft) {
    return storedAdjustment !== null;
  }
  const adjustment = {
    id: ADJUSTMENT_ID,
    amount: -overdraft.balance,
    reason: 'adjustment',
    refId: 'overdraft',
    at: overdraft.at,
    localDate: overdraft.localDate,
  };
  await insertRollTransactions(transaction, [adjustment]);
  return (
    !storedAdjustment ||
    compareRollTransactions(adjustment, storedAdjustment) !== 0
  );
};

/** Stores a credit. One dated up to the lowest point changes the adjustment. */
export const insertCredit = async (transaction, credit) => {
  await insertRollTransactions(transaction, [credit]);
  const adjustment = await findAdjustment(transaction);
  if (adjustment && credit.at <= adjustment.at) {
    await reconcileOverdraft(transaction);
  }
};
