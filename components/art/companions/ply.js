import { G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line, ShadedShape } from '../shapes';

/** The loose end of the roll, with its second ply showing. */
const LooseSheet = () => (
  <G>
    <Path
      d="M146 76C170 92 168 124 190 148q-2 9-10 13l-36-8Z"
      fill={palette.mint}
    />
    <ShadedShape
      d="M146 74C166 96 160 130 179 161l-9-1-4 8-8-4-6 7-12-8Z"
      fill={palette.paper}
      shadePath="M146 74C158 104 156 136 158 164l-6 7-12-8Z"
      shade={palette.paperShade}
    >
      <Line
        d="M153 116l9-3"
        color={palette.cardboard}
        width={1.8}
        strokeDasharray="1 4"
      />
    </ShadedShape>
  </G>
);

export const ply = {
  colors: {
    fill: palette.paper,
    shade: palette.paperShade,
    trim: palette.mint,
  },
  topY: 52,
  BackLayer: LooseSheet,
};
