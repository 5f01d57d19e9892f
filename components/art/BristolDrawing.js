import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { Canvas } from './Canvas';
import { Line, Outlined, ShadedShape } from './shapes';

export const BRISTOL_TILE_COLOR = '#F6EFE0';

const HARD = { fill: '#85573A', shade: '#68412A', highlight: '#BC906B' };
const FORMED = { fill: '#AC7646', shade: '#8C5A33', highlight: '#DDB285' };
const LOOSE = { fill: '#C4935A', shade: '#A97842', highlight: '#EDD0A2' };

const PELLETS = [
  'translate(30 31) rotate(-10)',
  'translate(63 27) rotate(20) scale(0.88)',
  'translate(20 63) rotate(15) scale(0.86)',
  'translate(51 57) rotate(-20)',
  'translate(81 53) scale(0.84)',
  'translate(70 80) rotate(10) scale(0.78)',
];

const SeparateLumps = () =>
  PELLETS.map(transform => (
    <G key={transform} transform={transform}>
      <ShadedShape
        d="M-11-3Q-9-11 0-11Q10-11 11-2Q13 8 3 11Q-13 12-11-3Z"
        fill={HARD.fill}
        shadePath="M11-2Q13 8 3 11Q-7 11-10 5Q5 9 11-2Z"
        shade={HARD.shade}
      />
      <Line d="M-5-2q1-3 4-4" color={HARD.highlight} width={2.8} />
    </G>
  ));

const LumpySausage = () => (
  <G transform="rotate(-28 50 50)">
    <ShadedShape
      d="M15 39C17 28 31 28 35 35C40 26 53 27 56 34C62 27 75 29 77 37C88 33 97 43 93 52C96 62 85 69 77 64C73 73 60 73 56 66C50 74 38 73 35 66C28 72 16 69 15 62C2 60 2 41 15 39Z"
      fill={HARD.fill}
      shadePath="M93 52C96 62 85 69 77 64C73 73 60 73 56 66C50 74 38 73 35 66C28 72 16 69 15 62Q7 60 6 54Q12 58 18 56Q26 66 36 59Q46 68 56 59Q67 67 76 57Q87 61 93 52Z"
      shade={HARD.shade}
    >
      <Path
        d="M15 39q-1 9 7 11M35 35q4 9-3 15M56 34q4 9-3 15M77 37q2 8-5 12M35 66q-3-8 4-12M56 66q-3-8 4-12M77 64q-3-7 3-11"
        strokeWidth={2.6}
      />
      <Line
        d="M22 40q1-3 5-3M42 39q1-3 5-3M63 39q1-3 5-3M83 43l3 1"
        color={HARD.highlight}
        width={2.8}
      />
    </ShadedShape>
  </G>
);

const CrackedSausage = () => (
  <G transform="rotate(-28 50 50)">
    <ShadedShape
      d="M21 35Q50 32 79 35C100 37 100 64 79 65Q50 68 21 65C0 64 0 37 21 35Z"
      fill={FORMED.fill}
      shadePath="M95 50Q94 64 79 65Q50 68 21 65Q7 64 5 51C16 62 84 62 95 50Z"
      shade={FORMED.shade}
    >
      <Line
        d="M13 46q2-4 7-4M36 41h7M61 41h6"
        color={FORMED.highlight}
        width={3}
      />
      <Path
        d="M27 35l3 8-4 5 3 5M52 34l-2 8 5 5-2 5M76 35l-2 7 4 6M40 66l2-7-3-4M66 66l-2-6 3-5"
        strokeWidth={2.6}
      />
    </ShadedShape>
  </G>
);

const SmoothSausage = () => (
  <ShadedShape
    d="M9 72C8 52 24 42 42 40C56 38 62 34 68 24C76 12 95 18 92 35C88 55 70 63 50 65C38 66 35 69 32 76C27 87 10 85 9 72Z"
    fill={FORMED.fill}
    shadePath="M92 35C88 55 70 63 50 65C38 66 35 69 32 76C28 84 17 85 12 79C28 80 22 60 48 58C70 56 86 46 91 27Z"
    shade={FORMED.shade}
  >
    <Line
      d="M18 62q6-12 24-14.5M52 46l3-1"
      color={FORMED.highlight}
      width={3.6}
    />
  </ShadedShape>
);

