export const createHealthAdapters = () => ({});
