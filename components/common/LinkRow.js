import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

/** A list row that opens something. `value` is shown before `trailingIcon`. */
export const LinkRow = ({
  title,
  description,
  value,
  icon,
  trailingIcon = 'chevron-right',
  color,
  ...touchableProps
}) => (
  <Touchable
    label={value ? `${title}, ${value}` : title}
    accessibilityHint={description}
    style={styles.row}
    {...touchableProps}
  >
    {icon && <Icon name={icon} color={color ?? 'link'} />}
    <RowText title={title} description={description} color={color} />
    {value ? <AppText color="textSecondary">{value}</AppText> : null}
    <Icon name={trailingIcon} color="textMuted" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
