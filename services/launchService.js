import { migrateDatabase } from '../repositories/migrations';
import { readSettings } from '../repositories/settingsRepository';
import { readCachedWallet } from './walletService';

/** Opens both stores. Throws, without writing, when either is unreadable. */
export const openStorage = async platform => {
  const settings = readSettings(platform.keyValueStore);
  const wallet = readCachedWallet(platform);
  await migrateDatabase(platform.database);
  return { settings, wallet };
};
