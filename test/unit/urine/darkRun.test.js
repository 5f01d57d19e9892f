import { hasDarkRun } from '../../../services/urine/darkRun';
import { createAfternoonReadings, createReading } from './createReading';

const TODAY = '2026-03-10';
const createDarkDays = (...days) =>
  days.flatMap(day => createAfternoonReadings(`2026-03-${day}`, [7, 8]));
const checkRun = (readings, dismissedDate = null) =>
  hasDarkRun(readings, { today: TODAY, dismissedDate });

test('three dark days ending today are a run', () => {
  expect(checkRun(createDarkDays('08', '09', '10'))).toBe(true);
});

test('a run ending yesterday stands while today cannot be assessed', () => {
  expect(
    checkRun([
      ...createDarkDays('07', '08', '09'),
      createReading(`${TODAY} 07:00`, 2),
    ]),
  ).toBe(true);
});

test('a lighter today ends the run', () => {
  expect(
    checkRun([
      ...createDarkDays('07', '08', '09'),
      ...createAfternoonReadings(TODAY, [3, 2]),
    ]),
  ).toBe(false);
});

test.each([
  ['no readings', [], false],
  ['one reading', createAfternoonReadings('2026-03-09', [8]), false],
  ['exactly half dark', createAfternoonReadings('2026-03-09', [8, 6]), false],
  ['two of three dark', createAfternoonReadings('2026-03-09', [7, 2, 7]), true],
  [
    'only tinted readings',
    createAfternoonReadings('2026-03-09', [8, 8], ['orange']),
    false,
  ],
  [
    'nothing after noon',
    [
      createReading('2026-03-09 07:00', 8),
      createReading('2026-03-09 11:59', 8),
    ],
    false,
  ],
  [
    'one reading from noon',
    [
      createReading('2026-03-09 07:00', 8),
      createReading('2026-03-09 12:00', 8),
    ],
    true,
  ],
])('with a middle day of %s', (_, middleDay, expected) => {
  expect(
    checkRun([...createDarkDays('08'), ...middleDay, ...createDarkDays('10')]),
  ).toBe(expected);
});

test.each([
  ['2026-03-10', false],
  ['2026-03-08', false],
  ['2026-03-07', true],
])(
  'after a dismissal on %s, a run from 8 March counts: %p',
  (dismissedDate, expected) => {
    expect(checkRun(createDarkDays('08', '09', '10'), dismissedDate)).toBe(
      expected,
    );
  },
);
