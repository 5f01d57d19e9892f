import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_MEGABYTES,
} from '../../constants/backup';
import { UserError } from '../../utils/errors';
import { formatInteger } from '../../utils/format';

const createRefusal = (code, cause, advice) =>
  new UserError(code, `${cause} ${advice} Nothing was changed.`);

export const createTooLargeError = sizeBytes =>
  createRefusal(
    'backup_too_large',
    `This file is ${formatInteger(
      Math.ceil(sizeBytes / BYTES_PER_MEGABYTE),
    )} MB, and a backup can be at most ${MAX_BACKUP_MEGABYTES} MB.`,
    'Check that you chose the right file.',
  );

export const createForeignError = () =>
  createRefusal(
    'backup_foreign',
    'This file isn’t a Twoply backup, or another app has converted it.',
    'Choose a file whose name starts with “twoply-backup”. A spreadsheet export can’t be restored.',
  );

export const createTruncatedError = () =>
  createRefusal(
    'backup_truncated',
    'This backup is incomplete: part of the file is missing.',
    'Download or copy it again.',
  );

export const createNewerError = () =>
  createRefusal(
    'backup_newer',
    'This backup was made by a newer version of Twoply.',
    'Update the app, then try again.',
  );

export const createInvalidError = cause =>
  createRefusal(
    'backup_invalid',
    `This backup is damaged: ${cause}.`,
    'Try another copy.',
  );
