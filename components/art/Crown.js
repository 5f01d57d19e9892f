import { Circle, G, Path } from 'react-native-svg';
import { palette } from './palette';
import { Line, ShadedShape } from './shapes';

/** The origin is the centre of the base. It is 78 wide and 54 high. */
export const Crown = () => (
  <G>
    <Path d="M-26-12c-6-36 58-36 52 0Z" fill="#D8486A" />
    <ShadedShape
      d="M-28-4l-7-32l19 14L0-45l16 23l19-14l-7 32Q0 6-28-4Z"
      fill="#FFD95E"
      shadePath="M35-36l-7 32L17-1l6-26Z"
      shade={palette.yellowShade}
    />
    <Path
      d="M-29-10Q0-1 29-10q4 5 0 9Q0 9-29-1q-4-4 0-9Z"
      fill={palette.yellow}
      strokeWidth={3}
    />
    <G fill={palette.paper} strokeWidth={2.6}>
      <Circle cx={-35} cy={-38} r={4.4} />
      <Circle cy={-48} r={5} />
      <Circle cx={35} cy={-38} r={4.4} />
    </G>
    <Path d="M0-27l6 8l-6 8l-6-8Z" fill="#5FD0D6" strokeWidth={2.2} />
    <Line d="M-18-14h.1M18-14h.1" color="#D8486A" width={5.5} />
  </G>
);
