import { copyFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { files } from './files';

const pickDocument = async () => {
  try {
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};

const copyToTemporaryFile = async source => {
  const path = await files.createTemporaryFile('picked-file');
  try {
    // On iOS, copyFile refuses to overwrite its destination.
    await unlink(path);
    await copyFile(source, path);
    return { path, sizeBytes: Number((await stat(path)).size) };
  } catch (error) {
    await files.deleteTemporaryFile(path);
    throw error;
  }
};

export const documentPicker = {
  /**
   * Resolves to null when the user cancels, otherwise to `{path, sizeBytes}` of
   * a temporary copy. A file known to exceed `maxBytes` is not copied, and its
   * `path` is null.
   */
  pickFile: async ({ maxBytes }) => {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    // iOS gives the URL of a copy in the app's inbox, and Android a content URI.
    const isInboxCopy = Platform.OS === 'ios';
    const source = isInboxCopy
      ? decodeURIComponent(document.uri)
      : document.uri;
    try {
      return document.size > maxBytes
        ? { path: null, sizeBytes: document.size }
        : await copyToTemporaryFile(source);
    } finally {
      if (isInboxCopy) {
        await Promise.allSettled([unlink(source)]);
      }
    }
  },
};
