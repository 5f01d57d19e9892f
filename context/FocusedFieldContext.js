import { createContext } from 'react';

/**
 * `setFocusedField(view)` asks the enclosing `ScrollContent` to keep `view`
 * visible. A null `view` ends the request.
 */
export const FocusedFieldContext = createContext(() => undefined);
