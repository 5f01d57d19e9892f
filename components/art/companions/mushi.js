import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line, ShadedShape } from '../shapes';

const CAP_COLOR = '#EA5A4F';

const Cap = () => (
  <G>
    <Path d="M24 74q8 16 27 18Q100 80 149 92q19-2 27-18Z" fill="#EBCDA3" />
    <Line
      d="M39 82l12 4M161 82l-12 4M62 80l4 5M138 80l-4 5"
      color={palette.cardboard}
      width={2}
    />
    <ShadedShape
      d="M19 70C24 36 62 17 100 17S176 36 181 70q1 11-13 11Q100 72 32 81Q18 81 19 70Z"
      fill={CAP_COLOR}
      shadePath="M126 20C154 27 177 44 181 70q1 11-13 11Q100 72 32 81q-11 0-13-8Q90 64 158 69Q156 38 126 20Z"
      shade="#C9443F"
    >
      <G fill={palette.paper} stroke="none">
        <Ellipse cx={92} cy={38} rx={15} ry={10.5} />
        <Ellipse cx={52} cy={54} rx={11} ry={9} transform="rotate(-30 52 54)" />
        <Ellipse
          cx={138}
          cy={50}
          rx={12}
          ry={10}
          transform="rotate(25 138 50)"
        />
        <Ellipse cx={109} cy={61} rx={6} ry={4.4} />
        <Ellipse cx={77} cy={62} rx={4.4} ry={3.4} />
        <Circle cx={166} cy={66} r={4} />
      </G>
    </ShadedShape>
    <Line
      d="M60 127h.1M66 131h.1M69 126h.1M136 127h.1M130 131h.1M127 126h.1"
      color="#D08568"
      width={2}
    />
  </G>
);

const Sprout = () => (
  <G transform="translate(150 162) rotate(48)" strokeWidth={3}>
    <Path d="M-4 4v-16h8V4Z" fill={palette.paper} />
    <Path d="M-13-11c0-19 26-19 26 0Z" fill={CAP_COLOR} />
    <Line d="M-4-17h.1M4-19h.1" color={palette.paper} width={4} />
  </G>
);

export const mushi = {
  colors: { fill: '#FFF4DE', shade: '#EFD9B4', trim: '#E3A877' },
  topY: 20,
  BackLayer: Sprout,
  FrontLayer: Cap,
};
