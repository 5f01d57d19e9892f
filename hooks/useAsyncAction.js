import { useState } from 'react';
import { useGuardedAction } from './useGuardedAction';

/** `useGuardedAction` with `isBusy`, which costs the caller two renders for each run. */
export const useAsyncAction = (action, failureMessage) => {
  const [isBusy, setIsBusy] = useState(false);

  const guardedAction = useGuardedAction(async (...args) => {
    setIsBusy(true);
    try {
      await action(...args);
    } finally {
      setIsBusy(false);
    }
  }, failureMessage);

  return { ...guardedAction, isBusy };
};
