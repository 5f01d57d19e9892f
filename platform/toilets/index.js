export const createToiletsAdapters = () => ({});
