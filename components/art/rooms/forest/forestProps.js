import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../../palette';
import {
  FloorShadow,
  Line,
  Mirrored,
  ShadedShape,
  Translated,
} from '../../shapes';
import { ToiletSeat } from '../props/Toilet';

const BARK = { fill: '#D19C66', shade: '#B07C4F' };

export const StumpToilet = () => (
  <Translated x={294} y={348}>
    <FloorShadow cx={3} rx={44} ry={7} />
    <Ellipse cy={-92} rx={33} ry={31} fill={BARK.fill} />
    <Ellipse cy={-92} rx={27} ry={25} fill="#F3D9A6" strokeWidth={1.6} />
    <Line
      d="M-18-90c-2-26 38-26 36 0c-2 20-28 20-28-1c0-14 20-14 19 0c-1 8-10 7-9 0"
      color="#D5AC6E"
      width={2}
    />
    <Path d="M22-114q2-12 15-11q0 12-15 11Z" fill="#8FD07A" strokeWidth={2} />
    <ShadedShape
      d="M-36-54q4 36-8 52q10 4 20-3q4 10 16 8q8-6 14-1q12 2 17-7q10 7 21 3q-12-16-8-52Z"
      shadePath="M36-54q-4 36 8 52q-11 4-21-3q-3-20 0-49Z"
      {...BARK}
    >
      <Line
        d="M-24-36q1 12-2 20M-9-30v20M8-36v12M10-15v6"
        color="#7A4E2E"
        width={2}
      />
    </ShadedShape>
    <Path
      d="M-38-52q-2 18 8 14q4 10 13 2q8 6 14-3l20-9Z"
      fill="#7DBB5E"
      strokeWidth={2}
    />
    <ToiletSeat color="#F3D9A6" shade={BARK.shade} />
  </Translated>
);

export const Toadstool = ({ color, ...position }) => (
  <Translated {...position} strokeWidth={2.4 / position.scale}>
    <Path d="M-6-26Q-5-12-9-3q9 6 18 0Q5-12 6-26Z" fill="#FFF4DE" />
    <Path d="M-24-27c2-30 46-30 48 0q-24 9-48 0Z" fill={color} />
    <Line d="M-11-35h.1M4-41h1M13-32h.1" color={palette.paper} width={6.5} />
  </Translated>
);

export const Fox = () => (
  <Translated x={52} y={354}>
    <FloorShadow rx={34} ry={5} />
    <ShadedShape
      d="M-8-2C-42 2-48-30-36-50C-30-34-14-34-8-16Z"
      fill="#F08A3E"
      shadePath="M-36-50q3 8 10 13l-7 1l-1 7l-7-3q0-10 5-18Z"
      shade={palette.paper}
    />
    <ShadedShape
      d="M-10-42Q-22-14-16 0h36Q26-14 14-42Z"
      fill="#F08A3E"
      shadePath="M-8-38h20Q12-20 2-13Q-8-20-8-38Z"
      shade={palette.paper}
    />
    <Path d="M-4-10v9M8-10v9" strokeWidth={4.4} />
    <Translated x={2} y={-48} angle={-7}>
      <Mirrored>
        <Path d="M5-16l15-14q4 12 0 24Z" fill="#7A4630" />
      </Mirrored>
      <ShadedShape
        d="M-26 3Q-20-19 0-19T26 3Q16 16 0 16T-26 3Z"
        fill="#F08A3E"
        shadePath="M-26 3Q-8-3 0 9Q8-3 26 3Q16 16 0 16T-26 3Z"
        shade={palette.paper}
      />
      <Path d="M-14-2q4-5 8 0M6-2q4-5 8 0" strokeWidth={2} />
      <Path d="M-1 8h2" strokeWidth={4.4} />
    </Translated>
  </Translated>
);

export const Owl = () => (
  <G strokeWidth={2}>
    <ShadedShape
      d="M-14-34l7 4q7-2 14 0l7-4C22-8 14 1 0 1S-22-8-14-34Z"
      fill="#A98BC9"
      shadePath="M-10-3c0-15 20-15 20 0q-10 7-20 0Z"
      shade="#F3E8F7"
    />
    <Mirrored>
      <Circle
        cx={6.5}
        cy={-20}
        r={6.5}
        fill={palette.paper}
        strokeWidth={1.5}
      />
      <Path d="M6-20h.1" strokeWidth={5.5} />
      <Line d="M5 0v3" color={palette.yellow} width={3.4} />
    </Mirrored>
    <Path d="M-3-15h6l-3 5Z" fill={palette.yellow} strokeWidth={1.2} />
  </G>
);

export const Snail = () => (
  <Translated x={299} y={389} strokeWidth={2}>
    <Path d="M-15-17l-3-7M-11-17l1-7" strokeWidth={1.6} />
    <Path d="M-18-13c0-8 11-8 11 0v6H12l7 7h-29q-8 0-8-13Z" fill="#FFE9BD" />
    <Circle cx={4} cy={-15} r={11} fill={palette.coral} />
    <Path
      d="M4-15c4 0 3 6-1 5c-7-2-4-12 3-10q5 2 5 8M-14-12h.1"
      strokeWidth={1.8}
    />
  </Translated>
);
