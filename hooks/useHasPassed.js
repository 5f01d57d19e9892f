import { useEffect, useState } from 'react';

/** Returns whether `timestamp` has passed, and re-renders when it does. */
export const useHasPassed = timestamp => {
  const [passedTimestamp, setPassedTimestamp] = useState(null);
  const hasPassed = passedTimestamp === timestamp || Date.now() >= timestamp;

  useEffect(() => {
    if (hasPassed || timestamp === Infinity) {
      return;
    }
    const timerId = setTimeout(
      () => setPassedTimestamp(timestamp),
      timestamp - Date.now(),
    );
    return () => clearTimeout(timerId);
  }, [hasPassed, timestamp]);

  return hasPassed;
};
