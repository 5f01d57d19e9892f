import { G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line } from '../shapes';

/** A folding caution sign. */
export const ErrorProp = () => (
  <G>
    <Path d="M10-76q9-2 11 7L38-4H22Z" fill={palette.yellowShade} />
    <Path
      d="M-21-70q1-8 9-8h18q8 0 9 8L26 0H14l-2-9h-30l-2 9h-12Z"
      fill={palette.yellow}
    />
    <Path d="M-9-68H3" strokeWidth={4} />
    <Line d="M-3-52v17M-3-23v0.4" color={palette.outline} width={7} />
  </G>
);
