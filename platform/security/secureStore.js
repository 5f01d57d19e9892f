import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { PENDING_DELETION_PREFIX } from '../../constants/secureStore';

const SERVICE_PREFIX = 'app.twoply.item.';

const getService = name => SERVICE_PREFIX + name;

const isClearable = service =>
  service.startsWith(SERVICE_PREFIX) &&
  !service.startsWith(getService(PENDING_DELETION_PREFIX));

/** Strings in the keychain, readable on this device only. Failures reject. */
export const secureStore = {
  getItem: async name => {
    const credentials = await getGenericPassword({ service: getService(name) });
    return credentials ? credentials.password : null;
  },
  setItem: async (name, value) => {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${name}".`);
    }
  },
  removeItem: async name => {
    await resetGenericPassword({ service: getService(name) });
  },
  clear: async () => {
    // Without skipUIAuth, iOS prompts for the app lock's item while listing.
    const services = await getAllGenericPasswordServices({ skipUIAuth: true });
    for (const service of services.filter(isClearable)) {
      await resetGenericPassword({ service });
    }
  },
};
