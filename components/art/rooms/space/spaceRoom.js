import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { palette } from '../../palette';
import { Line, Outlined, Sparkle, Translated } from '../../shapes';
import { Rug } from '../props/Rug';
import { FLOOR_Y } from '../sceneLayout';
import {
  Band,
  GradientWall,
  LinedFloor,
  repeatAcross,
  repeatPath,
} from '../surfaces';
import { ShelfSlot, WindowSlot } from '../wallSlots';
import {
  Alien,
  AstronautDuck,
  Earth,
  MoonCrystals,
  RingedPlanet,
  RocketToilet,
} from './spaceProps';

const PANEL_TOP = 288;

// Quadratic residues scatter the stars without a random source.
const createStarPath = (count, seed) =>
  repeatPath(count, index => {
    const square = (index + seed) ** 2;
    return `M${((square * 263) % 701) - 175} ${((square * 97) % 331) - 60}h.1`;
  });
const SMALL_STAR_PATH = createStarPath(150, 1);
const LARGE_STAR_PATH = createStarPath(40, 200);

const Sky = ({ wallTop, ceilingY }) => (
  <G>
    <GradientWall top={ceilingY} topColor="#171A4A" bottomColor="#6146A8" />
    <Path
      d="M-350 260C-60 250 60 130 200 150S420 60 700 40v70C420 130 340 220 210 205S-20 300-350 300Z"
      fill="#B77BE8"
      opacity={0.14}
    />
    <Line d={SMALL_STAR_PATH} color="#C9CFFF" width={1.6} />
    <Line d={LARGE_STAR_PATH} color={palette.white} width={2.8} />
    <Sparkle x={20} y={wallTop + 14} scale={0.7} color="#FFF0A8" />
    <Sparkle x={206} y={wallTop + 96} scale={0.6} color={palette.white} />
    <WindowSlot wallTop={wallTop}>
      <RingedPlanet />
    </WindowSlot>
    <ShelfSlot wallTop={wallTop}>
      <Translated x={0} y={-12}>
        <Earth />
      </Translated>
    </ShelfSlot>
    <Path
      d={repeatAcross(
        175,
        290,
        'v-24q20-4 34-16q10-7 20 0q26 22 60 12q24-6 61 4v24Z',
      )}
      fill="#A79FD4"
    />
    <Path
      d={repeatAcross(88, 276, 'c0-6 26-6 26 0s-26 6-26 0Z', 30)}
      fill="#8A81BF"
    />
  </G>
);

const Station = () => (
  <G>
    <Band y={PANEL_TOP} height={FLOOR_Y - PANEL_TOP} fill="#C5CCE4" />
    <Band y={PANEL_TOP - 4} height={8} fill="#EEF1FB" />
    <Path
      d={repeatAcross(58, 299, 'h44v14h-44Z')}
      fill="#3D4378"
      stroke="#3D4378"
      strokeWidth={4}
      strokeLinejoin="round"
    />
    <Line d={repeatAcross(58, 306, 'h16', 6)} color="#7FF0E0" width={3} />
    <Line
      d={repeatAcross(58, 306, 'h.1m8 0h.1', 30)}
      color={palette.yellow}
      width={4}
    />
    <LinedFloor color="#7F88B8" lineColor="#6A72A3" hasRows />
    <Rug color="#DDE4F7" shade="#4A5188" trim="#39C5DB" trimDashes="26 9" />
  </G>
);

const Scenery = memo(props => (
  <G>
    <Sky {...props} />
    <Station />
    <Outlined width={2.4}>
      <Alien />
      <RocketToilet />
      <MoonCrystals />
    </Outlined>
  </G>
));

export const spaceRoom = {
  backgroundColor: '#171A4A',
  Scenery,
  animation: {
    Prop: AstronautDuck,
    periodMs: 6400,
    translateX: [0, 5],
    translateY: [0, -8],
  },
};
