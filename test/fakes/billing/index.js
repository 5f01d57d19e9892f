import { createFakeBilling } from './createFakeBilling';

export const createBillingFakes = () => ({ billing: createFakeBilling() });
