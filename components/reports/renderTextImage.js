import { StyleSheet, Text } from 'react-native';
import { colors, fonts } from '../../theme';

// Draws larger than it prints, so the image stays sharp on paper.
const SCALE = 2;

/** The `renderTextImage` of `createDoctorPdf`. The phone's text engine shapes, orders and wraps the text. */
export const renderTextImage = async (
  captureElement,
  { text, maxWidth, fontSize, lineHeight },
) => {
  const size = {
    maxWidth: maxWidth * SCALE,
    fontSize: fontSize * SCALE,
    lineHeight: lineHeight * SCALE,
  };
  const { base64, width, height } = await captureElement(
    <Text allowFontScaling={false} style={[styles.text, size]}>
      {text}
    </Text>,
    // pdf-lib embeds a JPEG as it is, but would decode a PNG in JavaScript.
    { format: 'jpg' },
  );
  return { base64, width: width / SCALE, height: height / SCALE };
};

const styles = StyleSheet.create({
  text: {
    // An invisible character alone has no width, and an empty view cannot be captured.
    minWidth: 4,
    fontFamily: fonts.regular,
    color: colors.textOnLight,
    backgroundColor: colors.lightSurface,
  },
});
