import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line, OutlinedLine, ShadedShape } from '../shapes';

const POT_COLOR = '#E58A5A';
const PETAL_ANGLES = [0, 72, 144, 216, 288];

const FlowerAndPot = () => (
  <G>
    <OutlinedLine
      d="M100 70q-4-20 6-38"
      color="#6DB872"
      width={4}
      outlineWidth={2.8}
    />
    <G strokeWidth={3}>
      <Path d="M98 58C80 64 64 54 62 36C80 32 96 40 98 58Z" fill="#7FC97F" />
      <Path d="M101 61c4-15 20-19 34-14c-4 15-20 20-34 14Z" fill="#58A463" />
      <Line d="M73 43q10 3 17 10M110 58l14-6" color="#CBEBC0" width={2} />
      <G transform="translate(108 25)">
        {PETAL_ANGLES.map(angle => (
          <Path
            key={angle}
            d="M0 0C-20-25 20-25 0 0Z"
            transform={`rotate(${angle + 12})`}
            fill="#FFA9C2"
            strokeWidth={2.8}
          />
        ))}
        <Circle r={6.5} fill={palette.yellow} strokeWidth={2.6} />
      </G>
    </G>
    <ShadedShape
      d="M47 150h106l-9 29q-2 7-11 8q-33 2-66 0q-9-1-11-8Z"
      fill={POT_COLOR}
      shadePath="M47 150h106l-9 29q-2 7-11 8h-6l6-21Q90 173 51 162Z"
      shade="#C56B42"
    >
      <Line
        d="M66 175l7 5l7-4l7 5l7-4l7 4l7-4l7 3l7-4"
        color="#FFD9BC"
        width={2.4}
      />
    </ShadedShape>
    <Path
      d="M42 136Q100 156 158 136q4 0 4 5l-1 9q0 4-4 5Q100 173 43 155q-4-1-4-5l-1-9q0-5 4-5Z"
      fill="#F2A273"
    />
    <Line d="M47 145q8 3 17 4.5M72 151h1" color="#FFD9BC" width={3} />
    <G transform="translate(138 151) rotate(-20)" strokeWidth={2}>
      <Circle cx={-6} r={3} fill={palette.outline} />
      <Ellipse rx={7} ry={5.5} fill="#E8504A" />
      <Path d="M0-2h.1M3 2h.1M-2 2h.1" strokeWidth={2.2} />
    </G>
  </G>
);

export const potto = {
  colors: { fill: '#FAFFEF', shade: '#DFEBC8', trim: palette.mint },
  topY: 16,
  FrontLayer: FlowerAndPot,
};
