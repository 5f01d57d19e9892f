import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getUrineShade } from '../../constants/urineScale';
import { colors, fonts } from '../../theme';

const DROP_PATH =
  'M12 .8C15 4.4 21.6 8.6 21.6 14.4C21.6 19.6 17.3 23.2 12 23.2C6.7 23.2 2.4 19.6 2.4 14.4C2.4 8.6 9 4.4 12 .8Z';
const OUTLINE_COLOR = '#8A8472';

/**
 * A numbered drop, `size` points square. With `isShadeHidden` it is grey and
 * dashed. It is decorative: the parent supplies the accessible name.
 */
export const UrineDrop = memo(({ value, size = 28, isShadeHidden = false }) => {
  const shade = getUrineShade(value);
  if (!shade) {
    return null;
  }
  const numberStyle = {
    top: size * 0.24,
    fontSize: size * (size < 24 ? 0.6 : 0.5),
    lineHeight: size * 0.7,
    color: isShadeHidden ? colors.textOnLight : shade.textColor,
  };

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={DROP_PATH}
          fill={isShadeHidden ? colors.pill : shade.hex}
          stroke={isShadeHidden ? colors.textOnLightMuted : OUTLINE_COLOR}
          strokeWidth={isShadeHidden ? 1.4 : Math.min(1, 28 / size)}
          strokeDasharray={isShadeHidden ? '2.5 2' : undefined}
          strokeLinejoin="round"
        />
      </Svg>
      <Text allowFontScaling={false} style={[styles.number, numberStyle]}>
        {value}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  number: {
    position: 'absolute',
    left: 0,
    right: 0,
    fontFamily: fonts.bold,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
