export const createBillingAdapters = () => ({});
