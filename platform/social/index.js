export const createSocialAdapters = () => ({});
