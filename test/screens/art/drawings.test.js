import { render } from '@testing-library/react-native';
import { BristolDrawing } from '../../../components/art/BristolDrawing';
import { Companion } from '../../../components/art/companions/Companion';
import { POSES } from '../../../components/art/companions/poses';
import {
  SpotIllustration,
  SPOTS,
} from '../../../components/art/SpotIllustration';

const serialize = element => JSON.stringify(render(element).toJSON());
const countDistinct = elements => new Set(elements.map(serialize)).size;

test('each Bristol type has its own drawing', () => {
  const drawings = [1, 2, 3, 4, 5, 6, 7].map(type => (
    <BristolDrawing type={type} size={36} />
  ));
  expect(countDistinct(drawings)).toBe(7);
});

test('each mood has its own drawing', () => {
  const drawings = Object.keys(POSES).map(mood => (
    <Companion mood={mood} size={100} />
  ));
  expect(countDistinct(drawings)).toBe(drawings.length);
});

test('each spot illustration has its own drawing', () => {
  const drawings = Object.keys(SPOTS).map(name => (
    <SpotIllustration name={name} />
  ));
  expect(countDistinct(drawings)).toBe(drawings.length);
});

test('an unknown companionId draws Ply', () => {
  expect(serialize(<Companion companionId="unknown" size={100} />)).toBe(
    serialize(<Companion companionId="ply" size={100} />),
  );
});
