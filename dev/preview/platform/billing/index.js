import { createFakeBilling } from '../../../../test/fakes/billing/createFakeBilling';

const STORAGE_KEY = 'billing';

/** The fake store account, kept across reloads and "Delete all data". */
export const createBillingStandIns = () => ({
  billing: createFakeBilling({
    initialState: JSON.parse(localStorage.getItem(STORAGE_KEY)),
    onStateChange: state =>
      localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
  }),
});
