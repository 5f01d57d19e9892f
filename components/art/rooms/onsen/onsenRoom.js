import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../../palette';
import { Line, Outlined, Translated } from '../../shapes';
import { Rug } from '../props/Rug';
import { FLOOR_Y, MAX_WALL_TOP } from '../sceneLayout';
import {
  Band,
  GradientWall,
  LinedFloor,
  repeatAcross,
  repeatPath,
} from '../surfaces';
import { ShelfSlot } from '../wallSlots';
import {
  BarrelToilet,
  CherryBranch,
  FoldingFan,
  HotSpring,
  PaperLantern,
  WashBucket,
} from './onsenProps';

const FENCE_TOP = 262;
const BATHHOUSE_X = 230;

const Mountain = ({ wallTop }) => (
  <Translated
    x={92}
    y={FENCE_TOP + 4}
    scale={0.72 + (MAX_WALL_TOP - wallTop) / 165}
  >
    <Circle cx={36} cy={-92} r={27} fill="#FFF1C4" />
    <Path d="M-150 0Q-58-34-16-104h32Q58-34 150 0Z" fill="#8D8FC7" />
    <Path d="M6-104h10Q58-34 150 0H50Q18-50 6-104Z" fill="#7B7DB8" />
    <Path
      d="M-16-104h32q10 17 24 32l-15-5l-5 14l-13-13l-10 16l-9-16l-14 11l-1-12l-13 5q14-15 24-32Z"
      fill="#FFF8F5"
    />
    <Line d="M-110-44h62M-84-34h56M50-56h60" color="#FFE6DA" width={9} />
  </Translated>
);

const BambooFence = () => (
  <G>
    <Path
      d={repeatAcross(13, FLOOR_Y, 'v-60c0-7 13-7 13 0v60Z')}
      fill="#B5C878"
      stroke="#859B55"
      strokeWidth={1.6}
    />
    <Band y={276} height={6} fill="#8A6240" />
    <Line
      d={repeatAcross(39, 275, 'l7 8m0-8l-7 8')}
      color={palette.outline}
      width={1.6}
    />
  </G>
);

const Bathhouse = ({ ceilingY }) => (
  <G>
    <Path
      d={`M${BATHHOUSE_X} ${ceilingY}H700V${FLOOR_Y}H${BATHHOUSE_X}Z`}
      fill="#FFF3DA"
    />
    <Line
      d={repeatPath(
        14,
        index =>
          `M${BATHHOUSE_X + index * 32} ${ceilingY}V290M${BATHHOUSE_X} ${
            290 - index * 40
          }H700`,
      )}
      color="#D9B382"
      width={2.4}
    />
    <Path
      d={`M${BATHHOUSE_X} 286H700V${FLOOR_Y}H${BATHHOUSE_X}Z`}
      fill="#A97548"
    />
    <Path
      d={`M${BATHHOUSE_X - 6} ${ceilingY}h11V${FLOOR_Y}h-11Z`}
      fill="#7A5238"
    />
  </G>
);

const Eaves = ({ ceilingY, wallTop }) => {
  const bottom = ceilingY + (wallTop - ceilingY) * 0.4;
  return (
    <G>
      <Band y={ceilingY} height={bottom - ceilingY} fill="#56607A" />
      <Path
        d={repeatAcross(20, bottom - 1, 'c0 9 20 9 20 0Z')}
        fill="#56607A"
      />
      <Line
        d={repeatAcross(20, ceilingY, `V${bottom}`)}
        color="#444C63"
        width={2}
      />
    </G>
  );
};

const Scenery = memo(({ wallTop, ceilingY }) => (
  <G>
    <GradientWall top={ceilingY} topColor="#F5A9B0" bottomColor="#FFE9B8" />
    <Mountain wallTop={wallTop} />
    <BambooFence />
    <Bathhouse ceilingY={ceilingY} />
    <LinedFloor color="#C8935C" lineColor="#A97548" />
    <Rug color="#56689E" shade="#3F4D7A" trim="#DCE4FA" trimDashes="1 7" />
    <Outlined width={2.4}>
      <CherryBranch y={wallTop + 2} />
      <PaperLantern wallTop={wallTop} ceilingY={ceilingY} />
      <HotSpring />
      <BarrelToilet />
      <WashBucket />
      <ShelfSlot wallTop={wallTop}>
        <FoldingFan />
      </ShelfSlot>
    </Outlined>
    <Eaves wallTop={wallTop} ceilingY={ceilingY} />
  </G>
));

const Steam = () => (
  <Line
    d="M12 312c-12-14 12-20 0-36s4-20 2-26M92 308c-10-12 10-18 0-32M32 280c-8-10 8-16 0-28"
    color={palette.white}
    width={7}
    opacity={0.65}
  />
);

export const onsenRoom = {
  backgroundColor: '#F5A9B0',
  Scenery,
  animation: {
    Prop: Steam,
    periodMs: 5600,
    translateY: [0, -12],
    opacity: [1, 0.35],
  },
};
