import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file or a directory tree. `unlink` alone rejects a missing `path`. */
export const deletePathIfExists = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};
