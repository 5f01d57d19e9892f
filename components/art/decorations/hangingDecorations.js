import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Line, Sparkle } from '../shapes';

const FLAG_COLORS = [
  palette.coral,
  palette.yellow,
  '#5FC2BA',
  '#FFB3CB',
  '#A996EC',
];
const BULB_COLORS = ['#FFE37A', '#FF9DB8', '#8FE9DA'];

/** A cord that sags between x 0 and `width`, with `count` evenly spaced items. */
const Garland = ({ width, sag, count, renderItem }) => (
  <G strokeWidth={1.5}>
    <Path d={`M0 0q${width / 2} ${2 * sag} ${width} 0`} />
    {Array.from({ length: count }, (_, index) => {
      const fraction = (index + 0.5) / count;
      const y = 4 * sag * fraction * (1 - fraction);
      const angle =
        (Math.atan((4 * sag * (1 - 2 * fraction)) / width) * 180) / Math.PI;
      return (
        <G
          key={index}
          transform={`translate(${fraction * width} ${y}) rotate(${angle})`}
        >
          {renderItem(index)}
        </G>
      );
    })}
  </G>
);

const renderFlag = index => (
  <Path d="M-7.5 0h15L0 17Z" fill={FLAG_COLORS[index % FLAG_COLORS.length]} />
);

const renderBulb = index => {
  const color = BULB_COLORS[index % BULB_COLORS.length];
  return (
    <>
      <Circle cy={5} r={7.5} fill={color} opacity={0.35} stroke="none" />
      <Path d="M-1.5 0h3c5 11-8 11-3 0Z" fill={color} strokeWidth={1.2} />
    </>
  );
};

export const Bunting = props => <Garland {...props} renderItem={renderFlag} />;

export const FairyLights = props => (
  <Garland {...props} renderItem={renderBulb} />
);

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
