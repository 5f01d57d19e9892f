import {
  findSettingsCopy,
  hasReadableSettings,
  readSettings,
  upsertSettingsCopy,
  writeSettings,
} from '../repositories/settingsRepository';

/** Stores `changes` over the saved settings and returns the result. */
export const saveSettings = ({ keyValueStore }, changes) => {
  const settings = { ...readSettings(keyValueStore), ...changes };
  writeSettings(keyValueStore, settings);
  return settings;
};

export const saveSettingsCopy = ({ database }, settings) =>
  upsertSettingsCopy(database, settings);

/** Returns the settings, first restoring lost ones from the database's copy. */
export const loadSettings = async ({ database, keyValueStore }) => {
  if (!hasReadableSettings(keyValueStore)) {
    const settingsCopy = await findSettingsCopy(database);
    if (settingsCopy) {
      writeSettings(keyValueStore, settingsCopy);
    }
  }
  return readSettings(keyValueStore);
};
