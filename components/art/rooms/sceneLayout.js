import { FIGURE_FLOOR_Y, FIGURE_SIZE } from '../companions/geometry';

/**
 * Rooms are drawn in scene units. The area x 0 to 350, y 130 to 400 is always
 * visible and rests on the bottom edge; a taller or wider box shows more of the
 * room, so walls and floors extend SCENE_BLEED beyond it. The floor starts at
 * FLOOR_Y.
 */
export const SCENE_WIDTH = 350;
export const SCENE_HEIGHT = 400;
export const SCENE_BLEED = 350;
export const FLOOR_Y = 322;

const MIN_VISIBLE_HEIGHT = 270;
const WALL_MARGIN = 12;

/** The `wallTop` of the shortest scene. */
export const MAX_WALL_TOP = SCENE_HEIGHT - MIN_VISIBLE_HEIGHT + WALL_MARGIN;

const COMPANION = { centerX: 166, floorY: 374, minSize: 180, maxSize: 216 };
const WALL_SLOT = { x: 236, width: 100, height: 78 };
const SPEECH_MARGIN = 8;

/**
 * Fits the scene to a box of `width` x `height` points. `wallTop`, the top of
 * the wall fixtures, is in scene units; the frames are in points.
 */
export const computeSceneLayout = ({
  width,
  height,
  companionTopY,
  hasWall,
}) => {
  const scale = Math.min(width / SCENE_WIDTH, height / MIN_VISIBLE_HEIGHT);
  const originX = (SCENE_WIDTH - width / scale) / 2;
  const originY = SCENE_HEIGHT - height / scale;
  const extraHeight = height / scale - MIN_VISIBLE_HEIGHT;
  const wallTop = originY + WALL_MARGIN + extraHeight * 0.2;

  const toFrame = (x, y, frameWidth, frameHeight) => ({
    left: (x - originX) * scale,
    top: (y - originY) * scale,
    width: frameWidth * scale,
    height: frameHeight * scale,
  });

  const size = Math.min(
    COMPANION.maxSize,
    COMPANION.minSize + extraHeight * 0.4,
  );
  const figureScale = size / FIGURE_SIZE;
  const figureTop = COMPANION.floorY - FIGURE_FLOOR_Y * figureScale;
  const speechBottom = figureTop + companionTopY * figureScale - 12;

  // The bubble moves to the left of the wall slot when it cannot fit below it.
  const isBesideWall =
    hasWall && speechBottom - wallTop - WALL_SLOT.height < 48;
  const speechLeft = isBesideWall
    ? originX + SPEECH_MARGIN
    : COMPANION.centerX - 120;
  const speechRight = isBesideWall ? WALL_SLOT.x - 4 : COMPANION.centerX + 120;

  return {
    viewBox: `${originX} ${originY} ${width / scale} ${height / scale}`,
    wallTop,
    toFrame,
    ceilingY: originY,
    companionFrame: toFrame(
      COMPANION.centerX - size / 2,
      figureTop,
      size,
      size,
    ),
    wallFrame: toFrame(WALL_SLOT.x, wallTop, WALL_SLOT.width, WALL_SLOT.height),
    speechFrame: toFrame(
      speechLeft,
      originY,
      speechRight - speechLeft,
      speechBottom - originY,
    ),
    speechPointerX: (COMPANION.centerX - speechLeft) * scale,
  };
};
