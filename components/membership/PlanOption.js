import { StyleSheet, View } from 'react-native';
import { formatPlanPrice } from '../../services/membership/membershipText';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const PlanOption = ({ plan, savingPercent, isSelected, onPress }) => {
  const price = formatPlanPrice(plan);
  const saving = savingPercent ? `${savingPercent}% less than weekly` : null;
  return (
    <Touchable
      role="radio"
      label={[plan.name, price, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'link' : 'textMuted'}
      />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="label">{plan.name}</AppText>
          <AppText variant="label">{price}</AppText>
        </View>
        {saving && (
          <AppText variant="caption" color="warning">
            {saving}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedOption: {
    borderColor: colors.link,
    backgroundColor: colors.primarySurface,
  },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
