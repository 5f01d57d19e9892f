import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../palette';
import {
  FloorShadow,
  Glow,
  Line,
  OutlinedLine,
  ShadedShape,
  Translated,
} from '../../shapes';
import { Pendant } from '../props/PendantLamp';
import { ToiletSeat } from '../props/Toilet';

const WOOD = { fill: '#EDC58C', shade: '#D5A566' };

export const BarrelToilet = () => (
  <Translated x={294} y={348}>
    <FloorShadow cx={3} rx={40} ry={7} />
    <ShadedShape
      d="M-30-112h60v54h-60Z"
      shadePath="M-30-112h60v54h-9v-47h-51Z"
      {...WOOD}
    />
    <Path d="M-40-112q10-3 13-11h54q3 8 13 11Z" fill="#56607A" />
    <Circle cy={-90} r={13} fill="#DE5B4C" strokeWidth={2} />
    <Line
      d="M-5-96q-2 2 0 4t0 4M0-98q-2 3 0 5t0 5M5-96q-2 2 0 4t0 4M-7-85q7 5 14 0"
      color={palette.paper}
      width={1.6}
    />
    <ShadedShape
      d="M-37-54l7 49q30 13 60 0l7-49Z"
      shadePath="M37-54L30-5L18-1l6-53Z"
      {...WOOD}
    >
      <Line d="M-22-44l4 42M-7-44l1 44M8-44L7 0" color="#C28F50" width={1.5} />
      <Line
        d="M-33-33q33 13 66 0M-30-15q30 13 60 0"
        color="#7A5238"
        width={3.4}
      />
    </ShadedShape>
    <ToiletSeat color="#FAE3B8" shade={WOOD.shade} />
  </Translated>
);

const Capybara = () => (
  <G>
    <Path d="M-32 0q0-17 18-18h24L14 0Z" fill="#A9713F" />
    <Path d="M-12-33q-6-9 1-10q5 0 6 7" fill="#8A5730" />
    <ShadedShape
      d="M-15 1c-5-22-2-38 13-39l19 2c15 2 16 24 2 26l-5 1L15 1Z"
      fill="#C58B52"
      shadePath="M17-36c15 2 16 24 2 26q-8-12-2-26Z"
      shade="#96653B"
    />
    <Path d="M-1-27q4 3 8 0M22-28v3M22-19q-1 4-5 3" strokeWidth={1.8} />
    <Ellipse cy={-18} rx={4.5} ry={2.8} fill={palette.blush} stroke="none" />
    <Circle cx={5} cy={-44} r={7} fill="#FFBE3D" strokeWidth={2} />
    <Path d="M5-51q2-7 9-4q-2 6-9 4Z" fill={palette.green} strokeWidth={1.4} />
  </G>
);

/** Each entry is [x, y, scale]. */
const BACK_ROCKS = [
  [-56, 322, 1.1],
  [-22, 316, 1.2],
  [12, 314, 1],
  [46, 314, 1.1],
  [80, 317, 0.9],
  [106, 327, 0.9],
];
const FRONT_ROCKS = [
  [-78, 342, 1],
  [108, 345, 0.8],
  [-54, 355, 1],
  [84, 355, 0.9],
  [-20, 359, 1.1],
  [52, 360, 0.85],
  [18, 361, 1],
];

const renderRock = ([x, y, scale], index) => (
  <Translated key={x} x={x} y={y} scale={scale}>
    <Path
      d="M-18-2q-1-14 14-15q20-2 22 13q0 6-18 6t-18-4Z"
      fill={index % 2 ? '#A8A5B3' : '#8C8A9E'}
    />
    <Line d="M-11-9q2-3 7-3" color="#D9D6E0" width={2} />
  </Translated>
);

export const HotSpring = () => (
  <G>
    {BACK_ROCKS.map(renderRock)}
    <Ellipse cx={16} cy={334} rx={96} ry={21} fill="#8EDDD8" />
    <Translated x={48} y={333}>
      <Capybara />
    </Translated>
    <Line
      d="M12 334q26 5 56 0M-30 328h20M84 337h10"
      color="#E3FBF6"
      width={3}
    />
    <Circle cx={82} cy={327} r={5} fill="#FFBE3D" strokeWidth={1.8} />
    {FRONT_ROCKS.map(renderRock)}
  </G>
);

export const WashBucket = () => (
  <Translated x={298} y={389} strokeWidth={2}>
    <FloorShadow cx={2} rx={18} ry={4} />
    <Path d="M-17-18l3 16q14 6 28 0l3-16Z" fill={WOOD.fill} />
    <Line d="M-14-8q14 5 28 0" color="#7A5238" width={2.4} />
    <Ellipse cy={-18} rx={17} ry={5} fill={WOOD.shade} />
    <Path d="M-1-17q5-5 12-2q3 6 1 15H1q1-8-2-13Z" fill={palette.white} />
    <Line d="M3-8h7" color="#5C9FDB" width={2} />
  </Translated>
);

export const FoldingFan = () => (
  <G strokeWidth={2}>
    <Path d="M0 12L-36-12Q0-52 36-12Z" fill="#56689E" />
    <Circle cx={9} cy={-17} r={8} fill="#FFE9B8" stroke="none" />
    <Line
      d="M0 12l-22-35M0 12l-8-42M0 12l8-42M0 12l22-35"
      color="#8C9BCB"
      width={1.2}
    />
    <Path d="M0 12L-15 2Q0-12 15 2Z" fill={WOOD.fill} />
    <Line d="M0 13v9" color="#DE5B4C" width={3.4} />
  </G>
);

export const PaperLantern = props => (
  <Pendant {...props}>
    <Glow y={23} radius={36} color="#FFF3C9" opacity={0.3} />
    <Path d="M-8 2H8v42H-8Z" fill="#56607A" />
    <Rect x={-18} y={6} width={36} height={34} rx={16} fill="#EB6553" />
    <Ellipse cy={23} rx={9} ry={14} fill="#FFB27A" stroke="none" />
    <Line
      d="M-14 14q14 3 28 0M-16 23q16 3 32 0M-14 31q14 3 28 0"
      color="#B8433A"
      width={1.2}
    />
  </Pendant>
);

const BLOSSOMS = [
  [8, 14],
  [30, 30],
  [46, 8],
  [66, 26],
  [88, 12],
  [108, 22],
];

export const CherryBranch = ({ y }) => (
  <Translated x={0} y={y}>
    <OutlinedLine
      d="M-200-20Q-60 10-4 24Q40 26 62 16T108 20M24 24Q36 20 46 8"
      color="#7A5238"
      width={3.4}
      outlineWidth={1.6}
    />
    {BLOSSOMS.map(([x, offsetY], index) => (
      <Translated
        key={x}
        x={x}
        y={offsetY}
        angle={x}
        scale={index % 2 ? 0.9 : 1.15}
      >
        <Path
          d="M-3-4c-3-9 9-9 6 0c8-5 12 6 2 6c7 6-2 13-5 3c-3 10-12 3-5-3c-10 0-6-11 2-6Z"
          fill={index % 2 ? '#FFF0F4' : '#FFB9CE'}
          stroke="#C9567C"
          strokeWidth={1.2}
        />
        <Circle r={2} fill="#E8638C" stroke="none" />
      </Translated>
    ))}
  </Translated>
);
