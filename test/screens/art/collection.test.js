import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { Companion } from '../../../components/art/companions/Companion';
import { POSES } from '../../../components/art/companions/poses';
import { DecorationThumbnail } from '../../../components/art/decorations/DecorationThumbnail';
import { DECORATION_DESIGNS } from '../../../components/art/decorations/designs';
import { ROOM_DESIGNS } from '../../../components/art/rooms/designs';
import { RoomScene } from '../../../components/art/rooms/RoomScene';
import { RoomThumbnail } from '../../../components/art/rooms/RoomThumbnail';
import {
  SpotIllustration,
  SPOTS,
} from '../../../components/art/SpotIllustration';
import { COMPANIONS } from '../../../constants/companions';

const COMPANION_IDS = Object.keys(COMPANIONS);
const ROOM_IDS = Object.keys(ROOM_DESIGNS);
const DECORATION_IDS = Object.keys(DECORATION_DESIGNS);
const ARGUMENT_COUNTS = {
  m: 2,
  l: 2,
  h: 1,
  v: 1,
  c: 6,
  s: 4,
  q: 4,
  t: 2,
  a: 7,
  z: 0,
};
const NUMBER_PATTERN = /-?(\d+\.?\d*|\.\d+)(e-?\d+)?/g;

const renderPaths = element => {
  render(element);
  return screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);
};

const countDistinctGeometries = elements =>
  new Set(elements.map(element => renderPaths(element).join())).size;

const isValidSegment = segment => {
  const expectedCount = ARGUMENT_COUNTS[segment[0].toLowerCase()];
  const count = segment.match(NUMBER_PATTERN)?.length ?? 0;
  return expectedCount === 0
    ? count === 0
    : count > 0 && count % expectedCount === 0;
};

test.each(Object.keys(POSES))(
  'each companion has its own shapes when %s',
  mood => {
    const drawings = COMPANION_IDS.map(id => (
      <Companion companionId={id} mood={mood} size={40} />
    ));
    expect(countDistinctGeometries(drawings)).toBe(COMPANION_IDS.length);
  },
);

test('each room has its own shapes', () => {
  const drawings = ROOM_IDS.map(id => (
    <RoomThumbnail roomId={id} width={160} height={120} />
  ));
  expect(countDistinctGeometries(drawings)).toBe(ROOM_IDS.length);
});

test('an unknown roomId draws the classic room', () => {
  expect(renderPaths(<RoomScene roomId="unknown" />)).toEqual(
    renderPaths(<RoomScene roomId="classic" />),
  );
});

test('each decoration changes the room', () => {
  const drawings = [[], ...DECORATION_IDS.map(id => [id])].map(ids => (
    <RoomScene decorationIds={ids} />
  ));
  expect(countDistinctGeometries(drawings)).toBe(DECORATION_IDS.length + 1);
});

test('an unknown decoration id is ignored', () => {
  expect(renderPaths(<RoomScene decorationIds={['unknown']} />)).toEqual(
    renderPaths(<RoomScene />),
  );
});

// A browser truncates malformed path data, whereas the native parsers throw.
test('every path command has the right number of arguments', () => {
  const drawings = [
    <RoomScene decorationIds={DECORATION_IDS} />,
    ...ROOM_IDS.map(id => (
      <RoomThumbnail roomId={id} width={390} height={440} />
    )),
    ...COMPANION_IDS.map(id => <Companion companionId={id} size={40} />),
    ...DECORATION_IDS.map(id => (
      <DecorationThumbnail decorationId={id} size={80} />
    )),
    ...Object.keys(SPOTS).map(name => <SpotIllustration name={name} />),
  ];
  const segments = drawings
    .flatMap(renderPaths)
    .flatMap(d => d.split(/(?=[a-df-z])/i));
  expect(segments.filter(segment => !isValidSegment(segment))).toEqual([]);
});
