import { Circle, G, Path, Rect } from 'react-native-svg';
import { CompanionFigure } from '../companions/CompanionFigure';
import { Crown } from '../Crown';
import { palette } from '../palette';
import { ShadedShape } from '../shapes';

export const CrownProp = () => (
  <G>
    <Path
      d="M-34-20q34-10 68 0q5 9 0 18q-34 6-68 0q-5-9 0-18Z"
      fill="#9A7BDB"
    />
    <G transform="translate(0 -18) scale(0.92)">
      <Crown />
    </G>
  </G>
);

/** A second, smaller companion. */
export const FriendProp = () => (
  <G transform="translate(-58 -115) scale(0.62)">
    <CompanionFigure
      companionId="bunny"
      mood="idle"
      hasShadow={false}
      isHappy
    />
  </G>
);

export const NotesProp = () => (
  <G>
    <G transform="rotate(10)">
      <Rect
        x={-22}
        y={-86}
        width={48}
        height={48}
        rx={4}
        fill={palette.blush}
      />
      <Path
        d="M4-57c-18-10-7-23 0-14c7-9 18 4 0 14Z"
        fill={palette.coralShade}
        stroke="none"
      />
    </G>
    <G transform="rotate(-5)">
      <Path d="M-28-52h54v38L12 0h-40Z" fill={palette.yellow} />
      <Path d="M26-14H12V0Z" fill={palette.yellowShade} />
      <Path d="M-17-35h31M-17-24H4" strokeWidth={3} />
      <Circle cy={-51} r={5} fill={palette.coral} strokeWidth={2.6} />
    </G>
  </G>
);

export const GiftProp = () => (
  <G>
    <Path
      d="M0-58C-14-88-40-62-14-58h28C40-62 14-88 0-58Z"
      fill={palette.yellow}
    />
    <ShadedShape
      d="M-30-44h60v38q0 6-6 6h-48q-6 0-6-6Z"
      fill={palette.coral}
      shadePath="M-30-44h60v38q0 6-6 6h-3v-35h-51Z"
      shade={palette.coralShade}
    />
    <Rect x={-35} y={-58} width={70} height={16} rx={5} fill={palette.coral} />
    <Path d="M-7-58H7V0H-7Z" fill={palette.yellow} strokeWidth={2.8} />
  </G>
);
