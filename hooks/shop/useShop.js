import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { previewItem } from '../../services/shop/equippedItems';
import {
  getItemAction,
  listItemsWithStatus,
} from '../../services/shop/itemStatus';
import { selectOwnedItems } from '../../store/shop/ownedItemsSlice';
import { buyItem, equipItem, unequipItem } from '../../store/shop/shopThunks';
import { useIsMember } from '../membership/useIsMember';
import { useAnnouncement } from '../useAnnouncement';
import { useGuardedAction } from '../useGuardedAction';
import { useEquippedItems } from './useEquippedItems';

const ITEM_THUNKS = { buy: buyItem, equip: equipItem, remove: unequipItem };

/** The Shop's selection, its preview and the action on the selected item. */
export const useShop = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const ownedItems = useSelector(selectOwnedItems);
  const equippedItems = useEquippedItems();
  const isMember = useIsMember();
  const [type, setType] = useState('companion');
  const [selectedId, setSelectedId] = useState(null);
  const [lastChange, setLastChange] = useState(null);

  const allItems = useMemo(
    () => listItemsWithStatus({ ownedItems, equippedItems, isMember }),
    [ownedItems, equippedItems, isMember],
  );
  const items = allItems.filter(item => item.type === type);
  const selectedItem =
    items.find(item => item.id === selectedId) ??
    items.find(item => item.isEquipped) ??
    items[0];
  const lastAction =
    lastChange?.itemId === selectedItem.id ? lastChange.action : null;
  const isJustBought = lastAction === 'buy' && selectedItem.isEquipped;
  // Without this, the second tap of a double tap on Buy would land on Remove.
  const action = isJustBought ? 'none' : getItemAction(selectedItem);
  useAnnouncement(isJustBought ? `${selectedItem.name} is yours.` : null);

  const { run, error, clearError } = useGuardedAction(async () => {
    if (action === 'join') {
      navigation.navigate('Membership');
      return;
    }
    setSelectedId(selectedItem.id);
    setLastChange({ itemId: selectedItem.id, action });
    await dispatch(ITEM_THUNKS[action](selectedItem.id));
    haptics.playSuccess();
  }, 'That couldn’t be saved. Try again.');

  const changeSelection = useCallback(
    itemId => {
      setSelectedId(itemId);
      setLastChange(null);
      clearError();
    },
    [clearError],
  );
  const selectItem = useCallback(
    itemId => {
      haptics.playSelection();
      changeSelection(itemId);
    },
    [changeSelection, haptics],
  );

  return {
    type,
    items: allItems,
    selectedItem,
    action,
    error,
    isJustBought,
    previewedItems:
      lastAction === 'remove'
        ? equippedItems
        : previewItem(equippedItems, selectedItem),
    ownedCount: allItems.filter(item => item.isOwned).length,
    runAction: run,
    selectItem,
    selectType: nextType => {
      setType(nextType);
      changeSelection(null);
    },
  };
};
