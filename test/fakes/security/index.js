import { createFakeAppLock } from './createFakeAppLock';
import { createFakeSecureStore } from './createFakeSecureStore';

export const createSecurityFakes = () => ({
  appLock: createFakeAppLock(),
  secureStore: createFakeSecureStore(),
});
