import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Line, OutlinedLine, Sparkle } from '../shapes';

const FLAG_COLORS = [
  palette.coral,
  palette.yellow,
  '#5FC2BA',
  '#FFB3CB',
  '#A996EC',
];
const BULB_COLORS = ['#FFE37A', '#FF9DB8', '#8FE9DA'];

const BULB_SPACING = 18;

/** `count` flags on a cord that sags between x 0 and `width`. */
export const Bunting = ({ width, sag, count }) => (
  <G strokeWidth={1.5}>
    <Path d={`M0 0q${width / 2} ${2 * sag} ${width} 0`} />
    {Array.from({ length: count }, (_, index) => {
      const fraction = (index + 0.5) / count;
      const y = 4 * sag * fraction * (1 - fraction);
      const angle =
        (Math.atan((4 * sag * (1 - 2 * fraction)) / width) * 180) / Math.PI;
      return (
        <Path
          key={index}
          d="M-7.5 0h15L0 17Z"
          transform={`translate(${fraction * width} ${y}) rotate(${angle})`}
          fill={FLAG_COLORS[index % FLAG_COLORS.length]}
        />
      );
    })}
  </G>
);

/** A strand that hangs from the origin for about `length` and ends in a star. */
export const FairyLights = ({ length }) => {
  const bulbCount = Math.round(length / BULB_SPACING);
  const bulbs = Array.from({ length: bulbCount }, (_, index) => ({
    x: index % 2 === 0 ? 2 : -2,
    y: (index + 0.5) * BULB_SPACING,
    color: BULB_COLORS[index % BULB_COLORS.length],
  }));
  const bottom = bulbCount * BULB_SPACING + 8;
  return (
    <G strokeWidth={1.3}>
      <Path
        d={`M0 0${bulbs.map(({ x, y }) => `L${x} ${y}`).join('')}L0 ${bottom}`}
        stroke="#A8895A"
      />
      {BULB_COLORS.map(color => {
        const d = bulbs
          .filter(bulb => bulb.color === color)
          .map(({ x, y }) => `M${x} ${y}v1`)
          .join('');
        return d ? (
          <G key={color}>
            <Line d={d} color={color} width={16} opacity={0.35} />
            <OutlinedLine d={d} color={color} width={7} outlineWidth={1.1} />
            <Line d={d} color={palette.white} width={2.6} />
          </G>
        ) : null;
      })}
      <Path
        d={`M0 ${
          bottom - 7
        }l2.2 4.6l5 .6l-3.7 3.5l1 5l-4.5-2.5l-4.5 2.5l1-5l-3.7-3.5l5-.6Z`}
        fill={BULB_COLORS[0]}
      />
    </G>
  );
};

/** The origin is the centre of the ball. */
export const DiscoBall = ({ cordLength }) => (
  <G>
    <Path d={`M0-14V${-cordLength}`} strokeWidth={1.5} />
    <Rect
      x={-3}
      y={-18}
      width={6}
      height={5}
      rx={1.5}
      fill="#8D93B8"
      strokeWidth={1.5}
    />
    <Circle r={14} fill="#C3CBEA" stroke="none" />
    <G stroke="none">
      <Path d="M-7-7h7v7h-8ZM0 0h8L7 7H0Z" fill={palette.white} />
      <Path d="M0-7h7l1 7H0ZM-14 0h6l1 7h-5Z" fill="#FFB3DA" />
      <Path d="M-7 7h7v7q-5-2-7-7ZM7-7h5l2 7H8Z" fill="#8FE0F0" />
      <Path d="M8 0h6Q13 13 0 14V7h7Z" fill="#9A9FD6" />
    </G>
    <Line
      d="M-14 0h28M-12-7h24M-12 7h24M0-14v28C-11 8-11-8 0-14C11-8 11 8 0 14"
      color="#6F74A8"
      width={0.9}
    />
    <Circle r={14} />
    <Sparkle x={-11} y={-11} scale={0.6} color={palette.white} />
    <Sparkle x={15} y={14} scale={0.45} />
  </G>
);
