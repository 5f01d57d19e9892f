import { MS_PER_DAY } from '../../utils/dates';

/**
 * Writes a temporary file and opens the share sheet for it. `content` is a
 * Uint8Array, a string in `encoding` ('utf8' or 'base64'), or an async function
 * that writes the file in parts through its argument, `appendContent(part)`.
 * Resolves to 'shared', 'dismissed' or, on Android, 'unknown'.
 */
export const shareTemporaryFile = async (
  { files, share },
  { fileName, mimeType, content, encoding },
) => {
  const path = await files.createTemporaryFile(fileName);
  const appendContent = part => files.appendFile(path, part, encoding);
  try {
    await (typeof content === 'function'
      ? content(appendContent)
      : appendContent(content));
  } catch (error) {
    await Promise.allSettled([files.deleteTemporaryFile(path)]);
    throw error;
  }
  return share.shareFile({ path, mimeType });
};

/** A receiving app may read a shared file late, so each is kept for a day. */
export const deleteExpiredFiles = ({ files }) =>
  files.deleteTemporaryFiles(Date.now() - MS_PER_DAY);
