import { Text } from 'react-native';
import { colors, typography } from '../../theme';

/** `variant` is a key of `typography`; `color` is a key of `colors`. */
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
      typography[variant],
      { color: colors[color], textAlign: align },
      style,
    ]}
    {...textProps}
  />
);
