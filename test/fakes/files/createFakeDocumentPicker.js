import { toBytes } from './createFakeFiles';

export const createFakeDocumentPicker = files => {
  let selectedBytes = null;

  return {
    pickFile: async ({ maxBytes }) => {
      if (selectedBytes === null) {
        return null;
      }
      const sizeBytes = selectedBytes.length;
      if (sizeBytes > maxBytes) {
        return { path: null, sizeBytes };
      }
      const path = await files.createTemporaryFile('picked-file');
      await files.appendFile(path, selectedBytes);
      return { path, sizeBytes };
    },
    /** `content` is text, a Uint8Array, or null for a cancelled picker. */
    selectFile: content => {
      selectedBytes = toBytes(content);
    },
  };
};
