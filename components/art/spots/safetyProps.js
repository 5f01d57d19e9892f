import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Line, OutlinedLine, ShadedShape } from '../shapes';

export const ShieldProp = () => (
  <G>
    <ShadedShape
      d="M0-84q16 12 35 12C38-36 28-12 0 0C-28-12-38-36-35-72q19 0 35-12Z"
      fill={palette.mint}
      shadePath="M0-84q16 12 35 12C38-36 28-12 0 0Z"
      shade="#8FC09A"
    />
    <OutlinedLine
      d="M-14-43l10 11l19-23"
      color={palette.white}
      width={7}
      outlineWidth={2.6}
    />
  </G>
);

export const DoctorBagProp = () => (
  <G>
    <OutlinedLine
      d="M-14-54v-7q0-7 7-7H7q7 0 7 7v7"
      color={palette.cardboard}
      width={4.5}
      outlineWidth={3}
    />
    <ShadedShape
      d="M-24-55h48q9 0 10 10l4 35q1 10-9 10h-58q-10 0-9-10l4-35q1-10 10-10Z"
      fill={palette.coral}
      shadePath="M24-55q9 0 10 10l4 35q1 10-9 10h-8q10-12 3-55Z"
      shade={palette.coralShade}
    />
    <Circle cy={-27} r={18} fill={palette.paper} strokeWidth={2.6} />
    <Line d="M0-36v18M-9-27H9" color={palette.green} width={7} />
  </G>
);

export const PadlockProp = () => (
  <G>
    <OutlinedLine
      d="M-18-46v-14c0-24 36-24 36 0v14"
      color="#D5DEE3"
      width={8}
    />
    <ShadedShape
      d="M-21-50h42q11 0 11 11v28q0 11-11 11h-42q-11 0-11-11v-28q0-11 11-11Z"
      fill={palette.yellow}
      shadePath="M21-50q11 0 11 11v28q0 11-11 11h-9q13-6 9-50Z"
      shade={palette.yellowShade}
    />
    <Path d="M-2-26a6 6 0 1 1 4 0l2 11h-8Z" fill={palette.outline} />
    <Line d="M-23-32v-5q0-4 4-4" color={palette.paper} width={3} />
  </G>
);

export const BellProp = () => (
  <G transform="rotate(10 0 -40)">
    <Circle cy={-74} r={6} fill={palette.yellowShade} />
    <Circle cy={-11} r={9} fill={palette.coral} />
    <ShadedShape
      d="M-32-15q-5-5 1-11q7-7 7-21c0-32 48-32 48 0q0 14 7 21q6 6 1 11Z"
      fill={palette.yellow}
      shadePath="M4-71q20 3 20 24q0 14 7 21q6 6 1 11H19Q12-30 13-46Q13-62 4-71Z"
      shade={palette.yellowShade}
    />
    <Line d="M-15-46q0-11 7-15" color={palette.paper} width={3.4} />
    <Line d="M27-72q7 6 8 16M34-81q10 8 11 22" color={palette.mint} width={3} />
  </G>
);
