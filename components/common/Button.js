import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, textColor: 'textOnLight' },
  secondary: {
    backgroundColor: colors.surfaceRaised,
    textColor: 'textPrimary',
  },
  danger: { backgroundColor: colors.danger, textColor: 'textOnLight' },
};

const SIZES = {
  small: { minHeight: 44, textVariant: 'captionBold' },
  medium: { minHeight: 52, textVariant: 'label' },
  large: { minHeight: 64, textVariant: 'title' },
};

/** A pill button. `label` replaces `title` as the accessible name. */
export const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const { backgroundColor, textColor } = VARIANTS[variant];
  const { minHeight, textVariant } = SIZES[size];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor, minHeight }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[textColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={textColor} />}
      <AppText
        variant={textVariant}
        color={textColor}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill * 2,
  },
  title: { flexShrink: 1 },
});
