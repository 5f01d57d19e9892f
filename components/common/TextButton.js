import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A link-coloured button. `label` replaces `title` as the accessible name. */
export const TextButton = ({
  title,
  label = title,
  icon,
  color = 'link',
  style,
  ...touchableProps
}) => (
  <Touchable label={label} style={[styles.button, style]} {...touchableProps}>
    {icon && <Icon name={icon} size={18} color={color} />}
    <AppText variant="control" color={color} style={styles.title}>
      {title}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    minWidth: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
});
