import { loadDaySummary } from '../../../services/visit/visitQueries';
import { deleteVisit } from '../../../services/visit/visitService';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { setTime } from '../../helpers/time';
import { logVisit, seedVisits } from '../../helpers/visits';

const getStreak = async (platform, today) =>
  (await loadDaySummary(platform, today)).streak;

const seedJuneDays = (platform, days) =>
  seedVisits(
    platform,
    days.map(day => ({ at: `2026-06-${day}T08:00:00Z` })),
  );

test('visits on 28, 29 and 30 March 2026 in Berlin make a streak of 3', async () => {
  const platform = await createTestPlatform({ timeZone: 'Europe/Berlin' });
  for (const time of [
    '2026-03-28T23:30:00+01:00',
    '2026-03-29T23:30:00+02:00',
    '2026-03-30T00:30:00+02:00',
  ]) {
    setTime(time);
    await logVisit(platform);
  }

  expect(await getStreak(platform, '2026-03-30')).toBe(3);
});

test.each([
  [[], 0],
  [[17, 17], 1],
  [[15, 16], 2],
  [[14, 15], 0],
  [[13, 14, 16, 17], 2],
  [[17, 18], 1],
])(
  'visits on June days %j give a streak of %i on the 17th',
  async (days, expected) => {
    const platform = await createTestPlatform();
    await seedJuneDays(platform, days);

    expect(await getStreak(platform, '2026-06-17')).toBe(expected);
  },
);

test('deleting the only visit of a day breaks the streak', async () => {
  const platform = await createTestPlatform();
  const visits = await seedJuneDays(platform, [15, 16, 17]);

  await deleteVisit(platform, visits[1].id);

  expect(await getStreak(platform, '2026-06-17')).toBe(1);
});
