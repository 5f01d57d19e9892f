import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Outlined } from '../shapes';
import { ArchedWindow } from './props/ArchedWindow';
import { PENDANT_X, PendantLamp } from './props/PendantLamp';
import { PottedPlant } from './props/PottedPlant';
import { RubberDuck } from './props/RubberDuck';
import { Rug } from './props/Rug';
import { Toilet } from './props/Toilet';
import { TowelShelf } from './props/TowelShelf';
import { FLOOR_Y } from './sceneLayout';
import { Band, CheckeredFloor, StripedWall, TiledWall } from './surfaces';
import { getWindowScale, ShelfSlot } from './wallSlots';

const TILE_TOP = 248;

const Scenery = memo(({ wallTop, timeOfDay = 'day' }) => {
  const windowScale = getWindowScale(wallTop);
  const sillY = wallTop + 97 * windowScale;
  return (
    <G>
      <StripedWall color="#F3E2C2" />
      <TiledWall top={TILE_TOP} color="#A3CBAE" groutColor="#C3DFC8" />
      <Band y={TILE_TOP} height={4} fill={palette.greenShade} opacity={0.3} />
      <Band y={TILE_TOP - 8} height={8} fill={palette.paper} />
      <Band y={FLOOR_Y - 9} height={9} fill={palette.greenShade} />
      <CheckeredFloor color="#EBC89A" alternateColor="#DDB07E" />
      <Rug color="#86B592" shade={palette.greenShade} trim={palette.paper} />
      {timeOfDay === 'day' && (
        <Path
          d={`M22 ${sillY}L${20 + 80 * windowScale} ${
            wallTop + 30
          }L270 400H110Z`}
          fill="#FFFBE3"
          opacity={0.2}
        />
      )}
      <Outlined width={2.4}>
        <ArchedWindow
          x={22}
          y={wallTop}
          scale={windowScale}
          timeOfDay={timeOfDay}
        />
        <ShelfSlot wallTop={wallTop}>
          <TowelShelf x={0} y={0} />
        </ShelfSlot>
        <Toilet x={294} y={348} />
        <PottedPlant x={40} y={356} />
        <RubberDuck x={300} y={386} />
      </Outlined>
    </G>
  );
});

export const classicRoom = {
  backgroundColor: '#F7EACF',
  Scenery,
  animation: {
    Prop: PendantLamp,
    periodMs: 5200,
    pivotX: PENDANT_X,
    rotate: ['-1.5deg', '2.5deg'],
  },
};
