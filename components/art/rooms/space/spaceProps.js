import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import {
  FloorShadow,
  Glow,
  Line,
  Mirrored,
  Outlined,
  ShadedShape,
  Translated,
} from '../../shapes';
import { ToiletBowl } from '../props/Toilet';

const HULL = { fill: '#F4F6FC', shade: '#C5CCE4' };
const FIN_COLOR = '#F06A5A';

export const RocketToilet = () => (
  <Translated x={294} y={348}>
    <Mirrored>
      <Path
        d="M24-92q17 8 18 30H20ZM20-34Q40-24 39 2Q30-10 14-12Z"
        fill={FIN_COLOR}
      />
    </Mirrored>
    <ShadedShape
      d="M-27-60C-31-92-18-114 0-126C18-114 31-92 27-60Z"
      shadePath="M0-126C18-114 31-92 27-60h-9Q22-100 0-126Z"
      {...HULL}
    />
    <Path d="M-17-108Q-10-119 0-126q10 7 17 18q-17 5-34 0Z" fill={FIN_COLOR} />
    <Circle cy={-87} r={11} fill={palette.yellow} />
    <Circle cy={-87} r={6.5} fill="#6CD3F0" strokeWidth={1.8} />
    <ToiletBowl {...HULL} seatColor={FIN_COLOR} waterColor="#8CF0D2" />
  </Translated>
);

export const Alien = () => (
  <Translated x={48} y={352}>
    <FloorShadow rx={34} ry={6} />
    <Path d="M-18-18l-7 17h-5M18-18l7 17h5" strokeWidth={3} />
    <Path d="M-25-30c-6-56 56-56 50 0Z" fill="#BDEFFA" fillOpacity={0.55} />
    <Path d="M-6-52l-3-8M6-52l3-8" strokeWidth={1.8} />
    <Line d="M-9-61h.1M9-61h.1" color={palette.yellow} width={5} />
    <Path d="M-15-28c-5-35 35-35 30 0Z" fill="#94E07A" />
    <Circle cy={-43} r={6} fill={palette.white} strokeWidth={1.6} />
    <Path d="M1.5-43h.1" strokeWidth={5} />
    <Path d="M-3-34q3 2 6 0" strokeWidth={1.6} />
    <ShadedShape
      d="M-25-31q25 6 50 0q16 4 16 10c0 14-82 14-82 0q0-6 16-10Z"
      fill="#B79AF2"
      shadePath="M-41-21q41 12 82 0c0 14-82 14-82 0Z"
      shade="#8E6FD6"
    />
    <Line
      d="M-26-23h.1M-9-21h.1M9-21h.1M26-23h.1"
      color="#FFF0A8"
      width={5.5}
    />
  </Translated>
);

export const MoonCrystals = () => (
  <Translated x={299} y={389} strokeWidth={2}>
    <FloorShadow rx={18} ry={4} />
    <Path
      d="M-5-2l-11-9l-1-10l9 3L0-6ZM4-2l12-7l2-9l-9 1L0-6Z"
      fill="#FF9DD2"
    />
    <ShadedShape
      d="M-5 0l-3-21l8-9l8 9L5 0Z"
      fill="#9DF0F0"
      shadePath="M0-30l8 9L5 0H0Z"
      shade="#5FC8DB"
    />
  </Translated>
);

export const RingedPlanet = () => (
  <Translated x={45} y={50} angle={-18} scale={0.94}>
    <Glow y={0} radius={56} color="#FFC9A0" opacity={0.07} />
    <Line d="M-56 0c0-17 112-17 112 0" color="#D9B6E8" width={7} />
    <Circle r={34} fill="#FFAE73" />
    <Path
      d="M-28-19q28 6 56 0l4 8q-32 7-64 0ZM-34 0q34 8 68 0l-1 7q-33 8-66 0Z"
      fill="#FFD7A1"
    />
    <Path
      d="M16-30A34 34 0 1 1-24 24C8 32 32 2 16-30Z"
      fill="#B8506E"
      opacity={0.4}
    />
    <Line d="M-56 0c0 19 112 19 112 0" color="#F3DCFA" width={7} />
  </Translated>
);

export const Earth = () => (
  <G>
    <Glow y={0} radius={33} color="#7FD0FF" opacity={0.12} />
    <Circle r={20} fill="#58AEF0" />
    <Path
      d="M-14-14q10-8 15-3q1 6-6 7q-1 6 4 8q3 8-4 14q-5-6-5-12q-8-3-4-14ZM9-6q6-4 10 0q2 10-5 18q-5-3-3-9q-5-4-2-9Z"
      fill="#8FE09A"
    />
  </G>
);

/** A rubber duck in a helmet, adrift. */
export const AstronautDuck = ({ wallTop }) => (
  <Outlined width={2.2}>
    <Translated x={165} y={wallTop + 50} angle={14}>
      <Rect x={4} y={-23} width={11} height={14} rx={3} fill={FIN_COLOR} />
      <Path
        d="M-13-12q16 3 33-6C23-3 14 4 0 4S-17-5-13-12Z"
        fill={palette.white}
      />
      <Line d="M0-5q6 5 12-2" color={FIN_COLOR} width={2.4} />
      <Circle cx={-7} cy={-24} r={16} fill="#CDEFFA" />
      <Path d="M-13-24l-7 1q1 5 8 4Z" fill={palette.coral} strokeWidth={1.6} />
      <Circle
        cx={-5}
        cy={-22}
        r={9.5}
        fill={palette.yellow}
        strokeWidth={1.8}
      />
      <Path d="M-8-24h.1" strokeWidth={3.4} />
      <Line d="M-18-29q2-5 7-7" color={palette.white} width={2.2} />
    </Translated>
  </Outlined>
);
