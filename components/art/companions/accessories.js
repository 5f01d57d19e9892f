import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { Line, OutlinedLine, Sparkle } from '../shapes';

export const Book = ({ colors }) => (
  <G>
    <Path
      d="M73 141v-6q15-3 25 6q10-9 25-6v6l-25 12Z"
      fill={palette.white}
      strokeWidth={2.6}
    />
    <Path d="M98 147q-12-8-30-7l2 27q16-1 28 6Z" fill={palette.coral} />
    <Path d="M98 147q12-8 30-7l-2 27q-16-1-28 6Z" fill={palette.coralShade} />
    <Line
      d="M106 153q6-3 12-3.5M106 159.5q4-2 8-2.5"
      color={palette.paper}
      width={2.4}
    />
    <Ellipse cx={67} cy={151} rx={8} ry={7} fill={colors.fill} />
    <Ellipse cx={129} cy={151} rx={8} ry={7} fill={colors.fill} />
  </G>
);

export const Hourglass = () => (
  <G>
    <G transform="translate(26 100) rotate(-8)" strokeWidth={3}>
      <Path
        d="M-12-18c0 12 8 14 8 18s-8 6-8 18h24c0-12-8-14-8-18s8-6 8-18Z"
        fill="#E4F4FA"
      />
      <Path
        d="M-9.5 16q1-8 9.5-10q8.5 2 9.5 10ZM-4.5-8h9L0-1Z"
        fill={palette.yellowShade}
        stroke="none"
      />
      <Rect
        x={-16}
        y={-24}
        width={32}
        height={7}
        rx={3.5}
        fill={palette.coral}
      />
      <Rect
        x={-16}
        y={17}
        width={32}
        height={7}
        rx={3.5}
        fill={palette.coral}
      />
    </G>
    <Path
      d="M139 92c-9 12-6 17 0 17s9-5 0-17Z"
      fill={palette.blue}
      strokeWidth={2.4}
    />
  </G>
);

export const Confetti = () => (
  <G stroke="none">
    <Sparkle x={34} y={52} scale={1.3} />
    <Sparkle x={170} y={54} />
    <Sparkle x={18} y={140} scale={0.8} />
    <Line d="M60 32l4 8M184 80l6-4" color={palette.coral} width={5} />
    <Line d="M142 40q-2-8 5-9t5-9" color={palette.blue} width={4} />
    <Line d="M12 76l6 4M116 28l-2 7" color={palette.green} width={5} />
    <Circle cx={86} cy={28} r={3.4} fill={palette.yellow} />
    <Circle cx={32} cy={160} r={3} fill={palette.coral} />
  </G>
);

export const SleepMarks = () => (
  <G>
    <OutlinedLine
      d="M150 42h10l-10 11h10"
      color={palette.blue}
      width={3.6}
      outlineWidth={2.2}
    />
    <OutlinedLine
      d="M168 18h15l-15 16h15"
      color={palette.blue}
      width={4.4}
      outlineWidth={2.2}
    />
  </G>
);

export const QuestionMark = () => (
  <OutlinedLine
    d="M160 33c2-13 22-9 19 3c-2 7-10 5-11 13M166 61l-0.1 0.4"
    color={palette.yellow}
    width={5.6}
    outlineWidth={2.4}
  />
);
