import { G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import { Line } from '../../shapes';

/** The origin is the centre of the shelf's top. Its contents are 32 high. */
export const TowelShelf = ({ x, y }) => (
  <G transform={`translate(${x} ${y})`}>
    <Path d="M-29 6v10l9-10M29 6v10l-9-10" fill={palette.cardboardShade} />
    <Rect x={-35} y={-12} width={40} height={12} rx={6} fill={palette.blue} />
    <Rect
      x={-32}
      y={-23}
      width={35}
      height={11}
      rx={5.5}
      fill={palette.blush}
    />
    <Path d="M-10-6H4M-10-17.5H2" strokeWidth={1.6} />
    <Path d="M24-22v-8h-7" />
    <Rect x={15} y={-23} width={18} height={23} rx={6} fill={palette.yellow} />
    <Line d="M20-16v8" color={palette.paper} width={2.2} />
    <Rect x={-42} width={84} height={7} rx={3.5} fill={palette.cardboard} />
  </G>
);
