import { useState } from 'react';
import { useDeferredFocus } from '../../hooks/useDeferredFocus';

/** Like `Deferred`, but a preloaded tab mounts `children` only once it has been opened. */
export const DeferredUntilFocus = ({ children }) => {
  const isFocused = useDeferredFocus();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  return hasBeenFocused ? children : null;
};
