import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import {
  FloorShadow,
  Glow,
  Line,
  OutlinedLine,
  ShadedShape,
  Translated,
} from '../../shapes';
import { Pendant } from '../props/PendantLamp';
import { ToiletBowl } from '../props/Toilet';

const GINGER = '#F5A654';
const PINK = '#F7A8B8';

const CatHead = ({ color, isAsleep = false, ...position }) => (
  <Translated {...position}>
    <Path
      d="M-18-4l-1-18l12 8q7-2 14 0l12-8l-1 18c8 24-44 24-36 0Z"
      fill={color}
    />
    <Line d="M-15-15l3 3M15-15l-3 3M-13 5h2M11 5h2" color={PINK} width={3.4} />
    {isAsleep ? (
      <Path d="M-12-2q3 4 7 0M5-2q4 4 7 0" strokeWidth={1.8} />
    ) : (
      <Path d="M-8-2v1M8-2v1" strokeWidth={4.4} />
    )}
    <Path
      d="M-4 5q2 3 4-1q2 4 4 1M-18 2l-6-1M-18 6l-6 2M18 2l6-1M18 6l6 2"
      strokeWidth={1.4}
    />
  </Translated>
);

export const CatToilet = () => (
  <Translated x={294} y={348}>
    <ShadedShape
      d="M-33-100l-1-25l20 12q14-3 28 0l20-12l-1 25q6 40-14 41h-38q-20-1-14-41Z"
      fill={palette.paper}
      shadePath="M34-125l-1 25l1 8Q10-90 6-114l8 1Z"
      shade={GINGER}
    />
    <Path d="M-29-116l9 6l-8 5ZM29-116l-9 6l8 5Z" fill={PINK} stroke="none" />
    <Path
      d="M-19-90q5-7 10 0M9-90q5-7 10 0M-6-83q3 4 6-2q3 6 6 2"
      strokeWidth={2}
    />
    <Line d="M-25-82h4M21-82h4" color={PINK} width={5} />
    <ToiletBowl
      fill={palette.paper}
      shade={palette.paperShade}
      seatColor={PINK}
    />
    <Circle cy={-38} r={5.5} fill={palette.yellow} strokeWidth={1.8} />
    <Path d="M0-38v4" strokeWidth={1.6} />
  </Translated>
);

export const CatTree = () => (
  <Translated x={46} y={354}>
    <FloorShadow cx={3} rx={36} ry={6} />
    <Rect x={-7} y={-62} width={14} height={26} fill="#EFD9B4" />
    <Line
      d="M-5-54l10 2M-5-49l10 2M-5-44l10 2"
      color={palette.cardboard}
      width={1.6}
    />
    <Rect x={-30} y={-40} width={60} height={40} rx={9} fill="#8CCBC0" />
    <Path d="M-16 0v-14c0-22 32-22 32 0V0Z" fill="#4A3F4F" />
    <Line d="M-6-15v2M6-15v2" color="#FFE37A" width={5.5} />
    <Line d="M-6-16v4M6-16v4" color={palette.outline} width={1.6} />
    <ShadedShape
      d="M-10-94Q-22-78-16-66h32Q22-78 10-94Z"
      fill={GINGER}
      shadePath="M-7-88H7Q9-70 0-68Q-9-70-7-88Z"
      shade={palette.paper}
    />
    <CatHead x={0} y={-99} angle={6} scale={0.92} color={GINGER} />
    <Line d="M-3-109v4M2-109v5M6-108v3" color="#CF7A2E" width={1.8} />
    <Rect x={-29} y={-68} width={58} height={10} rx={5} fill={PINK} />
    <Line d="M-6-68v2M6-68v2" color={palette.paper} width={7} />
  </Translated>
);

export const TAIL_ROOT = { x: 64, y: 282 };

export const CatTail = () => (
  <Translated {...TAIL_ROOT}>
    <OutlinedLine
      d="M0 0c16 2 20-8 16-18c-3-8 2-13 7-12"
      color={GINGER}
      width={5.5}
      outlineWidth={2.2}
    />
  </Translated>
);

export const CatShelf = () => (
  <G>
    <Path d="M-29 6v10l9-10M29 6v10l-9-10" fill={palette.cardboardShade} />
    <Path d="M-18 0c-2-34 52-34 50 0Z" fill="#A9A6B8" />
    <Line d="M8-22v6M16-21l-2 6M23-16l-3 4" color="#7F7C94" width={2.4} />
    <CatHead x={-17} y={-12} angle={-10} scale={0.8} color="#A9A6B8" isAsleep />
    <Rect x={-42} width={84} height={7} rx={3.5} fill={palette.cardboard} />
    <OutlinedLine
      d="M30-5q9 4 7 16q-1 8-7 8"
      color="#A9A6B8"
      width={4.4}
      outlineWidth={2.2}
    />
  </G>
);

export const YarnBall = () => (
  <Translated x={302} y={389} strokeWidth={2}>
    <FloorShadow rx={14} ry={3.5} />
    <Line d="M-6-2c-10 6-12-8-20-2" color="#D9557A" width={2} />
    <Circle cy={-12} r={12} fill="#F27FA0" />
    <Line
      d="M-8-19q12 2 17 13M-2-22q8 2 12 9M-10-12l7-4M-8-6l10-7M-2-3l8-6"
      color="#B8436A"
      width={1.4}
    />
  </Translated>
);

export const CafeSign = () => (
  <G>
    <Rect x={2} y={14} width={86} height={72} rx={5} fill={palette.cardboard} />
    <Rect
      x={8}
      y={20}
      width={74}
      height={60}
      rx={2}
      fill="#41504C"
      strokeWidth={1.6}
    />
    <Line
      d="M17 53h28q0 16-14 16T17 53ZM45 56c9-1 7 9-3 8M16 73h30M22 53v-11l6 4h6l6-4v11M28 50h.1M34 50h.1"
      color={palette.paper}
      width={1.8}
    />
    <Line
      d="M57 44h18M57 52h13M58 67q7-8 14 0l4-4v8l-4-4q-7 8-14 0"
      color={palette.yellow}
      width={1.8}
    />
    <Path
      d="M4 2h82l10 22c0 11-17 11-17 0c0 11-17 11-17 0c0 11-17 11-17 0c0 11-17 11-17 0c0 11-17 11-17 0c0 11-17 11-17 0Z"
      fill={palette.paper}
    />
    <Path
      d="M4 2h14l-7 22c0 11-17 11-17 0ZM31 2h14v22c0 11-17 11-17 0ZM59 2h13l7 22c0 11-17 11-17 0Z"
      fill="#F27F8F"
      strokeWidth={1.8}
    />
  </G>
);

export const TeacupLamp = props => (
  <Pendant {...props}>
    <Glow y={28} radius={40} color="#FFFBE3" opacity={0.35} />
    <Circle cy={29} r={7.5} fill="#FFEFA6" />
    <OutlinedLine
      d="M-13 10c-15-4-16 13-5 13"
      color="#8CCBC0"
      width={2.6}
      outlineWidth={2}
    />
    <Path d="M-20 28C-21-2 21-2 20 28Z" fill="#8CCBC0" />
    <Rect x={-14} y={2} width={28} height={5} rx={2.5} fill={palette.paper} />
    <Line
      d="M-11 21h.1M0 21h.1M11 21h.1M-5 14h.1M5 14h.1"
      color={palette.paper}
      width={3.6}
    />
  </Pendant>
);
