import { Circle, G, Path } from 'react-native-svg';
import { Crown } from '../Crown';
import { palette } from '../palette';
import { ShadedShape, Sparkle } from '../shapes';

const CAPE_COLOR = '#8559CF';

const Cape = () => (
  <G>
    <Path
      d="M54 112Q46 92 34 78q12-5 24 0h84q12-5 24 0q-12 14-20 34Z"
      fill="#D8486A"
    />
    <ShadedShape
      d="M54 104Q30 130 18 168H182Q170 130 146 104Z"
      fill={CAPE_COLOR}
      shadePath="M54 112Q42 140 38 168H162Q158 140 146 112Z"
      shade="#623CA8"
    />
    <Path
      d="M19 161q18 8 45 6v11q-30 3-47-5q-4-7 2-12ZM181 161q-18 8-45 6v11q30 3 47-5q4-7-2-12Z"
      fill={palette.white}
    />
    <Path d="M27 169v2M41 171v2M173 169v2M159 171v2" strokeWidth={2.6} />
  </G>
);

const Regalia = () => (
  <G>
    <G transform="translate(101 71) rotate(5) scale(1.08)">
      <Crown />
    </G>
    <Path
      d="M49 137Q98 160 151 137v11Q98 172 49 148Z"
      fill={CAPE_COLOR}
      strokeWidth={2.8}
    />
    <Circle cx={98} cy={157} r={10} fill="#FFD95E" strokeWidth={2.8} />
    <Path d="M98 152l4 5l-4 5l-4-5Z" fill="#D8486A" stroke="none" />
    <Sparkle x={50} y={44} scale={0.7} />
  </G>
);

export const royal = {
  colors: { fill: '#FFFBEC', shade: '#F3E0B4', trim: palette.yellow },
  topY: 20,
  BackLayer: Cape,
  FrontLayer: Regalia,
};
