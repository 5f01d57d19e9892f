import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Line, OutlinedLine, ShadedShape } from '../shapes';

const Cloud = ({ fill, shade }) => (
  <ShadedShape
    d="M-21-20c-22 0-23-29-3-31c2-27 39-29 45-4c25 1 24 35 1 35Z"
    fill={fill}
    shadePath="M-36-29q50 6 74-14q4 21-16 23h-43q-11 0-15-9Z"
    shade={shade}
  />
);

export const OfflineProp = () => (
  <G>
    <Cloud fill="#DCE4E8" shade="#B9C6CE" />
    <OutlinedLine
      d="M-23-72L24-11"
      color={palette.coral}
      width={6}
      outlineWidth={2.8}
    />
  </G>
);

export const MapProp = () => (
  <G>
    <Path
      d="M-33-44l22-7l22 7l22-7l5 45l-25 7l-25-7l-26 7Z"
      fill={palette.mint}
    />
    <Path d="M-11-51l22 7l2 45l-25-7Z" fill="#8FC09A" strokeWidth={2.4} />
    <Line
      d="M-28-12q8-16 19-7t17-7"
      color={palette.paper}
      width={3}
      strokeDasharray="2 6"
    />
    <Path d="M10-30C-22-62-4-86 10-86S42-62 10-30Z" fill={palette.coral} />
    <Circle cx={10} cy={-66} r={7} fill={palette.paper} strokeWidth={2.6} />
  </G>
);

export const ReportProp = () => (
  <G transform="rotate(4)">
    <Rect
      x={-32}
      y={-80}
      width={62}
      height={80}
      rx={7}
      fill={palette.cardboard}
    />
    <Rect
      x={-24}
      y={-71}
      width={46}
      height={63}
      rx={3}
      fill={palette.paper}
      strokeWidth={2.4}
    />
    <Rect
      x={-14}
      y={-86}
      width={26}
      height={14}
      rx={5}
      fill="#D5DEE3"
      strokeWidth={3}
    />
    <Line d="M-15-60h28M-15-52H2" color={palette.cardboard} width={3} />
    <Line d="M-12-19v-8M-1-19v-20M10-19v-14" color={palette.green} width={7} />
  </G>
);

export const BackupProp = () => (
  <G>
    <G transform="translate(0 -20)">
      <Cloud fill={palette.white} shade="#CDE7F2" />
    </G>
    <Path
      d="M0-66l17 19H7v20H-7v-20h-10Z"
      fill={palette.green}
      strokeWidth={3}
    />
    <Path
      d="M-30-22h18l4 7H8l4-7h18v16q0 6-6 6h-48q-6 0-6-6Z"
      fill={palette.cardboard}
    />
  </G>
);
