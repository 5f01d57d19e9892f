/** `subscribe(listener)` returns the function that unsubscribes it. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: event => [...listeners].forEach(listener => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
};
