import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

/** Returns an Animated.Value that runs 0, 1, 0 every `periodMs`, or rests at 0. */
export const useOscillation = (periodMs, isEnabled) => {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const animateTo = toValue =>
      Animated.timing(progress, {
        toValue,
        duration: periodMs / 2,
        easing: Easing.inOut(Easing.sin),
        useNativeDriver: true,
      });
    const loop = Animated.loop(Animated.sequence([animateTo(1), animateTo(0)]));
    loop.start();
    return () => {
      loop.stop();
      progress.setValue(0);
    };
  }, [isEnabled, periodMs, progress]);

  return progress;
};
