import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../../constants/settings';
import { readSettings } from '../../../repositories/settingsRepository';
import { portableSettingsSchema } from '../../../services/backup/backupFormat';
import { pickBackup } from '../../../services/backup/restoreBackup';
import { mergeRecords } from '../../../services/merge/mergeRecords';
import { deleteVisit } from '../../../services/visit/visitService';
import { createBackupText, restoreFile } from '../../helpers/backups';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { createBatchArbitrary, dumpRecords } from '../../helpers/records';
import { listAllVisits, logVisits, seedVisits } from '../../helpers/visits';

const FIXTURE = readFileSync('test/fixtures/backup-v1.jsonl', 'utf8');
const FIXTURE_LINES = FIXTURE.trimEnd().split('\n');

const dumpStorage = async platform => ({
  records: await dumpRecords(platform),
  entries: platform.keyValueStore.getEntries(),
  paths: platform.files.listPaths(),
});

const createRestoredPlatform = async content => {
  const platform = await createTestPlatform();
  await restoreFile(platform, content);
  return platform;
};

test('a version 1 file restores its records and settings', async () => {
  const platform = await createRestoredPlatform(FIXTURE);
  expect(await dumpRecords(platform)).toMatchObject({
    visits: [
      { note: 'Tea, "hot"\nthen a café', bristol: 4 },
      { utc_offset_minutes: -300, urine_flags: '["cloudy"]' },
      { blood_seen: 1, health_written: 'diarrhea' },
    ],
    tombstones: [{ deleted_at: 1781570000000 }],
    ownedItems: [{ itemId: 'cactus', equipped: true }],
    balance: 30,
  });
  expect(readSettings(platform.keyValueStore).remindTime).toBe('21:30');
});

test('three visits and 30 rolls restored twice give three visits and 30 rolls', async () => {
  const source = await createTestPlatform();
  await logVisits(source, 3);
  const text = await createBackupText(source);
  const platform = await createRestoredPlatform(text);
  await restoreFile(platform, text);
  const { visits, balance } = await dumpRecords(platform);
  expect([visits.length, balance]).toEqual([3, 30]);
});

