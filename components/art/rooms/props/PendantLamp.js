import { Circle, Path } from 'react-native-svg';
import { palette } from '../../palette';
import { Glow, Line, Outlined, ShadedShape } from '../../shapes';

export const PENDANT_X = 176;

/** Hangs its children from the ceiling. Their origin is the end of the cord. */
export const Pendant = ({ wallTop, ceilingY, children }) => {
  const cordLength = (wallTop - ceilingY) * 1.3 - 8;
  return (
    <Outlined
      width={2.4}
      transform={`translate(${PENDANT_X} ${ceilingY + cordLength})`}
    >
      <Path d={`M0 ${-cordLength}V2`} />
      {children}
    </Outlined>
  );
};

export const PendantLamp = props => (
  <Pendant {...props}>
    <Glow y={27} radius={42} color="#FFFBE3" opacity={0.36} />
    <Circle cy={27} r={8} fill="#FFEFA6" />
    <Path d="M-5 7V2q5-4 10 0v5Z" fill={palette.yellow} />
    <ShadedShape
      d="M-24 26C-23-1 23-1 24 26Z"
      fill={palette.green}
      shadePath="M3 6Q23 8 24 26H14Q14 13 3 6Z"
      shade={palette.greenShade}
    />
    <Line d="M-16 19q2-5 7-7" color={palette.mint} width={2.4} />
  </Pendant>
);
