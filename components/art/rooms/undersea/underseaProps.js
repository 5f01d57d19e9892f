import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import {
  FloorShadow,
  Glow,
  Line,
  Mirrored,
  Outlined,
  ShadedShape,
  Sparkle,
  Translated,
} from '../../shapes';
import { ToiletBowl } from '../props/Toilet';

export const ClamToilet = () => (
  <Translated x={294} y={348}>
    <Path
      d="M-20-60L-38-82c-8-10 0-20 8-19c-2-14 12-20 19-14c4-12 18-12 22 0c7-6 21 0 19 14c8-1 16 9 8 19L20-60Z"
      fill="#FFC4D6"
    />
    <Line
      d="M-29-99l18 34M-11-113l7 46M11-113L4-67M29-99L11-65"
      color="#E891B0"
      width={2.2}
    />
    <Circle cy={-78} r={9.5} fill={palette.white} strokeWidth={2} />
    <Line d="M5-78q0 4-5 5" color="#D5CCF5" width={2.4} />
    <ToiletBowl
      fill="#D9C7FA"
      shade="#B29BE6"
      seatColor="#FFF0F5"
      waterColor="#5FD6DB"
    />
    <Line d="M-26-41l6 10M-10-38l2 12M8-38L6-26" color="#B29BE6" width={2} />
  </Translated>
);

export const TreasureChest = () => (
  <Translated x={50} y={354} angle={-4}>
    <FloorShadow cx={2} rx={38} ry={6} />
    <Path d="M-29-32l-4-24q0-12 12-12h42q12 0 12 12l-4 24Z" fill="#A9713F" />
    <Path d="M-24-34l-2-24h52l-2 24Z" fill="#654229" strokeWidth={1.6} />
    <Glow y={-40} radius={30} color="#FFF0A8" opacity={0.18} />
    <Path
      d="M-27-30q0-12 10-11q4-11 14-7q10-7 16 4q14-1 14 14Z"
      fill="#FFD95E"
      strokeWidth={2}
    />
    <Line
      d="M-14-36h4M-2-42h4M12-37h4"
      color={palette.yellowShade}
      width={2.2}
    />
    <Rect x={-31} y={-32} width={62} height={32} rx={4} fill="#B98049" />
    <Path
      d="M-23-32h7V0h-7ZM16-32h7V0h-7ZM-6-32H6v11q-6 6-12 0Z"
      fill={palette.yellow}
      strokeWidth={1.8}
    />
    <Line
      d="M10-35q0 22 8 20t8-20"
      color={palette.white}
      width={3.6}
      strokeDasharray="0.1 4.4"
    />
    <Sparkle x={16} y={-52} scale={0.6} color={palette.white} />
  </Translated>
);

export const Crab = () => (
  <Translated x={298} y={389} strokeWidth={1.8}>
    <FloorShadow rx={18} ry={3.5} />
    <Mirrored>
      <Path d="M9-6l7 2l1 4M6-4l4 4M10-11l6-6M4-15v-5" />
      <Path d="M16-16c-8-2-6-11-2-12l2 6l4-5c4 4 3 11-4 11Z" fill="#F5705A" />
      <Circle
        cx={4.5}
        cy={-21}
        r={3.6}
        fill={palette.white}
        strokeWidth={1.4}
      />
      <Path d="M4-21h.1" strokeWidth={3} />
    </Mirrored>
    <Ellipse cy={-9} rx={13} ry={8} fill="#F5705A" />
    <Path d="M-3-9q3 3 6 0" strokeWidth={1.5} />
  </Translated>
);

export const Fish = ({ color, ...position }) => (
  <Translated {...position} strokeWidth={2 / position.scale}>
    <Path d="M-12 0l-12-9q3 9 0 18ZM-6-8q4-10 12-2" fill={color} />
    <ShadedShape
      d="M-15 0C-6-16 16-13 18 0C16 13-6 16-15 0Z"
      fill={color}
      shadePath="M0-10h5q-3 10 0 20H0q-3-10 0-20ZM-10-6l3-2v16l-3-2Z"
      shade={palette.white}
    />
    <Path d="M11-2h.1" strokeWidth={3.6} />
  </Translated>
);

export const Jellyfish = ({ wallTop }) => (
  <Outlined width={2.2} transform={`translate(172 ${wallTop + 28})`}>
    <Glow y={2} radius={38} color="#FFE3FA" opacity={0.16} />
    <Line
      d="M-12 6q-5 8 0 14t-2 12M-4 6q4 9 0 16t1 15M5 6q-4 9 0 15t0 12M13 6q5 7 1 13t2 10"
      color="#FFD6F2"
      width={2.8}
    />
    <Path
      d="M-20 4c-3-32 43-32 40 0q-3 7-10 2q-5 6-10 1q-5 5-10-1q-7 5-10-2Z"
      fill="#FFB8E6"
    />
    <Path d="M-7-5v1M7-5v1" strokeWidth={3.4} />
    <Path d="M-2-2q2 2 4 0" strokeWidth={1.5} />
    <Line d="M-13-9q2-5 7-6" color={palette.white} width={2.2} />
  </Outlined>
);
