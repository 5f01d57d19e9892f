import { createContext, useCallback, useState } from 'react';

/** Covers the longest iOS dismissal transition. */
const DISMISSAL_DURATION_MS = 500;

/** True while any modal is presented or being dismissed. */
export const IsModalOpenContext = createContext(false);

/** `registerModal()` counts one modal and returns the function that releases it. */
export const RegisterModalContext = createContext(() => undefined);

export const OpenModalProvider = ({ children }) => {
  const [modalCount, setModalCount] = useState(0);

  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => {
      setTimeout(
        () => setModalCount(count => count - 1),
        DISMISSAL_DURATION_MS,
      );
    };
  }, []);

  return (
    <RegisterModalContext value={registerModal}>
      <IsModalOpenContext value={modalCount > 0}>{children}</IsModalOpenContext>
    </RegisterModalContext>
  );
};
