import { memo, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme';

const WIDTH = 32;
const HEIGHT = 76;
const TUBE_WIDTH = 24;
const TUBE_INSET = (WIDTH - TUBE_WIDTH) / 2;
const LIFT_DISTANCE = 9;
// The liquid's box is centred on its surface, so that it tilts about the surface.
const LIQUID_RADIUS = 70;
const SURFACE_OFFSET = 16;
const LIQUID_PATH = 'M0 70H52Q61 67.5 70 70T88 70H140V140H0Z';
const GLASS_PATH = 'M2.5 2h27M4 2v60a12 12 0 0 0 24 0V2';
const GLASS_COLOR = '#8A8A8A';

const useVialAnimation = (isSelected, isMotionReduced) => {
  const [lift] = useState(() => new Animated.Value(isSelected ? 1 : 0));
  const [tilt] = useState(() => new Animated.Value(0));
  const hasMovedRef = useRef(false);

  useEffect(() => {
    // A vial that has never been selected is already at rest.
    hasMovedRef.current ||= isSelected;
    if (!hasMovedRef.current) {
      return undefined;
    }
    const liftTarget = isSelected ? 1 : 0;
    if (isMotionReduced) {
      lift.setValue(liftTarget);
      tilt.setValue(0);
      return undefined;
    }
    if (isSelected) {
      tilt.setValue(1);
    }
    const animation = Animated.parallel([
      Animated.spring(lift, {
        toValue: liftTarget,
        stiffness: 380,
        damping: 24,
        useNativeDriver: true,
      }),
      Animated.spring(tilt, {
        toValue: 0,
        stiffness: 240,
        damping: 7,
        useNativeDriver: true,
      }),
    ]);
    animation.start();
    return () => animation.stop();
  }, [isSelected, isMotionReduced, lift, tilt]);

  return {
    translateY: lift.interpolate({
      inputRange: [0, 1],
      outputRange: [0, -LIFT_DISTANCE],
    }),
    rotate: tilt.interpolate({
      inputRange: [-1, 1],
      outputRange: ['-22deg', '22deg'],
    }),
  };
};

/** A decorative vial of the flat colour `hex`. When selected it lifts and its liquid settles. */
export const Vial = memo(({ hex, isSelected, isMotionReduced }) => {
  const { translateY, rotate } = useVialAnimation(isSelected, isMotionReduced);
  return (
    <Animated.View style={[styles.vial, { transform: [{ translateY }] }]}>
      <View style={styles.tube}>
        <Animated.View style={[styles.liquid, { transform: [{ rotate }] }]}>
          <Svg width={LIQUID_RADIUS * 2} height={LIQUID_RADIUS * 2}>
            <Path d={LIQUID_PATH} fill={hex} />
          </Svg>
        </Animated.View>
      </View>
      <View>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d="M8.5 25v20"
            stroke={colors.lightSurface}
            strokeOpacity={0.45}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Path
            d={GLASS_PATH}
            fill="none"
            stroke={isSelected ? colors.textOnLight : GLASS_COLOR}
            strokeWidth={isSelected ? 2.4 : 1.3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  vial: {
    width: WIDTH,
    height: HEIGHT,
    marginTop: LIFT_DISTANCE,
    pointerEvents: 'none',
  },
  tube: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: TUBE_INSET,
    width: TUBE_WIDTH,
    overflow: 'hidden',
    borderBottomLeftRadius: TUBE_WIDTH / 2,
    borderBottomRightRadius: TUBE_WIDTH / 2,
  },
  liquid: {
    position: 'absolute',
    top: SURFACE_OFFSET - LIQUID_RADIUS,
    left: TUBE_WIDTH / 2 - LIQUID_RADIUS,
    width: LIQUID_RADIUS * 2,
    height: LIQUID_RADIUS * 2,
  },
});
