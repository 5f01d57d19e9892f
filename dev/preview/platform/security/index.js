import { createFakeSecureStore } from '../../../../test/fakes/security/createFakeSecureStore';

const STORAGE_KEY = 'secureStore';

export const createSecurityStandIns = () => ({
  secureStore: createFakeSecureStore({
    entries: JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {},
    onChange: entries =>
      localStorage.setItem(STORAGE_KEY, JSON.stringify(entries)),
  }),
});
