import { DEFAULT_SETTINGS } from '../constants/settings';
import { defineRecord } from './keyValueRecord';

const settingsRecord = defineRecord('settings', {});

export const readSettings = keyValueStore => ({
  ...DEFAULT_SETTINGS,
  ...settingsRecord.read(keyValueStore),
});

export const writeSettings = settingsRecord.write;
