export const createSocialFakes = () => ({});
