import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palette } from './palette';

const OUTLINE_WIDTH = 3.4;

/** Gives its children the outline stroke. They are unfilled by default. */
export const Outlined = ({ width = OUTLINE_WIDTH, ...groupProps }) => (
  <G
    fill="none"
    stroke={palette.outline}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    {...groupProps}
  />
);

export const Line = ({ color, width, ...pathProps }) => (
  <Path
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    {...pathProps}
  />
);

/** A thick line with an outline, such as a limb or a rail. */
export const OutlinedLine = ({
  d,
  color,
  width,
  outlineWidth = OUTLINE_WIDTH,
}) => (
  <>
    <Line d={d} color={palette.outline} width={width + 2 * outlineWidth} />
    <Line d={d} color={color} width={width} />
  </>
);

/** Draws the fill of `d`, then `shadePath` and `children`, then the outline. */
export const ShadedShape = ({ d, fill, shadePath, shade, children }) => (
  <>
    <Path d={d} fill={fill} stroke="none" />
    <Path d={shadePath} fill={shade} stroke="none" />
    {children}
    <Path d={d} fill="none" />
  </>
);

export const FloorShadow = ellipseProps => (
  <Ellipse fill="#1C120C" opacity={0.2} stroke="none" {...ellipseProps} />
);

/** Moves the origin of its children to (`x`, `y`). */
export const Translated = ({ x, y, scale = 1, angle = 0, ...groupProps }) => (
  <G
    transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
    {...groupProps}
  />
);

/** Draws its children, and their reflection about x 0. */
export const Mirrored = ({ children }) => (
  <>
    {children}
    <G transform="scale(-1 1)">{children}</G>
  </>
);

/** Two translucent discs around a light source. */
export const Glow = ({ x = 0, y, radius, color, opacity }) => (
  <G fill={color} fillOpacity={opacity} stroke="none">
    <Circle cx={x} cy={y} r={radius} />
    <Circle cx={x} cy={y} r={radius * 0.69} />
  </G>
);

export const Sparkle = ({ x, y, scale = 1, color = palette.yellow }) => (
  <Path
    d="M0-8Q1.4-1.4 8 0Q1.4 1.4 0 8Q-1.4 1.4-8 0Q-1.4-1.4 0-8Z"
    transform={`translate(${x} ${y}) scale(${scale})`}
    fill={color}
    stroke={color}
    strokeWidth={1.5}
    strokeLinejoin="round"
  />
);
