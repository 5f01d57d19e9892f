import {
  createPastDraft,
  createUntimedDraft,
} from '../../../services/visit/visitDraft';
import { deleteVisit, updateVisit } from '../../../services/visit/visitService';
import { loadWallet } from '../../../services/walletService';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { setTime } from '../../helpers/time';
import { listAllVisits, logVisit, logVisits } from '../../helpers/visits';

const getBalance = async platform => (await loadWallet(platform)).balance;

test('eight visits a day earn 10 rolls each and a ninth earns none', async () => {
  const platform = await createTestPlatform();

  await logVisits(platform, 9);

  expect(await getBalance(platform)).toBe(80);
});

test('a visit at 19:00 in Chicago counts against the cap of its local day', async () => {
  const platform = await createTestPlatform({ timeZone: 'America/Chicago' });
  setTime('2026-01-15T09:00:00-06:00');
  await logVisits(platform, 8);
  setTime('2026-01-15T19:00:00-06:00');

  expect(await logVisit(platform)).toMatchObject({
    visit: { localDate: '2026-01-15' },
    awardedRolls: 0,
  });
});

test('deleting a visit keeps its award', async () => {
  const platform = await createTestPlatform();
  const { visit } = await logVisit(platform);

  await deleteVisit(platform, visit.id);

  expect(await getBalance(platform)).toBe(10);
});

test('deleting a visit frees nothing under the cap', async () => {
  const platform = await createTestPlatform();
  await logVisits(platform, 8);
  const [visit] = await listAllVisits(platform);

  await deleteVisit(platform, visit.id);

  expect((await logVisit(platform)).awardedRolls).toBe(0);
});

test('moving a visit to another day frees nothing under the cap', async () => {
  const platform = await createTestPlatform();
  await logVisits(platform, 8);
  const [visit] = await listAllVisits(platform);

  await updateVisit(platform, {
    visitId: visit.id,
    fields: { ...visit, startedAt: visit.startedAt - MS_PER_DAY },
  });

  expect((await logVisit(platform)).awardedRolls).toBe(0);
});

test('a past visit is backfilled and earns nothing', async () => {
  const platform = await createTestPlatform();

  expect(
    await logVisit(platform, {}, createPastDraft(platform.locale)),
  ).toMatchObject({ visit: { isBackfilled: true }, awardedRolls: 0 });
});

test('an untimed visit moved to an earlier day is backfilled', async () => {
  const platform = await createTestPlatform();

  expect(
    await logVisit(platform, { startedAt: Date.now() - MS_PER_DAY }),
  ).toMatchObject({ visit: { isBackfilled: true }, awardedRolls: 0 });
});

test('an untimed visit moved within its day earns rolls', async () => {
  const platform = await createTestPlatform();

  const result = await logVisit(platform, {
    startedAt: Date.now() - MS_PER_HOUR,
  });

  expect(result.awardedRolls).toBe(10);
});

test('an untimed visit opened before midnight and saved after it earns rolls', async () => {
  const platform = await createTestPlatform();
  setTime('2026-06-17T23:59:00Z');
  const draft = createUntimedDraft(platform.locale);
  setTime('2026-06-18T00:01:00Z');

  expect((await logVisit(platform, {}, draft)).awardedRolls).toBe(10);
});
