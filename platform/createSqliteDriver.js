import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { deletePathIfExists } from './files/deletePathIfExists';

const DATABASE_FILE_NAME = 'twoply.sqlite3';

// On Android, DocumentDirectoryPath is the app's private files directory.
const getDatabaseDirectory = () =>
  `${
    Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath
  }/database`;

const openConnection = async () => {
  const location = getDatabaseDirectory();
  // The option applies to iOS; the manifest disables backups on Android.
  await mkdir(location, { NSURLIsExcludedFromBackupKey: true });
  const connection = open({ name: DATABASE_FILE_NAME, location });
  try {
    await connection.execute('PRAGMA journal_mode = WAL');
    // Syncs the log at each commit, so a saved visit survives a power loss.
    await connection.execute('PRAGMA synchronous = FULL');
    // Android can lack a writable temporary directory, which fails large sorts
    // and statement journals with SQLITE_IOERR_GETTEMPPATH.
    await connection.execute('PRAGMA temp_store = MEMORY');
  } catch (error) {
    connection.close();
    throw error;
  }
  return connection;
};

/** The driver for `createSerializedDatabase`, which never overlaps its calls. */
export const createSqliteDriver = () => {
  let connection = null;

  return {
    executeSql: async (sql, params = []) => {
      connection = connection ?? (await openConnection());
      const { rows } = await connection.execute(sql, params);
      return rows;
    },

    // Removes the directory, which also works for a file that SQLite cannot open.
    deleteDatabase: async () => {
      connection?.close();
      connection = null;
      await deletePathIfExists(getDatabaseDirectory());
    },
  };
};
