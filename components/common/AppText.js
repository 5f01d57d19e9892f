import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../theme';

/** `variant` is a key of `typography`, `color` a key of `colors`, and `align` 'center' or 'right'. */
export const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={2}
    style={[
      variantStyles[variant],
      colorStyles[color],
      alignStyles[align],
      style,
    ]}
    {...textProps}
  />
);

const variantStyles = StyleSheet.create({ ...typography });

const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
