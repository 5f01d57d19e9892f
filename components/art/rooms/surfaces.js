import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Line } from '../shapes';
import { FLOOR_Y, SCENE_BLEED, SCENE_HEIGHT, SCENE_WIDTH } from './sceneLayout';

const LEFT = -SCENE_BLEED;
const WIDTH = SCENE_WIDTH + 2 * SCENE_BLEED;
const TILE_SIZE = 22;
const FLOOR_ROWS = [FLOOR_Y, 337, 355, 376, SCENE_HEIGHT + 2];
const FLOOR_TILE_WIDTH = 36;

/** Joins the path segments that `createSegment` returns for `count` indexes. */
export const repeatPath = (count, createSegment) =>
  Array.from({ length: Math.ceil(count) }, (_, index) =>
    createSegment(index),
  ).join('');

/** A horizontal band across the whole scene. */
export const Band = rectProps => <Rect x={LEFT} width={WIDTH} {...rectProps} />;

/** A vertical gradient from `top` down to the floor. */
export const GradientWall = ({ top, topColor, bottomColor }) => {
  const gradientId = `wall${useId().replace(/\W/g, '')}`;
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="1" stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Band y={top} height={FLOOR_Y - top + 1} fill={`url(#${gradientId})`} />
    </G>
  );
};

/** Repeats the relative path `segment` every `spacing` units across the scene. */
export const repeatAcross = (spacing, y, segment, offsetX = 0) =>
  repeatPath(
    WIDTH / spacing,
    index => `M${LEFT + offsetX + index * spacing} ${y}${segment}`,
  );

export const Floor = ({ color }) => (
  <Band y={FLOOR_Y} height={SCENE_HEIGHT - FLOOR_Y + 2} fill={color} />
);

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

const WallShadow = () => (
  <Band y={FLOOR_Y} height={6} fill="#1C120C" opacity={0.1} />
);

const FLOOR_COLUMN_PATH = repeatPath(
  31,
  index =>
    `M${projectFloorPoint(index - 15, 0)}L${projectFloorPoint(
      index - 15,
      FLOOR_ROWS.length - 1,
    )}`,
);
const FLOOR_ROW_PATH = FLOOR_ROWS.map(y => `M${LEFT} ${y}h${WIDTH}`).join('');

/** Boards in perspective, or a grid with `hasRows`. */
export const LinedFloor = ({ color, lineColor, hasRows = false }) => (
  <G>
    <Floor color={color} />
    <Line
      d={FLOOR_COLUMN_PATH + (hasRows ? FLOOR_ROW_PATH : '')}
      color={lineColor}
      width={1.6}
    />
    <WallShadow />
  </G>
);

export const CheckeredFloor = ({ color, alternateColor }) => (
  <G>
    <Floor color={color} />
    <Path d={CHECKER_PATH} fill={alternateColor} />
    <WallShadow />
  </G>
);
