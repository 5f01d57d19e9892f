import {
  readSettings,
  writeSettings,
} from '../repositories/settingsRepository';

/** Stores `changes` over the saved settings and returns the result. */
export const saveSettings = ({ keyValueStore }, changes) => {
  const settings = { ...readSettings(keyValueStore), ...changes };
  writeSettings(keyValueStore, settings);
  return settings;
};
