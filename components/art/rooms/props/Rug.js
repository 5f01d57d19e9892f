import { Ellipse, G } from 'react-native-svg';

/** An oval under the companion. */
export const Rug = ({ color, shade, trim, trimDashes = '5 6' }) => (
  <G>
    <Ellipse cx={168} cy={376} rx={92} ry={19} fill={shade} />
    <Ellipse cx={168} cy={373} rx={92} ry={19} fill={color} />
    <Ellipse
      cx={168}
      cy={373}
      rx={81}
      ry={14}
      fill="none"
      stroke={trim}
      strokeWidth={2}
      strokeDasharray={trimDashes}
      strokeLinecap="round"
    />
  </G>
);
