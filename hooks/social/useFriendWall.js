import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SOCIAL_POLL_INTERVAL_MS } from '../../constants/social';
import { isPending } from '../../services/social/dailyLimits';
import {
  selectOutboxItems,
  selectWallNotes,
} from '../../store/social/socialSelectors';
import { loadFriendWall, refreshSocial } from '../../store/social/socialThunks';
import { getUserMessage } from '../../utils/errors';
import { useScreenPolling } from './useScreenPolling';

/** Returns a friend's notes, with the user's pending ones first. */
export const useFriendWall = ownerId => {
  const dispatch = useDispatch();
  const postedNotes = useSelector(state => selectWallNotes(state, ownerId));
  const outboxItems = useSelector(selectOutboxItems);
  const [errorMessage, setErrorMessage] = useState(null);

  const reload = useCallback(async () => {
    try {
      await dispatch(loadFriendWall(ownerId));
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(getUserMessage(error, 'This wall couldn’t be loaded.'));
      if (error.code === 'not_friends') {
        dispatch(refreshSocial());
      }
    }
  }, [dispatch, ownerId]);
  useScreenPolling(reload, SOCIAL_POLL_INTERVAL_MS);

  const pendingNotes = outboxItems
    .filter(item => item.type === 'note' && item.toId === ownerId)
    .filter(isPending)
    .filter(item => !postedNotes?.some(({ id }) => id === item.id))
    .map(({ id, text }) => ({ id, text, authorName: 'You', isPending: true }))
    .reverse();

  return {
    notes: [...pendingNotes, ...(postedNotes ?? [])],
    isLoaded: postedNotes !== undefined,
    errorMessage,
    reload,
  };
};
