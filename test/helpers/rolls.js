import { insertRollTransactions } from '../../repositories/shop/rollRepository';
import { createRollTransaction } from '../../services/walletService';
import { createId } from '../../utils/ids';

/** Adds `amount` rolls to the balance, as a received gift. */
export const grantRolls = ({ database, locale }, amount) =>
  insertRollTransactions(database, [
    createRollTransaction(locale, {
      reason: 'gift_in',
      refId: createId(),
      amount,
    }),
  ]);
