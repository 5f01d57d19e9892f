import { migrateDatabase } from '../../repositories/migrations';
import { saveSettings } from '../../services/settingsService';
import { seedHistory } from './seedHistory';

/** About three months. */
export const DEMO_HISTORY = { visitCount: 530, visitsPerDay: [5, 7] };

/** Ten years. */
export const LARGE_HISTORY = { visitCount: 36500, visitsPerDay: [10, 10] };

export const SCENARIOS = {
  empty: { label: 'Empty' },
  demo: { label: 'Three months', history: DEMO_HISTORY },
  largeHistory: { label: 'Ten years', history: LARGE_HISTORY },
};

/** Fills the empty storage of `platform` with a value of `SCENARIOS`. */
export const seedScenario = async (platform, { history }) => {
  await migrateDatabase(platform.database);
  saveSettings(platform, { onboardingDone: true });
  if (history) {
    await seedHistory(platform, history);
  }
};
