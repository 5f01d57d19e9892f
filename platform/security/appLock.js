import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { NativeScreenPrivacy } from '../specs/NativeScreenPrivacy';

const SERVICE = 'app.twoply.lock';

const METHODS = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'iris',
};

/** Errors that result from the prompt, and do not indicate a damaged item. */
const PROMPT_ERROR_CODES = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
  ERROR_CODE.BIOMETRIC_TIMEOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT,
];

const removeItem = async () => {
  await resetGenericPassword({ service: SERVICE });
};

/** The item holds no secret: a successful read is the proof of authentication. */
const readItem = async options => {
  try {
    if (await getGenericPassword(options)) {
      return;
    }
  } catch (error) {
    if (PROMPT_ERROR_CODES.includes(error.code)) {
      throw error;
    }
  }
  // The item is missing or invalidated. Reading its replacement prompts as usual.
  await removeItem();
  await setGenericPassword('lock', 'enabled', {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  if (!(await getGenericPassword(options))) {
    throw new Error(`The keychain did not store the service "${SERVICE}".`);
  }
};

export const appLock = {
  /** Resolves to a key of LOCK_METHODS, or null with no passcode fallback. */
  getMethod: async () =>
    (await isPasscodeAuthAvailable())
      ? METHODS[await getSupportedBiometryType()] ?? 'passcode'
      : null,
  /** Resolves to false when the user cancels, and rejects on other failures. */
  authenticate: async title => {
    try {
      await readItem({
        service: SERVICE,
        accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
        authenticationPrompt: { title },
      });
      return true;
    } catch (error) {
      if (error.code === ERROR_CODE.AUTH_CANCELED) {
        return false;
      }
      throw error;
    }
  },
  removeItem,
  setCoverEnabled: isEnabled => NativeScreenPrivacy.setCoverEnabled(isEnabled),
  consumeWasHidden: () => NativeScreenPrivacy.consumeWasHidden(),
};
