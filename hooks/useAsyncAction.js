import { startTransition, useCallback, useRef, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { getUserMessage, isUserError, logError } from '../utils/errors';

/**
 * Wraps an async user action. `run` ignores calls while one is in progress and
 * never rejects: `error` holds a UserError's message, or else `failureMessage`.
 */
export const useAsyncAction = (action, failureMessage) => {
  const { haptics } = usePlatform();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  const run = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    // An action that ends within a frame then shows no spinner and causes no render.
    startTransition(() => setIsBusy(true));
    setError(null);
    try {
      await action(...args);
    } catch (caughtError) {
      if (!isUserError(caughtError)) {
        logError('A user action', caughtError);
      }
      haptics.playError();
      setError(getUserMessage(caughtError, failureMessage));
    } finally {
      isRunningRef.current = false;
      startTransition(() => setIsBusy(false));
    }
  };

  const clearError = useCallback(() => setError(null), []);

  return { run, isBusy, error, clearError };
};
