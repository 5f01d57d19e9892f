import { createFakeSecureStore } from './createFakeSecureStore';

export const createSecurityFakes = () => ({
  secureStore: createFakeSecureStore(),
});
