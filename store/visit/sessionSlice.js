import { createSlice } from '@reduxjs/toolkit';
import { createSessionDraft } from '../../services/visit/visitDraft';
import {
  sessionCancelled,
  sessionFinished,
  sessionStarted,
  visitSaved,
} from '../events';

const removeUnsavedSession = (state, sessionId) => {
  state.unsaved = state.unsaved.filter(({ id }) => id !== sessionId);
};

/** `openDraft` is the draft in the Log Visit sheet, or null while it is closed. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { running: null, unsaved: [], openDraft: null },
  reducers: {
    sessionsLoaded: (state, { payload: sessions }) => {
      state.running =
        sessions.find(session => session.state === 'running') ?? null;
      state.unsaved = sessions.filter(session => session.state === 'finished');
      if (state.unsaved.length > 0 && !state.running) {
        state.openDraft ??= createSessionDraft(
          state.unsaved[state.unsaved.length - 1],
        );
      }
    },
    sessionDiscarded: (state, { payload: sessionId }) =>
      removeUnsavedSession(state, sessionId),
    draftOpened: (state, { payload }) => {
      state.openDraft = payload;
    },
    draftClosed: state => {
      state.openDraft = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.running = payload;
      })
      .addCase(sessionFinished, (state, { payload }) => {
        state.running = null;
        state.unsaved.push(payload);
        state.openDraft ??= createSessionDraft(payload);
      })
      .addCase(sessionCancelled, state => {
        state.running = null;
      })
      .addCase(visitSaved, (state, { payload }) =>
        removeUnsavedSession(state, payload.visit.id),
      ),
});

export const { sessionsLoaded, sessionDiscarded, draftOpened, draftClosed } =
  sessionSlice.actions;

export const selectRunningSession = state => state.session.running;
export const selectUnsavedSessions = state => state.session.unsaved;
export const selectOpenDraft = state => state.session.openDraft;
