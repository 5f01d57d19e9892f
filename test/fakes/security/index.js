export const createSecurityFakes = () => ({});
