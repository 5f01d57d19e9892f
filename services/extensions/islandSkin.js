import { ISLAND_SKINS } from '../../constants/islandSkins';
import { isItemLocked } from '../shop/equippedItems';

/** Returns the default for an unknown `skinId`, or a locked one. */
export const resolveIslandSkin = (skinId, isMember) =>
  ISLAND_SKINS.find(
    skin => skin.id === skinId && !isItemLocked(skin, isMember),
  ) ?? ISLAND_SKINS[0];
