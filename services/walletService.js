import { MAX_AWARDS_PER_DAY, ROLLS_PER_VISIT } from '../constants/rolls';
import {
  countAwards,
  findLastAwardDate,
  findRollTransaction,
  readBalance,
  readSpendableBalance,
  walletRecord,
} from '../repositories/shop/rollRepository';
import { getLocalDate } from '../utils/dates';
import { logError, UserError } from '../utils/errors';
import { formatCount, formatInteger } from '../utils/format';
import { insertCredit } from './merge/overdraft';

/** The id is deterministic, so a retry, a restore or a sync counts it once. */
export const createRollTransaction = (
  locale,
  { reason, refId, amount, at = Date.now() },
) => ({
  id: `${reason}:${refId}`,
  amount,
  reason,
  refId,
  at,
  localDate: getLocalDate(locale, at),
});

/** Returns the rolls for the next visit on a day with `awardCount` awards. */
export const getVisitAward = awardCount =>
  awardCount < MAX_AWARDS_PER_DAY ? ROLLS_PER_VISIT : 0;

/** Awards a visit at most once, within the daily cap. Returns its rolls. */
export const awardVisit = async (transaction, locale, visitId, awardedAt) => {
  const award = createRollTransaction(locale, {
    reason: 'visit',
    refId: visitId,
    amount: ROLLS_PER_VISIT,
    at: awardedAt,
  });
  if (await findRollTransaction(transaction, award.id)) {
    return award.amount;
  }
  const amount = getVisitAward(await countAwards(transaction, award.localDate));
  if (amount > 0) {
    await insertCredit(transaction, award);
  }
  return amount;
};

/**
 * Throws a UserError unless `amount` rolls can be spent. Call it in the
 * transaction that spends or holds them.
 */
export const requireSpendableRolls = async (transaction, amount) => {
  const { spendableRolls, heldRolls } = await readSpendableBalance(transaction);
  if (amount <= spendableRolls) {
    return;
  }
  const missingRolls = formatCount(amount - spendableRolls, 'more roll');
  const holdText =
    heldRolls > 0
      ? ` Gifts that are still being sent are holding ${formatInteger(
          heldRolls,
        )} of yours.`
      : '';
  throw new UserError(
    'insufficient_rolls',
    `You need ${missingRolls}.${holdText}`,
  );
};

export const readCachedWallet = ({ keyValueStore }) =>
  walletRecord.read(keyValueStore);

/** Computes the wallet from the roll transactions and caches it. */
export const loadWallet = async ({ database, keyValueStore, locale }) => {
  const wallet = {
    balance: await readBalance(database),
    lastAwardDate: await findLastAwardDate(database),
    awardsToday: await countAwards(database, getLocalDate(locale)),
  };
  try {
    walletRecord.write(keyValueStore, wallet);
  } catch (error) {
    // The next launch recomputes a stale cache, so the caller need not fail.
    logError('Caching the wallet', error);
  }
  return wallet;
};
