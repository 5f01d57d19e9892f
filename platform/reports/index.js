export const createReportsAdapters = () => ({});
