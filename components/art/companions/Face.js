import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../palette';

const EYE_POSITIONS_X = [77, 119];

const OpenEye = ({ radiusY = 9.5 }) => (
  <G stroke="none">
    <Ellipse rx={7.6} ry={radiusY} fill={palette.outline} />
    <Circle cx={-2.2} cy={-3.4} r={3.1} fill={palette.white} />
    <Circle cx={2.8} cy={3.6} r={1.4} fill={palette.white} />
  </G>
);

const EYES = {
  open: <OpenEye />,
  lowered: (
    <G transform="translate(0 2) scale(0.9)">
      <OpenEye radiusY={8.2} />
    </G>
  ),
  closed: <Path d="M-8 1q8 8 16 0" strokeWidth={3.8} />,
  happy: <Path d="M-8 4q8-14 16 0" strokeWidth={4} />,
};

const BLINKING_EYES = ['open', 'lowered'];

const OpenMouth = ({ scale }) => (
  <G transform={`translate(98 124) scale(${scale})`} strokeWidth={3 / scale}>
    <Path d="M-9 0q9 2.5 18 0c1 17-19 17-18 0Z" fill="#7A3B35" />
    <Path
      d="M-5.2 9.3q5.2-6 10.4 0q-5.2 4.3-10.4 0Z"
      fill="#F58F86"
      stroke="none"
    />
  </G>
);

const MOUTHS = {
  grin: <OpenMouth scale={1} />,
  laugh: <OpenMouth scale={1.3} />,
  smile: <Path d="M91 124q7 7.5 14 0" />,
  unsure: <Path d="M90 131q4-4 8-1.5t8-1.5" />,
  tilted: <Path d="M93 130q5-4 11-2" />,
  round: (
    <Ellipse
      cx={98}
      cy={129}
      rx={3.6}
      ry={4.4}
      fill="#7A3B35"
      strokeWidth={2.6}
    />
  ),
};

const BROWS = {
  worried: 'M68 101q8 0 14-5M128 101q-8 0-14-5',
  raised: 'M70 100q7 1 12-3M113 96q7-6 14 0',
};

export const Face = ({ expression: { eyes, mouth, brows }, isBlinking }) => {
  const isClosed = isBlinking && BLINKING_EYES.includes(eyes);
  return (
    <G>
      <G fill={palette.blush} stroke="none">
        <Ellipse cx={65} cy={129} rx={9} ry={5.8} />
        <Ellipse cx={131} cy={129} rx={9} ry={5.8} />
      </G>
      {EYE_POSITIONS_X.map(x => (
        <G key={x} transform={`translate(${x} 115)`}>
          {EYES[isClosed ? 'closed' : eyes]}
        </G>
      ))}
      {brows && <Path d={BROWS[brows]} strokeWidth={3} />}
      {MOUTHS[mouth]}
    </G>
  );
};
