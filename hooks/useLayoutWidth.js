import { useState } from 'react';

/** Returns `[width, onLayout]`; `width` is `estimatedWidth` until the first layout. */
export const useLayoutWidth = (estimatedWidth = 0) => {
  const [width, setWidth] = useState(estimatedWidth);
  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A hidden screen can report 0, which would unmount what depends on `width`.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  };
  return [width, handleLayout];
};
