import { useDeferredValue } from 'react';

/** Returns false in the first render, and true from a later, interruptible one. */
export const useIsAfterFirstRender = () => useDeferredValue(true, false);
