import { G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import { FloorShadow, Line, ShadedShape } from '../../shapes';

const LEAVES = [
  { angle: -2, length: 29, color: '#4F9463' },
  { angle: -24, length: 17, color: '#3F7D55' },
  { angle: 25, length: 19, color: '#3F7D55' },
  { angle: -38, length: -4, color: '#7DBB76' },
  { angle: 36, length: -3, color: '#7DBB76' },
];

/** The origin is the centre of the base. */
export const PottedPlant = ({ x, y }) => (
  <G transform={`translate(${x} ${y})`}>
    <FloorShadow cx={3} rx={25} ry={5.5} />
    {LEAVES.map(({ angle, length, color }) => (
      <G
        key={angle}
        transform={`translate(0 -38) rotate(${angle}) translate(0 ${-length})`}
      >
        <Path d={`M0-8V${length}`} />
        <Path d="M0-8C-17-16-13-38 0-50C13-38 17-16 0-8Z" fill={color} />
        <Line
          d="M0-14v-24M0-20l-5-6M0-26l4-5"
          color={palette.mint}
          width={1.5}
          opacity={0.7}
        />
      </G>
    ))}
    <ShadedShape
      d="M-20-32h40l-4 27q-1 6-7 6h-18q-6 0-7-6Z"
      fill={palette.coral}
      shadePath="M-20-32h40l-4 27q-1 6-7 6h-3q4-10 4-25h-29Z"
      shade={palette.coralShade}
    />
    <Rect x={-23} y={-41} width={46} height={12} rx={4} fill={palette.coral} />
    <Line d="M-17-35h9" color={palette.blush} width={2.4} />
  </G>
);