const BLOBS = [
  'translate(31 32) rotate(-14)',
  'translate(74 49) rotate(14) scale(0.9)',
  'translate(37 73) rotate(4)',
];

const SoftBlobs = () =>
  BLOBS.map(transform => (
    <G key={transform} transform={transform}>
      <ShadedShape
        d="M-21 3C-22-8-11-15-1-13C6-12 8-10 13-8C25-3 23 12 8 13C-4 14-20 15-21 3Z"
        fill={FORMED.fill}
        shadePath="M21 2Q20 12 8 13C-4 14-20 15-21 3C-12 10 12 9 21 2Z"
        shade={FORMED.shade}
      />
      <Line d="M-14-2q3-5 10-5" color={FORMED.highlight} width={3.2} />
    </G>
  ));

const RAGGED_PIECES = [
  'translate(47 40) rotate(8) scale(0.95)',
  'translate(69 57) rotate(-12) scale(0.9)',
  'translate(33 64) scale(1.15)',
];

const MushyPieces = () => (
  <G>
    {RAGGED_PIECES.map(transform => (
      <G key={transform} transform={transform}>
        <ShadedShape
          d="M-19 6q-7-4-1-8q-2-7 6-6q0-8 7-5q4-6 9-1q7-4 8 3q9-2 7 6q9 2 4 7q4 6-4 7q-1 7-8 3q-5 6-10 1q-7 4-9-2q-9 3-9-5Z"
          fill={LOOSE.fill}
          shadePath="M21 2q4 6-4 7q-1 7-8 3q-5 6-10 1q-7 4-9-2q-9 3-9-5Q2 10 21 2Z"
          shade={LOOSE.shade}
        >
          <Line
            d="M-11-2q1-4 5-3q2-3 5-2"
            color={LOOSE.highlight}
            width={2.6}
          />
        </ShadedShape>
      </G>
    ))}
    <G fill={LOOSE.fill} strokeWidth={2.6}>
      <Path d="M76 33q-5-3 0-6q0-6 6-4q5-3 6 2q6 2 2 6q0 5-6 3q-5 4-8-1Z" />
      <Path d="M11 38q-4-3 1-5q1-5 6-2q5-1 4 4q1 5-4 4q-4 3-7-1Z" />
      <Path d="M62 84q-4-3 1-5q1-5 6-2q5-1 4 4q1 5-4 4q-4 3-7-1Z" />
    </G>
  </G>
);

const Liquid = () => (
  <G>
    <Path
      d="M8 67C6 58 20 57 27 54C38 48 52 52 62 52C76 50 94 55 92 64C91 71 80 70 77 75C72 84 56 80 46 81C32 84 24 79 22 75C19 72 9 73 8 67Z"
      fill={LOOSE.fill}
    />
    <Line
      d="M37 61c-12 7 8 12 23 9c9-2 10-6 5-9M46 63q5 2 10 0"
      color={LOOSE.highlight}
      width={2.8}
    />
    <Path d="M51 14C36 33 41 43 51 43S66 33 51 14Z" fill={LOOSE.fill} />
    <Line d="M47 31q-1 4 1 6" color={LOOSE.highlight} width={2.6} />
    <Path
      d="M75 29c-7 9-4 13 0 13s7-4 0-13Z"
      fill={LOOSE.fill}
      strokeWidth={2.6}
    />
  </G>
);

const DRAWINGS = {
  1: <SeparateLumps />,
  2: <LumpySausage />,
  3: <CrackedSausage />,
  4: <SmoothSausage />,
  5: <SoftBlobs />,
  6: <MushyPieces />,
  7: <Liquid />,
};

/** Bristol `type` 1 to 7, for display on BRISTOL_TILE_COLOR. */
export const BristolDrawing = memo(({ type, size }) => (
  <Canvas width={size} viewBox="0 0 100 100">
    <Outlined width={3}>{DRAWINGS[type]}</Outlined>
  </Canvas>
));
