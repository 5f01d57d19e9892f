import { useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { palette } from '../../palette';
import { Line } from '../../shapes';

const GLASS_PATH = 'M8 86V40a32 32 0 0 1 64 0v46Z';

/** The origin is the top left corner. It is 80 wide and 98 high. */
export const ArchedWindow = ({ x, y, scale }) => {
  const gradientId = useId();
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      strokeWidth={2.4 / scale}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#8ECFEA" />
          <Stop offset="1" stopColor="#FDF1CD" />
        </LinearGradient>
      </Defs>
      <Path d="M1 90V40a39 39 0 0 1 78 0v50Z" fill={palette.paper} />
      <G stroke="none">
        <Path d={GLASS_PATH} fill={`url(#${gradientId})`} />
        <Circle cx={55} cy={33} r={12} fill="#FFF4C7" opacity={0.6} />
        <Circle cx={55} cy={33} r={8} fill={palette.yellow} />
        <Path
          d="M17 39a4 4 0 0 1 0-8a6 6 0 0 1 12-1a4.5 4.5 0 0 1 2 9Z"
          fill={palette.white}
        />
        <Path d="M26 86q20-26 46-20v20Z" fill="#A5CF98" />
        <Path d="M8 70q24-10 50 16H8Z" fill={palette.green} />
        <Path d="M61 56c9 8 7 16 0 16s-9-8 0-16Z" fill={palette.greenShade} />
      </G>
      <Line d="M40 9v76M9 49h62" color={palette.paper} width={4} />
      <Path d={GLASS_PATH} strokeWidth={1.6 / scale} />
      <Rect x={-5} y={88} width={90} height={9} rx={4} fill={palette.paper} />
    </G>
  );
};
