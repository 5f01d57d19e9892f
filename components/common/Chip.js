import { StyleSheet } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A selectable pill. Selection adds an outline, so it never relies on colour. */
export const Chip = ({
  title,
  label = title,
  role = 'radio',
  isSelected,
  disabled,
  onPress,
  style,
}) => {
  const { haptics } = usePlatform();

  const handlePress = () => {
    haptics.playSelection();
    onPress();
  };

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      <AppText
        variant="control"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { borderColor: colors.link, backgroundColor: colors.primary },
  title: { fontSize: 14 },
});
