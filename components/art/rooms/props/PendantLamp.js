import { memo } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';
import { Canvas } from '../../Canvas';
import { palette } from '../../palette';
import { Line, Outlined, ShadedShape } from '../../shapes';
import { useOscillation } from '../../useOscillation';

const SWING_PERIOD_MS = 5200;
const CENTER_X = 176;
const WIDTH = 90;
const HEIGHT_BELOW_CORD = 70;

/** Hangs from the top edge of the scene and sways. */
export const PendantLamp = memo(({ layout, isAnimated }) => {
  const { ceilingY, wallTop, toFrame } = layout;
  const progress = useOscillation(SWING_PERIOD_MS, isAnimated);
  const rotate = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['-1.5deg', '2.5deg'],
  });
  const cordLength = (wallTop - ceilingY) * 1.3 - 6;
  const height = cordLength + HEIGHT_BELOW_CORD;
  const frame = toFrame(CENTER_X - WIDTH / 2, ceilingY - 2, WIDTH, height);

  return (
    <Animated.View style={[styles.lamp, frame, { transform: [{ rotate }] }]}>
      <Canvas
        width={frame.width}
        height={frame.height}
        viewBox={`${-WIDTH / 2} ${-cordLength} ${WIDTH} ${height}`}
      >
        <G fill="#FFFBE3" opacity={0.55}>
          <Circle cy={27} r={42} opacity={0.6} />
          <Circle cy={27} r={29} />
        </G>
        <Outlined width={2.4}>
          <Path d={`M0 ${-cordLength}V2`} />
          <Circle cy={27} r={8} fill="#FFEFA6" />
          <Path d="M-5 7V2q5-4 10 0v5Z" fill={palette.yellow} />
          <ShadedShape
            d="M-24 26C-23-1 23-1 24 26Z"
            fill={palette.green}
            shadePath="M3 6Q23 8 24 26H14Q14 13 3 6Z"
            shade={palette.greenShade}
          />
          <Line d="M-16 19q2-5 7-7" color={palette.mint} width={2.4} />
        </Outlined>
      </Canvas>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  lamp: { position: 'absolute', transformOrigin: '50% 0%' },
});
