export const createHealthStandIns = () => ({});
