/** An emitter that keeps its latest event until there is a listener for it. */
export const createBufferedEmitter = () => {
  const listeners = new Set();
  let bufferedEvent = null;

  const emit = event => {
    bufferedEvent = listeners.size === 0 ? event : null;
    [...listeners].forEach(listener => listener(event));
  };

  const subscribe = listener => {
    listeners.add(listener);
    if (bufferedEvent) {
      emit(bufferedEvent);
    }
    return () => listeners.delete(listener);
  };

  return { emit, subscribe };
};
