import { StyleSheet, Switch, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Icon } from './Icon';
import { RowText } from './RowText';

export const SwitchRow = ({
  title,
  description,
  icon,
  value,
  onChange,
  disabled,
}) => (
  <View style={styles.row}>
    {icon && <Icon name={icon} color="link" />}
    <RowText title={title} description={description} />
    <Switch
      // The native switch ignores `aria-label`.
      accessibilityLabel={title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      hitSlop={spacing.md}
      thumbColor={colors.textPrimary}
      trackColor={{ false: colors.textOnLightMuted, true: colors.accent }}
      ios_backgroundColor={colors.textOnLightMuted}
      style={styles.switch}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  // iOS aligns a switch to the start of its row by default.
  switch: { alignSelf: 'center' },
});
