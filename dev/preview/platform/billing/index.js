export const createBillingStandIns = () => ({});
