import { recordsChanged } from '../events';
import { ownedItemsSlice } from './ownedItemsSlice';
import { refreshOwnedItems } from './shopThunks';

export { selectEquippedItems } from './ownedItemsSlice';

export const shopFeature = {
  slices: [ownedItemsSlice],
  registerListeners: startListening =>
    startListening({
      actionCreator: recordsChanged,
      effect: (_, { dispatch }) => dispatch(refreshOwnedItems()),
    }),
  loadState: refreshOwnedItems,
};
