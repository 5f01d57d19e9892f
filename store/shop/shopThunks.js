import { shallowEqual } from 'react-redux';
import {
  loadOwnedItems,
  purchaseItem,
  setItemEquipped,
} from '../../services/shop/shopService';
import { selectIsMember } from '../membership/membershipSlice';
import { refreshRolls } from '../refreshRecords';
import { ownedItemsLoaded, selectOwnedItems } from './ownedItemsSlice';

const areListsEqual = (first, second) =>
  first.length === second.length &&
  first.every((entry, index) => shallowEqual(entry, second[index]));

/** Keeps the state's identity when nothing changed, so the room is not redrawn. */
export const refreshOwnedItems = () => async (dispatch, getState, platform) => {
  const ownedItems = await loadOwnedItems(platform);
  if (!areListsEqual(ownedItems, selectOwnedItems(getState()))) {
    dispatch(ownedItemsLoaded(ownedItems));
  }
};

const runItemChange =
  (changeItem, options) => async (dispatch, getState, platform) => {
    await changeItem(platform, {
      ...options,
      isMember: selectIsMember(getState()),
    });
    await dispatch(refreshOwnedItems());
    await dispatch(refreshRolls());
  };

export const buyItem = itemId => runItemChange(purchaseItem, { itemId });

export const equipItem = itemId =>
  runItemChange(setItemEquipped, { itemId, equipped: true });

export const unequipItem = itemId =>
  runItemChange(setItemEquipped, { itemId, equipped: false });
