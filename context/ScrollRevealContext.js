import { createContext } from 'react';

/** The `reveal` functions of the enclosing `ScrollContent`; see `useScrollReveal`. */
export const ScrollRevealContext = createContext({
  revealView: () => undefined,
  setFocusedField: () => undefined,
});
