import { catCafeRoom } from './catCafe/catCafeRoom';
import { classicRoom } from './classicRoom';
import { cyberpunkRoom } from './cyberpunk/cyberpunkRoom';
import { forestRoom } from './forest/forestRoom';
import { hotelRoom } from './hotel/hotelRoom';
import { onsenRoom } from './onsen/onsenRoom';
import { spaceRoom } from './space/spaceRoom';
import { underseaRoom } from './undersea/underseaRoom';

/**
 * A room has a `backgroundColor`, a static `Scenery` SVG group and an
 * `animation` (AnimatedLayer.js). Both are drawn in scene units and receive
 * `wallTop` and `ceilingY` (sceneLayout.js).
 */
export const ROOM_DESIGNS = {
  classic: classicRoom,
  onsen: onsenRoom,
  space: spaceRoom,
  forest: forestRoom,
  catCafe: catCafeRoom,
  cyberpunk: cyberpunkRoom,
  hotel: hotelRoom,
  undersea: underseaRoom,
};

export const getRoomDesign = roomId => ROOM_DESIGNS[roomId] ?? classicRoom;
