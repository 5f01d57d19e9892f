export const createAppIconAdapters = () => ({});
