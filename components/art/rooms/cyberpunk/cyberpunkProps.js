import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import { Line, ShadedShape, Translated } from '../../shapes';
import { ToiletSeat } from '../props/Toilet';
import { getWindowScale } from '../wallSlots';

export const NEON_PINK = '#FF4FB8';
export const NEON_CYAN = '#3DEBF5';
const METAL = { fill: '#A29FDB', shade: '#7672B5' };

export const NeonTube = ({ d, color }) => (
  <G>
    <Line d={d} color={color} width={11} opacity={0.2} />
    <Line d={d} color={color} width={4} />
    <Line d={d} color={palette.white} width={1.3} />
  </G>
);

export const HoverToilet = () => (
  <Translated x={294} y={348}>
    <Ellipse rx={34} ry={7} fill={NEON_CYAN} opacity={0.3} stroke="none" />
    <Path
      d="M-16-22h32L28 0h-56Z"
      fill={NEON_CYAN}
      opacity={0.22}
      stroke="none"
    />
    <Line d="M-16-12q16 5 32 0M-22-3q22 7 44 0" color={NEON_CYAN} width={2} />
    <ShadedShape
      d="M-24-124h48l10 10l-5 54h-58l-5-54Z"
      shadePath="M24-124l10 10l-5 54h-7Z"
      {...METAL}
    />
    <Rect x={-23} y={-113} width={42} height={28} rx={4} fill="#160F33" />
    <Line
      d="M-15-100l4-5l4 5M3-100l4-5l4 5M-6-94q4 4 8 0"
      color={NEON_CYAN}
      width={2.2}
    />
    <Line d="M-20-77h12M-2-77h.1M4-77h.1" color={palette.yellow} width={3} />
    <ShadedShape
      d="M-39-54l7 22l16 12h32l16-12l7-22Z"
      shadePath="M39-54l-7 22l-16 12H8l14-14l4-20Z"
      {...METAL}
    />
    <NeonTube d="M-26-37l12 7h28l12-7" color={NEON_PINK} />
    <ToiletSeat color="#CFCBF5" shade="#2A2257" waterColor={NEON_CYAN} />
  </Translated>
);

export const ArcadeCabinet = () => (
  <Translated x={44} y={352}>
    <Ellipse
      cy={2}
      rx={42}
      ry={8}
      fill={NEON_PINK}
      opacity={0.25}
      stroke="none"
    />
    <Path d="M-27-104h54v58l5 12l-5 4V0h-54v-30l-5-4l5-12Z" fill="#6A45C9" />
    <Rect x={-30} y={-108} width={60} height={16} rx={3} fill={NEON_PINK} />
    <Line
      d="M-20-100h10M10-100h10M2-105l-5 5h6l-5 5"
      color="#FFF3A0"
      width={2.2}
    />
    <Rect x={-21} y={-86} width={42} height={35} rx={4} fill="#160F33" />
    <Path
      d="M-14-80h12v4h-12ZM2-80h12v4H2ZM-14-73h7v4h-7ZM7-73h7v4H7Z"
      fill="#9DFF7A"
      stroke="none"
    />
    <Line d="M-7-56H5M1-64h.1" color={NEON_CYAN} width={3} />
    <Path d="M-27-46h54l5 12h-64Z" fill="#B6A6F5" />
    <Path d="M-14-40v-7" />
    <Circle cx={-14} cy={-49} r={3.6} fill={NEON_PINK} strokeWidth={1.6} />
    <Line d="M6-40h1M17-40h1" color="#FFE45C" width={5} />
    <Line
      d="M-20-22l10 8l-10 8M20-22l-10 8l10 8M0-19v9"
      color={NEON_CYAN}
      width={2.4}
    />
  </Translated>
);

export const CleaningRobot = () => (
  <Translated x={299} y={389} strokeWidth={2}>
    <Ellipse rx={20} ry={4} fill={NEON_CYAN} opacity={0.3} stroke="none" />
    <Line d="M5-22l3-7" color="#CFCBF5" width={1.8} />
    <Line d="M8-30h.1" color={NEON_PINK} width={5} />
    <Path d="M-16-4c-2-26 34-26 32 0q-16 6-32 0Z" fill="#EDEBFF" />
    <Line d="M-7-12H5" color="#160F33" width={10} />
    <Line d="M-6-13v2M4-13v2" color={NEON_CYAN} width={3} />
  </Translated>
);

export const NeonRollSign = ({ wallTop }) => (
  <Translated x={162} y={wallTop + 6} scale={getWindowScale(wallTop) * 0.95}>
    <NeonTube
      d="M-18 8c0-10 36-10 36 0s-36 10-36 0v28c0 10 36 10 36 0V8M-3 8h6"
      color={NEON_PINK}
    />
    <NeonTube
      d="M-7 24v1M7 24v1M-4 31q4 4 8 0M25 16q4 12 3 30l-8 3"
      color={NEON_CYAN}
    />
  </Translated>
);
