import {
  getMaxMonth,
  listCalendarWeeks,
  listPickerYears,
} from '../../../services/history/calendar';
import { addMonths, getMonthRange } from '../../../utils/months';

test.each([
  ['2026-06', 1, '2026-06-01', 5],
  ['2026-06', 0, '2026-05-31', 5],
  ['2026-06', 6, '2026-05-30', 5],
  ['2026-02', 0, '2026-02-01', 4],
  ['2026-03', 1, '2026-02-23', 6],
])(
  '%s with first weekday %i starts on %s and has %i weeks',
  (month, firstWeekday, firstDate, weekCount) => {
    const weeks = listCalendarWeeks(month, firstWeekday);
    expect(weeks[0][0]).toBe(firstDate);
    expect(weeks.map(week => week.length)).toEqual(Array(weekCount).fill(7));
  },
);

test('a month range includes the leap day', () => {
  expect(getMonthRange('2024-02')).toEqual({
    fromDate: '2024-02-01',
    toDate: '2024-02-29',
  });
});

test('adding months crosses year boundaries', () => {
  expect([addMonths('2026-01', -1), addMonths('2025-12', 1)]).toEqual([
    '2025-12',
    '2026-01',
  ]);
});

test.each([
  [null, '2026-06'],
  ['2026-01-05', '2026-06'],
  ['2026-07-01', '2026-07'],
])(
  'with the last visit on %s, the maximum month is %s',
  (lastVisitDate, expected) => {
    expect(getMaxMonth('2026-06-30', lastVisitDate)).toBe(expected);
  },
);

test('the picker years reach the first visit', () => {
  expect(listPickerYears('2026-06', '2003-04-01')).toContain(2003);
});
