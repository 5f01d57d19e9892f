/**
 * Declares one JSON value in the key-value store. Only a missing key reads as
 * `defaultValue`: a failed read throws, so defaults never replace stored data.
 */
export const defineRecord = (key, defaultValue) => ({
  read: keyValueStore => {
    const json = keyValueStore.getString(key);
    return json === null ? defaultValue : JSON.parse(json);
  },
  write: (keyValueStore, value) =>
    keyValueStore.setString(key, JSON.stringify(value)),
  remove: keyValueStore => keyValueStore.removeItem(key),
});
