import { View } from 'react-native';
import Svg from 'react-native-svg';

/** A decorative SVG surface, hidden from screen readers. */
export const Canvas = ({ width, height = width, viewBox, style, children }) => (
  <View aria-hidden style={style}>
    <Svg width={width} height={height} viewBox={viewBox}>
      {children}
    </Svg>
  </View>
);
