import { createTaskQueue } from './createTaskQueue';

/**
 * Gives one SQLite connection transactions that are isolated from other callers.
 * Operations run one at a time, so a query never reads uncommitted rows. Inside
 * `runTransaction`, use only the `transaction` argument: a call on the database
 * itself would wait for the transaction to end.
 */
export const createSerializedDatabase = ({ executeSql, deleteDatabase }) => {
  const enqueueOperation = createTaskQueue();

  const query = (sql, params = []) => executeSql(sql, params);

  const executeTransaction = async callback => {
    await query('BEGIN IMMEDIATE');
    try {
      const result = await callback({ query });
      await query('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as on a full disk.
      await Promise.allSettled([query('ROLLBACK')]);
      throw error;
    }
  };

  return {
    query: (sql, params) => enqueueOperation(() => query(sql, params)),
    runTransaction: callback =>
      enqueueOperation(() => executeTransaction(callback)),
    deleteDatabase: () => enqueueOperation(deleteDatabase),
  };
};
