import fc from 'fast-check';
import { findShopItem, SHOP_ITEMS } from '../../../constants/shopItems';
import {
  loadOwnedItems,
  purchaseItem,
} from '../../../services/shop/shopService';
import { deleteVisit } from '../../../services/visit/visitService';
import { loadWallet } from '../../../services/walletService';
import { MS_PER_DAY } from '../../../utils/dates';
import { isUserError } from '../../../utils/errors';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { listAllVisits, logVisit } from '../../helpers/visits';

const AFFORDABLE_ITEM_IDS = SHOP_ITEMS.filter(
  item => item.priceRolls <= 400,
).map(item => item.id);

const defineOperation = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const operationArbitrary = fc.oneof(
  defineOperation(12, 'visit'),
  defineOperation(2, 'deletion', { index: fc.nat() }),
  defineOperation(1, 'nextDay'),
  defineOperation(4, 'purchases', {
    itemIds: fc.array(fc.constantFrom(...AFFORDABLE_ITEM_IDS), {
      minLength: 1,
      maxLength: 3,
    }),
    isMember: fc.boolean(),
  }),
);

const ignoreRefusal = error => {
  if (!isUserError(error)) {
    throw error;
  }
};

/** Each returns the rolls that it earned, if any. */
const OPERATIONS = {
  visit: async platform => (await logVisit(platform)).awardedRolls,
  deletion: async (platform, { index }) => {
    const visits = await listAllVisits(platform);
    if (visits.length > 0) {
      await deleteVisit(platform, visits[index % visits.length].id);
    }
  },
  nextDay: () => {
    jest.setSystemTime(Date.now() + MS_PER_DAY);
  },
  purchases: async (platform, { itemIds, isMember }) => {
    await Promise.all(
      itemIds.map(itemId =>
        purchaseItem(platform, { itemId, isMember }).catch(ignoreRefusal),
      ),
    );
  },
};

const sumRollTransactions = async ({ database }) =>
  (
    await database.query('SELECT TOTAL(amount) AS total FROM roll_transactions')
  )[0].total;

const sumOwnedPrices = async platform =>
  (await loadOwnedItems(platform)).reduce(
    (total, { itemId }) => total + findShopItem(itemId).priceRolls,
    0,
  );

test('over any visits, deletions and purchases, the balance equals the sum of the roll transactions and is never negative', async () => {
  let maxSpentRolls = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 60, size: 'max' }),
      async operations => {
        const platform = await createTestPlatform();
        let earnedRolls = 0;
        for (const operation of operations) {
          earnedRolls +=
            (await OPERATIONS[operation.type](platform, operation)) ?? 0;
          const { balance } = await loadWallet(platform);
          const spentRolls = await sumOwnedPrices(platform);
          maxSpentRolls = Math.max(maxSpentRolls, spentRolls);

          expect(balance).toBe(await sumRollTransactions(platform));
          expect(balance).toBe(earnedRolls - spentRolls);
          expect(balance).toBeGreaterThanOrEqual(0);
        }
      },
    ),
    { seed: 20260617, numRuns: 40 },
  );

  // Guards against a generator that never reaches a second purchase.
  expect(maxSpentRolls).toBeGreaterThanOrEqual(130);
}, 30000);
