export const createSocialStandIns = () => ({});
