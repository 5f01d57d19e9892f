import fc from 'fast-check';
import { CREATE_STREAKS } from '../../../repositories/migrations/003_createStreaks';
import {
  deleteVisits,
  upsertVisits,
} from '../../../repositories/visit/visitRepository';
import {
  loadDailyCounts,
  loadStreaks,
} from '../../../services/insights/insightsQueries';
import { getTrailingRange, MS_PER_MINUTE } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { loadStatistics } from '../../helpers/loadStatistics';
import { calculateReferenceStatistics } from '../../helpers/referenceStatistics';
import { buildVisit, seedVisits } from '../../helpers/visits';

const TODAY = '2026-06-17';
const WEEK = getTrailingRange(TODAY, 7);
const MINUTES_PER_DAY = 1440;

const visitArbitrary = fc
  .record({
    // A small pool of ids makes later writes edit, move and delete earlier visits.
    idNumber: fc.nat(60),
    ageMinutes: fc.noBias(
      fc.integer({ min: -2 * MINUTES_PER_DAY, max: 34 * MINUTES_PER_DAY }),
    ),
    utcOffsetMinutes: fc.constantFrom(
      -720,
      -480,
      -210,
      0,
      60,
      345,
      540,
      765,
      840,
    ),
    durationSec: fc.oneof(fc.constant(0), fc.nat(10800)),
    bristol: fc.option(fc.integer({ min: 1, max: 7 })),
  })
  .map(({ idNumber, ageMinutes, ...fields }) =>
    buildVisit({
      id: `visit-${idNumber}`,
      at: new Date(
        Date.parse(TODAY) - ageMinutes * MS_PER_MINUTE,
      ).toISOString(),
      kind: fields.bristol ? 'stool' : 'urine',
      ...fields,
    }),
  );

const writesArbitrary = fc.array(
  fc.record({
    visit: visitArbitrary,
    isDeletion: fc.nat(4).map(value => value === 4),
  }),
  { maxLength: 120, size: 'max' },
);

test('the SQL statistics and streaks equal a reference scan over random histories and time zones', async () => {
  await fc.assert(
    fc.asyncProperty(
      writesArbitrary,
      fc.constantFrom(7, 30),
      async (writes, dayCount) => {
        const platform = await createTestPlatform();
        const visitsById = new Map();
        for (const { visit, isDeletion } of writes) {
          if (isDeletion) {
            visitsById.delete(visit.id);
            await deleteVisits(platform.database, [visit.id]);
          } else {
            visitsById.set(visit.id, visit);
            await upsertVisits(platform.database, [visit]);
          }
        }
        const range = getTrailingRange(TODAY, dayCount);

        expect(await loadStatistics(platform, range)).toEqual(
          calculateReferenceStatistics([...visitsById.values()], range),
        );
        await platform.database.deleteDatabase();
      },
    ),
    { seed: 5, numRuns: 100 },
  );
});

const seedDays = (platform, days) =>
  seedVisits(
    platform,
    days.map(day => ({ at: `2026-06-${day}T07:00:00Z` })),
  );

test('the streaks migration finds the streaks of an existing history', async () => {
  const platform = await createTestPlatform();
  await seedDays(platform, [10, 11, 12, 13, 16, 17]);
  for (const statement of [
    'DROP TRIGGER join_streaks',
    'DROP TRIGGER split_streak',
    'DROP TABLE streaks',
    ...CREATE_STREAKS,
  ]) {
    await platform.database.query(statement);
  }

  expect(await loadStreaks(platform, TODAY)).toEqual({
    currentDayCount: 2,
    bestDayCount: 4,
  });
});

test('days before the first visit are not tracked days', async () => {
  const platform = await createTestPlatform();
  await seedDays(platform, [15, 15, 17]);

  expect(await loadDailyCounts(platform, WEEK)).toMatchObject({
    visitCount: 3,
    trackedDayCount: 3,
  });
});
