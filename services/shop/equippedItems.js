import { DEFAULT_COMPANION_ID } from '../../constants/companions';
import { DEFAULT_ROOM_ID, findShopItem } from '../../constants/shopItems';

export const isItemLocked = (item, isMember) => item.memberOnly && !isMember;

export const isItemOwned = (item, ownedItems) =>
  item.priceRolls === 0 || ownedItems.some(({ itemId }) => itemId === item.id);

/**
 * Returns `{companionId, roomId, decorationIds}`. A merge can leave several
 * companions or rooms equipped: the latest wins. Without membership, the
 * defaults replace member items, whose stored flags are kept for a return.
 */
export const resolveEquippedItems = (ownedItems, isMember) => {
  const latestFirst = ownedItems
    .filter(({ equipped }) => equipped)
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .flatMap(({ itemId }) => findShopItem(itemId) ?? []);

  const resolveItemId = (type, defaultId) => {
    const item = latestFirst.find(candidate => candidate.type === type);
    return item && !isItemLocked(item, isMember) ? item.id : defaultId;
  };

  return {
    companionId: resolveItemId('companion', DEFAULT_COMPANION_ID),
    roomId: resolveItemId('room', DEFAULT_ROOM_ID),
    decorationIds: latestFirst
      .filter(
        item => item.type === 'decoration' && !isItemLocked(item, isMember),
      )
      .map(item => item.id)
      .sort(),
  };
};

export const isItemEquipped = (item, { companionId, roomId, decorationIds }) =>
  [companionId, roomId, ...decorationIds].includes(item.id);

/** Returns `equippedItems` as they would be with `item` equipped. */
export const previewItem = (equippedItems, item) => {
  if (isItemEquipped(item, equippedItems)) {
    return equippedItems;
  }
  const changes = {
    companion: { companionId: item.id },
    room: { roomId: item.id },
    decoration: { decorationIds: [...equippedItems.decorationIds, item.id] },
  };
  return { ...equippedItems, ...changes[item.type] };
};
