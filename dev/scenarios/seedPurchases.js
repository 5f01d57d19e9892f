import { purchaseItem, setItemEquipped } from '../../services/shop/shopService';
import { loadWallet } from '../../services/walletService';

/** Buys `purchasedIds` from the seeded balance, and equips only `equippedIds`. */
export const seedPurchases = async (
  platform,
  { purchasedIds, equippedIds },
  isMember,
) => {
  for (const itemId of purchasedIds) {
    await purchaseItem(platform, { itemId, isMember });
    await setItemEquipped(platform, {
      itemId,
      equipped: false,
      isMember,
    });
  }
  for (const itemId of equippedIds) {
    await setItemEquipped(platform, { itemId, equipped: true, isMember });
  }
  await loadWallet(platform);
};
