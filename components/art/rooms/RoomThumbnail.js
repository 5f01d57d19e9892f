import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Canvas } from '../Canvas';
import { getRoomDesign } from './designs';
import { computeSceneLayout } from './sceneLayout';

const MAX_ASPECT_RATIO = 3;

/** A static room without a companion. It is cropped to the width of its parent. */
export const RoomThumbnail = memo(({ roomId, height }) => {
  const { backgroundColor, Scenery, animation } = getRoomDesign(roomId);
  const { viewBox, wallTop, ceilingY } = computeSceneLayout({
    width: MAX_ASPECT_RATIO * height,
    height,
    companionTopY: 0,
  });
  return (
    <Canvas
      width="100%"
      height={height}
      viewBox={viewBox}
      preserveAspectRatio="xMidYMax slice"
      style={[styles.canvas, { height, backgroundColor }]}
    >
      <Scenery wallTop={wallTop} ceilingY={ceilingY} />
      <animation.Prop wallTop={wallTop} ceilingY={ceilingY} />
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { alignSelf: 'stretch' } });
