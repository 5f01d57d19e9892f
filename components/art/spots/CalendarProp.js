import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { OutlinedLine } from '../shapes';

const DAY_INDEXES = [0, 1, 2, 3, 4, 5];

export const CalendarProp = () => (
  <G transform="rotate(4)">
    <Path d="M26-62l14 60H10Z" fill={palette.paperShade} />
    <Rect x={-34} y={-68} width={64} height={68} rx={8} fill={palette.paper} />
    <Path d="M-34-48v-12q0-8 8-8h48q8 0 8 8v12Z" fill={palette.coral} />
    <OutlinedLine
      d="M-18-73v11M14-73v11"
      color={palette.paper}
      width={3.4}
      outlineWidth={2.4}
    />
    {DAY_INDEXES.map(index => (
      <Circle
        key={index}
        cx={-19 + 17 * (index % 3)}
        cy={-33 + 18 * Math.floor(index / 3)}
        r={5.5}
        fill={index === 4 ? palette.green : palette.paperShade}
        stroke="none"
      />
    ))}
  </G>
);
