import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, colors, radii, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';

const POINTER_SIZE = 14;
const BORDER_WIDTH = 2;

/**
 * Rests on the bottom of `frame` and points down at `pointerX`. Text taller
 * than `frame` extends it downwards, so the scene never clips the first line.
 */
export const SpeechBubble = ({ text, frame, pointerX }) => {
  const { height, ...position } = frame;
  const minWidth =
    2 * (Math.abs(pointerX - frame.width / 2) + radii.card + POINTER_SIZE);
  return (
    <View style={[styles.frame, position, { minHeight: height }]}>
      <View style={[styles.bubble, { minWidth }]}>
        <AppText
          variant="captionBold"
          color="textOnLight"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
      <View style={[styles.pointer, { left: pointerX - POINTER_SIZE / 2 }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.xs,
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - BORDER_WIDTH / 2,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.lightSurface,
  },
  pointer: {
    position: 'absolute',
    bottom: BORDER_WIDTH / 2 - POINTER_SIZE / 2 + 0.5,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRightWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomRightRadius: 4,
    borderColor: colors.outline,
    backgroundColor: colors.lightSurface,
    transform: [{ rotate: '45deg' }],
  },
});
