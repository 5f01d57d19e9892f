import { classicRoom } from './classicRoom';

/**
 * A room has a `backgroundColor`, a static `Scenery` SVG group and an
 * `animation` (AnimatedLayer.js). Both are drawn in scene units and receive
 * `wallTop` and `ceilingY` (sceneLayout.js).
 */
export const ROOM_DESIGNS = { classic: classicRoom };

export const getRoomDesign = roomId => ROOM_DESIGNS[roomId] ?? classicRoom;
