export const createBillingFakes = () => ({});
