/** `outcome` is 'success', 'cancelled', 'failed' or 'pending'. */
export const createFakeAppLock = ({ savedOptions, onChange } = {}) => {
  let options = {
    method: 'faceId',
    outcome: 'success',
    wasHidden: true,
    ...savedOptions,
  };
  const status = { hasItem: false, isCoverEnabled: false, promptCount: 0 };
  let resolvePrompt = null;

  return {
    getMethod: async () => options.method,
    authenticate: async () => {
      status.promptCount += 1;
      status.hasItem = true;
      if (options.outcome === 'failed') {
        throw new Error('Simulated authentication failure.');
      }
      if (options.outcome === 'pending') {
        return new Promise(resolve => {
          resolvePrompt = resolve;
        });
      }
      return options.outcome === 'success';
    },
    removeItem: async () => {
      status.hasItem = false;
    },
    setCoverEnabled: isEnabled => {
      status.isCoverEnabled = isEnabled;
    },
    consumeWasHidden: () => options.wasHidden,

    getStatus: () => ({ ...status }),
    getOptions: () => options,
    setOptions: changes => {
      options = { ...options, ...changes };
      onChange?.(options);
    },
    /** Ends the prompt that the outcome 'pending' left open. */
    resolvePrompt: isAuthenticated => resolvePrompt(isAuthenticated),
  };
};
