import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors } from '../../theme';

const DOT_SIZE = 8;
const DOT_PITCH = 16;
const STRETCH = 20;
const DURATION_MS = 220;

/** The current page's dot is a pill, which pushes the later dots aside. */
export const PageDots = ({ pageIndex, pageCount }) => {
  const [position] = useState(() => new Animated.Value(pageIndex));
  const duration = useReducedMotion() ? 0 : DURATION_MS;

  useEffect(() => {
    const animation = Animated.timing(position, {
      toValue: pageIndex,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, pageIndex, position]);

  const getDotOffset = index =>
    position.interpolate({
      inputRange: [index - 1, index + 1],
      outputRange: [index * DOT_PITCH + STRETCH, index * DOT_PITCH],
      extrapolate: 'clamp',
    });
  const pillOffset = Animated.multiply(position, DOT_PITCH);
  const width = (pageCount - 1) * DOT_PITCH + DOT_SIZE + STRETCH;

  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={[styles.track, { width }]}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.dot,
            { transform: [{ translateX: getDotOffset(index) }] },
          ]}
        />
      ))}
      <Animated.View
        style={[
          styles.dot,
          styles.pill,
          { transform: [{ translateX: pillOffset }] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: DOT_SIZE, alignSelf: 'center' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.textOnLightMuted,
  },
  pill: { width: DOT_SIZE + STRETCH, backgroundColor: colors.accent },
});
