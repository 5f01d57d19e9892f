import { useState } from 'react';
import { useAsyncAction } from '../useAsyncAction';

/**
 * `useAsyncAction` for `action(onProgress)`. `progress` is the last reported
 * fraction while the action runs, and otherwise null.
 */
export const useProgressAction = (action, failureMessage) => {
  const [progress, setProgress] = useState(null);
  const asyncAction = useAsyncAction(async () => {
    try {
      await action(setProgress);
    } finally {
      setProgress(null);
    }
  }, failureMessage);
  return { ...asyncAction, progress };
};
