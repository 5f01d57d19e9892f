export const createFilesStandIns = () => ({});
