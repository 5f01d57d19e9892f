import { G, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Line } from '../shapes';

const BARS = [
  { x: -36, height: 32, color: palette.blue },
  { x: -12, height: 54, color: palette.yellow },
  { x: 12, height: 80, color: palette.coral },
];

export const ChartProp = () =>
  BARS.map(({ x, height, color }) => (
    <G key={x}>
      <Rect x={x} y={-height} width={24} height={height} rx={6} fill={color} />
      <Line
        d={`M${x + 7} ${8 - height}v${height / 4}`}
        color={palette.white}
        width={3}
        opacity={0.6}
      />
    </G>
  ));
