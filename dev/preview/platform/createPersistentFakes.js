import { createFakeBilling } from '../../../test/fakes/billing/createFakeBilling';
import { createFakeHealth } from '../../../test/fakes/health/createFakeHealth';
import { createFakeNotifications } from '../../../test/fakes/reminders/createFakeNotifications';
import { createFakeAppLock } from '../../../test/fakes/security/createFakeAppLock';
import { createFakeSecureStore } from '../../../test/fakes/security/createFakeSecureStore';

const readState = key => JSON.parse(localStorage.getItem(key)) ?? undefined;

const createWriter = key => state =>
  localStorage.setItem(key, JSON.stringify(state));

/** Fakes whose state survives a reload and "Delete all data", as on a phone. */
export const createPersistentFakes = () => ({
  appLock: createFakeAppLock({
    savedOptions: readState('appLock'),
    onChange: createWriter('appLock'),
  }),
  billing: createFakeBilling({
    initialState: readState('billing'),
    onStateChange: createWriter('billing'),
  }),
  health: createFakeHealth({
    initialState: readState('health'),
    onChange: createWriter('health'),
  }),
  notifications: createFakeNotifications({
    savedState: readState('notifications'),
    onChange: createWriter('notifications'),
  }),
  secureStore: createFakeSecureStore({
    entries: readState('secureStore'),
    onChange: createWriter('secureStore'),
  }),
});
