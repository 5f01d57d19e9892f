import { useState } from 'react';

/** Returns `[width, onLayout]`; `width` is 0 until the first layout. */
export const useLayoutWidth = () => {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width)];
};
