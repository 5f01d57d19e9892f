import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { palette } from '../../palette';
import { Line, Outlined } from '../../shapes';
import { Rug } from '../props/Rug';
import { FLOOR_Y } from '../sceneLayout';
import { Band, CheckeredFloor, repeatAcross, repeatPath } from '../surfaces';
import { ShelfSlot, WindowSlot } from '../wallSlots';
import {
  CafeSign,
  CatShelf,
  CatTail,
  CatToilet,
  CatTree,
  TAIL_ROOT,
  TeacupLamp,
  YarnBall,
} from './catCafeProps';

const PANEL_TOP = 258;

const PAW_PATH = repeatPath(9, row =>
  repeatAcross(
    64,
    236 - row * 38,
    'q3-5 6 0h-6m-4-6h.1m4-4h.1m6 0h.1m4 4h.1',
    (row % 2) * 32,
  ),
);

const Scenery = memo(({ wallTop, ceilingY }) => (
  <G>
    <Line d={PAW_PATH} color="#F5C3BA" width={4.2} />
    <Band y={PANEL_TOP} height={FLOOR_Y - PANEL_TOP} fill="#B07C5C" />
    <Line
      d={repeatAcross(16, PANEL_TOP, `V${FLOOR_Y}`)}
      color="#996648"
      width={2}
    />
    <Path d={repeatAcross(16, PANEL_TOP, 'c0 11 16 11 16 0Z')} fill="#FFF4E6" />
    <Band y={PANEL_TOP - 6} height={7} fill="#7D5238" />
    <CheckeredFloor color="#FFF1DE" alternateColor="#B5DCD0" />
    <Path
      d="M84 366l-8-22l36 12ZM252 366l8-22l-36 12Z"
      fill="#F7A8B8"
      stroke="#F7A8B8"
      strokeWidth={5}
      strokeLinejoin="round"
    />
    <Rug color="#F7A8B8" shade="#D9849A" trim={palette.paper} />
    <Outlined width={2.4}>
      <WindowSlot wallTop={wallTop}>
        <CafeSign />
      </WindowSlot>
      <TeacupLamp wallTop={wallTop} ceilingY={ceilingY} />
      <ShelfSlot wallTop={wallTop}>
        <CatShelf />
      </ShelfSlot>
      <CatTree />
      <CatToilet />
      <YarnBall />
    </Outlined>
  </G>
));

export const catCafeRoom = {
  backgroundColor: '#FCDDD2',
  Scenery,
  animation: {
    Prop: CatTail,
    periodMs: 3000,
    pivotX: TAIL_ROOT.x,
    pivotY: TAIL_ROOT.y,
    rotate: ['-4deg', '16deg'],
  },
};
