import fc from 'fast-check';
import {
  calculateUrineStatistics,
  getMedianColour,
} from '../../../services/urine/statistics';
import {
  describeChange,
  describeExcluded,
  describeModes,
  describeTimesOfDay,
} from '../../../services/urine/statisticsText';
import { createAfternoonReadings, createReading } from './createReading';

const calculateWeek = readings =>
  calculateUrineStatistics(readings, { endDate: '2026-03-10', dayCount: 7 });
const getCounts = statistics =>
  statistics.distribution.map(({ count }) => count);

describe('a worked week', () => {
  const statistics = calculateWeek([
    ...createAfternoonReadings('2026-02-24', [1, 1, 1]),
    ...createAfternoonReadings('2026-02-25', [2, 5]),
    ...createAfternoonReadings('2026-03-03', [3, 6, 7]),
    createReading('2026-03-04 07:00', 6),
    createReading('2026-03-04 12:00', 2),
    createReading('2026-03-06 05:00', 5),
    createReading('2026-03-06 16:59', 2, ['foamy']),
    createReading('2026-03-06 18:00', 8, ['brown']),
    createReading('2026-03-09 14:00', 3),
    createReading('2026-03-10 04:59', 4),
    createReading('2026-03-10 11:59', 2),
    createReading('2026-03-11 09:00', 8),
  ]);

  test('counts each shade among the usable readings of the period', () => {
    expect(getCounts(statistics)).toEqual([0, 3, 1, 1, 1, 1, 0, 0]);
  });

  test('reports the reading that a tint excludes', () => {
    expect(describeExcluded(statistics)).toBe(
      '1 flagged reading left out: a tint hid the shade.',
    );
  });

  test('4 light readings of 7 are 57%, up 17 points on 2 of 5', () => {
    expect(statistics.lightPercent).toBe(57);
    expect(describeChange(statistics)).toBe(
      'Up 17 points on the previous 7 days',
    );
  });

  test('names the most frequent shade', () => {
    expect(describeModes(statistics)).toBe('Most often 2 · Straw');
  });

  test('gives the median of each time of day', () => {
    expect(
      statistics.timesOfDay.map(({ name, median, count }) => [
        name,
        median,
        count,
      ]),
    ).toEqual([
      ['Morning', 5, 3],
      ['Afternoon', 2, 3],
      ['Evening', null, 0],
      ['Night', 4, 1],
    ]);
    expect(describeTimesOfDay(statistics)).toBe('Darkest in the morning');
  });

  test('lists every day, with its flagged readings', () => {
    expect(statistics.days.map(day => day.readings.length)).toEqual([
      2, 0, 3, 0, 0, 1, 2,
    ]);
  });
});

test('a tie names every most frequent shade', () => {
  const statistics = calculateWeek(
    createAfternoonReadings('2026-03-10', [5, 2, 5, 2, 7, 7, 1]),
  );
  expect(describeModes(statistics)).toBe('Most often 2, 5 and 7, equally');
});

test('no data gives no figures', () => {
  expect(calculateWeek([])).toMatchObject({
    hasTrend: false,
    usableCount: 0,
    excludedCount: 0,
    modes: [],
    lightPercent: null,
    lightPercentChange: null,
  });
});

test('only flagged data gives no trend, and counts the exclusions', () => {
  const readings = createAfternoonReadings(
    '2026-03-10',
    [2, 2, 2, 2, 2, 2],
    ['brightYellow'],
  );
  expect(calculateWeek(readings)).toMatchObject({
    hasTrend: false,
    usableCount: 0,
    excludedCount: 6,
    modes: [],
  });
});

test.each([
  [4, false],
  [5, true],
])('%i usable readings set hasTrend to %p', (readingCount, expected) => {
  expect(
    calculateWeek(
      createAfternoonReadings('2026-03-10', Array(readingCount).fill(2)),
    ).hasTrend,
  ).toBe(expected);
});

test.each([
  [[2, 2, 2, 2], 'Too few readings in the previous 7 days to compare'],
  [[2, 2, 2, 2, 2], 'Down 20 points on the previous 7 days'],
  [[1, 1, 3, 3, 8], 'The same as the previous 7 days'],
])(
  'a previous week of %j against 80%% reads "%s"',
  (previousColours, expected) => {
    const readings = [
      ...createAfternoonReadings('2026-03-01', previousColours),
      ...createAfternoonReadings('2026-03-10', [2, 2, 2, 2, 4]),
    ];
    expect(describeChange(calculateWeek(readings))).toBe(expected);
  },
);

test('time of day uses the offset where the visit happened', () => {
  const { timesOfDay } = calculateWeek([
    createReading('2026-03-10 07:00', 5, [], 540),
  ]);
  expect(timesOfDay.map(({ count }) => count)).toEqual([1, 0, 0, 0]);
});

test('one time of day is not compared with a sparse one', () => {
  const readings = [
    createReading('2026-03-10 07:00', 8),
    ...createAfternoonReadings('2026-03-10', [2, 2, 2, 2]),
  ];
  expect(describeTimesOfDay(calculateWeek(readings))).toBe(
    'Too few readings to compare times of day',
  );
});

test.each([
  [[], null],
  [[1, 1, 8], 1],
  [[8, 1], 8],
  [[4, 2, 3, 7], 4],
])('the median of %j is %p', (colours, expected) => {
  expect(getMedianColour(colours)).toBe(expected);
});

test('the median is always a recorded shade, with at most half on either side', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 8 }), { minLength: 1 }),
      colours => {
        const median = getMedianColour(colours);
        expect(colours).toContain(median);
        expect(
          colours.filter(colour => colour < median).length,
        ).toBeLessThanOrEqual(colours.length / 2);
        expect(
          colours.filter(colour => colour > median).length,
        ).toBeLessThanOrEqual(colours.length / 2);
      },
    ),
    { seed: 1 },
  );
});

test('a tie of four shades names none of them', () => {
  expect(describeModes({ modes: [2, 3, 4, 5] })).toBe('No shade stands out');
});
