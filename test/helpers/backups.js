import { pickBackup, restoreBackup } from '../../services/backup/restoreBackup';
import { shareBackup } from '../../services/backup/writeBackup';

export const createBackupText = async platform => {
  await shareBackup(platform);
  return platform.share.getSharedFiles().at(-1).text;
};

/** `content` is the text or the bytes of the picked file. */
export const restoreFile = async (platform, content, onProgress) => {
  platform.documentPicker.selectFile(content);
  const backup = await pickBackup(platform, onProgress);
  return restoreBackup(platform, backup, onProgress);
};
