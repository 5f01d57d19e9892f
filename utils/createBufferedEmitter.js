import { createEmitter } from './createEmitter';

/** An emitter that keeps its latest event until there is a listener for it. */
export const createBufferedEmitter = () => {
  const emitter = createEmitter();
  let bufferedEvent = null;

  const emit = event => {
    bufferedEvent = emitter.hasListeners() ? null : event;
    emitter.emit(event);
  };

  const subscribe = listener => {
    const unsubscribe = emitter.subscribe(listener);
    if (bufferedEvent) {
      emit(bufferedEvent);
    }
    return unsubscribe;
  };

  return { emit, subscribe };
};
