import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { radii } from '../../../theme';
import { Canvas } from '../Canvas';
import { Companion } from '../companions/Companion';
import { CompanionButton } from '../companions/CompanionButton';
import { getCompanionDesign } from '../companions/designs';
import { Decorations } from '../decorations/Decorations';
import { AnimatedLayer } from './AnimatedLayer';
import { getRoomDesign } from './designs';
import { computeSceneLayout, SCENE_WIDTH } from './sceneLayout';
import { SpeechBubble } from './SpeechBubble';

const INITIAL_SIZE = { width: SCENE_WIDTH, height: SCENE_WIDTH };

/**
 * Fills the box that `style` gives, and is drawn at `estimatedSize` until the
 * first layout. `wall` is placed at the upper right. `timeOfDay` is 'day' (the
 * default), 'twilight' or 'night', and sets the sky of the Classic room.
 */
export const RoomScene = memo(
  ({
    roomId = 'classic',
    companionId,
    decorationIds = [],
    timeOfDay,
    mood,
    speech,
    isAnimated = false,
    onCompanionPress,
    wall,
    estimatedSize = INITIAL_SIZE,
    style,
  }) => {
    const [size, setSize] = useState(estimatedSize);
    const isMoving = !useReducedMotion() && isAnimated;
    const { backgroundColor, Scenery, animation } = getRoomDesign(roomId);
    const companionTopY = getCompanionDesign(companionId).topY;
    const hasWall = Boolean(wall);
    const layout = useMemo(
      () => computeSceneLayout({ ...size, companionTopY, hasWall }),
      [size, companionTopY, hasWall],
    );
    const { viewBox, wallTop, ceilingY } = layout;
    const companionProps = {
      companionId,
      mood,
      isAnimated,
      size: layout.companionFrame.width,
    };

    const handleLayout = ({ nativeEvent }) => {
      const { width, height } = nativeEvent.layout;
      // A hidden screen reports an empty box.
      if (
        width > 0 &&
        height > 0 &&
        (width !== size.width || height !== size.height)
      ) {
        setSize({ width, height });
      }
    };

    return (
      <View
        testID="room-scene"
        style={[styles.scene, { backgroundColor }, style]}
        onLayout={handleLayout}
      >
        <Canvas {...size} viewBox={viewBox} style={styles.layer}>
          <Scenery
            wallTop={wallTop}
            ceilingY={ceilingY}
            timeOfDay={timeOfDay}
          />
        </Canvas>
        <AnimatedLayer
          animation={animation}
          layout={layout}
          size={size}
          isAnimated={isMoving}
        />
        {decorationIds.length > 0 && (
          <Canvas {...size} viewBox={viewBox} style={styles.layer}>
            <Decorations
              decorationIds={decorationIds}
              wallTop={wallTop}
              ceilingY={ceilingY}
            />
          </Canvas>
        )}
        <View style={[styles.layer, layout.companionFrame]}>
          {onCompanionPress ? (
            <CompanionButton {...companionProps} onPress={onCompanionPress} />
          ) : (
            <Companion {...companionProps} />
          )}
        </View>
        {hasWall && (
          <View style={[styles.layer, layout.wallFrame]}>{wall}</View>
        )}
        {speech ? (
          <SpeechBubble
            text={speech}
            frame={layout.speechFrame}
            pointerX={layout.speechPointerX}
          />
        ) : null}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  scene: { borderRadius: radii.scene, overflow: 'hidden' },
  layer: { position: 'absolute' },
});
