import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_MEGABYTES,
} from '../../constants/backup';
import {
  readSettings,
  writeSettings,
} from '../../repositories/settingsRepository';
import { getLocalDate } from '../../utils/dates';
import { logError, UserError } from '../../utils/errors';
import { forEachTextChunk } from '../files/forEachTextChunk';
import { mergeRecords, previewVisitMerge } from '../merge/mergeRecords';
import { saveSettings } from '../settingsService';
import { createTooLargeError } from './backupErrors';
import { createBackupParser } from './createBackupParser';
import { createProgressReporter } from './createProgressReporter';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

const readBackup = async (platform, file, onProgress) => {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw createTooLargeError(file.sizeBytes);
  }
  const parser = createBackupParser();
  const reportProgress = createProgressReporter(file.sizeBytes, onProgress);
  await forEachTextChunk(platform, file, (text, byteCount) => {
    parser.pushText(text);
    return reportProgress(byteCount);
  });
  return parser.finishParsing();
};

const summarizeBackup = async (
  platform,
  { createdAt, records },
  onProgress,
) => ({
  createdDate: getLocalDate(platform.locale, createdAt),
  visitCount: records.visits.length,
  rollCount: records.rollTransactions.reduce(
    (total, { amount }) => total + amount,
    0,
  ),
  itemCount: records.ownedItems.length,
  visitCounts: await previewVisitMerge(platform, records, {
    onPage: createProgressReporter(
      records.visits.length + records.tombstones.length,
      onProgress,
    ),
  }),
});

/**
 * Lets the user pick a file, and validates all of it. Resolves to the backup
 * with its `summary`, or to null when the picker is cancelled. Writes nothing.
 */
export const pickBackup = async (platform, onProgress) => {
  const { documentPicker, files } = platform;
  const file = await documentPicker.pickFile({ maxBytes: MAX_BACKUP_BYTES });
  if (!file) {
    return null;
  }
  // Reading fills the first half of the progress, and comparing the second.
  const createHalfHandler = offset =>
    onProgress && (fraction => onProgress(offset + fraction / 2));
  try {
    const backup = await readBackup(platform, file, createHalfHandler(0));
    return {
      ...backup,
      summary: await summarizeBackup(platform, backup, createHalfHandler(0.5)),
    };
  } finally {
    if (file.path) {
      await Promise.allSettled([files.deleteTemporaryFile(file.path)]);
    }
  }
};

const revertSettings = (keyValueStore, previousSettings) => {
  try {
    writeSettings(keyValueStore, previousSettings);
  } catch (error) {
    logError('Reverting the settings', error);
    throw new UserError(
      'restore_settings_only',
      'Only the settings were restored. Your visits are unchanged. Free some storage, then try again.',
    );
  }
};

/**
 * Merges the records and applies the settings. Returns `{settings, visitCounts}`.
 * The settings are written last inside the transaction: a failed write rolls
 * the records back, and a failed commit reverts the settings.
 */
export const restoreBackup = async (platform, backup, onProgress) => {
  const { keyValueStore } = platform;
  const { visits, tombstones, rollTransactions } = backup.records;
  let previousSettings = null;
  let settings = null;
  try {
    const { visitCounts } = await mergeRecords(platform, backup.records, {
      onPage: createProgressReporter(
        visits.length + tombstones.length + rollTransactions.length,
        onProgress,
      ),
      beforeCommit: () => {
        previousSettings = readSettings(keyValueStore);
        settings = saveSettings(platform, {
          ...backup.settings,
          // A restore never starts sending what the user has turned off.
          presenceOn:
            previousSettings.presenceOn && (backup.settings.presenceOn ?? true),
        });
      },
    });
    return { settings, visitCounts };
  } catch (error) {
    if (settings) {
      revertSettings(keyValueStore, previousSettings);
    }
    throw error;
  }
};
