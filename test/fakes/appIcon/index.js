export const createAppIconFakes = () => ({});
