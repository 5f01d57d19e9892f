import { G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line, ShadedShape } from '../shapes';

/** The loose end of the roll. Its folded corner shows the second ply. */
const LooseSheet = () => (
  <G>
    <ShadedShape
      d="M146 74C172 88 170 120 187 146L172 166Q158 172 140 166Z"
      fill={palette.paper}
      shadePath="M146 74C162 100 160 136 164 169Q152 170 140 166Z"
      shade="#E4D5BB"
    >
      <Line
        d="M153 108l15-4"
        color={palette.cardboard}
        width={1.8}
        strokeDasharray="1 4"
      />
    </ShadedShape>
    <Path
      d="M187 146Q183 160 172 166Q174 157 170 149Q179 150 187 146Z"
      fill={palette.mint}
      strokeWidth={3}
    />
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
