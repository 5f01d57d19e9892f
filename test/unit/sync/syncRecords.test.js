import { findVisit } from '../../../repositories/visit/visitRepository';
import { mergeRecords } from '../../../services/merge/mergeRecords';
import { scheduleCopyDeletion } from '../../../services/sync/cloudCopy';
import { encodePayload } from '../../../services/sync/cloudRecords';
import {
  completePendingDeletions,
  hasQueuedRecords,
  syncRecords,
} from '../../../services/sync/syncService';
import {
  deleteVisit,
  restoreVisit,
} from '../../../services/visit/visitService';
import { DEFAULT_ACCOUNT_ID as ACCOUNT } from '../../fakes/sync/createFakeCloudKit';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { dumpRecords } from '../../helpers/records';
import {
  createLinkedDevices,
  editVisit,
  syncDevices,
} from '../../helpers/sync';
import {
  buildVisit,
  listAllVisits,
  logVisit,
  seedVisits,
} from '../../helpers/visits';

let server, first, second, visit, recordName;

const readNote = async device =>
  (await findVisit(device.database, visit.id))?.note;

const expectSyncError = (device, code) =>
  expect(syncRecords(device)).rejects.toMatchObject({ code });

beforeEach(async () => {
  ({ server, first, second } = await createLinkedDevices());
  ({ visit } = await logVisit(first, { note: 'Original' }));
  recordName = `visit:${visit.id}`;
  await syncDevices(first, second);
  jest.advanceTimersByTime(1000);
});

test('a history larger than one request arrives whole', async () => {
  await seedVisits(first, Array(900).fill({}));
  await syncDevices(first, second);

  expect(await listAllVisits(second)).toHaveLength(901);
  expect(await dumpRecords(second)).toEqual(await dumpRecords(first));
});

test('nothing is queued before the first sync', async () => {
  const platform = await createTestPlatform();
  await logVisit(platform);

  expect(await hasQueuedRecords(platform)).toBe(false);
});

test('downloaded records are not uploaded again', async () => {
  await logVisit(first);
  await syncRecords(first);
  const saveRecords = jest.spyOn(second.cloudKit, 'saveRecords');
  await syncRecords(second);

  expect(saveRecords).not.toHaveBeenCalled();
});

test('a restored record with an old timestamp is uploaded', async () => {
  const oldVisit = buildVisit({ at: '2020-01-01T08:00:00Z' });
  await mergeRecords(first, { visits: [oldVisit] });
  await syncDevices(first, second);

  expect(await findVisit(second.database, oldVisit.id)).toEqual(oldVisit);
});

test('a deletion replaces the content in iCloud', async () => {
  await deleteVisit(first, visit.id);
  await syncRecords(first);

  expect(JSON.parse(server.getPayload(ACCOUNT, recordName)).record).toEqual({
    id: visit.id,
    updatedAt: Date.now(),
    deletedAt: Date.now(),
  });
});

test('an earlier offline edit does not bring a deleted visit back', async () => {
  await editVisit(second, visit, { note: 'Edited' });
  jest.advanceTimersByTime(1000);
  await deleteVisit(first, visit.id);
  await syncDevices(first, second, first);

  expect(await listAllVisits(first)).toEqual([]);
  expect(await listAllVisits(second)).toEqual([]);
});

test('Undo reaches a device that already received the deletion', async () => {
  await deleteVisit(first, visit.id);
  await syncDevices(first, second);
  await restoreVisit(first, visit);
  await syncDevices(first, second);

  expect(await readNote(second)).toBe('Original');
});

test('an edit during an upload is not lost', async () => {
  await editVisit(first, visit, { note: 'Before' });
  first.cloudKit.interceptOnce('saveRecords', () =>
    editVisit(first, visit, { note: 'During' }),
  );
  await syncDevices(first, second);

  expect(await readNote(second)).toBe('During');
});

test.each([
  ['Later', 'Earlier'],
  ['Earlier', 'Later'],
])('a conflict of "%s" with "%s" keeps the later edit', async (...notes) => {
  const editTimes = { Earlier: Date.now(), Later: Date.now() + 1000 };
  for (const [index, device] of [first, second].entries()) {
    jest.setSystemTime(editTimes[notes[index]]);
    await editVisit(device, visit, { note: notes[index] });
  }
  first.cloudKit.interceptOnce('saveRecords', () => syncRecords(second));
  await syncRecords(first);

  expect(await readNote(first)).toBe('Later');
  expect(server.getPayload(ACCOUNT, recordName)).toContain('Later');
});

