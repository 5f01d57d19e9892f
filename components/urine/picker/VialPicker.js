import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { hasHiddenShade } from '../../../constants/urineFlags';
import { getUrineShade, URINE_SHADES } from '../../../constants/urineScale';
import { FLUID_LIMIT_NOTE } from '../../../constants/urineWording';
import { useShadeSelection } from '../../../hooks/urine/useShadeSelection';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import {
  describeSelection,
  getShadeLabel,
} from '../../../services/urine/readingText';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Touchable } from '../../common/Touchable';
import { BAND_BRACKETS_HEIGHT, BandBrackets } from '../BandBrackets';
import { ShadeReadout } from '../ShadeReadout';
import { Vial } from './Vial';

/**
 * The white card of eight vials. A drag is local state until release, so it
 * re-renders nothing outside this card.
 */
export const VialPicker = memo(
  ({
    colour,
    flags,
    previousReading,
    isFirstOfMorning,
    hydrationTipsOn,
    onChange,
  }) => {
    const isMotionReduced = useReducedMotion();
    const { draggedColour, gesture, measureStrip, selectShade } =
      useShadeSelection({
        colour,
        onCommit: onChange,
      });
    const shownColour = draggedColour ?? colour;
    const isShadeHidden = hasHiddenShade(flags);
    const showsHydration = hydrationTipsOn && !isShadeHidden;

    return (
      <Card isLight style={styles.card}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            role="radiogroup"
            aria-label="Urine colour"
            collapsable={false}
            onLayout={measureStrip}
            style={styles.strip}
          >
            {URINE_SHADES.map(({ value, hex }) => {
              const isSelected = value === shownColour;
              return (
                <Touchable
                  key={value}
                  role="radio"
                  label={getShadeLabel(value, showsHydration)}
                  aria-checked={isSelected}
                  onPress={() => selectShade(value)}
                  style={styles.column}
                >
                  <Vial
                    hex={hex}
                    isSelected={isSelected}
                    isMotionReduced={isMotionReduced}
                  />
                  <View
                    style={[styles.badge, isSelected && styles.selectedBadge]}
                  >
                    <AppText
                      variant="captionBold"
                      color={isSelected ? 'textPrimary' : 'textOnLight'}
                      maxFontSizeMultiplier={1.3}
                    >
                      {value}
                    </AppText>
                  </View>
                </Touchable>
              );
            })}
            <BandBrackets
              activeBand={getUrineShade(shownColour)?.band}
              hydrationTipsOn={showsHydration}
              style={styles.brackets}
            />
          </View>
        </GestureDetector>
        <View style={styles.footer}>
          <ShadeReadout
            colour={shownColour}
            {...describeSelection({
              colour: shownColour,
              flags,
              previousReading,
              isFirstOfMorning,
              hydrationTipsOn,
            })}
          />
          {showsHydration && (
            <AppText variant="micro" color="textOnLightMuted">
              {FLUID_LIMIT_NOTE}
            </AppText>
          )}
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 0 },
  strip: { flexDirection: 'row', marginHorizontal: spacing.sm },
  // Columns adjoin and extend under the brackets, so every point of the strip selects a shade.
  column: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: BAND_BRACKETS_HEIGHT + 1,
  },
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  selectedBadge: { backgroundColor: colors.textOnLight },
  brackets: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingBottom: spacing.md,
  },
});
