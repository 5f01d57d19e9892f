import {
  loadHistoryMonth,
  loadMonthlyCounts,
} from '../../../services/history/historyQueries';
import { formatUtcOffset } from '../../../services/history/historyText';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { seedVisits } from '../../helpers/visits';

const createSeededPlatform = async visitOptions => {
  const platform = await createTestPlatform();
  await seedVisits(platform, visitOptions);
  return platform;
};

const loadJune = async visitOptions =>
  loadHistoryMonth(await createSeededPlatform(visitOptions), '2026-06');

test('a month holds only its own visits, newest first', async () => {
  const { days, ...totals } = await loadJune([
    { at: '2026-05-31T23:59:00Z' },
    { at: '2026-06-01T00:00:00Z', id: 'first' },
    { at: '2026-06-30T23:59:00Z', id: 'third' },
    { at: '2026-06-30T07:00:00Z', id: 'second' },
    { at: '2026-07-01T00:00:00Z' },
  ]);
  expect(days.map(day => day.visits.map(visit => visit.id))).toEqual([
    ['third', 'second'],
    ['first'],
  ]);
  expect(totals).toEqual({
    visitCount: 3,
    firstVisitDate: '2026-05-31',
    lastVisitDate: '2026-07-01',
  });
});

test('the median colour of a day excludes hidden shades', async () => {
  const { days } = await loadJune([
    { urineColour: 2 },
    { urineColour: 3, urineFlags: ['cloudy'] },
    { urineColour: 7 },
    { urineColour: 8, urineFlags: ['brown'] },
    { urineColour: 8, urineFlags: ['brown'] },
    { bristol: 4 },
  ]);
  expect(days[0]).toMatchObject({ medianColour: 3, stoolCount: 1 });
});

test('a day with only hidden shades has flags and no median', async () => {
  const { days } = await loadJune([{ urineColour: 5, urineFlags: ['orange'] }]);
  expect(days[0]).toMatchObject({ medianColour: null, urineFlags: ['orange'] });
});

test('monthly counts cover one year', async () => {
  const platform = await createSeededPlatform(
    ['2024-12-31', '2025-01-01', '2025-01-20', '2025-12-31'].map(date => ({
      at: `${date}T10:00:00Z`,
    })),
  );
  expect(await loadMonthlyCounts(platform, 2025)).toEqual({
    '2025-01': 2,
    '2025-12': 1,
  });
});

test.each([
  [0, 'UTC'],
  [330, 'UTC+5:30'],
  [-360, 'UTC−6'],
])('an offset of %i minutes is formatted as %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});
