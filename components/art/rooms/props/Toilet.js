import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import { FloorShadow, OutlinedLine, ShadedShape } from '../../shapes';

export const ToiletSeat = ({ color, shade, waterColor = palette.blue }) => (
  <G>
    <Ellipse cy={-56} rx={41} ry={13} fill={color} />
    <Ellipse cy={-57} rx={26} ry={6} fill={shade} stroke="none" />
    <Path d="M-20-53.5q20-8 40 0q-20 5-40 0Z" fill={waterColor} stroke="none" />
    <Ellipse cy={-57} rx={26} ry={6} />
  </G>
);

export const ToiletBowl = ({ fill, shade, seatColor, waterColor }) => (
  <G>
    <FloorShadow cx={3} rx={38} ry={7} />
    <ShadedShape
      d="M-17-28q1 14-6 24q-2 6 23 6t23-6q-7-10-6-24Z"
      fill={fill}
      shadePath="M-17-28v11q14 5 26 1q0 9 3 17q13-1 11-5q-7-10-6-24Z"
      shade={shade}
    />
    <ShadedShape
      d="M-38-54c0 44 76 44 76 0Z"
      fill={fill}
      shadePath="M38-54C38-30 16-20-6-21C14-25 26-36 26-54Z"
      shade={shade}
    />
    <ToiletSeat color={seatColor} shade={shade} waterColor={waterColor} />
  </G>
);

const PORCELAIN = { fill: palette.white, shade: '#DCE7E6' };

/** The origin is the centre of the base. Every toilet is 84 wide and 124 high. */
export const Toilet = ({ x, y }) => (
  <G transform={`translate(${x} ${y})`}>
    <ShadedShape
      d="M-33-114h66l-3 46q-1 9-10 9h-40q-9 0-10-9Z"
      shadePath="M-33-114h66l-3 46q-1 9-10 9l3-47h-56Z"
      {...PORCELAIN}
    />
    <Rect
      x={-37}
      y={-124}
      width={74}
      height={12}
      rx={6}
      fill={PORCELAIN.fill}
    />
    <OutlinedLine
      d="M-22-97h10"
      color={palette.yellow}
      width={3.4}
      outlineWidth={2}
    />
    <ToiletBowl {...PORCELAIN} seatColor="#E7B981" />
  </G>
);
