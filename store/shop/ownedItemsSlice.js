import { createSelector, createSlice } from '@reduxjs/toolkit';
import { resolveEquippedItems } from '../../services/shop/equippedItems';
import { selectIsMember } from '../membership/membershipSlice';

export const ownedItemsSlice = createSlice({
  name: 'ownedItems',
  initialState: [],
  reducers: { ownedItemsLoaded: (_, { payload }) => payload },
});

export const { ownedItemsLoaded } = ownedItemsSlice.actions;

export const selectOwnedItems = state => state.ownedItems;

/** Returns `{companionId, roomId, decorationIds}`. */
export const selectEquippedItems = createSelector(
  [selectOwnedItems, selectIsMember],
  resolveEquippedItems,
);
