import { storageFaults } from './storageFaults';

// Other stand-ins share localStorage, and clear() must not remove their keys.
const KEY_PREFIX = 'keyValueStore.';

export const keyValueStore = {
  getString: key => {
    storageFaults.throwIfFailing('read');
    return localStorage.getItem(KEY_PREFIX + key);
  },
  setString: (key, value) => {
    storageFaults.throwIfFailing('write');
    localStorage.setItem(KEY_PREFIX + key, value);
  },
  removeItem: key => {
    storageFaults.throwIfFailing('write');
    localStorage.removeItem(KEY_PREFIX + key);
  },
  clear: () => {
    storageFaults.throwIfFailing('write');
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .forEach(key => localStorage.removeItem(key));
  },
};
