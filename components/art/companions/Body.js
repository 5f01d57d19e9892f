import { Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line, ShadedShape } from '../shapes';

export const Body = ({ colors }) => (
  <G>
    <ShadedShape
      d="M51 70C48 98 47 130 50 155C53 181 147 181 150 155C153 130 152 98 149 70Z"
      fill={colors.fill}
      shadePath="M149 70C152 98 153 130 150 155C147 181 53 181 50 155C62 170 128 173 135 150C139 128 138 100 135 76Z"
      shade={colors.shade}
    >
      <Line
        d="M57 151C72 164 126 165 143 151"
        color={colors.trim}
        width={3}
        strokeDasharray="4 6.4"
      />
    </ShadedShape>
    <Ellipse cx={100} cy={70} rx={49} ry={17} fill={colors.fill} />
    <Line
      d="M69 65C55 73 78 82 104 81M116 80C142 76 143 64 116 60M84 60q8-1.3 18-1.2"
      color={colors.shade}
      width={2.4}
    />
    <Ellipse
      cx={100}
      cy={69.5}
      rx={18}
      ry={6.5}
      fill={palette.cardboardShade}
      stroke="none"
    />
    <Path
      d="M85 73q15-8 30 0q-15 6-30 0Z"
      fill={palette.cardboard}
      stroke="none"
    />
    <Ellipse cx={100} cy={69.5} rx={18} ry={6.5} />
  </G>
);
