import { createSlice } from '@reduxjs/toolkit';
import {
  EMPTY_OUTBOX,
  EMPTY_SOCIAL_CACHE,
} from '../../repositories/social/socialRecords';

const initialState = {
  cache: EMPTY_SOCIAL_CACHE,
  outbox: EMPTY_OUTBOX,
  // Why the latest sync failed, or null.
  syncErrorMessage: null,
  // The notes of each friend's wall that was opened since launch, by friend id.
  friendWalls: {},
  // Increases each time the server accepts this user's presence.
  presenceRevision: 0,
};

export const socialSlice = createSlice({
  name: 'social',
  initialState,
  reducers: {
    socialStateChanged: (state, { payload }) => ({ ...state, ...payload }),
    friendWallLoaded: (state, { payload: { ownerId, notes } }) => {
      state.friendWalls[ownerId] = notes;
    },
    noteDelivered: (state, { payload: { id, toId, text, queuedAt } }) => {
      const notes = state.friendWalls[toId];
      if (notes && !notes.some(note => note.id === id)) {
        const fromId = state.cache.profile?.anonymousId;
        const sentAt = new Date(queuedAt).toISOString();
        notes.unshift({ id, fromId, text, sentAt });
      }
    },
    presenceSent: state => {
      state.presenceRevision++;
    },
  },
});

export const {
  socialStateChanged,
  friendWallLoaded,
  noteDelivered,
  presenceSent,
} = socialSlice.actions;
