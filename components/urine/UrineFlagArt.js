import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { getUrineFlag } from '../../constants/urineFlags';
import { colors } from '../../theme';

const SHADOW_COLOR = '#E4E4DF';
const GLOW_COLOR = '#B5B800';
const FOAM_OUTLINE_COLOR = '#A39A78';

// Each circle is [cx, cy, r].
const CLOUD_CIRCLES = [
  [19, 28, 4],
  [25, 26, 4.5],
  [29, 30, 3.5],
  [22, 35, 4],
  [27, 36, 3],
];
const FOAM_CIRCLES = [
  [21, 15, 2.6],
  [27, 14.5, 3],
  [15.5, 19, 3],
  [32.5, 19, 3],
  [21, 19.5, 3.4],
  [27, 19.5, 3.2],
  [20, 28, 1.2],
  [28, 32, 1.5],
];

const renderCircles = circles =>
  circles.map(([cx, cy, r]) => (
    <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={r} />
  ));

const DETAILS = {
  colourless: (
    <Path
      d="M17 28q3.5-2.5 7 0t7 0M18 34q3-2.2 6 0t6 0"
      stroke="#9CC3D8"
      strokeWidth={1.3}
      strokeLinecap="round"
      fill="none"
    />
  ),
  brightYellow: (
    <Path
      d="M3 27h4M4 19l3.5 2M5 35l3.5-2M45 27h-4M44 19l-3.5 2M43 35l-3.5-2"
      stroke={GLOW_COLOR}
      strokeWidth={1.6}
      strokeLinecap="round"
    />
  ),
  cloudy: (
    <G fill={colors.lightSurface} opacity={0.65}>
      {renderCircles(CLOUD_CIRCLES)}
    </G>
  ),
  foamy: (
    <G fill={colors.lightSurface} stroke={FOAM_OUTLINE_COLOR} strokeWidth={0.8}>
      {renderCircles(FOAM_CIRCLES)}
    </G>
  ),
};

/** A decorative sample cup for the flag `value`, to be drawn on white. */
export const UrineFlagArt = ({ value, size = 56 }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Ellipse cx={24} cy={43} rx={14} ry={2.4} fill={SHADOW_COLOR} />
      <Path
        d="M11.4 19Q18 17 24 19T36.6 19L34.3 38.5Q33.9 42 30.5 42h-13Q14.1 42 13.7 38.5Z"
        fill={getUrineFlag(value).hex}
      />
      <Path
        d="M15.4 23.5l1.1 10"
        stroke={colors.lightSurface}
        strokeOpacity={0.55}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      {DETAILS[value]}
      <Path
        d="M8 7h32M10 7l3.7 31.5Q14.1 42 17.5 42h13q3.4 0 3.8-3.5L38 7"
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);
