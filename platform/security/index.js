export const createSecurityAdapters = () => ({});
