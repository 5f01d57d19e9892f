import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { radii, spacing } from '../../../theme';
import { Line } from '../../art/shapes';
import { cork } from '../socialPalette';

const TILE_SIZE = 96;

/** Returns short strokes, evenly scattered over a tile by the R2 sequence. */
const createFlecksPath = (firstIndex, fleckCount) =>
  Array.from({ length: fleckCount }, (_, offset) => {
    const index = firstIndex + offset * offset;
    const [x, y] = [0.7549, 0.5698].map(step =>
      Math.round(3 + ((index * step) % 1) * (TILE_SIZE - 7)),
    );
    return `M${x} ${y}l${offset % 3} ${(offset % 2) - 0.5}`;
  }).join('');

const CorkTexture = memo(() => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern
          id="cork"
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
        >
          <Line
            d={createFlecksPath(1, 44)}
            color={cork.darkFleck}
            width={1.8}
          />
          <Line d={createFlecksPath(7, 36)} color={cork.lightFleck} width={2} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cork)" opacity={0.7} />
    </Svg>
  </View>
));

/** A framed cork surface that fills its parent. */
export const CorkBoard = ({ children }) => (
  <View style={styles.frame}>
    <View style={styles.surface}>
      <CorkTexture />
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    margin: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.scene,
    backgroundColor: cork.frame,
  },
  surface: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.scene - spacing.sm,
    borderWidth: 2,
    borderColor: cork.frameShade,
    backgroundColor: cork.surface,
  },
});
