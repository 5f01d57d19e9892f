import { MAX_DURATION_SEC } from '../../constants/visit';
import {
  deleteSession,
  findRunningSession,
  listSessions,
  upsertSession,
} from '../../repositories/visit/sessionRepository';
import { MS_PER_SECOND } from '../../utils/dates';
import { createId } from '../../utils/ids';

export const hasExpired = (session, timestamp) =>
  timestamp - session.startedAt > MAX_DURATION_SEC * MS_PER_SECOND;

/** Clamped to the valid range, since the clock can be set back during a visit. */
export const getElapsedSeconds = (session, timestamp) => {
  const seconds = Math.floor((timestamp - session.startedAt) / MS_PER_SECOND);
  return Math.min(Math.max(seconds, 0), MAX_DURATION_SEC);
};

export const loadSessions = ({ database }) => listSessions(database);

/** Returns the new session, or null when one is already running. */
export const startSession = (
  { database, locale },
  { id = createId(), startedAt = Date.now() } = {},
) =>
  database.runTransaction(async transaction => {
    if (await findRunningSession(transaction)) {
      return null;
    }
    const session = {
      id,
      startedAt,
      utcOffsetMinutes: locale.getUtcOffsetMinutes(startedAt),
      state: 'running',
      durationSec: null,
      needsReview: false,
    };
    await upsertSession(transaction, session);
    return session;
  });

/** Returns the finished session, or null when none was running. */
export const finishSession = ({ database }, finishedAt = Date.now()) =>
  database.runTransaction(async transaction => {
    const runningSession = await findRunningSession(transaction);
    if (!runningSession) {
      return null;
    }
    const session = {
      ...runningSession,
      state: 'finished',
      durationSec: getElapsedSeconds(runningSession, finishedAt),
      needsReview: hasExpired(runningSession, finishedAt),
    };
    await upsertSession(transaction, session);
    return session;
  });

/** Removes a running or a finished session without saving a visit. */
export const discardSession = ({ database }, sessionId) =>
  deleteSession(database, sessionId);
