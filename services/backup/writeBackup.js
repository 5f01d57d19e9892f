import {
  countRecords,
  forEachRecordPage,
} from '../../repositories/sync/mergeRepository';
import { listOwnedItems } from '../../repositories/shop/ownedItemRepository';
import { readSettings } from '../../repositories/settingsRepository';
import { getLocalDate } from '../../utils/dates';
import { shareTemporaryFile } from '../files/temporaryFiles';
import {
  COLLECTIONS,
  FORMAT_NAME,
  FORMAT_VERSION,
  portableSettingsSchema,
  serializeLine,
} from './backupFormat';
import { createProgressReporter } from './createProgressReporter';

/** Writes a page at a time, in one transaction, so the file is one snapshot. */
export const writeBackup = (
  { database, keyValueStore },
  appendText,
  onProgress,
) =>
  database.runTransaction(async transaction => {
    const ownedItems = await listOwnedItems(transaction);
    const counts = {
      visits: await countRecords(transaction, 'visits'),
      tombstones: await countRecords(transaction, 'tombstones'),
      rollTransactions: await countRecords(transaction, 'rollTransactions'),
      ownedItems: ownedItems.length,
    };
    await appendText(
      serializeLine({
        format: FORMAT_NAME,
        version: FORMAT_VERSION,
        createdAt: Date.now(),
        counts,
        settings: portableSettingsSchema.parse(readSettings(keyValueStore)),
      }),
    );
    const reportProgress = createProgressReporter(
      Object.values(counts).reduce((total, count) => total + count),
      onProgress,
    );
    for (const { name, type } of COLLECTIONS) {
      const appendRecords = async records => {
        await appendText(
          records.map(record => serializeLine({ type, ...record })).join(''),
        );
        await reportProgress(records.length);
      };
      await (name === 'ownedItems'
        ? appendRecords(ownedItems)
        : forEachRecordPage(transaction, name, appendRecords));
    }
  });

/** Resolves to the outcome of `shareTemporaryFile`. */
export const shareBackup = (platform, onProgress) =>
  shareTemporaryFile(platform, {
    fileName: `twoply-backup-${getLocalDate(platform.locale)}.jsonl`,
    mimeType: 'application/octet-stream',
    content: appendText => writeBackup(platform, appendText, onProgress),
  });
