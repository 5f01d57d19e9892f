import { startTransition, useEffect, useState } from 'react';

const PRELOAD_INTERVAL_MS = 400;

/**
 * Counts from 1 to `tabCount` after launch. Each step is an interruptible render,
 * so mounting a hidden tab yields to a tap. `navigation.preload` would not.
 */
export const usePreloadedTabCount = tabCount => {
  const [preloadedCount, setPreloadedCount] = useState(1);

  useEffect(() => {
    if (preloadedCount >= tabCount) {
      return;
    }
    const timerId = setTimeout(
      () => startTransition(() => setPreloadedCount(preloadedCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timerId);
  }, [preloadedCount, tabCount]);

  return preloadedCount;
};
