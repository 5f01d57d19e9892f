import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 300;

/**
 * Ignores touches briefly after it mounts or `isActive` becomes true, so that the
 * second tap of a double tap cannot press a control that the first one revealed.
 */
export const DoubleTapGuard = ({ isActive = true, style, children }) => {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const timerId = setTimeout(
      () => setIsBlocking(false),
      DOUBLE_TAP_WINDOW_MS,
    );
    return () => {
      clearTimeout(timerId);
      setIsBlocking(true);
    };
  }, [isActive]);

  return (
    <View
      collapsable={false}
      pointerEvents={isBlocking ? 'none' : 'auto'}
      style={style}
    >
      {children}
    </View>
  );
};
