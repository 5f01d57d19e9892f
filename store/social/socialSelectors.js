import { createSelector } from '@reduxjs/toolkit';
import { listUnreadNotes } from '../../services/social/createSocialCache';
import {
  getDailyAllowance,
  isPending,
} from '../../services/social/dailyLimits';
import { formatAuthorName } from '../../services/social/socialText';
import { maskBlockedWords } from '../../services/social/wordFilter';
import { selectToday } from '../clockSlice';
import { selectIsMember } from '../membership/membershipSlice';
import { selectBalance } from '../walletSlice';

const selectCache = state => state.social.cache;
const selectOutbox = state => state.social.outbox;

export const selectProfile = state => selectCache(state).profile;
export const selectOutboxItems = state => selectOutbox(state).items;
export const selectNoteCount = state => selectCache(state).notes.length;
export const selectSyncErrorMessage = state => state.social.syncErrorMessage;
export const selectPresenceRevision = state => state.social.presenceRevision;

export const selectUnreadNoteIds = createSelector(selectCache, cache =>
  listUnreadNotes(cache).map(({ id }) => id),
);

export const selectAllowance = createSelector(
  [selectOutbox, selectToday, selectIsMember],
  getDailyAllowance,
);

/** The balance less the rolls of pending gifts. */
export const selectSpendableRolls = state =>
  Math.max(
    0,
    selectOutboxItems(state)
      .filter(item => item.type === 'gift' && isPending(item))
      .reduce((rolls, { amount }) => rolls - amount, selectBalance(state)),
  );

// Other people's names and notes reach the screens only through the selectors
// below, which apply the word filter.

export const selectFriends = createSelector(
  state => selectCache(state).friends,
  friends =>
    friends
      .map(friend => ({
        ...friend,
        displayName: maskBlockedWords(friend.displayName),
      }))
      .sort((first, second) =>
        first.displayName.localeCompare(second.displayName),
      ),
);

export const selectFriend = (state, id) =>
  selectFriends(state).find(({ friendId }) => friendId === id);

/** The user's wall, or that of `ownerId`, which is undefined until it loads. */
export const selectWallNotes = createSelector(
  (state, ownerId) =>
    ownerId ? state.social.friendWalls[ownerId] : selectCache(state).notes,
  state => selectProfile(state)?.anonymousId,
  (notes, myId) =>
    notes?.map(({ id, fromId, fromDisplayName, text, sentAt }) => ({
      id,
      fromId,
      authorName: fromId === myId ? 'You' : formatAuthorName(fromDisplayName),
      text: maskBlockedWords(text),
      sentAt: Date.parse(sentAt),
    })),
);
