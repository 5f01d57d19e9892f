import { SHOP_ITEMS } from '../../constants/shopItems';
import { isItemEquipped, isItemLocked, isItemOwned } from './equippedItems';

/** Returns the catalogue, each item with `isOwned`, `isEquipped` and `isLocked`. */
export const listItemsWithStatus = ({ ownedItems, equippedItems, isMember }) =>
  SHOP_ITEMS.map(item => ({
    ...item,
    isOwned: isItemOwned(item, ownedItems),
    isEquipped: isItemEquipped(item, equippedItems),
    isLocked: isItemLocked(item, isMember),
  }));

/** Returns 'join', 'buy', 'equip', 'remove' or 'none' for an item with status. */
export const getItemAction = ({ type, isOwned, isEquipped, isLocked }) => {
  if (isLocked) {
    return 'join';
  }
  if (!isEquipped) {
    return isOwned ? 'equip' : 'buy';
  }
  return type === 'decoration' ? 'remove' : 'none';
};
