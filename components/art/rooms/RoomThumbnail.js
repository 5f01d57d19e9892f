import { memo } from 'react';
import { Canvas } from '../Canvas';
import { getRoomDesign } from './designs';
import { computeSceneLayout } from './sceneLayout';

/** A static room without a companion, in a single SVG surface. */
export const RoomThumbnail = memo(({ roomId, width, height }) => {
  const { backgroundColor, Scenery, animation } = getRoomDesign(roomId);
  const { viewBox, wallTop, ceilingY } = computeSceneLayout({
    width,
    height,
    companionTopY: 0,
  });
  return (
    <Canvas
      width={width}
      height={height}
      viewBox={viewBox}
      style={{ width, height, backgroundColor }}
    >
      <Scenery wallTop={wallTop} ceilingY={ceilingY} />
      <animation.Prop wallTop={wallTop} ceilingY={ceilingY} />
    </Canvas>
  );
});
