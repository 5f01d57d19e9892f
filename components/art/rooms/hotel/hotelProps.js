import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import {
  FloorShadow,
  Glow,
  Line,
  Mirrored,
  OutlinedLine,
  ShadedShape,
  Sparkle,
  Translated,
} from '../../shapes';
import { Pendant } from '../props/PendantLamp';
import { ToiletBowl } from '../props/Toilet';

export const GOLD = { fill: '#FAD469', shade: '#DDA435' };
const VELVET = { fill: '#C93A58', shade: '#A02845' };

export const ThroneToilet = () => (
  <Translated x={294} y={348}>
    <Path
      d="M-30-60l-5-42q-1-12 14-12q8 0 12-6q9-9 18 0q4 6 12 6q15 0 14 12l-5 42Z"
      fill={GOLD.fill}
    />
    <Path
      d="M-23-62l-4-38q0-7 9-7q11 0 18-9q7 9 18 9q9 0 9 7l-4 38Z"
      fill={VELVET.fill}
      strokeWidth={1.8}
    />
    <Line
      d="M-22-98l28 28M22-98L-6-70M-8-106l30 30M8-106l-30 30"
      color={VELVET.shade}
      width={1.4}
    />
    <Line
      d="M0-98h.1M-11-87h.1M11-87h.1M0-76h.1"
      color={GOLD.fill}
      width={3.4}
    />
    <ToiletBowl {...GOLD} seatColor={palette.paper} />
    <Line d="M-29-40q4 8 12 11" color="#FFF6CF" width={3} />
    <Sparkle x={32} y={-110} scale={0.7} color={palette.white} />
  </Translated>
);

export const ClawfootBath = () => (
  <Translated x={42} y={352}>
    <FloorShadow rx={54} ry={6} />
    <OutlinedLine
      d="M-28-48v-32c0-14 18-14 18-2"
      color={GOLD.fill}
      width={3.6}
      outlineWidth={2}
    />
    <Path
      d="M-44-48c-6-14 10-20 16-12c2-14 22-14 25-3c8-14 28-8 26 4c12-6 24 2 19 11Z"
      fill="#FFE6F0"
    />
    <Circle cx={22} cy={-78} r={5} fill="#FFE6F0" strokeWidth={1.6} />
    <Circle cx={8} cy={-88} r={3.2} fill="#FFE6F0" strokeWidth={1.4} />
    <Mirrored>
      <Path d="M22-12q2 8 7 12h9q-6-5-4-16Z" fill={GOLD.fill} />
    </Mirrored>
    <ShadedShape
      d="M-50-46c0 28 8 38 30 38h40c22 0 30-10 30-38Z"
      fill={palette.white}
      shadePath="M50-46c0 28-8 38-30 38h-40q-12 0-18-5Q40-6 40-46Z"
      shade="#DCE0EA"
    />
    <Rect x={-54} y={-51} width={108} height={8} rx={4} fill={GOLD.fill} />
    <Path d="M6-52h24v29H6Z" fill={VELVET.fill} strokeWidth={2} />
    <Line d="M9-28h18M14-36l-1-6l5 3l5-3l-1 6Z" color={GOLD.fill} width={1.6} />
  </Translated>
);

export const ServiceBell = () => (
  <Translated x={298} y={389} strokeWidth={2}>
    <FloorShadow rx={19} ry={4} />
    <Path d="M0-19v-5M-3-24h6" strokeWidth={2.6} />
    <ShadedShape
      d="M-14-5c0-19 28-19 28 0Z"
      shadePath="M3-19Q14-16 14-5H8Q8-13 3-19Z"
      {...GOLD}
    />
    <Rect x={-17} y={-5} width={34} height={5} rx={2.5} fill={VELVET.shade} />
  </Translated>
);

export const CurtainedWindow = () => (
  <Translated x={46} y={2} scale={0.92}>
    <Rect x={-38} y={8} width={76} height={90} fill="#2F3A80" />
    <G stroke="none">
      <Path d="M-37 97V80h12v-8h10v12h26v-9h12v6h14v16Z" fill="#1E2557" />
      <Path d="M0 36q2 38 16 61H8q-8-16-16 0h-8Q-2 74 0 36Z" fill="#FFDE8A" />
      <Path d="M12 30a7 7 0 1 0 8 9a7 7 0 0 1-8-9Z" fill="#FFF6CF" />
    </G>
    <Line
      d="M-6 68H6M-11 82h22M-12 38h.1M-8 52h.1M12 56h.1"
      color="#FFF0B8"
      width={2}
    />
    <Rect x={-42} y={96} width={84} height={6} rx={3} fill={palette.paper} />
    <Mirrored>
      <Path d="M48 6H16q0 40 20 60q-8 20-6 40h18Z" fill={VELVET.fill} />
      <Line
        d="M28 24q2 22 12 38M40 24l3 36M41 74l-2 27"
        color={VELVET.shade}
        width={2}
      />
      <Rect
        x={33}
        y={63}
        width={17}
        height={6}
        rx={3}
        fill={GOLD.fill}
        strokeWidth={1.8}
      />
      <Path d="M0 6c4 22 44 22 48 0Z" fill="#DE5470" />
    </Mirrored>
    <OutlinedLine d="M-51 5H51" color={GOLD.fill} width={4} outlineWidth={2} />
  </Translated>
);

export const StarPlaque = () => (
  <G>
    <Rect
      x={-40}
      y={-24}
      width={80}
      height={26}
      rx={8}
      fill="#12403F"
      stroke={GOLD.fill}
      strokeWidth={2}
    />
    {[-28, -14, 0, 14, 28].map(x => (
      <Path
        key={x}
        d={`M${x}-17l1.8 4l4.2.4l-3.2 3l1 4.2l-3.8-2.2l-3.8 2.2l1-4.2l-3.2-3l4.2-.4Z`}
        fill={GOLD.fill}
        stroke="none"
      />
    ))}
  </G>
);

export const Chandelier = props => (
  <Pendant {...props}>
    <Glow y={22} radius={48} color="#FFF3B8" opacity={0.12} />
    <G transform="scale(0.82)" strokeWidth={1.6}>
      <Mirrored>
        <Line
          d="M30 30Q16 54 0 44"
          color="#E3F6FF"
          width={2.4}
          strokeDasharray="0.1 4.4"
        />
        <OutlinedLine
          d="M0 30c8 12 30 10 30-6M0 28c4 6 14 4 14-8"
          color={GOLD.fill}
          width={2.6}
          outlineWidth={1.5}
        />
        <Path d="M27 24V13h6v11ZM11 19V8h6v11Z" fill={palette.paper} />
        <Path
          d="M30 2c6 8 2 9 0 9s-6-1 0-9ZM14-3c6 8 2 9 0 9s-6-1 0-9Z"
          fill="#FFE98F"
          stroke="none"
        />
        <Path
          d="M26 39l3.5 7l-3.5 5l-3.5-5Z"
          fill="#CDEFFF"
          strokeWidth={1.2}
        />
      </Mirrored>
      <Path
        d="M0 0q6 6 2 14q8 16-2 26q-10-10-2-26q-4-8 2-14Z"
        fill={GOLD.fill}
      />
      <Path d="M0 42l5 10l-5 7l-5-7Z" fill="#CDEFFF" strokeWidth={1.2} />
    </G>
  </Pendant>
);
