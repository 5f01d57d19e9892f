import { DEMO_HISTORY, SCENARIOS, seedScenario } from '../../../dev/scenarios';
import { generateVisits } from '../../../dev/scenarios/generateVisits';
import { seedHistory } from '../../../dev/scenarios/seedHistory';
import { loadDaySummary } from '../../../services/visit/visitQueries';
import { visitFieldsSchema } from '../../../services/visit/visitSchema';
import { loadWallet } from '../../../services/walletService';
import { createFakeLocale } from '../../fakes/createFakeLocale';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { setTime } from '../../helpers/time';

const locale = createFakeLocale({ timeZone: 'Europe/Berlin' });

beforeEach(() => setTime('2026-04-10T23:45:00+02:00'));

test('the same options and time generate the same visits', () => {
  const expected = generateVisits(locale, DEMO_HISTORY);

  expect(generateVisits(locale, DEMO_HISTORY)).toEqual(expected);
});

test('every generated visit passes the form rules', () => {
  const invalidVisits = generateVisits(locale, DEMO_HISTORY).filter(
    visit => !visitFieldsSchema.safeParse(visit).success,
  );

  expect(invalidVisits).toEqual([]);
});

test.each(['00:00', '00:03', '07:30', '23:59'])(
  'at %s the demo has visits today and none that ends in the future',
  async localTime => {
    setTime(`2026-04-10T${localTime}:00+02:00`);
    const platform = await createTestPlatform({ locale });
    await seedHistory(platform, DEMO_HISTORY);

    const summary = await loadDaySummary(platform, '2026-04-10');

    expect(summary.visitCount).toBeGreaterThanOrEqual(2);
    expect(summary.lastVisitEndedAt).toBeLessThanOrEqual(Date.now());
  },
);

test('seeded rolls respect the daily cap', async () => {
  const platform = await createTestPlatform({ locale });
  await seedHistory(platform, { visitCount: 30, visitsPerDay: [10, 10] });

  expect((await loadWallet(platform)).balance).toBe(240);
});

test.each(['demo', 'member'])(
  'the %s scenario leaves a few hundred rolls after its purchases',
  async name => {
    const platform = await createTestPlatform({ locale });

    await seedScenario(platform, SCENARIOS[name]);

    const { balance } = await loadWallet(platform);
    expect(balance).toBeGreaterThan(200);
    expect(balance).toBeLessThan(500);
  },
);
