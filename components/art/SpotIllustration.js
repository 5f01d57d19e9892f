import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Canvas } from './Canvas';
import { CompanionFigure } from './companions/CompanionFigure';
import { palette } from './palette';
import { FloorShadow, Outlined, Sparkle } from './shapes';
import { CalendarProp } from './spots/CalendarProp';
import { ChartProp } from './spots/ChartProp';
import {
  BackupProp,
  MapProp,
  OfflineProp,
  ReportProp,
} from './spots/dataProps';
import { ErrorProp } from './spots/ErrorProp';
import {
  BellProp,
  DoctorBagProp,
  PadlockProp,
  ShieldProp,
} from './spots/safetyProps';
import {
  CrownProp,
  FriendProp,
  GiftProp,
  NotesProp,
} from './spots/socialProps';

/** A prop's origin is the centre of its base. It fits in 80 x 90 units. */
export const SPOTS = {
  calendar: { Prop: CalendarProp, mood: 'idle' },
  chart: { Prop: ChartProp, mood: 'sitting' },
  error: { Prop: ErrorProp, mood: 'puzzled' },
  privacy: { Prop: ShieldProp, mood: 'idle' },
  doctor: { Prop: DoctorBagProp, mood: 'sitting' },
  lock: { Prop: PadlockProp, mood: 'sleeping' },
  bell: { Prop: BellProp, mood: 'idle' },
  membership: { Prop: CrownProp, mood: 'celebrating' },
  friends: { Prop: FriendProp, mood: 'idle' },
  notes: { Prop: NotesProp, mood: 'sitting' },
  gift: { Prop: GiftProp, mood: 'celebrating' },
  offline: { Prop: OfflineProp, mood: 'puzzled' },
  map: { Prop: MapProp, mood: 'idle' },
  report: { Prop: ReportProp, mood: 'sitting' },
  backup: { Prop: BackupProp, mood: 'idle' },
};

/** The default companion with a prop, for empty and error states. */
export const SpotIllustration = memo(({ name, size = 160 }) => {
  const { Prop, mood } = SPOTS[name] ?? SPOTS.calendar;
  return (
    <Canvas width={size} viewBox="0 0 240 240">
      <Path
        d="M4 136C2 72 48 20 116 18C184 16 234 62 237 132C240 198 192 229 120 229C52 229 6 198 4 136Z"
        fill="#3A523F"
      />
      <Sparkle x={62} y={52} scale={0.8} color={palette.mint} />
      <Sparkle x={202} y={92} scale={0.6} />
      <Circle cx={84} cy={38} r={2.4} fill={palette.green} />
      <G transform="translate(-4 16) scale(0.96)">
        <CompanionFigure mood={mood} />
      </G>
      <Outlined transform="translate(182 200) scale(0.96)">
        <FloorShadow rx={40} ry={7} />
        <Prop />
      </Outlined>
    </Canvas>
  );
});
