import { Circle, G, Path } from 'react-native-svg';
import { Crown } from '../Crown';
import { palette } from '../palette';
import { ShadedShape, Sparkle } from '../shapes';

const CAPE_COLOR = '#8559CF';

const Cape = () => (
  <G>
    <ShadedShape
      d="M54 100Q28 122 18 168H182Q172 122 146 100Z"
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
      d="M49 146Q98 170 151 146l-1 9C147 181 53 181 50 155Z"
      fill={CAPE_COLOR}
    />
    <Path
      d="M48 134Q98 158 152 134c8 3 6 14-2 15c0 8-10 10-15 6c-3 8-14 8-18 4c-8 6-30 6-38 0c-4 4-14 3-16-4c-6 3-14 0-14-7c-7-2-8-11-1-14Z"
      fill={palette.white}
      strokeWidth={3}
    />
    <Path d="M55 143v3M70 149v3M126 149v3M143 144v3" strokeWidth={2.8} />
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
