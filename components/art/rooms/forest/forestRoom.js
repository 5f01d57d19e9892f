import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import { Line, Outlined, OutlinedLine, Translated } from '../../shapes';
import { Rug } from '../props/Rug';
import { FLOOR_Y } from '../sceneLayout';
import { Floor, GradientWall, repeatAcross } from '../surfaces';
import { ShelfSlot, WindowSlot } from '../wallSlots';
import { Fox, Owl, Snail, StumpToilet, Toadstool } from './forestProps';

const SUN_COLOR = '#FFFBD0';

const Glade = ({ ceilingY }) => (
  <G>
    <GradientWall top={ceilingY} topColor="#8CCFB0" bottomColor="#F2F7B8" />
    <Path
      d={repeatAcross(67, FLOOR_Y, 'l3-600h8l3 600Z', 8)}
      fill="#8CC59B"
      opacity={0.6}
    />
    <Path
      d={repeatAcross(
        131,
        FLOOR_Y,
        'l5-600h13l2 430l22-30l4 4l-25 44l3 152Z',
        5,
      )}
      fill="#6AAB87"
    />
    <Path
      d={`M60 ${ceilingY}h34L250 330h-80ZM118 ${ceilingY}h16L310 330h-40ZM8 ${ceilingY}h20L140 330H96Z`}
      fill={SUN_COLOR}
      opacity={0.32}
    />
    <Path
      d={repeatAcross(
        96,
        324,
        'v-34c0-26 32-30 40-10c12-22 44-14 42 8q10-6 14 2v34Z',
      )}
      fill="#72B572"
    />
    <Path
      d={repeatAcross(70, 324, 'v-12c4-20 28-20 34-6c10-14 32-10 36 6v12Z')}
      fill="#4F9A63"
    />
    <Floor color="#94C96B" />
    <Line
      d={
        repeatAcross(53, 340, 'l-3-6m6 6l2-8') +
        repeatAcross(71, 372, 'l-3-6m6 6l2-8') +
        repeatAcross(59, 396, 'l-3-6m6 6l2-8')
      }
      color="#6BAB54"
      width={2}
    />
    <Line
      d={repeatAcross(83, 381, 'h.1m14 8h.1m22-56h.1', 30)}
      color={palette.paper}
      width={4.4}
    />
    <Rug color="#E3CB94" shade="#7DB35C" trim="#C9AB70" trimDashes="2 14" />
  </G>
);

/** The trunk carries the wall slot. */
const Oak = ({ wallTop, ceilingY }) => (
  <G>
    <Translated x={0} y={wallTop + 62}>
      <Path d="M250-14Q214 4 146-4q-5 4 0 7q60 14 104 8Z" fill="#6B482F" />
      <Path
        d="M146-1q-8-14-22-8q6 14 22 8q-12 4-10 17q13-3 10-17Z"
        fill="#4F9A63"
      />
    </Translated>
    <Path
      d={`M238 ${ceilingY}V250q0 56-22 78H384q-26-22-26-78V${ceilingY}Z`}
      fill="#6B482F"
    />
    <Line
      d={`M252 ${ceilingY}V120m0 20v60m-3 30q0 50-10 80M282 ${ceilingY}V90m2 60v50M314 60v70m2 40v40M342 ${ceilingY}V180m0 24v96`}
      color="#654229"
      width={3}
    />
    <Path
      d={repeatAcross(
        88,
        ceilingY,
        `v${
          (wallTop - ceilingY) * 0.6
        }c4 26 38 28 46 8c10 18 40 12 42-8V${ceilingY}Z`,
        20,
      )}
      fill="#4F9A63"
    />
    <Path
      d={repeatAcross(
        62,
        ceilingY,
        `v${
          (wallTop - ceilingY) * 0.3
        }c4 16 26 18 32 4c8 14 28 10 30-4V${ceilingY}Z`,
      )}
      fill="#357A55"
    />
  </G>
);

const Birdhouse = () => (
  <G>
    <Path d="M40-60V34" strokeWidth={1.8} />
    <Path d="M22 52l18-17l18 17l-4 30H26Z" fill="#FFE9BD" />
    <OutlinedLine
      d="M17 55l23-22l23 22"
      color={palette.coral}
      width={4.4}
      outlineWidth={2.2}
    />
    <Circle cx={40} cy={60} r={6.5} fill="#654229" />
    <Rect x={21} y={79} width={38} height={6} rx={3} fill={palette.cardboard} />
  </G>
);

const TreeHollow = () => (
  <G>
    <Rect
      x={-17}
      y={-32}
      width={34}
      height={46}
      rx={17}
      fill="#FFD978"
      stroke="#B07C4F"
      strokeWidth={5}
    />
    <Line d="M0-30v42M-15-8h30" color="#B07C4F" width={3} />
    <Path d="M-24 10h48l-4 10h-40Z" fill={palette.cardboard} strokeWidth={2} />
    <Line d="M-19 7H19" color="#72B572" width={6} />
    <Line d="M-15 4h.1M0 5h.1M15 4h.1" color="#FFA9C2" width={7} />
  </G>
);

const Scenery = memo(({ wallTop, ceilingY }) => (
  <G>
    <Glade ceilingY={ceilingY} />
    <Outlined width={2.4}>
      <WindowSlot wallTop={wallTop}>
        <Birdhouse />
      </WindowSlot>
    </Outlined>
    <Oak wallTop={wallTop} ceilingY={ceilingY} />
    <Outlined width={2.4}>
      <Translated x={170} y={wallTop + 59}>
        <Owl />
      </Translated>
      <Toadstool x={90} y={350} scale={0.5} color="#EA5A4F" />
      <Toadstool x={-24} y={350} scale={1.1} color="#EA5A4F" />
      <ShelfSlot wallTop={wallTop}>
        <TreeHollow />
      </ShelfSlot>
      <Fox />
      <StumpToilet />
      <Snail />
    </Outlined>
  </G>
));

const FIREFLY_PATH =
  'M18 262h.1M88 250h.1M104 212h.1M222 226h.1M206 186h.1M128 178h.1M14 206h.1';

const Fireflies = () => (
  <G>
    <Line d={FIREFLY_PATH} color="#FFF27A" width={14} opacity={0.45} />
    <Line d={FIREFLY_PATH} color="#FFFEE8" width={5} />
  </G>
);

export const forestRoom = {
  backgroundColor: '#8CCFB0',
  Scenery,
  animation: {
    Prop: Fireflies,
    periodMs: 4800,
    translateX: [0, 4],
    translateY: [0, -7],
    opacity: [1, 0.4],
  },
};
