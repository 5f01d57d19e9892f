import { createEmitter } from '../../utils/createEmitter';

/**
 * The push interface with events on demand. It also forwards the events of
 * `source`, an optional real adapter.
 */
export const createFakePush = source => {
  const { subscribe, emit } = createEmitter();
  let isRegistered = false;
  source?.subscribeToEvents(emit);

  return {
    registerDevice: api => {
      const unregisterSource = source?.registerDevice(api);
      isRegistered = true;
      return () => {
        isRegistered = false;
        unregisterSource?.();
      };
    },
    subscribeToEvents: subscribe,
    isRegistered: () => isRegistered,
    /** `event` is `{type: 'note' | 'gift', id}`. It is dropped unless registered. */
    emitEvent: event => {
      if (isRegistered) {
        emit(event);
      }
    },
  };
};
