import { useEffect, useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet } from 'react-native';
import { getCompanionName } from '../../../constants/companions';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { Companion } from './Companion';
import { FIGURE_ORIGIN } from './geometry';

export const REACTION_DURATION_MS = 1100;
const BOUNCE_DURATION_MS = 620;
const BOUNCE_KEYFRAMES = [0, 0.16, 0.45, 0.74, 0.88, 1];

/** A companion that bounces and shows a happy face when pressed. */
export const CompanionButton = ({ onPress, ...companionProps }) => {
  const { companionId, size } = companionProps;
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  // Presses since the reaction began; each one restarts it.
  const [pressCount, setPressCount] = useState(0);

  useEffect(() => {
    if (pressCount === 0) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setPressCount(0), REACTION_DURATION_MS);
    if (!isMotionReduced) {
      Animated.timing(progress, {
        toValue: 1,
        duration: BOUNCE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start();
    }
    return () => {
      clearTimeout(timeoutId);
      // setValue also stops the running animation.
      progress.setValue(0);
    };
  }, [isMotionReduced, pressCount, progress]);

  const handlePress = () => {
    setPressCount(count => count + 1);
    onPress();
  };

  const interpolate = outputRange =>
    progress.interpolate({ inputRange: BOUNCE_KEYFRAMES, outputRange });
  const transform = [
    { translateY: interpolate([0, 0, -0.07 * size, 0, 0, 0]) },
    { scaleX: interpolate([1, 1.12, 0.95, 1.06, 0.99, 1]) },
    { scaleY: interpolate([1, 0.84, 1.07, 0.93, 1.02, 1]) },
  ];

  return (
    <Pressable
      role="button"
      aria-label={getCompanionName(companionId)}
      onPress={handlePress}
    >
      <Animated.View style={[styles.figure, { transform }]}>
        <Companion {...companionProps} isHappy={pressCount > 0} />
      </Animated.View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  figure: { transformOrigin: FIGURE_ORIGIN },
});
