import { migrateDatabase } from '../repositories/migrations';
import { loadSettings } from './settingsService';
import { readCachedWallet } from './walletService';

/** Opens both stores. Throws, and overwrites nothing, when either is unreadable. */
export const openStorage = async platform => {
  await migrateDatabase(platform.database);
  return {
    settings: await loadSettings(platform),
    wallet: readCachedWallet(platform),
  };
};
