import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';

/**
 * Mounts `children` in an interruptible render after the first one, so that
 * content below the fold does not delay a screen's first frame.
 */
export const Deferred = ({ children }) =>
  useIsAfterFirstRender() ? children : null;
