import { View } from 'react-native';
import Svg from 'react-native-svg';

/** A decorative SVG surface, hidden from screen readers. */
export const Canvas = ({ width, height = width, style, ...svgProps }) => (
  <View aria-hidden style={style}>
    <Svg width={width} height={height} {...svgProps} />
  </View>
);
