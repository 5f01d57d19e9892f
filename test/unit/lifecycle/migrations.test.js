import initSqlJs from 'sql.js';
import { migrateDatabase, MIGRATIONS } from '../../../repositories/migrations';
import { findLatestRollTime } from '../../../repositories/sync/mergeRepository';
import { purchaseItem } from '../../../services/shop/shopService';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { logVisits } from '../../helpers/visits';

const RELEASED_VERSIONS = [7];

/** Returns a platform whose database has visits and a purchase at schema `version`. */
const createReleasedPlatform = async version => {
  const platform = createFakePlatform(await initSqlJs());
  for (const statement of MIGRATIONS.slice(0, version).flat()) {
    await platform.database.query(statement);
  }
  await platform.database.query(`PRAGMA user_version = ${version}`);
  await logVisits(platform, 6);
  await purchaseItem(platform, { itemId: 'cactus', isMember: false });
  return platform;
};

const readTables = async database => {
  const tables = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.query(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
};

const readSchema = database =>
  database.query('SELECT name, sql FROM sqlite_master ORDER BY name');

describe.each(RELEASED_VERSIONS)('upgrading schema version %i', version => {
  test('keeps every row', async () => {
    const { database } = await createReleasedPlatform(version);
    const expectedTables = await readTables(database);

    await migrateDatabase(database);

    expect(await readTables(database)).toMatchObject(expectedTables);
  });

  test('gives the schema of a new installation', async () => {
    const { database } = await createReleasedPlatform(version);
    const newPlatform = await createTestPlatform();

    await migrateDatabase(database);

    expect(await readSchema(database)).toEqual(
      await readSchema(newPlatform.database),
    );
  });
});

test('the latest roll time is read from an index', async () => {
  const { database } = await createTestPlatform();
  const query = jest.spyOn(database, 'query');
  await findLatestRollTime(database);
  const [sql] = query.mock.lastCall;

  const [{ detail }] = await database.query(`EXPLAIN QUERY PLAN ${sql}`);

  expect(detail).toContain('INDEX roll_transactions_by_time');
});
