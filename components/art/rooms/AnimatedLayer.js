import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Canvas } from '../Canvas';
import { useOscillation } from '../useOscillation';

/**
 * Draws `animation.Prop` and oscillates it every `animation.periodMs`.
 * `opacity`, `rotate`, `translateX` and `translateY` are optional [from, to]
 * ranges. Rotation pivots on the ceiling at `pivotX`.
 */
export const AnimatedLayer = memo(({ animation, layout, size, isAnimated }) => {
  const {
    Prop,
    periodMs,
    pivotX = 0,
    opacity = [1, 1],
    rotate = ['0deg', '0deg'],
    translateX = [0, 0],
    translateY = [0, 0],
  } = animation;
  const { ceilingY, wallTop, viewBox, toFrame } = layout;
  const progress = useOscillation(periodMs, isAnimated);
  const interpolate = outputRange =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const motionStyle = {
    opacity: interpolate(opacity),
    transformOrigin: [toFrame(pivotX, ceilingY, 0, 0).left, 0, 0],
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
