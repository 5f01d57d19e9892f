import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line } from '../shapes';

const colors = { fill: '#FFF3F3', shade: '#F6D8DC', trim: '#F5A3B8' };
const INNER_EAR_COLOR = '#FBB4C4';

const Tail = () => (
  <G>
    <Path
      d="M146 146c3-9 14-8 16-2c9-2 14 7 9 13c5 7-2 15-9 12c-5 7-16 3-16-3Z"
      fill={palette.white}
    />
    <Line d="M158 162q5 0 6-5" color={colors.shade} width={2.6} />
  </G>
);

const EarsAndWhiskers = () => (
  <G>
    <Path d="M65 67C47 42 49 6 65 5C82 4 90 38 84 62" fill={colors.fill} />
    <Path
      d="M71 58C60 42 59 17 66 16C74 16 80 40 77 57Z"
      fill={INNER_EAR_COLOR}
      stroke="none"
    />
    <Path
      d="M116 62C110 40 116 12 132 12C147 14 147 46 135 67"
      fill={colors.fill}
    />
    <Path
      d="M123 57C120 44 123 26 130 24C138 28 135 46 129 58Z"
      fill={INNER_EAR_COLOR}
      stroke="none"
    />
    <Path
      d="M124 16C136 4 162 20 163 42C148 47 134 34 130 25"
      fill={colors.fill}
    />
    <G transform="translate(134 74) rotate(14)" strokeWidth={2.6}>
      <Path d="M0 0C-22-22-24 18 0 0C24 18 22-22 0 0Z" fill="#F27FA0" />
      <Circle r={4.4} fill={INNER_EAR_COLOR} />
    </G>
    <Path
      d="M94.5 116.5h7L98 120Z"
      fill="#F27FA0"
      stroke="#F27FA0"
      strokeWidth={2.6}
    />
    <Path
      d="M56 116l-14-4M55 122l-13 1M141 116l15-4M142 122l14 1"
      strokeWidth={2.2}
    />
  </G>
);

export const bunny = {
  colors,
  topY: 16,
  BackLayer: Tail,
  FrontLayer: EarsAndWhiskers,
};
