import { createNativeError } from '../createNativeError';
import { createFakeCloudServer } from './createFakeCloudServer';

export const DEFAULT_ACCOUNT_ID = 'account-1';

/** One device's `NativeCloudKitIOS`. `onWrite` is called after each write. */
export const createFakeCloudKit = ({
  server = createFakeCloudServer(),
  onWrite,
} = {}) => {
  let signedInAccountId = DEFAULT_ACCOUNT_ID;
  let isOffline = false;
  let interceptRequest = () => {};

  const getAccountId = async () => {
    if (!signedInAccountId) {
      throw createNativeError('signed_out');
    }
    return signedInAccountId;
  };

  const defineRequest =
    (methodName, onSuccess) =>
    async (accountId, ...args) => {
      await interceptRequest(methodName);
      if ((await getAccountId()) !== accountId) {
        throw createNativeError('account_changed');
      }
      if (isOffline) {
        throw createNativeError('offline');
      }
      const result = server[methodName](accountId, ...args);
      onSuccess?.();
      return result;
    };

  return {
    getAccountId,
    createZone: defineRequest('createZone', onWrite),
    deleteZone: defineRequest('deleteZone', onWrite),
    fetchChanges: defineRequest('fetchChanges'),
    fetchRecords: defineRequest('fetchRecords'),
    saveRecords: defineRequest('saveRecords', onWrite),

    server,
    /** null signs out. */
    setAccount: accountId => {
      signedInAccountId = accountId;
    },
    setOffline: value => {
      isOffline = value;
    },
    /** Awaits `callback` once, before the next request named `expectedName`. */
    interceptOnce: (expectedName, callback) => {
      interceptRequest = async methodName => {
        if (methodName === expectedName) {
          interceptRequest = () => {};
          await callback();
        }
      };
    },
  };
};
