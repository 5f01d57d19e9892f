import { MMKVLoader } from 'react-native-mmkv-storage';

const INSTANCE_ID = 'twoply';

/** The library returns undefined, not an error, when its instance is unavailable. */
const requireResult = (result, operation) => {
  if (result === undefined) {
    throw new Error(`MMKV ${operation} failed: the instance is unavailable.`);
  }
  return result;
};

/**
 * MMKV silently empties a file that fails its checksum. The library writes a
 * marker under the instance id on creation, so a missing marker reveals that.
 * The marker is restored because the records cannot be: a retry then succeeds.
 */
const assertNotDiscarded = storage => {
  if (!requireResult(storage.indexer.hasKey(INSTANCE_ID), 'hasKey')) {
    storage.setBool(INSTANCE_ID, true);
    throw new Error(`MMKV discarded the corrupt instance "${INSTANCE_ID}".`);
  }
};

/** Synchronous string storage. Every method throws on failure. */
export const createKeyValueStore = () => {
  let storage = null;

  const getStorage = () => {
    storage =
      storage ?? new MMKVLoader().withInstanceID(INSTANCE_ID).initialize();
    return storage;
  };

  return {
    getString: key => {
      const value = requireResult(getStorage().getString(key), 'getString');
      if (value === null) {
        assertNotDiscarded(getStorage());
      }
      return value;
    },
    setString: (key, value) => {
      requireResult(getStorage().setString(key, value), 'setString');
    },
    removeItem: key => {
      requireResult(getStorage().removeItem(key), 'removeItem');
    },
    clear: () => {
      requireResult(getStorage().clearStore(), 'clearStore');
    },
  };
};
