import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/**
 * Returns whether the screen is focused. Unlike `useIsFocused`, it changes in a
 * later, interruptible render, so the caller adds nothing to a navigation's frame.
 */
export const useDeferredFocus = () => {
  const [isFocused, setIsFocused] = useState(false);

  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsFocused(true));
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );

  return isFocused;
};
