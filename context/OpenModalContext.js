import { createContext, useCallback, useMemo, useState } from 'react';

/** Covers the longest iOS dismissal transition. */
const DISMISSAL_DURATION_MS = 500;

/**
 * `isModalOpen` is true while any modal is presented or being dismissed.
 * `registerModal()` counts one modal and returns the function that releases it.
 */
export const OpenModalContext = createContext({
  isModalOpen: false,
  registerModal: () => undefined,
});

export const OpenModalProvider = ({ children }) => {
  const [modalCount, setModalCount] = useState(0);
  const isModalOpen = modalCount > 0;

  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => {
      setTimeout(
        () => setModalCount(count => count - 1),
        DISMISSAL_DURATION_MS,
      );
    };
  }, []);
  const value = useMemo(
    () => ({ isModalOpen, registerModal }),
    [isModalOpen, registerModal],
  );

  return <OpenModalContext value={value}>{children}</OpenModalContext>;
};
