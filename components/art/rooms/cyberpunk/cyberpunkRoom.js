import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Line, Outlined, OutlinedLine, Translated } from '../../shapes';
import { Band, GradientWall, LinedFloor } from '../surfaces';
import { ShelfSlot } from '../wallSlots';
import {
  ArcadeCabinet,
  CleaningRobot,
  HoverToilet,
  NEON_CYAN,
  NEON_PINK,
  NeonRollSign,
  NeonTube,
} from './cyberpunkProps';

const CityLights = () => (
  <G>
    <Rect
      x={28}
      y={76}
      width={16}
      height={30}
      rx={3}
      fill="#120B2E"
      stroke={NEON_PINK}
      strokeWidth={2}
    />
    <Line
      d="M36 89c-9-6-3-10 0-6c3-4 9 0 0 6ZM32 95h8M32 100h8"
      color="#FFC9EC"
      width={1.6}
    />
    <Line d="M-6 20h18M2 25h10" color={NEON_CYAN} width={1.6} opacity={0.7} />
    <Path d="M17 25v-7l7 1q6-9 13 0q8 1 7 6Z" fill={NEON_CYAN} />
    <Path d="M26 19q4-5 9 0Z" fill="#1F1450" />
    <Line d="M22 28h4M35 28h4" color={NEON_CYAN} width={2} />
  </G>
);

/** Fills the wall left of x 124 with a view of the city, from `top` down. */
const CityWindow = ({ top }) => {
  const bottom = 282;
  const frame = `M-350 ${top}H104l20 20V${bottom - 14}l-14 14H-350Z`;
  return (
    <G>
      <Path d={frame} fill="#7A2E9E" />
      <Path
        d={`M-350 ${top + 44}H124V${bottom - 14}l-14 14H-350Z`}
        fill="#C23FA8"
        opacity={0.5}
      />
      <Circle cx={72} cy={top + 42} r={29} fill="#FFC46B" />
      <Line
        d={`M44 ${top + 46}h56M46 ${top + 55}h52M52 ${top + 63}h40`}
        color="#9E36A3"
        width={3}
      />
      {[-280, -150, -20].map(x => (
        <Translated key={x} x={x} y={top}>
          <Path
            d={`M0 ${
              bottom - top
            }V50h18V30h10V14h2v16h14v44h14V60h16v22h22V66h12V44h16v28h6V${
              bottom - top
            }Z`}
            fill="#45208A"
          />
          <Path
            d={`M6 ${bottom - top}V78h26V62h18v36h16V86h26v18h14V80h22V${
              bottom - top
            }Z`}
            fill="#1F1450"
          />
          <Line
            d={`M38 70V${bottom - top}M73 94V${bottom - top}M120 88V${
              bottom - top
            }`}
            color={NEON_CYAN}
            width={2.4}
            strokeDasharray="1 8"
          />
          <Line
            d={`M25 38v30M36 38v18M116 52v20M22 86V${bottom - top}M84 98V${
              bottom - top
            }`}
            color="#FFE45C"
            width={2.4}
            strokeDasharray="1 11"
          />
        </Translated>
      ))}
      <Translated x={0} y={top}>
        <CityLights />
      </Translated>
      <Line d={frame} color="#120B2E" width={9} />
      <Line d={frame} color={NEON_CYAN} width={2} />
    </G>
  );
};

const Scenery = memo(({ wallTop, ceilingY }) => (
  <G>
    <GradientWall top={ceilingY} topColor="#1A1240" bottomColor="#3F2478" />
    <Line
      d={`M140 ${ceilingY}V150l20 20v130M350 ${ceilingY}V322M140 120h70l20 20h300M160 240h60l14-14h300`}
      color="#4A3594"
      width={2}
    />
    <OutlinedLine
      d={`M226 ${ceilingY}V236q0 14 14 14h30`}
      color="#57538F"
      width={6}
      outlineWidth={1.5}
    />
    <CityWindow top={wallTop + 4} />
    <Band y={300} height={22} fill="#160F33" />
    <NeonTube d="M-350 302H700" color={NEON_PINK} />
    <LinedFloor color="#231552" lineColor="#7A36B8" hasRows />
    <Ellipse cx={168} cy={373} rx={88} ry={18} fill="#4B3AA0" />
    <NeonTube
      d="M80 373a88 18 0 0 0 176 0a88 18 0 0 0-176 0"
      color={NEON_CYAN}
    />
    <ShelfSlot wallTop={wallTop}>
      <Rect x={-38} y={-32} width={76} height={44} rx={6} fill="#120B2E" />
      <NeonTube d="M-28-10h12l6-12l9 24l7-16l4 4h18" color="#9DFF7A" />
    </ShelfSlot>
    <Outlined width={2.4} stroke="#120B2E">
      <ArcadeCabinet />
      <HoverToilet />
      <CleaningRobot />
    </Outlined>
  </G>
));

export const cyberpunkRoom = {
  backgroundColor: '#1A1240',
  Scenery,
  animation: { Prop: NeonRollSign, periodMs: 3600, opacity: [1, 0.65] },
};
