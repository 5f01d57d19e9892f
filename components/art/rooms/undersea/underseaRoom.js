import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../../palette';
import { Line, Outlined, OutlinedLine, Translated } from '../../shapes';
import { FLOOR_Y } from '../sceneLayout';
import { Floor, GradientWall, repeatAcross } from '../surfaces';
import { ShelfSlot, WindowSlot } from '../wallSlots';
import {
  ClamToilet,
  Crab,
  Fish,
  Jellyfish,
  TreasureChest,
} from './underseaProps';

const KELP_SEGMENT =
  'c-14-26 10-40-2-66s8-40 4-62c18 26 2 38 10 62s-8 42 0 66Z';
const CORAL_PATH =
  'M0 0v-52M0-14q-18-2-18-24M0-24q16-2 16-22M-17-30l-9-5M14-34l10-3';
const BUBBLES = [
  [122, 196, 5],
  [112, 216, 3],
  [232, 240, 4],
  [240, 222, 2.6],
  [96, 268, 3.4],
  [20, 176, 3],
];

const Whale = () => (
  <G>
    <Path
      d="M100 40C100 12 52 12 34 34Q22 46 12 34q8-6 6-16q-8 2-10 8q-6-6-14-3q2 10 11 13C8 66 40 68 58 66q-2 8-8 12q14 0 20-13C90 62 100 54 100 40Z"
      fill="#1F6FB0"
    />
    <Path d="M99 48Q70 58 40 60q10 8 30 5q24-3 29-17Z" fill="#7CC8E8" />
    <Ellipse cx={72} cy={48} rx={4.5} ry={2.8} fill="#F9A8C4" />
    <Line
      d="M72 14q0-8-7-9M75 14q1-9 8-9M54 28h.1M61 25h.1M60 32h.1"
      color="#D6F4FF"
      width={2.4}
    />
    <Line d="M76 40q4 4 8 0" color="#D6F4FF" width={2} />
  </G>
);

const Scenery = memo(({ wallTop, ceilingY }) => (
  <G>
    <GradientWall top={ceilingY} topColor="#4CCBE0" bottomColor="#1F74B8" />
    <Path
      d={repeatAcross(110, ceilingY, `h30l-40 ${FLOOR_Y - ceilingY}h-58Z`, 40)}
      fill="#E3FFFC"
      opacity={0.12}
    />
    <Path
      d={repeatAcross(50, ceilingY, 'v6q25 14 50 0v-6Z')}
      fill="#BFF5F5"
      opacity={0.6}
    />
    <WindowSlot wallTop={wallTop}>
      <Translated x={-2} y={12} scale={0.95}>
        <Whale />
      </Translated>
    </WindowSlot>
    <Path
      d={repeatAcross(
        140,
        324,
        'v-30q14-30 36-16q14-28 40-6q10 14 26 12q24-8 38 10v30Z',
      )}
      fill="#1E66A8"
    />
    <Path d={repeatAcross(118, 326, KELP_SEGMENT, 6)} fill="#2FA894" />
    <Path d={repeatAcross(118, 356, KELP_SEGMENT, 22)} fill="#5CCB9A" />
    <Floor color="#F5DDA4" />
    <Path d={repeatAcross(140, 323, 'q70-20 140 0Z')} fill="#F5DDA4" />
    <Line
      d={
        repeatAcross(90, 340, 'q10-4 20 0t20 0') +
        repeatAcross(110, 372, 'q10-4 20 0t20 0', 30) +
        repeatAcross(80, 394, 'q10-4 20 0')
      }
      color="#E3C07F"
      width={2}
    />
    <Ellipse cx={168} cy={374} rx={88} ry={17} fill="#FFF0C7" />
    {BUBBLES.map(([x, y, radius]) => (
      <Circle
        key={x}
        cx={x}
        cy={y}
        r={radius}
        fill={palette.white}
        fillOpacity={0.2}
        stroke="#D6F8FF"
        strokeWidth={1.3}
      />
    ))}
    <Outlined width={2.4}>
      <Translated x={22} y={306} scale={0.8}>
        <OutlinedLine
          d={CORAL_PATH}
          color="#FF8FA0"
          width={7}
          outlineWidth={2.4}
        />
      </Translated>
      <Translated x={384} y={340} angle={-6}>
        <OutlinedLine
          d={CORAL_PATH}
          color="#FFB85C"
          width={7}
          outlineWidth={2.2}
        />
      </Translated>
      <Fish x={72} y={254} scale={0.95} color="#FF9440" />
      <ShelfSlot wallTop={wallTop}>
        <Fish x={-14} y={-20} scale={0.75} color="#FFD95E" />
        <Fish x={20} y={4} scale={0.6} color="#FFD95E" />
      </ShelfSlot>
      <TreasureChest />
      <ClamToilet />
      <Crab />
    </Outlined>
  </G>
));

export const underseaRoom = {
  backgroundColor: '#4CCBE0',
  Scenery,
  animation: { Prop: Jellyfish, periodMs: 4600, translateY: [0, 9] },
};
