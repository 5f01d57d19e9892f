import { parseDuration } from '../../../services/visit/durationInput';
import { moveStart } from '../../../services/visit/visitDraft';
import { resolveTimestamp } from '../../../utils/dates';
import {
  formatDuration,
  formatLocalTime,
  formatTimer,
} from '../../../utils/format';
import { createFakeLocale } from '../../fakes/createFakeLocale';

const berlin = createFakeLocale({ timeZone: 'Europe/Berlin' });

test.each([
  ['2026-06-17', '08:00', '2026-06-17T08:00:00+02:00'],
  ['2026-10-25', '02:30', '2026-10-25T02:30:00+02:00'],
  ['2026-10-25', '03:30', '2026-10-25T03:30:00+01:00'],
  ['2026-03-29', '02:30', '2026-03-29T03:30:00+02:00'],
])('%s %s in Berlin resolves to %s', (localDate, localTime, expected) => {
  expect(resolveTimestamp(berlin, localDate, localTime)).toBe(
    Date.parse(expected),
  );
});

test('a start moved into winter takes the winter offset', () => {
  const start = { startedAt: Date.now(), utcOffsetMinutes: 120 };

  expect(
    moveStart(berlin, start, { localDate: '2026-01-10', localTime: '09:00' }),
  ).toEqual({
    startedAt: Date.parse('2026-01-10T09:00:00+01:00'),
    utcOffsetMinutes: 60,
  });
});

test('a start recorded in another time zone keeps its offset when moved', () => {
  const start = { startedAt: Date.now(), utcOffsetMinutes: 540 };

  expect(
    moveStart(berlin, start, { localDate: '2026-06-16', localTime: '09:00' }),
  ).toEqual({
    startedAt: Date.parse('2026-06-16T09:00:00+09:00'),
    utcOffsetMinutes: 540,
  });
});

test.each([
  ['3', '42', 222],
  [' 5 ', '', 300],
  ['', '90', 90],
  ['', '', 0],
  ['2.5', '', NaN],
  ['-1', '', NaN],
  ['1e2', '', NaN],
])('minutes %j and seconds %j parse to %d', (minutes, seconds, expected) => {
  expect(parseDuration({ minutes, seconds })).toBe(expected);
});

test.each([
  [0, '00:00'],
  [222, '03:42'],
  [10800, '3:00:00'],
])('the timer shows %i s as %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test.each([
  [0, '0 s'],
  [65, '1 min 5 s'],
  [3780, '1 h 3 min'],
])('a duration of %i s reads %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['19:30', '7:30 pm'],
])('%s reads %s on a 12-hour clock', (localTime, expected) => {
  expect(formatLocalTime(localTime, false)).toBe(expected);
});
