import { URINE_FLAGS } from '../../../constants/urineFlags';
import { URINE_SHADES } from '../../../constants/urineScale';
import { getUrineCompanionLine } from '../../../services/urine/companionLines';
import { isFirstMorningReading } from '../../../services/urine/readings';
import { describeSelection } from '../../../services/urine/readingText';
import { createReading } from './createReading';

const HYDRATION_WORDS = /drink|water|hydrat|topped up|sipping/i;

const describeColour = (colour, overrides) =>
  describeSelection({
    colour,
    flags: [],
    previousReading: null,
    isFirstOfMorning: false,
    hydrationTipsOn: true,
    ...overrides,
  });

describe('the selection text', () => {
  test.each([
    [3, 'Lighter than last time (5).'],
    [5, 'The same as last time.'],
    [6, 'Darker than last time (5).'],
    [null, 'Last time: 5 · Dark yellow'],
  ])('compares %p with a previous 5', (colour, expected) => {
    expect(
      describeColour(colour, {
        previousReading: createReading('2026-03-10 09:00', 5),
      }).detail,
    ).toBe(expected);
  });

  test('makes no comparison with a tinted reading', () => {
    expect(
      describeColour(3, {
        previousReading: createReading('2026-03-10 09:00', 5, ['orange']),
      }).detail,
    ).toBeNull();
  });

  test.each([
    [7, 'Darker is normal first thing.'],
    [2, 'Looks well hydrated.'],
  ])('explains %i first thing in the morning', (colour, expected) => {
    expect(describeColour(colour, { isFirstOfMorning: true }).meaning).toBe(
      expected,
    );
  });

  test.each(URINE_SHADES)(
    'gives no verdict on $value with tips off or a tint',
    ({ value }) => {
      expect(
        describeColour(value, { hydrationTipsOn: false }).meaning,
      ).not.toMatch(HYDRATION_WORDS);
      expect(
        describeColour(value, { flags: ['blueGreen'] }).meaning,
      ).not.toMatch(HYDRATION_WORDS);
    },
  );
});

test.each([
  ['2026-03-10 07:00', null, true],
  ['2026-03-10 07:00', '2026-03-09 08:00', true],
  ['2026-03-10 07:00', '2026-03-10 02:00', true],
  ['2026-03-10 09:00', '2026-03-10 07:00', false],
  ['2026-03-10 12:00', null, false],
])(
  '%s after %p is the first of the morning: %p',
  (dateTime, previousDateTime, expected) => {
    const previousReading =
      previousDateTime && createReading(previousDateTime, 3);
    expect(
      isFirstMorningReading(createReading(dateTime, 6), previousReading),
    ).toBe(expected);
  },
);

describe('the companion line', () => {
  const flagSets = [[], ...URINE_FLAGS.map(flag => [flag.value])];
  const visits = ['07:00', '15:00'].flatMap(time =>
    URINE_SHADES.flatMap(({ value }) =>
      flagSets.map(flags => createReading(`2026-03-10 ${time}`, value, flags)),
    ),
  );
  const getLines = hydrationTipsOn =>
    visits.map(visit => getUrineCompanionLine(visit, { hydrationTipsOn }));

  test('is at most 60 characters', () => {
    expect(
      [...getLines(true), ...getLines(false)].filter(line => line.length > 60),
    ).toEqual([]);
  });

  test('mentions a fluid limit whenever it suggests drinking', () => {
    const drinkingLines = getLines(true).filter(line =>
      /drink|water/i.test(line),
    );
    expect(drinkingLines).not.toEqual([]);
    expect(
      drinkingLines.filter(line => !line.includes('fluids are limited')),
    ).toEqual([]);
  });

  test('is neutral with tips off', () => {
    expect(getLines(false).filter(line => HYDRATION_WORDS.test(line))).toEqual(
      [],
    );
  });

  test.each([
    { urineFlags: ['pinkRed'] },
    { urineFlags: ['brown'] },
    { bloodSeen: true },
  ])('suggests a doctor for %j', fields => {
    const visit = { ...createReading('2026-03-10 15:00', 2), ...fields };
    expect(getUrineCompanionLine(visit, { hydrationTipsOn: true })).toMatch(
      /doctor/,
    );
  });

  test('is null without a colour', () => {
    expect(
      getUrineCompanionLine(createReading('2026-03-10 15:00', null), {
        hydrationTipsOn: true,
      }),
    ).toBeNull();
  });
});
