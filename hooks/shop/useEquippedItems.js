import { useSelector } from 'react-redux';
import { selectEquippedItems } from '../../store/shop';

/** Returns `{companionId, roomId, decorationIds}`, which are `RoomScene` props. */
export const useEquippedItems = () => useSelector(selectEquippedItems);
