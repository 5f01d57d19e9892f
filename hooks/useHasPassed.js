import { useEffect, useState } from 'react';

/**
 * Returns whether `timestamp` has passed, and re-renders when it does. The
 * result stays true if the clock is then set back.
 */
export const useHasPassed = timestamp => {
  const [passedTimestamp, setPassedTimestamp] = useState(null);

  useEffect(() => {
    if (timestamp === Infinity) {
      return;
    }
    const timerId = setTimeout(
      () => setPassedTimestamp(timestamp),
      Math.max(0, timestamp - Date.now()),
    );
    return () => clearTimeout(timerId);
  }, [timestamp]);

  return passedTimestamp === timestamp || Date.now() >= timestamp;
};
