import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` is an array of `{value, label}`. */
export const SegmentedControl = ({
  label,
  options,
  value,
  isSizedToLabels = false,
  onChange,
}) => {
  const { haptics } = usePlatform();

  const selectOption = option => {
    haptics.playSelection();
    onChange(option.value);
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isSizedToLabels && styles.wrappingTrack]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[
              styles.segment,
              isSizedToLabels && styles.labelSizedSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant={isSelected ? 'label' : 'control'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.5}
              style={styles.text}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  wrappingTrack: { flexWrap: 'wrap', borderRadius: radii.scene },
  labelSizedSegment: { flexBasis: 'auto', flexShrink: 0 },
  selectedSegment: { backgroundColor: colors.primary },
  text: { fontSize: 15 },
});
