import { G, Path, Rect } from 'react-native-svg';
import { Line } from '../shapes';
import { FLOOR_Y, SCENE_BLEED, SCENE_HEIGHT, SCENE_WIDTH } from './sceneLayout';

const LEFT = -SCENE_BLEED;
const WIDTH = SCENE_WIDTH + 2 * SCENE_BLEED;
const TILE_SIZE = 22;
const FLOOR_ROWS = [FLOOR_Y, 337, 355, 376, SCENE_HEIGHT + 2];
const FLOOR_TILE_WIDTH = 36;

/** Joins the path segments that `createSegment` returns for `count` indexes. */
const repeatPath = (count, createSegment) =>
  Array.from({ length: Math.ceil(count) }, (_, index) =>
    createSegment(index),
  ).join('');

/** A horizontal band across the whole scene. */
export const Band = rectProps => <Rect x={LEFT} width={WIDTH} {...rectProps} />;

export const StripedWall = ({ color }) => (
  <Path
    d={repeatPath(
      WIDTH / 28,
      index => `M${LEFT + index * 28} ${-SCENE_BLEED}h14V${FLOOR_Y}h-14Z`,
    )}
    fill={color}
  />
);

/** Square tiles from `top` down to the floor. */
export const TiledWall = ({ top, color, groutColor }) => (
  <G>
    <Band y={top} height={FLOOR_Y - top} fill={color} />
    <Line
      d={
        repeatPath(
          (FLOOR_Y - top) / TILE_SIZE,
          index => `M${LEFT} ${top + index * TILE_SIZE}h${WIDTH}`,
        ) +
        repeatPath(
          WIDTH / TILE_SIZE,
          index => `M${LEFT + index * TILE_SIZE} ${top}V${FLOOR_Y}`,
        )
      }
      color={groutColor}
      width={1.6}
    />
  </G>
);

const projectFloorPoint = (column, row) => {
  const y = FLOOR_ROWS[row];
  const perspectiveScale = 1 + (y - FLOOR_Y) / 130;
  const x = SCENE_WIDTH / 2 + column * FLOOR_TILE_WIDTH * perspectiveScale;
  return `${x.toFixed(1)} ${y}`;
};

const CHECKER_PATH = repeatPath(FLOOR_ROWS.length - 1, row =>
  repeatPath(15, index => {
    const column = 2 * index - 15 + (row % 2);
    const corners = [
      projectFloorPoint(column, row),
      projectFloorPoint(column + 1, row),
      projectFloorPoint(column + 1, row + 1),
      projectFloorPoint(column, row + 1),
    ];
    return `M${corners.join('L')}Z`;
  }),
);

export const CheckeredFloor = ({ color, alternateColor }) => (
  <G>
    <Band y={FLOOR_Y} height={SCENE_HEIGHT - FLOOR_Y + 2} fill={color} />
    <Path d={CHECKER_PATH} fill={alternateColor} />
    <Band y={FLOOR_Y} height={6} fill="#1C120C" opacity={0.1} />
  </G>
);
