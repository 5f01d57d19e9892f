export const createHealthFakes = () => ({});
