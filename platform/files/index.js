export const createFilesAdapters = () => ({});
