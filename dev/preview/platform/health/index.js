import { createFakeHealth } from '../../../../test/fakes/health/createFakeHealth';

const STORAGE_KEY = 'health';

/** The fake Health store, kept across reloads. */
export const createHealthStandIns = () => ({
  health: createFakeHealth({
    initialState: JSON.parse(localStorage.getItem(STORAGE_KEY)),
    onChange: state => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
  }),
});
