import { findShopItem } from '../../constants/shopItems';
import {
  listOwnedItems,
  upsertOwnedItems,
} from '../../repositories/shop/ownedItemRepository';
import {
  findRollTransaction,
  insertRollTransactions,
} from '../../repositories/shop/rollRepository';
import { UserError } from '../../utils/errors';
import { getDebitTime } from '../merge/overdraft';
import { getNextUpdatedAt } from '../merge/versionOrder';
import { createRollTransaction, requireSpendableRolls } from '../walletService';
import { isItemLocked, isItemOwned } from './equippedItems';

const requireAvailableItem = (itemId, isMember) => {
  const item = findShopItem(itemId);
  if (!item) {
    throw new Error(`Unknown itemId "${itemId}".`);
  }
  if (isItemLocked(item, isMember)) {
    throw new UserError('membership_required', `${item.name} is for members.`);
  }
  return item;
};

/** Sets the flag of `item`, and clears that of the companion or room it replaces. */
const writeEquippedFlag = (transaction, ownedItems, item, equipped) => {
  const updatedAt = Math.max(Date.now(), ...ownedItems.map(getNextUpdatedAt));
  const storedItem = ownedItems.find(({ itemId }) => itemId === item.id);
  const replacedItems = ownedItems.filter(
    ownedItem =>
      equipped &&
      item.type !== 'decoration' &&
      ownedItem !== storedItem &&
      ownedItem.equipped &&
      findShopItem(ownedItem.itemId)?.type === item.type,
  );
  return upsertOwnedItems(transaction, [
    ...replacedItems.map(ownedItem => ({
      ...ownedItem,
      equipped: false,
      updatedAt,
    })),
    {
      itemId: item.id,
      acquiredAt: storedItem?.acquiredAt ?? Date.now(),
      equipped,
      updatedAt,
    },
  ]);
};

export const loadOwnedItems = ({ database }) => listOwnedItems(database);

/** Pays for an item and equips it in one transaction. A repeat changes nothing. */
export const purchaseItem = ({ database, locale }, { itemId, isMember }) =>
  database.runTransaction(async transaction => {
    const item = requireAvailableItem(itemId, isMember);
    const ownedItems = await listOwnedItems(transaction);
    if (isItemOwned(item, ownedItems)) {
      return;
    }
    const payment = createRollTransaction(locale, {
      reason: 'purchase',
      refId: itemId,
      amount: -item.priceRolls,
      at: await getDebitTime(transaction),
    });
    // A sync can deliver the payment before the owned item.
    if (!(await findRollTransaction(transaction, payment.id))) {
      await requireSpendableRolls(transaction, item.priceRolls);
      await insertRollTransactions(transaction, [payment]);
    }
    await writeEquippedFlag(transaction, ownedItems, item, true);
  });

export const setItemEquipped = ({ database }, { itemId, equipped, isMember }) =>
  database.runTransaction(async transaction => {
    const item = requireAvailableItem(itemId, isMember);
    const ownedItems = await listOwnedItems(transaction);
    if (!isItemOwned(item, ownedItems)) {
      throw new UserError('item_not_owned', `You don’t own ${item.name} yet.`);
    }
    await writeEquippedFlag(transaction, ownedItems, item, equipped);
  });
