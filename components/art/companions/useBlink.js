import { useEffect, useState } from 'react';

export const BLINK_INTERVAL_MS = 3800;
export const BLINK_DURATION_MS = 140;

/** Returns true while the eyes are closed. */
export const useBlink = isEnabled => {
  const [isClosed, setIsClosed] = useState(false);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setIsClosed(!isClosed),
      isClosed ? BLINK_DURATION_MS : BLINK_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isClosed, isEnabled]);

  return isEnabled && isClosed;
};
