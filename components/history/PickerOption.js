import { StyleSheet } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** A month or year in the month picker's three-column grid. */
export const PickerOption = ({
  title,
  caption,
  isSelected,
  ...touchableProps
}) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    style={[styles.option, isSelected && styles.selectedOption]}
    {...touchableProps}
  >
    <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {title}
    </AppText>
    {caption ? (
      <AppText
        variant="micro"
        color="textOnPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </AppText>
    ) : null}
  </Touchable>
);

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '31%',
    minHeight: 52,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: { borderColor: colors.link, backgroundColor: colors.primary },
});
