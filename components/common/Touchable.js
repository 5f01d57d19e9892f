import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';

/** Base of every control: a role, a label, a 44 pt height and a pressed state. */
export const Touchable = ({
  label,
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) => {
  if (!label) {
    throw new Error('Touchable requires a non-empty `label` prop.');
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
