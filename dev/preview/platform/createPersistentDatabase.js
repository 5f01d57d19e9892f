import { createFakeDatabase } from '../../../test/fakes/createFakeDatabase';
import { createSerializedDatabase } from '../../../utils/createSerializedDatabase';
import { openDatabaseFile } from './openDatabaseFile';
import { storageFaults } from './storageFaults';

const WRITE_PATTERN =
  /^\s*(ALTER|COMMIT|CREATE|DELETE|DROP|INSERT|REPLACE|UPDATE|VACUUM|PRAGMA.*=)/i;
const TRANSACTION_PATTERN = /^(BEGIN|COMMIT|ROLLBACK)/;

/**
 * The sql.js database of the tests, copied to IndexedDB after each write. A
 * write resolves only when its copy is stored, so a reload cannot lose it.
 */
export const createPersistentDatabase = async SQL => {
  const file = await openDatabaseFile();
  const memory = createFakeDatabase(SQL, { data: await file.readBytes() });
  let isInTransaction = false;
  let isPersistent = true;

  const executeSql = async (sql, params) => {
    const isWrite = WRITE_PATTERN.test(sql);
    const transactionCommand = sql.match(TRANSACTION_PATTERN)?.[1];
    if (transactionCommand !== 'ROLLBACK') {
      storageFaults.throwIfFailing(isWrite ? 'write' : 'read');
    }
    const rows = await memory.query(sql, params);
    if (transactionCommand) {
      isInTransaction = transactionCommand === 'BEGIN';
    }
    if (isPersistent && isWrite && !isInTransaction) {
      await file.writeBytes(memory.exportFile());
    }
    return rows;
  };

  const deleteDatabase = async () => {
    storageFaults.throwIfFailing('write');
    await file.deleteFile();
    await memory.deleteDatabase();
  };

  return {
    ...createSerializedDatabase({ executeSql, deleteDatabase }),
    /** Stops the copies until the next reload, for the screen benchmark. */
    disablePersistence: () => {
      isPersistent = false;
    },
  };
};
