import { Text as SvgText } from 'react-native-svg';
import { fonts } from '../../../theme';
import { CARD_COLORS } from './cardStyle';

/** `weight` is a key of `fonts`. */
export const CardText = ({
  size,
  weight = 'bold',
  fill = CARD_COLORS.text,
  ...textProps
}) => (
  <SvgText
    fontFamily={fonts[weight]}
    fontSize={size}
    fill={fill}
    {...textProps}
  />
);
