import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import {
  FloorShadow,
  Glow,
  Line,
  OutlinedLine,
  ShadedShape,
  Sparkle,
} from '../shapes';

// The origin of each drawing is the centre of its base.

export const Cactus = () => (
  <G>
    <FloorShadow cx={2} rx={14} ry={3.5} />
    <OutlinedLine
      d="M-4-22q-9 0-9-9M4-26q9 0 9-9"
      color="#6DB872"
      width={5.5}
      outlineWidth={2}
    />
    <ShadedShape
      d="M-7-14v-22c0-10 14-10 14 0v22Z"
      fill="#7FC97F"
      shadePath="M2-43q5 2 5 7v22H3Z"
      shade="#58A463"
    />
    <Line d="M-3-35v2M1-29v2M-3-23v2" color={palette.paper} width={1.3} />
    <Path
      d="M0-42q-7-1-6-7l4 2l2-4l2 4l4-2q1 6-6 7Z"
      fill="#FF8FB1"
      strokeWidth={1.5}
    />
    <Path d="M-11-16h22l-2 13q0 3-4 3H-5q-4 0-4-3Z" fill={palette.paper} />
    <Line d="M-7-7l3.5-4l3.5 4l3.5-4l3.5 4" color={palette.coral} width={2} />
  </G>
);

export const Candle = () => (
  <G>
    <Glow y={-30} radius={15} color="#FFE08A" opacity={0.25} />
    <FloorShadow cx={2} rx={13} ry={3} />
    <Rect x={-6.5} y={-22} width={13} height={19} rx={2.5} fill="#C9B2F0" />
    <Path
      d="M-6.5-15v-5q0-2 2-2h9q2 0 2 2v3q-2 2-4-1q0 7-3 6q-2 0-2-5q-2 4-4 2Z"
      fill={palette.paper}
      strokeWidth={1.4}
    />
    <Path d="M0-37c7 7 6 13 0 13s-7-6 0-13Z" fill="#FFB443" strokeWidth={1.5} />
    <Ellipse cy={-27.5} rx={1.8} ry={2.6} fill="#FFF6CF" stroke="none" />
    <Path d="M-12-5h24q-1 5-7 5H-5q-6 0-7-5Z" fill={palette.yellow} />
  </G>
);

export const Radio = () => (
  <G>
    <FloorShadow cx={2} rx={23} ry={4} />
    <Path d="M-10-27v-3q0-3 3-3H5q3 0 3 3v3M13-27l4-12M-13-2v2M13-2v2" />
    <Circle cx={17} cy={-39} r={2} fill={palette.yellow} strokeWidth={1.4} />
    <Rect x={-20} y={-27} width={40} height={25} rx={7} fill="#5FC2BA" />
    <Circle cx={-8} cy={-14.5} r={8} fill={palette.paper} strokeWidth={1.6} />
    <Line
      d="M-12-18h8M-13-14.5h10M-12-11h8"
      color={palette.cardboard}
      width={1.4}
    />
    <Rect
      x={3}
      y={-22}
      width={13}
      height={7}
      rx={2}
      fill={palette.yellow}
      strokeWidth={1.4}
    />
    <Path d="M11-21v4" strokeWidth={1.2} />
    <Line d="M6-9h.1M13-9h.1" color={palette.paper} width={4.5} />
  </G>
);

export const Magazines = () => (
  <G strokeWidth={1.8}>
    <FloorShadow cx={2} rx={21} ry={4} />
    <G transform="rotate(-12)">
      <Rect x={-13} y={-37} width={19} height={28} rx={2} fill={palette.blue} />
      <Line d="M-9-32h9M-9-27h4" color={palette.white} width={2} />
    </G>
    <G transform="rotate(9)">
      <Rect x={-7} y={-36} width={20} height={28} rx={2} fill={palette.coral} />
      <Line d="M-3-32H9" color={palette.paper} width={2} />
      <Circle cx={3} cy={-23} r={4.5} fill={palette.yellow} stroke="none" />
    </G>
    <Path d="M-17-16h34l-2 13q0 3-4 3h-22q-4 0-4-3Z" fill="#E0B074" />
    <Line
      d="M-12-9h24M-11-4h22"
      color={palette.cardboardShade}
      width={1.6}
      strokeDasharray="3 4"
    />
    <Rect x={-19} y={-18} width={38} height={5} rx={2.5} fill="#F0CB96" />
  </G>
);

export const GoldenPlunger = () => (
  <G>
    <FloorShadow cx={1} rx={15} ry={3.5} />
    <OutlinedLine d="M0-18v-28" color="#FFD95E" width={3.6} outlineWidth={2} />
    <Path d="M0-56l5 5l-5 6l-5-6Z" fill="#F0566E" strokeWidth={1.6} />
    <Rect x={-4.5} y={-21} width={9} height={6} rx={2} fill="#FFD95E" />
    <ShadedShape
      d="M-11-4c0-17 22-17 22 0Z"
      fill="#FFD95E"
      shadePath="M2-16Q11-14 11-4H5Q6-11 2-16Z"
      shade="#E3A122"
    />
    <Rect x={-13} y={-5} width={26} height={5} rx={2.5} fill="#FFD95E" />
    <Line d="M-6-9q1-3 3-4" color={palette.white} width={1.6} />
    <Sparkle x={-11} y={-28} scale={0.5} color="#FFF0A8" />
    <Sparkle x={9} y={-37} scale={0.35} color="#FFF0A8" />
  </G>
);
