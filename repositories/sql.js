// Repository functions take an `executor`: the database or an open transaction.

// Keeps a statement below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows`, each an array of values in the order of `columns`. */
export const insertRows = async (
  executor,
  { table, columns, rows, conflictClause = '' },
) => {
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await executor.query(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')} ${conflictClause}`,
      batch.flat(),
    );
  }
};

/** Returns the conflict clause that overwrites a row with the same first column. */
export const buildUpsertClause = ([keyColumn, ...valueColumns]) =>
  `ON CONFLICT (${keyColumn}) DO UPDATE SET ${valueColumns
    .map(column => `${column} = excluded.${column}`)
    .join(', ')}`;

/** Returns the first row of the result, or null. */
export const queryFirstRow = async (executor, sql, params) =>
  (await executor.query(sql, params))[0] ?? null;
