export const createExtensionsAdapters = () => ({});
