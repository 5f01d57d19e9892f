import { createFakeAppLock } from '../../../../test/fakes/security/createFakeAppLock';
import { createFakeSecureStore } from '../../../../test/fakes/security/createFakeSecureStore';

const readValue = key => JSON.parse(localStorage.getItem(key)) ?? {};

const createWriter = key => value =>
  localStorage.setItem(key, JSON.stringify(value));

export const createSecurityStandIns = () => ({
  appLock: createFakeAppLock({
    savedOptions: readValue('appLock'),
    onChange: createWriter('appLock'),
  }),
  secureStore: createFakeSecureStore({
    entries: readValue('secureStore'),
    onChange: createWriter('secureStore'),
  }),
});
