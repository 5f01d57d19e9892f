import {
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  lab65,
  parse,
  wcagContrast,
} from 'culori';
import { URINE_FLAGS } from '../../../constants/urineFlags';
import { getUrineShade, URINE_SHADES } from '../../../constants/urineScale';

const VISION_FILTERS = [
  ['normal vision', color => color],
  ['protanopia', filterDeficiencyProt(1)],
  ['deuteranopia', filterDeficiencyDeuter(1)],
  ['tritanopia', filterDeficiencyTrit(1)],
];

describe.each(VISION_FILTERS)('under %s', (_, applyFilter) => {
  const seenColors = URINE_SHADES.map(shade => applyFilter(parse(shade.hex)));
  const neighbourPairs = seenColors
    .slice(1)
    .map((darker, index) => [seenColors[index], darker]);

  test('lightness falls at each step', () => {
    const lightnessSteps = neighbourPairs.map(
      ([lighter, darker]) => lab65(lighter).l - lab65(darker).l,
    );
    expect(Math.min(...lightnessSteps)).toBeGreaterThan(0);
  });

  test('neighbours differ by at least 5 CIEDE2000', () => {
    const differences = neighbourPairs.map(pair =>
      differenceCiede2000()(...pair),
    );
    expect(Math.min(...differences)).toBeGreaterThanOrEqual(5);
  });
});

test.each(URINE_SHADES)(
  'the number on shade $value has a contrast of at least 4.5:1',
  ({ hex, textColor }) => {
    expect(wcagContrast(hex, textColor)).toBeGreaterThanOrEqual(4.5);
  },
);

test('the bands are cut after 3 and after 6', () => {
  expect(URINE_SHADES.map(shade => shade.band.neutralLabel)).toEqual([
    'Light',
    'Light',
    'Light',
    'Medium',
    'Medium',
    'Medium',
    'Dark',
    'Dark',
  ]);
});

test.each([0, 9, 2.5, null, '3'])('%p is not on the scale', value => {
  expect(getUrineShade(value)).toBeUndefined();
});

test('only the five tints hide the shade', () => {
  expect(
    URINE_FLAGS.filter(flag => flag.hidesShade).map(flag => flag.value),
  ).toEqual(['brightYellow', 'orange', 'pinkRed', 'brown', 'blueGreen']);
});
