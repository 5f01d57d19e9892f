import { insertRollTransactions } from '../../repositories/shop/rollRepository';
import { upsertVisits } from '../../repositories/visit/visitRepository';
import {
  createRollTransaction,
  getVisitAward,
  loadWallet,
} from '../../services/walletService';
import { generateVisits } from './generateVisits';

const createAwards = (locale, visits) => {
  const awardCounts = new Map();
  return visits.flatMap(({ id, localDate, startedAt }) => {
    const awardCount = awardCounts.get(localDate) ?? 0;
    awardCounts.set(localDate, awardCount + 1);
    const amount = getVisitAward(awardCount);
    return amount === 0
      ? []
      : createRollTransaction(locale, {
          reason: 'visit',
          refId: id,
          amount,
          at: startedAt,
        });
  });
};

/**
 * Stores generated visits and their rolls in a migrated database, and returns
 * the visits. `options` are those of `generateVisits`.
 */
export const seedHistory = async (platform, options) => {
  const visits = generateVisits(platform.locale, options);
  await platform.database.runTransaction(async transaction => {
    await upsertVisits(transaction, visits);
    await insertRollTransactions(
      transaction,
      createAwards(platform.locale, visits),
    );
  });
  await loadWallet(platform);
  return visits;
};
