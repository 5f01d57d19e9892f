import initSqlJs from 'sql.js';
import { migrateDatabase } from '../../repositories/migrations';
import { saveSettings } from '../../services/settingsService';
import { createFakeLocale } from '../fakes/createFakeLocale';
import { createFakePlatform } from '../fakes/createFakePlatform';

/**
 * Returns fakes with onboarding done and an empty, migrated database. Options
 * other than `timeZone` and `settings` replace whole adapters.
 */
export const createTestPlatform = async ({
  timeZone,
  settings,
  ...overrides
} = {}) => {
  const platform = createFakePlatform(await initSqlJs(), {
    locale: createFakeLocale({ timeZone }),
    ...overrides,
  });
  await migrateDatabase(platform.database);
  saveSettings(platform, { onboardingDone: true, ...settings });
  return platform;
};
