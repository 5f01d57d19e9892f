import initSqlJs from 'sql.js';
import { migrateDatabase } from '../../repositories/migrations';
import { createFakeLocale } from '../fakes/createFakeLocale';
import { createFakePlatform } from '../fakes/createFakePlatform';

/** Returns fakes with an empty, migrated database. Other options replace adapters. */
export const createTestPlatform = async ({ timeZone, ...overrides } = {}) => {
  const platform = createFakePlatform(await initSqlJs(), {
    locale: createFakeLocale({ timeZone }),
    ...overrides,
  });
  await migrateDatabase(platform.database);
  return platform;
};
