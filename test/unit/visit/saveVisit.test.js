import { findTombstone } from '../../../repositories/visit/tombstoneRepository';
import { getNextUpdatedAt } from '../../../services/merge/versionOrder';
import {
  finishSession,
  loadSessions,
  startSession,
} from '../../../services/visit/sessionService';
import { createSessionDraft } from '../../../services/visit/visitDraft';
import {
  deleteVisit,
  restoreVisit,
  updateVisit,
} from '../../../services/visit/visitService';
import { loadWallet } from '../../../services/walletService';
import { MS_PER_DAY } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { setTime } from '../../helpers/time';
import { listAllVisits, logVisit } from '../../helpers/visits';

const createFinishedDraft = async platform => {
  await startSession(platform);
  return createSessionDraft(await finishSession(platform));
};

const countRecords = async platform => ({
  visitCount: (await listAllVisits(platform)).length,
  sessionCount: (await loadSessions(platform)).length,
  balance: (await loadWallet(platform)).balance,
});

test('a saved visit reads back with every field', async () => {
  const platform = await createTestPlatform();

  const { visit } = await logVisit(platform, {
    kind: 'both',
    urineColour: 5,
    urineFlags: ['cloudy'],
    feeling: 'strained',
    bloodSeen: true,
    note: "'); DROP TABLE visits; -- 🧻\n日本語",
    scrollingApp: 'Maps',
  });

  expect(await listAllVisits(platform)).toEqual([visit]);
});

test('the values of a deselected kind are not saved', async () => {
  const { visit } = await logVisit(await createTestPlatform(), {
    kind: 'stool',
    urineColour: 5,
    urineFlags: ['cloudy'],
  });

  expect(visit).toMatchObject({ urineColour: null, urineFlags: [] });
});

test('saving one draft twice gives one visit and one award', async () => {
  const platform = await createTestPlatform();
  const draft = await createFinishedDraft(platform);

  await Promise.all([
    logVisit(platform, {}, draft),
    logVisit(platform, {}, draft),
  ]);

  expect(await countRecords(platform)).toEqual({
    visitCount: 1,
    sessionCount: 0,
    balance: 10,
  });
});

test.each([
  'BEGIN',
  'INSERT INTO visits',
  'INSERT INTO roll_transactions',
  'DELETE FROM sessions',
  'COMMIT',
])('a failure at %s stores nothing and keeps the session', async statement => {
  const platform = await createTestPlatform();
  const draft = await createFinishedDraft(platform);
  platform.database.failWhen(sql => sql.startsWith(statement));

  await expect(logVisit(platform, {}, draft)).rejects.toThrow('disk I/O');

  expect(await countRecords(platform)).toEqual({
    visitCount: 0,
    sessionCount: 1,
    balance: 0,
  });
});

test.each([
  ['a stool with no type', { bristol: null }],
  ['urine with no colour', { kind: 'urine' }],
  ['both with no colour', { kind: 'both' }],
  ['type 8', { bristol: 8 }],
  ['a negative duration', { durationSec: -1 }],
  ['a duration of 10,801 s', { durationSec: 10801 }],
  ['a note of 501 characters', { note: 'x'.repeat(501) }],
  ['a future start', { startedAt: Date.parse('2030-01-01') }],
])('%s is rejected', async (_, fields) => {
  await expect(
    logVisit(await createTestPlatform(), fields),
  ).rejects.toMatchObject({ name: 'ZodError' });
});

test('a note of 500 emoji is accepted', async () => {
  const note = '🧻'.repeat(500);

  const { visit } = await logVisit(await createTestPlatform(), { note });

  expect(visit.note).toBe(note);
});

test('a session can be saved after the clock was set back', async () => {
  const platform = await createTestPlatform();
  const draft = await createFinishedDraft(platform);
  setTime('2026-06-16T08:00:00Z');

  expect((await logVisit(platform, {}, draft)).awardedRolls).toBe(10);
});

test('editing the start recomputes the local date', async () => {
  const platform = await createTestPlatform();
  const { visit } = await logVisit(platform);

  const result = await updateVisit(platform, {
    visitId: visit.id,
    fields: { ...visit, startedAt: visit.startedAt - MS_PER_DAY },
  });

  expect(result.visit.localDate).toBe('2026-06-16');
});

test('editing a note after travel keeps the local date', async () => {
  const platform = await createTestPlatform({ timeZone: 'Asia/Tokyo' });
  setTime('2026-06-17T01:00:00+09:00');
  const { visit } = await logVisit(platform);
  platform.locale.setTimeZone('America/Chicago');

  const result = await updateVisit(platform, {
    visitId: visit.id,
    fields: { ...visit, note: 'Jet lag' },
  });

  expect(result.visit.localDate).toBe('2026-06-17');
});

test('a deleted visit leaves only a tombstone', async () => {
  const platform = await createTestPlatform();
  const { visit } = await logVisit(platform);

  await deleteVisit(platform, visit.id);

  expect(await listAllVisits(platform)).toEqual([]);
  expect(await findTombstone(platform.database, visit.id)).toEqual({
    id: visit.id,
    updatedAt: getNextUpdatedAt(visit),
    deletedAt: Date.now(),
  });
});

test('a restored visit is newer than its tombstone was', async () => {
  const platform = await createTestPlatform();
  const { visit } = await logVisit(platform);
  await deleteVisit(platform, visit.id);
  const tombstone = await findTombstone(platform.database, visit.id);

  const restoredVisit = await restoreVisit(platform, visit);

  expect(restoredVisit.updatedAt).toBeGreaterThan(tombstone.updatedAt);
});
