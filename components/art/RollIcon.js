import { memo } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { Canvas } from './Canvas';
import { palette } from './palette';
import { Line, Outlined, ShadedShape } from './shapes';

/** The currency mark. */
export const RollIcon = memo(({ size = 22 }) => (
  <Canvas width={size} viewBox="0 0 24 24">
    <Outlined width={1.5}>
      <Path
        d="M15 8h3.5c2.5 2 4 6 4 12.5l-2.3-1.2-2.2 1.7-3-2Z"
        fill={palette.mint}
      />
      <ShadedShape
        d="M1.5 6.2V18c0 5.6 16.5 5.6 16.5 0V6.2Z"
        fill={palette.paper}
        shadePath="M14.5 7H18v11q0 2.4-3.5 3.5Z"
        shade={palette.paperShade}
      />
      <Line d="M4.8 15.8q4.9 2.4 9.8 0" color={palette.green} width={1.6} />
      <Ellipse cx={9.75} cy={6.2} rx={8.25} ry={4.4} fill={palette.paper} />
      <Ellipse
        cx={9.75}
        cy={6.2}
        rx={3.4}
        ry={1.7}
        fill={palette.cardboard}
        strokeWidth={1.2}
      />
    </Outlined>
  </Canvas>
));
