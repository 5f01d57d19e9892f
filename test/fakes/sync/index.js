export const createSyncFakes = () => ({});
