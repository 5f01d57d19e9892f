import { useCallback, useRef, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { getUserMessage, isUserError, logError } from '../utils/errors';

/**
 * Wraps an async user action. `run` ignores calls while one is in progress and
 * never rejects: `error` holds a UserError's message, or else `failureMessage`.
 */
export const useGuardedAction = (action, failureMessage) => {
  const { haptics } = usePlatform();
  const isRunningRef = useRef(false);
  const [error, setError] = useState(null);

  const run = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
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
    }
  };

  const clearError = useCallback(() => setError(null), []);

  return { run, error, clearError };
};
