import { Ellipse, G, Path } from 'react-native-svg';
import { OutlinedLine } from '../shapes';

const MIRROR = 'translate(200 0) scale(-1 1)';

export const Arms = ({ d, colors }) => (
  <OutlinedLine d={d} color={colors.fill} width={11.5} />
);

export const StandingFeet = ({ colors }) =>
  [undefined, MIRROR].map((transform, index) => (
    <Path
      key={index}
      d="M75 164v9c-13 2-13 13-2 13h12q7 0 7-7v-15Z"
      transform={transform}
      fill={colors.fill}
    />
  ));

export const SeatedFeet = ({ colors }) =>
  [undefined, MIRROR].map((transform, index) => (
    <G key={index} transform={transform}>
      <G transform="translate(64 175) rotate(-24)">
        <Ellipse rx={11} ry={13.5} fill={colors.fill} />
        <Ellipse cy={2} rx={5} ry={6.5} fill={colors.shade} stroke="none" />
      </G>
    </G>
  ));
