import { createSerializedDatabase } from '../../utils/createSerializedDatabase';

/**
 * A real SQLite database in memory. `SQL` is the initialised sql.js module and
 * `data` is an optional database file to open.
 */
export const createFakeDatabase = (SQL, { data } = {}) => {
  let connection = new SQL.Database(data);
  let shouldFail = () => false;

  const executeSql = async (sql, params) => {
    if (shouldFail(sql)) {
      throw new Error('Simulated disk I/O error.');
    }
    const statement = connection.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  };

  const deleteDatabase = async () => {
    connection.close();
    connection = new SQL.Database();
  };

  return {
    ...createSerializedDatabase({ executeSql, deleteDatabase }),
    /** Makes each statement for which `predicate(sql)` is true throw. */
    failWhen: predicate => {
      shouldFail = predicate;
    },
    stopFailing: () => {
      shouldFail = () => false;
    },
    /** Returns the database file. Do not call this during a transaction. */
    exportFile: () => connection.export(),
  };
};
