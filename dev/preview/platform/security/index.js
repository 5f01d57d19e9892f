export const createSecurityStandIns = () => ({});
