import { Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line, ShadedShape } from '../shapes';

const colors = { fill: '#F4FBFF', shade: '#D2E6F5', trim: palette.blue };
const SCARF_COLOR = '#E8605A';

const ScarfEnd = () => (
  <G transform="translate(-9 0) rotate(10 146 150)">
    <Path d="M182 143l7-1M183 150h8M182 157l7 2" strokeWidth={3} />
    <ShadedShape
      d="M142 142q20 4 38-5q5 13 1 26q-22 4-39-6Z"
      fill={SCARF_COLOR}
      shadePath="M166 142l7-2q4 12 1 24h-7q3-11-1-22Z"
      shade={palette.paper}
    />
  </G>
);

const HatAndScarf = () => (
  <G>
    <ShadedShape
      d="M52 72C50 16 150 16 148 72Z"
      fill="#5C9FDB"
      shadePath="M108 30C136 34 149 52 148 72H132Q131 44 108 30Z"
      shade="#4682C2"
    >
      <Line
        d="M64 54l9 7l9-8l9 9l9-8l9 8l9-9l9 8l9-7"
        color={palette.white}
        width={3}
      />
      <Line
        d="M82 44h.1M100 44h.1M118 44h.1"
        color={palette.white}
        width={4.4}
      />
    </ShadedShape>
    <Path
      d="M92 31c-9-1-10-11-4-14c-2-9 8-13 13-8c6-5 15 1 12 8c7 4 3 14-5 14c-4 5-12 5-16 0Z"
      fill={palette.white}
    />
    <Path
      d="M50 65Q100 78 150 65q8 9 2 19Q100 98 48 84q-6-10 2-19Z"
      fill={palette.white}
    />
    <Line
      d="M58 73v8M72 76v8M86 77v9M100 78v8M114 77v9M128 76v8M142 73v8"
      color={colors.shade}
      width={3}
    />
    <ShadedShape
      d="M47 138Q100 157 153 138q5 8 0 16Q100 175 47 154q-5-8 0-16Z"
      fill={SCARF_COLOR}
      shadePath="M60 142l8 2v16l-8-2ZM83 146.5l8 1v17l-8-1ZM108 147.5l8-1v17l-8 1Z"
      shade={palette.paper}
    />
    <Path d="M127 151l16-4l7 30l-18 4Z" fill={SCARF_COLOR} />
    <Line d="M134 171l11-2.5" color={palette.paper} width={4} />
    <Ellipse cx={135} cy={150} rx={10} ry={8} fill={SCARF_COLOR} />
  </G>
);

export const winter = {
  colors,
  topY: 16,
  BackLayer: ScarfEnd,
  FrontLayer: HatAndScarf,
};
