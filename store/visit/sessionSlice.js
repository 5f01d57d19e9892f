import { createSlice } from '@reduxjs/toolkit';
import { createSessionDraft } from '../../services/visit/visitDraft';
import {
  sessionCancelled,
  sessionFinished,
  sessionStarted,
  visitSaved,
} from '../events';

const removeUnsavedDraft = (state, draftId) => {
  state.unsavedDrafts = state.unsavedDrafts.filter(({ id }) => id !== draftId);
};

const initialState = {
  running: null,
  // Finished sessions, and untimed entries that were dismissed half filled in.
  unsavedDrafts: [],
  // The draft in the Log Visit sheet, or null while the sheet is closed.
  openDraft: null,
  // The payload of the latest `visitSaved`, to which the companion responds.
  lastSave: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionsLoaded: (state, { payload: sessions }) => {
      state.running =
        sessions.find(session => session.state === 'running') ?? null;
      state.unsavedDrafts = sessions
        .filter(session => session.state === 'finished')
        .map(createSessionDraft);
      state.openDraft = state.running
        ? null
        : state.unsavedDrafts.at(-1) ?? null;
    },
    draftOpened: (state, { payload }) => {
      state.openDraft = payload;
    },
    draftClosed: state => {
      state.openDraft = null;
    },
    /** Closes the sheet and keeps the draft, with its `fields`, for later. */
    draftPostponed: (state, { payload: draft }) => {
      removeUnsavedDraft(state, draft.id);
      state.unsavedDrafts.push(draft);
      state.openDraft = null;
    },
    draftDiscarded: (state, { payload: draftId }) =>
      removeUnsavedDraft(state, draftId),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload: session }) => {
        state.running = session;
      })
      .addCase(sessionFinished, (state, { payload: session }) => {
        const draft = createSessionDraft(session);
        state.running = null;
        state.unsavedDrafts.push(draft);
        state.openDraft ??= draft;
      })
      .addCase(sessionCancelled, state => {
        state.running = null;
      })
      .addCase(visitSaved, (state, { payload }) => {
        removeUnsavedDraft(state, payload.visit.id);
        state.lastSave = payload;
      }),
});

export const {
  sessionsLoaded,
  draftOpened,
  draftClosed,
  draftPostponed,
  draftDiscarded,
} = sessionSlice.actions;

export const selectRunningSession = state => state.session.running;
export const selectUnsavedDrafts = state => state.session.unsavedDrafts;
export const selectOpenDraft = state => state.session.openDraft;
export const selectIsDraftOpen = state => state.session.openDraft !== null;
export const selectLastSave = state => state.session.lastSave;
