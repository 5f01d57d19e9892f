import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Canvas } from '../Canvas';
import { useOscillation } from '../useOscillation';

/**
 * Draws `animation.Prop` and oscillates it every `animation.periodMs`.
 * `opacity`, `rotate`, `translateX` and `translateY` are optional [from, to]
 * ranges. Rotation pivots on (`pivotX`, `pivotY`), by default on the ceiling.
 */
export const AnimatedLayer = memo(({ animation, layout, size, isAnimated }) => {
  const {
    Prop,
    periodMs,
    pivotX = 0,
    pivotY = layout.ceilingY,
    opacity = [1, 1],
    rotate = ['0deg', '0deg'],
    translateX = [0, 0],
    translateY = [0, 0],
  } = animation;
  const { ceilingY, wallTop, viewBox, toFrame } = layout;
  const progress = useOscillation(periodMs, isAnimated);
  const interpolate = outputRange =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const pivot = toFrame(pivotX, pivotY, 0, 0);
  const motionStyle = {
    opacity: interpolate(opacity),
    transformOrigin: [pivot.left, pivot.top, 0],
    transform: [
      { translateX: interpolate(translateX) },
      { translateY: interpolate(translateY) },
      { rotate: interpolate(rotate) },
    ],
  };

  return (
    <Animated.View style={[styles.layer, motionStyle]}>
      <Canvas {...size} viewBox={viewBox}>
        <Prop wallTop={wallTop} ceilingY={ceilingY} />
      </Canvas>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
