import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { Line, Outlined } from '../../shapes';
import { PENDANT_X } from '../props/PendantLamp';
import { FLOOR_Y } from '../sceneLayout';
import { Band, CheckeredFloor, repeatAcross, repeatPath } from '../surfaces';
import { ShelfSlot, WindowSlot } from '../wallSlots';
import {
  Chandelier,
  ClawfootBath,
  CurtainedWindow,
  GOLD,
  ServiceBell,
  StarPlaque,
  ThroneToilet,
} from './hotelProps';

const MARBLE_TOP = 256;

const FAN_PATTERN_PATH = repeatPath(14, row =>
  repeatAcross(
    44,
    MARBLE_TOP - row * 24,
    'c0-30 44-30 44 0m-22 0v-14m0 14l-8-11m8 11l8-11',
    (row % 2) * 22,
  ),
);

const Scenery = memo(({ wallTop }) => (
  <G>
    <Line d={FAN_PATTERN_PATH} color="#2F7A70" width={1.4} />
    <Band y={MARBLE_TOP} height={FLOOR_Y - MARBLE_TOP} fill="#F7EFE4" />
    <Line
      d={repeatAcross(62, MARBLE_TOP + 13, 'h48v34h-48Z', 14)}
      color="#E0BE72"
      width={2}
    />
    <Band y={MARBLE_TOP - 4} height={7} fill={GOLD.fill} />
    <Band y={MARBLE_TOP + 3} height={2} fill={GOLD.shade} />
    <Band y={FLOOR_Y - 8} height={8} fill={GOLD.shade} />
    <CheckeredFloor color="#F2ECE4" alternateColor="#4A5560" />
    <Path d="M120 322h96l48 80H72Z" fill="#B8324F" />
    <Line d="M126 323l-42 79M210 323l42 79" color={GOLD.fill} width={2.6} />
    <Outlined width={2.4}>
      <WindowSlot wallTop={wallTop}>
        <CurtainedWindow />
      </WindowSlot>
      <ShelfSlot wallTop={wallTop}>
        <StarPlaque />
      </ShelfSlot>
      <ClawfootBath />
      <ThroneToilet />
      <ServiceBell />
    </Outlined>
  </G>
));

export const hotelRoom = {
  backgroundColor: '#1F615C',
  Scenery,
  animation: {
    Prop: Chandelier,
    periodMs: 6000,
    pivotX: PENDANT_X,
    rotate: ['-1.5deg', '1.5deg'],
  },
};
