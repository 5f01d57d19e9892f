import { SOCIAL_POLL_INTERVAL_MS } from '../../constants/social';
import { createEmitter } from '../../utils/createEmitter';

/**
 * The push interface without a vendor. After `registerDevice(api)`, which returns
 * the function that unregisters, it polls while the app is in the foreground and
 * emits `{type: 'note' | 'gift', id}` once for each unread note or waiting gift.
 */
export const createPollingPush = ({ appState, network }) => {
  const { subscribe, emit } = createEmitter();

  const listEvents = async api => {
    const [notes, gifts] = await Promise.all([
      api.listNotes(),
      api.listGifts(),
    ]);
    return [
      ...notes
        .filter(({ readAt }) => !readAt)
        .map(({ id }) => ({ type: 'note', id })),
      ...gifts.map(({ id }) => ({ type: 'gift', id })),
    ];
  };

  const registerDevice = api => {
    let emittedIds = new Set();
    let isRegistered = true;
    let timerId;

    const emitNewEvents = events => {
      const newEvents = events.filter(({ id }) => !emittedIds.has(id));
      emittedIds = new Set(events.map(({ id }) => id));
      if (isRegistered) {
        newEvents.forEach(event => emit(event));
      }
    };

    const schedulePoll = (delayMs = SOCIAL_POLL_INTERVAL_MS) => {
      timerId = setTimeout(async () => {
        let retryAfterMs = 0;
        if (appState.getState() === 'active' && network.isOnline()) {
          try {
            emitNewEvents(await listEvents(api));
          } catch (error) {
            retryAfterMs = error.retryAfterMs ?? 0;
          }
        }
        if (isRegistered) {
          schedulePoll(SOCIAL_POLL_INTERVAL_MS + retryAfterMs);
        }
      }, delayMs);
    };

    schedulePoll();
    return () => {
      isRegistered = false;
      clearTimeout(timerId);
    };
  };

  return { registerDevice, subscribeToEvents: subscribe };
};
