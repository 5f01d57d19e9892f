import { DEFAULT_SETTINGS } from '../constants/settings';
import { defineRecord } from './keyValueRecord';
import { queryFirstRow } from './sql';

const SETTINGS_KEY = 'settings';
const settingsRecord = defineRecord(SETTINGS_KEY, null);

/** Whether the key-value store holds settings that can be parsed. */
export const hasReadableSettings = keyValueStore =>
  settingsRecord.read(keyValueStore) !== null;

/** Throws for malformed JSON, because the defaults would turn the lock off. */
export const readSettings = keyValueStore => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(keyValueStore.getString(SETTINGS_KEY)),
});

export const writeSettings = settingsRecord.write;

/** Returns the database's copy of the settings, or null. */
export const findSettingsCopy = async executor => {
  const row = await queryFirstRow(executor, 'SELECT json FROM settings_copy');
  return row && JSON.parse(row.json);
};

/** Leaves the file untouched when the copy is current. */
export const upsertSettingsCopy = (executor, settings) =>
  executor.query(
    `INSERT INTO settings_copy (id, json) VALUES (1, ?)
      ON CONFLICT (id) DO UPDATE SET json = excluded.json WHERE json <> excluded.json`,
    [JSON.stringify(settings)],
  );
