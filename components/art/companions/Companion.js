import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { DEFAULT_COMPANION_ID } from '../../../constants/companions';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { Canvas } from '../Canvas';
import { useOscillation } from '../useOscillation';
import { CompanionFigure, CompanionShadow } from './CompanionFigure';
import { FIGURE_ORIGIN, FIGURE_VIEW_BOX } from './geometry';
import { useBlink } from './useBlink';

export { CompanionFigure };

/** Each range maps the oscillation's 0 and 1. `lift` is a fraction of `size`. */
const BREATHING = {
  periodMs: 3400,
  lift: 0,
  scaleX: [1, 0.99],
  scaleY: [1, 1.028],
};
const HOPPING = {
  periodMs: 680,
  lift: 0.08,
  scaleX: [1.03, 0.98],
  scaleY: [0.96, 1.03],
};

const createTransform = (progress, motion, size) => {
  const interpolate = outputRange =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  return [
    { translateY: interpolate([0, -motion.lift * size]) },
    { scaleX: interpolate(motion.scaleX) },
    { scaleY: interpolate(motion.scaleY) },
  ];
};

/** `mood` is a key of POSES. `isHappy` replaces only the mood's face. */
export const Companion = memo(
  ({
    companionId = DEFAULT_COMPANION_ID,
    mood = 'idle',
    size,
    isAnimated = false,
    isHappy = false,
  }) => {
    const isMoving = !useReducedMotion() && isAnimated;
    const motion = mood === 'celebrating' ? HOPPING : BREATHING;
    const progress = useOscillation(motion.periodMs, isMoving);
    const isBlinking = useBlink(isMoving);
    const transform = createTransform(progress, motion, size);

    return (
      <View aria-hidden style={{ width: size, height: size }}>
        <Canvas width={size} viewBox={FIGURE_VIEW_BOX}>
          <CompanionShadow />
        </Canvas>
        <Animated.View style={[styles.figure, { transform }]}>
          <Canvas width={size} viewBox={FIGURE_VIEW_BOX}>
            <CompanionFigure
              companionId={companionId}
              mood={mood}
              isBlinking={isBlinking}
              isHappy={isHappy}
              hasShadow={false}
            />
          </Canvas>
        </Animated.View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  figure: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: FIGURE_ORIGIN,
  },
});
