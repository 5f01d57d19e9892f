import { useCallback, useEffect, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  clampUrineColour,
  MIN_URINE_COLOUR,
  URINE_SHADES,
} from '../../../constants/urineScale';
import { useHorizontalPan } from '../../../hooks/useHorizontalPan';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';

const SWATCH_WIDTH_RATIO = 0.62;
const SWATCH_HEIGHT_RATIO = 0.38;
const FLING_PROJECTION_SEC = 0.12;

/** One large flat swatch between its neighbours. A swipe calls `onChange` with the next colour. */
export const ShadeCarousel = ({ colour, onChange }) => {
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pageWidth = window.width * SWATCH_WIDTH_RATIO;
  const restingOffset =
    (window.width - pageWidth) / 2 - (colour - MIN_URINE_COLOUR) * pageWidth;
  const [offset] = useState(() => new Animated.Value(restingOffset));

  const snapToColour = useCallback(() => {
    if (isMotionReduced) {
      offset.setValue(restingOffset);
      return;
    }
    Animated.spring(offset, {
      toValue: restingOffset,
      stiffness: 260,
      damping: 30,
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, offset, restingOffset]);

  useEffect(() => {
    snapToColour();
    return () => offset.stopAnimation();
  }, [offset, snapToColour]);

  const gesture = useHorizontalPan({
    testID: 'urine-compare-swipe',
    onUpdate: ({ translationX }) =>
      offset.setValue(restingOffset + translationX),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * FLING_PROJECTION_SEC;
      const step =
        Math.abs(distance) > pageWidth / 4 ? -Math.sign(distance) : 0;
      const nextColour = clampUrineColour(colour + step);
      if (canceled || nextColour === colour) {
        snapToColour();
      } else {
        onChange(nextColour);
      }
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View aria-hidden collapsable={false} style={styles.viewport}>
        <Animated.View
          style={[
            styles.track,
            {
              width: pageWidth * URINE_SHADES.length,
              height: window.height * SWATCH_HEIGHT_RATIO,
              transform: [{ translateX: offset }],
            },
          ]}
        >
          {URINE_SHADES.map(shade => (
            <View
              key={shade.value}
              style={[
                styles.swatch,
                { backgroundColor: shade.hex },
                shade.value < colour && styles.lighterSwatch,
                shade.value > colour && styles.darkerSwatch,
              ]}
            >
              <AppText
                variant="heading"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={{ color: shade.textColor }}
              >
                {shade.value}
              </AppText>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  track: { flexDirection: 'row' },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.xs + 2,
    padding: spacing.screen,
    borderRadius: radii.scene,
    borderWidth: 1,
    borderColor: colors.lightBorder,
  },
  // A neighbour's number sits on the edge that stays in view.
  lighterSwatch: { alignItems: 'flex-end' },
  darkerSwatch: { alignItems: 'flex-start' },
});
