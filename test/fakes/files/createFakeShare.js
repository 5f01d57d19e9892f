import { decodeUtf8 } from './createFakeFiles';

export const createFakeShare = files => {
  const sharedFiles = [];
  const sharedTexts = [];
  let outcome = 'shared';

  const openShareSheet = (history, item) => {
    if (outcome === 'failed') {
      throw new Error('Simulated failure of the share sheet.');
    }
    history.push(item);
    return outcome;
  };

  return {
    shareFile: async ({ path, mimeType }) =>
      openShareSheet(sharedFiles, { path, mimeType }),
    shareText: async text => openShareSheet(sharedTexts, text),
    /** `nextOutcome` is 'shared', 'dismissed', 'unknown' or 'failed'. */
    setOutcome: nextOutcome => {
      outcome = nextOutcome;
    },
    /** Returns `{fileName, mimeType, bytes, text}` for each opened sheet. */
    getSharedFiles: () =>
      sharedFiles.map(({ path, mimeType }) => ({
        fileName: path.split('/').pop(),
        mimeType,
        bytes: files.getBytes(path),
        text: decodeUtf8(files.getBytes(path)),
      })),
    getSharedTexts: () => [...sharedTexts],
  };
};
