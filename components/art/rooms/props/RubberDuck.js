import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../../palette';
import { FloorShadow, Line } from '../../shapes';

/** The origin is the centre of the base. */
export const RubberDuck = ({ x, y }) => (
  <G transform={`translate(${x} ${y})`}>
    <FloorShadow cx={2} rx={17} ry={4} />
    <Path d="M-13-24l-8 1q1 6 9 5Z" fill={palette.coral} strokeWidth={2} />
    <Path
      d="M-10-15C-20-30 4-37 4-22q0 4-2 6q8 2 14-4C19-6 12 0 0 0S-17-9-10-15Z"
      fill={palette.yellow}
    />
    <Line d="M-2-9q5 6 11-1" color={palette.yellowShade} width={2.4} />
    <Circle cx={-7} cy={-23} r={1.7} fill={palette.outline} stroke="none" />
  </G>
);
