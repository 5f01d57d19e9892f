import {
  MAX_PRESENCE_DELAY_MS,
  PRESENCE_LIFETIME_MS,
} from '../../constants/social';
import { createTaskQueue } from '../../utils/createTaskQueue';

/**
 * Sends "sitting" and "stood" in order, once each, with no retry.
 * `resumedSession` is a session that an earlier launch may have announced.
 */
export const createPresenceReporter = (api, { resumedSession, onSent }) => {
  const enqueueTask = createTaskQueue();
  let announcedSession = resumedSession;

  const sendState = state =>
    enqueueTask(() => api.setPresence(state)).then(onSent, () => {});

  const reportSitting = async session => {
    if (Date.now() - session.startedAt <= MAX_PRESENCE_DELAY_MS) {
      announcedSession = session;
      await sendState('sitting');
    }
  };

  /** Sends nothing unless the server may still count this user. */
  const reportStood = async () => {
    const session = announcedSession;
    announcedSession = null;
    const maxAgeMs = PRESENCE_LIFETIME_MS + MAX_PRESENCE_DELAY_MS;
    if (session && Date.now() - session.startedAt <= maxAgeMs) {
      await sendState('stood');
    }
  };

  return { reportSitting, reportStood };
};
