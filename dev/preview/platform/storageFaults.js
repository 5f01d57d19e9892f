const getKey = operation => `storageFault.${operation}`;

/**
 * Simulated storage failures; `operation` is 'read' or 'write'. They are kept
 * in sessionStorage so that a launch can fail too.
 */
export const storageFaults = {
  isFailing: operation => sessionStorage.getItem(getKey(operation)) === 'true',
  setFailing: (operation, isFailing) =>
    sessionStorage.setItem(getKey(operation), String(isFailing)),
  throwIfFailing: operation => {
    if (storageFaults.isFailing(operation)) {
      throw new Error(`Simulated storage ${operation} failure`);
    }
  },
};
