import {
  deleteRollHold,
  findRollTransaction,
  insertRollHold,
  insertRollTransactions,
  listRollHolds,
} from '../../repositories/shop/rollRepository';
import {
  getDebitTime,
  insertCredit,
  reconcileOverdraft,
} from '../merge/overdraft';
import { createRollTransaction, requireSpendableRolls } from '../walletService';

/** Reserves a gift's rolls, so that they cannot be spent while it is pending. */
export const holdGiftRolls = ({ database }, gift) =>
  database.runTransaction(async transaction => {
    await requireSpendableRolls(transaction, gift.amount);
    await insertRollHold(transaction, gift);
  });

/** Releases every hold whose id is not in `pendingIds`. */
export const releaseOrphanedHolds = async ({ database }, pendingIds) => {
  for (const { id } of await listRollHolds(database)) {
    if (!pendingIds.includes(id)) {
      await deleteRollHold(database, id);
    }
  }
};

/** Replaces a confirmed gift's hold with its debit. A repeat changes nothing. */
export const debitGift = ({ database, locale }, { id, amount }) =>
  database.runTransaction(async transaction => {
    const debit = createRollTransaction(locale, {
      reason: 'gift_out',
      refId: id,
      amount: -amount,
      at: await getDebitTime(transaction),
    });
    await insertRollTransactions(transaction, [debit]);
    await deleteRollHold(transaction, id);
    // A sync or a restore can spend rolls that were held on this phone.
    await reconcileOverdraft(transaction);
  });

/** Credits a received gift. Returns false when it was already credited. */
export const creditGift = ({ database, locale }, { id, amount }) =>
  database.runTransaction(async transaction => {
    const credit = createRollTransaction(locale, {
      reason: 'gift_in',
      refId: id,
      amount,
    });
    if (await findRollTransaction(transaction, credit.id)) {
      return false;
    }
    await insertCredit(transaction, credit);
    return true;
  });