describe.each([
  ['damaged', () => '{"formatVersion":'],
  ['newer-format', () => '{"formatVersion":2}'],
  [
    'extended',
    () => encodePayload({ collection: 'visits', record: { ...visit, x: 1 } }),
  ],
  [
    'misnamed',
    () => encodePayload({ collection: 'visits', record: buildVisit() }),
  ],
])('a %s record', (_, createPayload) => {
  test('is not overwritten, and blocks nothing else', async () => {
    const payload = createPayload();
    server.putRecord(ACCOUNT, { name: recordName, payload });
    await editVisit(first, visit, { note: 'Edited' });
    await logVisit(first);

    expect((await syncRecords(first)).unreadableCount).toBe(1);
    expect((await syncRecords(second)).unreadableCount).toBe(1);
    expect(server.getPayload(ACCOUNT, recordName)).toBe(payload);
    expect(await readNote(first)).toBe('Edited');
    expect(await listAllVisits(second)).toHaveLength(2);
  });
});

test('an expired token fetches the zone again', async () => {
  await logVisit(first);
  await syncRecords(first);
  server.expireTokens();
  await syncRecords(second);

  expect(await listAllVisits(second)).toHaveLength(2);
});

test('an upload that hits the quota resumes once there is space', async () => {
  await seedVisits(first, Array(10).fill({}));
  server.setMaxRecordCount(6);
  await expectSyncError(first, 'quota_exceeded');
  server.setMaxRecordCount(Infinity);
  await syncDevices(first, second);

  expect(await listAllVisits(second)).toHaveLength(11);
});

test('a failed merge is fetched again', async () => {
  await logVisit(first);
  await syncRecords(first);
  second.database.failWhen(sql => sql.includes('INSERT INTO visits'));
  await expect(syncRecords(second)).rejects.toThrow('Simulated');
  second.database.stopFailing();
  await syncRecords(second);

  expect(await listAllVisits(second)).toHaveLength(2);
});

test('an account change during an upload sends nothing to the new account', async () => {
  server.createZone('account-2');
  await editVisit(first, visit, { note: 'Edited' });
  first.cloudKit.interceptOnce('saveRecords', () =>
    first.cloudKit.setAccount('account-2'),
  );

  await expectSyncError(first, 'account_changed');
  expect(server.fetchChanges('account-2', null).records).toEqual([]);
});

test('a copy that was deleted and created again gets nothing unasked', async () => {
  server.deleteZone(ACCOUNT);
  await syncRecords(await createTestPlatform({ cloudKit: first.cloudKit }));
  await editVisit(second, visit, { note: 'Edited' });

  await expectSyncError(second, 'copy_deleted');
  expect(server.getPayload(ACCOUNT, recordName)).toBeUndefined();
});

test('relinking after a key reset uploads everything to a new zone', async () => {
  server.resetEncryption(ACCOUNT);
  await expectSyncError(first, 'encryption_reset');
  await syncRecords(first, { shouldRelink: true });

  expect(server.getPayload(ACCOUNT, recordName)).toContain('Original');
});

test('a pending deletion waits for its own account', async () => {
  second.cloudKit.setAccount('account-2');
  await syncRecords(second, { shouldRelink: true });
  await scheduleCopyDeletion(first);
  first.cloudKit.setAccount('account-2');
  await completePendingDeletions(first);
  expect(server.hasZone(ACCOUNT)).toBe(true);

  first.cloudKit.setAccount(ACCOUNT);
  await completePendingDeletions(first);
  expect(server.hasZone(ACCOUNT)).toBe(false);
  expect(server.hasZone('account-2')).toBe(true);
});

test('a pending deletion does not delete a newer copy', async () => {
  await scheduleCopyDeletion(first);
  server.deleteZone(ACCOUNT);
  await syncRecords(second, { shouldRelink: true });
  await completePendingDeletions(first);

  expect(server.getPayload(ACCOUNT, recordName)).toContain('Original');
});
