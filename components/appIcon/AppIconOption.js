import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getCompanionName } from '../../constants/companions';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AppIconPreview } from './AppIconPreview';

const NARROW_WINDOW_WIDTH = 375;

export const AppIconOption = ({ icon, isSelected, isLocked, onPress }) => {
  const { width } = useWindowDimensions();
  const name = getCompanionName(icon.companionId);

  return (
    <Touchable
      role="radio"
      label={`${name} icon${isLocked ? ', members only' : ''}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AppIconPreview
        icon={icon}
        size={width < NARROW_WINDOW_WIDTH ? 46 : 58}
      />
      <AppText
        variant="captionBold"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {name}
      </AppText>
      {(isSelected || isLocked) && (
        <View style={styles.badge}>
          <Icon
            name={isSelected ? 'check-circle' : 'crown'}
            size={16}
            color={isSelected ? 'link' : 'warning'}
          />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedOption: {
    backgroundColor: colors.primarySurface,
    borderColor: colors.link,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
