import { logError } from '../utils/errors';

const parseRecord = (json, defaultValue) => {
  try {
    return JSON.parse(json);
  } catch (error) {
    logError('Parsing a key-value record', error);
    return defaultValue;
  }
};

/**
 * Declares one JSON value in the key-value store. A missing key reads as
 * `defaultValue`, and so does malformed JSON, which no retry could read. A failure
 * of the store throws, so that defaults never replace readable data.
 */
export const defineRecord = (key, defaultValue) => ({
  read: keyValueStore => {
    const json = keyValueStore.getString(key);
    return json === null ? defaultValue : parseRecord(json, defaultValue);
  },
  write: (keyValueStore, value) =>
    keyValueStore.setString(key, JSON.stringify(value)),
  remove: keyValueStore => keyValueStore.removeItem(key),
});
