import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { createId } from '../../utils/ids';
import { deletePathIfExists } from './deletePathIfExists';

// Neither system backs up the cache directory, and on Android it is the only
// private directory that the FileProvider of react-native-share exposes.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary-files`;

// Bounds the argument count of String.fromCharCode.
const BYTES_PER_WRITE = 32768;

const getParentDirectory = path => path.slice(0, path.lastIndexOf('/'));

/**
 * Each temporary file has its own directory, named `<createdAt>_<uuid>`, so a
 * new export never overwrites one that a receiving app has yet to read.
 */
export const files = {
  /** Creates an empty file and returns its path. */
  createTemporaryFile: async fileName => {
    const directory = `${TEMPORARY_DIRECTORY}/${Date.now()}_${createId()}`;
    await mkdir(directory);
    await writeFile(`${directory}/${fileName}`, '');
    return `${directory}/${fileName}`;
  },

  /** `content` is a Uint8Array, or a string in `encoding`: 'utf8' or 'base64'. */
  appendFile: async (path, content, encoding = 'utf8') => {
    if (typeof content === 'string') {
      await appendFile(path, content, encoding);
      return;
    }
    for (let start = 0; start < content.length; start += BYTES_PER_WRITE) {
      const bytes = content.subarray(start, start + BYTES_PER_WRITE);
      // The library's 'ascii' encoding is Latin-1: one character per byte.
      await appendFile(path, String.fromCharCode.apply(null, bytes), 'ascii');
    }
  },

  /** Decodes `length` bytes from `position` as UTF-8. */
  readText: (path, position, length) => read(path, length, position, 'utf8'),

  readBytes: async (path, position, length) =>
    Uint8Array.from(await read(path, length, position, 'ascii'), character =>
      character.charCodeAt(0),
    ),

  deleteTemporaryFile: path => deletePathIfExists(getParentDirectory(path)),

  /** Deletes the files created at or before `maxCreatedAt`; by default, all. */
  deleteTemporaryFiles: async (maxCreatedAt = Infinity) => {
    if (!(await exists(TEMPORARY_DIRECTORY))) {
      return;
    }
    for (const name of await readdir(TEMPORARY_DIRECTORY)) {
      if (parseInt(name, 10) <= maxCreatedAt) {
        await unlink(`${TEMPORARY_DIRECTORY}/${name}`);
      }
    }
  },
};
