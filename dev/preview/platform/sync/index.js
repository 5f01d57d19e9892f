export const createSyncStandIns = () => ({});
