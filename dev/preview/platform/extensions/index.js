export const createExtensionsStandIns = () => ({});
