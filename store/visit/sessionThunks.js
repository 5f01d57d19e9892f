import * as sessionService from '../../services/visit/sessionService';
import { sessionCancelled, sessionFinished, sessionStarted } from '../events';
import {
  draftDiscarded,
  selectRunningSession,
  sessionsLoaded,
} from './sessionSlice';

export const loadSessions = () => async (dispatch, _, platform) => {
  dispatch(sessionsLoaded(await sessionService.loadSessions(platform)));
};

/** `options` can give the session's `id` and `startedAt`. */
export const startSession = options => async (dispatch, _, platform) => {
  const session = await sessionService.startSession(platform, options);
  if (session) {
    dispatch(sessionStarted(session));
  }
};

export const finishSession = finishedAt => async (dispatch, _, platform) => {
  const session = await sessionService.finishSession(platform, finishedAt);
  if (session) {
    dispatch(sessionFinished(session));
  }
};

export const finishExpiredSession =
  (timestamp = Date.now()) =>
  async (dispatch, getState) => {
    const session = selectRunningSession(getState());
    if (session && sessionService.hasExpired(session, timestamp)) {
      await dispatch(finishSession(timestamp));
    }
  };

export const cancelSession = () => async (dispatch, getState, platform) => {
  const session = selectRunningSession(getState());
  if (session) {
    await sessionService.discardSession(platform, session.id);
    dispatch(sessionCancelled(session));
  }
};

export const discardDraft = draftId => async (dispatch, _, platform) => {
  await sessionService.discardSession(platform, draftId);
  dispatch(draftDiscarded(draftId));
};