test('backup then restore loses nothing', () => {
  const settingsArbitrary = fc.record({
    hydrationTipsOn: fc.boolean(),
    remindMissedDay: fc.boolean(),
    remindTime: fc.constantFrom('00:00', '07:05', '23:59'),
    remindLongSit: fc.boolean(),
    longSitMin: fc.integer({ min: 5, max: 60 }),
    presenceOn: fc.boolean(),
    healthPromptOn: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(
      createBatchArbitrary(20),
      settingsArbitrary,
      async (batch, settings) => {
        const source = await createTestPlatform({ settings });
        await mergeRecords(source, batch);
        const target = await createRestoredPlatform(
          await createBackupText(source),
        );
        expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
        expect(readSettings(target.keyValueStore)).toEqual(
          readSettings(source.keyValueStore),
        );
      },
    ),
    { seed: 20270111, numRuns: 100 },
  );
});

test('multibyte notes survive page and chunk boundaries', async () => {
  const source = await createTestPlatform();
  await seedVisits(source, Array(1001).fill({ note: '🧻日'.repeat(250) }));
  const target = await createRestoredPlatform(await createBackupText(source));
  expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
});

test('a visit deleted after the backup stays deleted', async () => {
  const platform = await createRestoredPlatform(FIXTURE);
  await deleteVisit(platform, (await listAllVisits(platform))[0].id);
  await restoreFile(platform, FIXTURE);
  expect(await listAllVisits(platform)).toHaveLength(2);
});

test('only the device-specific settings are left out', () => {
  expect(
    Object.keys(DEFAULT_SETTINGS)
      .filter(name => !(name in portableSettingsSchema.shape))
      .sort(),
  ).toEqual(['healthOn', 'lockOn', 'onboardingDone', 'syncOn']);
});

test('switches and membership added to a file are ignored', async () => {
  const platform = await createRestoredPlatform(
    FIXTURE.replace(
      '"settings":{',
      '"settings":{"syncOn":true,"healthOn":true,"lockOn":true,"isMember":true,',
    ),
  );
  expect(await dumpStorage(platform)).toEqual(
    await dumpStorage(await createRestoredPlatform(FIXTURE)),
  );
});

test.each([
  ['a byte order mark', `\uFEFF${FIXTURE}`],
  ['CRLF line endings', FIXTURE.replaceAll('\n', '\r\n')],
  ['blank lines', FIXTURE.replaceAll('\n', '\n\n')],
  ['no final line ending', FIXTURE.trimEnd()],
])('a file with %s gives the same records', async (_, content) => {
  expect(await dumpRecords(await createRestoredPlatform(content))).toEqual(
    await dumpRecords(await createRestoredPlatform(FIXTURE)),
  );
});

test('a file cut at any byte is refused as truncated', async () => {
  const platform = await createTestPlatform();
  const bytes = Buffer.from(FIXTURE.trimEnd());
  const errorCodes = new Set();
  for (let length = 0; length < bytes.length; length++) {
    platform.documentPicker.selectFile(bytes.subarray(0, length));
    errorCodes.add(await pickBackup(platform).catch(error => error.code));
  }
  expect([...errorCodes]).toEqual(['backup_truncated']);
});

test.each([
  ['a missing line', FIXTURE_LINES.slice(0, -1).join('\n'), /incomplete/],
  ['a CSV export', 'Date,Time\r\n2026-06-14,08:00\r\n', /isn’t a Twoply/],
  ['other JSON', '{"version":1,"visits":[]}', /isn’t a Twoply/],
  ['binary data', new Uint8Array(300000).fill(200), /isn’t a Twoply/],
  ['a newer format', FIXTURE.replace('"version":1', '"version":2'), /newer/],
  [
    'an invalid visit',
    FIXTURE.replace('"bristol":6', '"bristol":9'),
    /visit 3 \(line 4\) has an invalid “bristol”/,
  ],
  [
    'a start beyond the range of Date',
    FIXTURE.replace('"startedAt":1781420400000', '"startedAt":9e15'),
    /visit 1 \(line 2\) has an invalid “startedAt”/,
  ],
  [
    'a purchase that credits rolls',
    FIXTURE.replace('"amount":-50', '"amount":50'),
    /roll record 5 \(line 10\) has an invalid “amount”/,
  ],
  [
    'an invalid setting',
    FIXTURE.replace('21:30', '25:00'),
    /settings.remindTime/,
  ],
  ['Latin-1 text', Buffer.from(FIXTURE, 'latin1'), /line 2 can’t be read/],
  ['an extra record', FIXTURE + FIXTURE_LINES[1], /more visits/],
])('%s is refused and changes nothing', async (_, content, expectedMessage) => {
  const platform = await createTestPlatform();
  await logVisits(platform, 1);
  const expected = await dumpStorage(platform);
  await expect(restoreFile(platform, content)).rejects.toThrow(expectedMessage);
  expect(await dumpStorage(platform)).toEqual(expected);
});

test('a file over 100 MB is refused without being read', async () => {
  const platform = await createTestPlatform();
  platform.files.failWhen(() => true);
  await expect(
    restoreFile(platform, new Uint8Array(100e6 + 1)),
  ).rejects.toThrow('This file is 101 MB, and a backup can be at most 100 MB.');
});

test.each([
  [
    'the last record write',
    ({ database }) => database.failWhen(sql => /INTO owned_items/.test(sql)),
  ],
  [
    'the settings write',
    ({ keyValueStore }) => keyValueStore.failWhen(name => name === 'setString'),
  ],
  ['the commit', ({ database }) => database.failWhen(sql => sql === 'COMMIT')],
])('a failure of %s changes neither store', async (_, injectFailure) => {
  const platform = await createTestPlatform();
  const expected = await dumpStorage(platform);
  injectFailure(platform);
  await expect(restoreFile(platform, FIXTURE)).rejects.toThrow('Simulated');
  expect(await dumpStorage(platform)).toEqual(expected);
});

test('a restore does not turn presence back on', async () => {
  const text = await createBackupText(await createTestPlatform());
  const platform = await createTestPlatform({
    settings: { presenceOn: false },
  });
  await restoreFile(platform, text);
  expect(readSettings(platform.keyValueStore).presenceOn).toBe(false);
});
